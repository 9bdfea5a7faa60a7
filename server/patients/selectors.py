from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Count, F, Q, QuerySet
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient, require_permission
from accounts.activation_state import build_activation_annotations
from accounts.actors import Actor
from accounts.models import AuthSession, Patient
from accounts.search.conditions import build_search_conditions
from accounts.search.keys import build_sort_name, is_likely_same_person
from core.pagination import paginate_rows
from core.prepared import prepare_query, select_totals
from core.types import Row
from records.selectors import get_record_brief
from scheduling.selectors.appointments import find_next_appointment

LIST_FIELDS = ["id", "given_name", "family_name", "birth_date", "patient_number", "is_active"]
BY_NAME = ["sort_name", "id"]
MAX_DUPLICATE_COUNT = 5


def select_list_items(patients: QuerySet[Patient], *extra_fields: str) -> QuerySet[Any, Any]:
    state = build_activation_annotations("user__")["activation_state"]
    rows: QuerySet[Any, Any] = patients.annotate(activation_state=state).values(
        *LIST_FIELDS, *extra_fields, "activation_state"
    )
    return rows


def filter_patients(actor: Actor, search: str = "") -> QuerySet[Patient]:
    require_permission(actor, permissions.READ_PATIENTS)
    conditions = build_search_conditions(search).values()
    return Patient.objects.filter(*conditions, practice_id=actor.practice_id)


def search_patients(actor: Actor, search: str, cursor: str | None = None) -> Row:
    rows = select_list_items(filter_patients(actor, search), "sort_name")
    page = paginate_rows(rows, BY_NAME, cursor)
    for row in page["results"]:
        del row["sort_name"]
    return page


def list_likely_duplicates(actor: Actor, details: Row) -> list[Row]:
    sort_name = build_sort_name(details["given_name"], details["family_name"])
    candidates = filter_patients(actor).filter(
        Q(birth_date=details["birth_date"]) | Q(sort_name=sort_name)
    )
    rows = [row for row in select_list_items(candidates) if is_likely_same_person(row, details)]
    rows.sort(key=lambda row: abs(row["birth_date"] - details["birth_date"]))
    return rows[:MAX_DUPLICATE_COUNT]


def get_list_item(patient_id: UUID) -> Row:
    return dict(select_list_items(Patient.objects.all()).get(id=patient_id))


@prepare_query
def fetch_profile(patient_id: UUID, now: datetime) -> QuerySet[Patient, Any]:
    rows: QuerySet[Patient, Any] = Patient.objects.filter(id=patient_id).values(
        *LIST_FIELDS,
        "phone",
        "email",
        "pharmacy_name",
        username=F("user__username"),
        **build_activation_annotations("user__", now),
    )
    return rows


@prepare_query
def fetch_device_count(patient_id: UUID, now: datetime) -> QuerySet[AuthSession, Any]:
    sessions = AuthSession.objects.filter_live(now).filter(user__patient=patient_id)
    return select_totals(sessions, device_count=Count("id"))


def get_patient_profile(actor: Actor, patient_id: UUID) -> Row:
    """Assistants and GPs also get the clinical brief, so the log says that they saw the record."""
    is_clinician = actor.role in permissions.READ_RECORD_AS_STAFF.roles
    permission = permissions.READ_RECORD_AS_STAFF if is_clinician else permissions.READ_PATIENTS
    authorize_patient(actor, permission, patient_id)
    now = timezone.now()
    return {
        **fetch_profile(patient_id, now)[0],
        **fetch_device_count(patient_id, now)[0],
        "clinical": get_clinical_brief(patient_id) if is_clinician else None,
    }


def get_clinical_brief(patient_id: UUID) -> Row:
    return {**get_record_brief(patient_id), "next_appointment": find_next_appointment(patient_id)}
