from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.utils import timezone

from accounts import permissions
from accounts.actors import Actor
from accounts.models import AuthSession, Patient, Practice, User
from accounts.models.patient import FULL_NAME
from core.pagination import prepare_pages
from core.prepared import prepare_query
from core.types import Row

USER_FIELDS = ["id", "username", "role", "display_name", "language", "notifications_enabled"]
IDENTITY_FIELDS = ["id", "given_name", "family_name", "birth_date"]
PRACTICE_FIELDS = [
    "id",
    "name",
    "agb_code",
    "phone",
    "out_of_hours_phone",
    "address",
    "timezone",
    "opening_hours",
    "reply_time_working_days",
    "requires_second_factor",
]


@prepare_query
def fetch_user(user_id: UUID) -> QuerySet[User, Any]:
    rows: QuerySet[User, Any] = User.objects.filter(id=user_id).values(*USER_FIELDS)
    return rows


@prepare_query
def fetch_practice(practice_id: UUID) -> QuerySet[Practice, Any]:
    rows: QuerySet[Practice, Any] = Practice.objects.filter(id=practice_id).values(*PRACTICE_FIELDS)
    return rows


def get_practice(actor: Actor) -> Row:
    return fetch_practice(actor.practice_id)[0]


def filter_staff(practice_id: UUID) -> QuerySet[User]:
    return User.objects.filter(practice_id=practice_id, role__in=permissions.STAFF)


@prepare_query
def fetch_patient_identity(patient_id: UUID) -> QuerySet[Patient, Any]:
    patients = Patient.objects.filter(id=patient_id)
    rows: QuerySet[Patient, Any] = patients.values(*IDENTITY_FIELDS, "phone")
    return rows


def get_patient_identity(patient_id: UUID) -> Row:
    """The caller has checked access."""
    return fetch_patient_identity(patient_id)[0]


@prepare_query
def fetch_patient_heading(patient_id: UUID) -> QuerySet[Patient, Any]:
    """The caller has checked access."""
    return Patient.objects.filter(id=patient_id).values("birth_date", name=FULL_NAME)


@prepare_query
def fetch_patients(patient_ids: list[UUID]) -> QuerySet[Patient, Any]:
    patients = Patient.objects.filter(id__in=patient_ids).order_by("birth_date", "id")
    rows: QuerySet[Patient, Any] = patients.values(*IDENTITY_FIELDS, "pharmacy_name")
    return rows


def list_represented_patients(actor: Actor) -> list[Row]:
    """Returns the user's own record first, then the patients for whom they are a proxy."""
    rows = fetch_patients(list(actor.patient_ids))
    patients: list[Row] = [{**row, "is_self": row["id"] == actor.own_patient_id} for row in rows]
    return sorted(patients, key=lambda patient: not patient["is_self"])


def get_account(actor: Actor) -> Row:
    return {
        "user": fetch_user(actor.user_id)[0],
        "practice": get_practice(actor),
        "patients": list_represented_patients(actor),
    }


@prepare_pages(["-is_current", "-created_at", "id"])
def fetch_device_page(user_id: UUID, session_id: UUID, now: datetime) -> QuerySet[AuthSession, Any]:
    return (
        AuthSession.objects.filter_live(now)
        .filter(user_id=user_id)
        .values(
            "id",
            "device_name",
            "created_at",
            last_active_at=F("refreshed_at"),
            is_current=Q(id=session_id),
        )
    )


def list_devices(actor: Actor, cursor: str | None = None) -> Row:
    """Returns the user's live sessions: the caller's first, then the newest."""
    return fetch_device_page(cursor, actor.user_id, actor.session_id, timezone.now())
