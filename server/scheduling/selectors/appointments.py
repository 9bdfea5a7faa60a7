from datetime import datetime
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db import models
from django.db.models import F, Q, QuerySet
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient, prepare_accessible
from accounts.actors import Actor
from accounts.models import Patient
from accounts.models.patient import FULL_NAME, PATIENT_NAME
from core.pagination import prepare_pages
from core.prepared import prepare_query
from core.types import Row
from scheduling.deadlines import VIDEO_CLOSES_AFTER_START, get_deadlines
from scheduling.models import Appointment, AppointmentState, CancellingParty, ConsultType

MAX_FUTURE_APPOINTMENT_COUNT = 3
APPOINTMENT_FIELDS = (
    "id",
    "patient_id",
    "slot_id",
    "staff_id",
    "start",
    "end",
    "duration_min",
    "type",
    "reason",
    "state",
    "cancelled_by",
    "triage_session_id",
)
IS_BOOKED = Q(state=AppointmentState.BOOKED)


class AppointmentPeriod(models.TextChoices):
    UPCOMING = "upcoming"
    PAST = "past"


def select_appointment_rows() -> QuerySet[Appointment, Any]:
    rows: QuerySet[Appointment, Any] = Appointment.objects.values(
        *APPOINTMENT_FIELDS,
        staff_name=F("staff__display_name"),
        patient_name=PATIENT_NAME,
        patient_birth_date=F("patient__birth_date"),
        booked_by_name=F("booked_by__display_name"),
    )
    return rows


def add_deadlines(row: Row) -> Row:
    return row | get_deadlines(row["start"], row["type"])


def build_not_over_filter(now: datetime) -> Q:
    """A video consult is over when its room closes, not when its slot ends."""
    return Q(end__gt=now) | Q(type=ConsultType.VIDEO, start__gt=now - VIDEO_CLOSES_AFTER_START)


get_accessible_appointment = prepare_accessible(select_appointment_rows())


def get_appointment_row(appointment_id: UUID) -> Row:
    """The caller has checked access."""
    return add_deadlines(select_appointment_rows().get(id=appointment_id))


@prepare_query
def fetch_next_appointment(patient_id: UUID, now: datetime) -> QuerySet[Appointment, Any]:
    rows = select_appointment_rows().filter(IS_BOOKED, build_not_over_filter(now))
    return rows.filter(patient_id=patient_id).order_by("start")[:1]


def find_next_appointment(patient_id: UUID) -> Row | None:
    """Returns the first booked appointment that is not over. The caller has checked access."""
    rows = fetch_next_appointment(patient_id, timezone.now())
    return add_deadlines(rows[0]) if rows else None


def get_appointment(actor: Actor, appointment_id: UUID) -> Row:
    row = get_accessible_appointment(actor, permissions.READ_APPOINTMENTS, appointment_id)
    return add_deadlines(row)


def build_upcoming_filter(now: datetime) -> Q:
    """A cancellation by the practice stays `upcoming` until its time, so that it is noticed."""
    is_cancelled_by_practice = Q(cancelled_by=CancellingParty.PRACTICE, start__gt=now)
    return (IS_BOOKED & build_not_over_filter(now)) | is_cancelled_by_practice


@prepare_pages(["start", "id"])
def fetch_upcoming_page(patient_id: UUID, now: datetime) -> QuerySet[Appointment, Any]:
    return select_appointment_rows().filter(build_upcoming_filter(now), patient_id=patient_id)


@prepare_pages(["-start", "-id"])
def fetch_past_page(patient_id: UUID, now: datetime) -> QuerySet[Appointment, Any]:
    return select_appointment_rows().filter(~build_upcoming_filter(now), patient_id=patient_id)


@prepare_query
def fetch_patient_with_future_ids(patient_id: UUID, now: datetime) -> QuerySet[Patient, Any]:
    future_appointments = Appointment.objects.filter(
        IS_BOOKED, patient_id=patient_id, start__gt=now
    )
    return Patient.objects.filter(id=patient_id).values(
        "birth_date", name=FULL_NAME, future_ids=ArraySubquery(future_appointments.values("id"))
    )


def list_appointments(
    actor: Actor, patient_id: UUID, period: str, cursor: str | None = None
) -> Row:
    authorize_patient(actor, permissions.READ_APPOINTMENTS, patient_id)
    now = timezone.now()
    fetch_page = fetch_upcoming_page if period == AppointmentPeriod.UPCOMING else fetch_past_page
    page = fetch_page(cursor, patient_id, now)
    [patient] = fetch_patient_with_future_ids(patient_id, now)
    return {
        "results": [add_deadlines(row) for row in page["results"]],
        "next": page["next"],
        "patient_name": patient["name"],
        "patient_birth_date": patient["birth_date"],
        "is_limit_reached": len(patient["future_ids"]) >= MAX_FUTURE_APPOINTMENT_COUNT,
        "max_future_count": MAX_FUTURE_APPOINTMENT_COUNT,
    }
