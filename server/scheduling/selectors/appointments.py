from datetime import datetime
from typing import Any
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db import models
from django.db.models import F, Q, QuerySet, Value
from django.db.models.functions import Concat
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient, get_accessible
from accounts.actors import Actor
from accounts.models import Patient
from core.pagination import paginate_rows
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
PATIENT_NAME = Concat("patient__given_name", Value(" "), "patient__family_name")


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


def get_appointment_row(appointment_id: UUID) -> Row:
    """The caller has checked access."""
    return add_deadlines(select_appointment_rows().get(id=appointment_id))


def find_next_appointment(patient_id: UUID) -> Row | None:
    """Returns the first booked appointment that is not over. The caller has checked access."""
    row = (
        select_appointment_rows()
        .filter(
            build_not_over_filter(timezone.now()),
            patient_id=patient_id,
            state=AppointmentState.BOOKED,
        )
        .order_by("start")
        .first()
    )
    return add_deadlines(row) if row else None


def get_appointment(actor: Actor, appointment_id: UUID) -> Row:
    rows = select_appointment_rows()
    row = get_accessible(rows, actor, permissions.READ_APPOINTMENTS, appointment_id)
    return add_deadlines(row)


def list_appointments(
    actor: Actor, patient_id: UUID, period: str, cursor: str | None = None
) -> Row:
    """A cancellation by the practice stays `upcoming` until its time, so that it is noticed."""
    authorize_patient(actor, permissions.READ_APPOINTMENTS, patient_id)
    now = timezone.now()
    is_booked = Q(state=AppointmentState.BOOKED)
    is_cancelled_by_practice = Q(cancelled_by=CancellingParty.PRACTICE, start__gt=now)
    is_upcoming = (is_booked & build_not_over_filter(now)) | is_cancelled_by_practice
    rows = select_appointment_rows().filter(patient_id=patient_id)
    if period == AppointmentPeriod.UPCOMING:
        page = paginate_rows(rows.filter(is_upcoming), ["start", "id"], cursor)
    else:
        page = paginate_rows(rows.exclude(is_upcoming), ["-start", "-id"], cursor)
    future_appointments = Appointment.objects.filter(
        is_booked, patient_id=patient_id, start__gt=now
    )
    patient = Patient.objects.annotate(
        future_ids=ArraySubquery(future_appointments.values("id"))
    ).get(id=patient_id)
    return {
        "results": [add_deadlines(row) for row in page["results"]],
        "next": page["next"],
        "patient_name": patient.full_name,
        "patient_birth_date": patient.birth_date,
        "is_limit_reached": len(patient.future_ids) >= MAX_FUTURE_APPOINTMENT_COUNT,
        "max_future_count": MAX_FUTURE_APPOINTMENT_COUNT,
    }
