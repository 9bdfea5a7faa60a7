from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery, Value
from django.db.models.functions import Coalesce
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient, require_permission
from accounts.activation_state import ActivationState, build_activation_annotations
from accounts.actors import Actor
from accounts.models import AuthSession, Patient, User
from accounts.search.keys import build_sort_name, is_likely_same_person
from accounts.search.terms import SearchTerm, parse_search
from core.pagination import prepare_pages
from core.prepared import prepare_query, select_totals
from core.types import Row
from records.selectors import get_record_brief
from scheduling.selectors.appointments import find_next_appointment

LIST_FIELDS = ["id", "given_name", "family_name", "birth_date", "patient_number", "is_active"]
BY_NAME = ["sort_name", "id"]
MAX_DUPLICATE_COUNT = 5


def select_list_items(
    patients: QuerySet[Patient], now: datetime, *extra_fields: str
) -> QuerySet[Any, Any]:
    # A subquery runs for the rows of the page only, where a join would run for every match.
    users = User.objects.filter(id=OuterRef("user_id"))
    user_state = users.values(state=build_activation_annotations(now=now)["activation_state"])
    state = Coalesce(Subquery(user_state), Value(ActivationState.NOT_INVITED))
    rows: QuerySet[Any, Any] = patients.values(*LIST_FIELDS, *extra_fields, activation_state=state)
    return rows


def filter_patients(practice_id: UUID, terms: tuple[SearchTerm, ...]) -> QuerySet[Patient]:
    filters = [term.build_patient_filter() for term in terms]
    return Patient.objects.filter(*filters, practice_id=practice_id)


@prepare_pages(BY_NAME)
def fetch_search_page(
    practice_id: UUID, terms: tuple[SearchTerm, ...], now: datetime
) -> QuerySet[Patient, Any]:
    return select_list_items(filter_patients(practice_id, terms), now, "sort_name")


def search_patients(actor: Actor, search: str, cursor: str | None = None) -> Row:
    require_permission(actor, permissions.READ_PATIENTS)
    page = fetch_search_page(cursor, actor.practice_id, parse_search(search), timezone.now())
    for row in page["results"]:
        del row["sort_name"]
    return page


def list_likely_duplicates(actor: Actor, details: Row) -> list[Row]:
    require_permission(actor, permissions.READ_PATIENTS)
    sort_name = build_sort_name(details["given_name"], details["family_name"])
    candidates = Patient.objects.filter(
        Q(birth_date=details["birth_date"]) | Q(sort_name=sort_name), practice_id=actor.practice_id
    )
    candidate_rows = select_list_items(candidates, timezone.now())
    rows = [row for row in candidate_rows if is_likely_same_person(row, details)]
    rows.sort(key=lambda row: abs(row["birth_date"] - details["birth_date"]))
    return rows[:MAX_DUPLICATE_COUNT]


def get_list_item(patient_id: UUID) -> Row:
    return dict(select_list_items(Patient.objects.all(), timezone.now()).get(id=patient_id))


@prepare_query
def fetch_profile(patient_id: UUID, now: datetime) -> QuerySet[Patient, Any]:
    sessions = AuthSession.objects.filter_live(now).filter(user__patient=patient_id)
    rows: QuerySet[Patient, Any] = Patient.objects.filter(id=patient_id).values(
        *LIST_FIELDS,
        "phone",
        "email",
        "pharmacy_name",
        username=F("user__username"),
        device_count=Subquery(select_totals(sessions, count=Count("id"))),
        **build_activation_annotations("user__", now),
    )
    return rows


def get_patient_profile(actor: Actor, patient_id: UUID) -> Row:
    """Assistants and GPs also get the clinical brief, so the log says that they saw the record."""
    is_clinician = actor.role in permissions.READ_RECORD_AS_STAFF.roles
    permission = permissions.READ_RECORD_AS_STAFF if is_clinician else permissions.READ_PATIENTS
    authorize_patient(actor, permission, patient_id)
    return {
        **fetch_profile(patient_id, timezone.now())[0],
        "clinical": get_clinical_brief(patient_id) if is_clinician else None,
    }


def get_clinical_brief(patient_id: UUID) -> Row:
    """The caller has checked access."""
    return {**get_record_brief(patient_id), "next_appointment": find_next_appointment(patient_id)}
