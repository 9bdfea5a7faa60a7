"""Staff views of the slots. They hold no reasons, and for an admin no patients either."""

from collections import Counter
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Exists, F, FilteredRelation, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.models import AuthSession, ProxyGrant, Role, User
from accounts.models.patient import PATIENT_NAME, build_full_name
from accounts.selectors import filter_staff
from core.errors import NotFoundError
from core.prepared import prepare_query
from core.types import Row
from scheduling.models import Appointment, AppointmentState, Slot, SlotState
from scheduling.periods import (
    MAX_SLOT_DURATION_MIN,
    Period,
    get_local_date,
    get_week_period,
    get_week_start,
)

SLOT_FIELDS = ("id", "staff_id", "start", "end", "duration_min", "type", "state")
IS_ACTIVE_CLINICIAN = Q(is_active=True, role__in=permissions.CLINICAL_STAFF)


def select_overlapping_slots(staff_id: UUID, period: Period) -> QuerySet[Slot]:
    # The lower bound on `start` limits the index scan.
    earliest_start = period.start - timedelta(minutes=MAX_SLOT_DURATION_MIN)
    return Slot.objects.filter(
        staff_id=staff_id, start__gt=earliest_start, start__lt=period.end, end__gt=period.start
    )


def select_range_slots(actor: Actor, staff_id: UUID, period: Period) -> QuerySet[Slot]:
    """Returns the slots on which a range operation acts: those in `period` that have not ended."""
    require_permission(actor, permissions.MANAGE_SLOTS)
    if not filter_staff(actor.practice_id).filter(id=staff_id).exists():
        raise NotFoundError(f"staff_id={staff_id} does not exist")
    return select_overlapping_slots(staff_id, period).filter(end__gt=timezone.now())


def may_see_patients(actor: Actor) -> bool:
    return actor.role in permissions.READ_APPOINTMENTS.roles


@prepare_query
def fetch_clinicians(practice_id: UUID, now: datetime) -> QuerySet[User, Any]:
    booked_slots = Slot.objects.filter(
        staff_id=OuterRef("id"), start__gt=now, state=SlotState.BOOKED
    )
    return (
        filter_staff(practice_id)
        # PostgreSQL can turn EXISTS into one scan of all slots; LIMIT 1 keeps it on the index.
        .alias(next_booking_start=Subquery(booked_slots.order_by("start").values("start")[:1]))
        .filter(IS_ACTIVE_CLINICIAN | Q(next_booking_start__isnull=False))
        .values("id", "role", name=F("display_name"), is_bookable=IS_ACTIVE_CLINICIAN)
    )


def list_clinicians(actor: Actor) -> list[Row]:
    """GPs first. A former clinician is listed while patients are still booked with them."""
    require_permission(actor, permissions.MANAGE_SLOTS)
    return sorted(
        fetch_clinicians(actor.practice_id, timezone.now()),
        key=lambda row: (not row["is_bookable"], row["role"] != Role.GP, row["name"]),
    )


@prepare_query
def fetch_slots(staff_id: UUID, start: datetime, end: datetime) -> QuerySet[Slot, Any]:
    is_live = ~Q(appointments__state=AppointmentState.CANCELLED)
    slots = Slot.objects.filter(staff_id=staff_id, start__gte=start, start__lt=end)
    rows: QuerySet[Slot, Any] = (
        slots.annotate(live=FilteredRelation("appointments", condition=is_live))
        .order_by("start")
        .values(
            *SLOT_FIELDS,
            appointment_id=F("live__id"),
            appointment_state=F("live__state"),
            patient_name=build_full_name("live__patient__"),
        )
    )
    return rows


def list_week_slots(actor: Actor, staff_id: UUID, week: Period) -> list[Row]:
    slots = fetch_slots(staff_id, week.start, week.end)
    shows_patients = may_see_patients(actor)
    for slot in slots:
        appointment = {
            "id": slot.pop("appointment_id"),
            "slot_id": slot["id"],
            "state": slot.pop("appointment_state"),
            "patient_name": slot.pop("patient_name"),
        }
        slot["appointment"] = appointment if appointment["id"] and shows_patients else None
    return slots


def choose_clinician_id(actor: Actor, clinician_ids: list[UUID]) -> UUID | None:
    if actor.role == Role.GP:
        return actor.user_id
    return clinician_ids[0] if clinician_ids else None


def get_schedule(actor: Actor, staff_id: UUID | None, day: date | None) -> Row:
    """Returns one clinician's week. The defaults are this week, and a GP's own schedule."""
    clinicians = list_clinicians(actor)
    clinician_ids = [clinician["id"] for clinician in clinicians]
    if staff_id not in clinician_ids:
        staff_id = choose_clinician_id(actor, clinician_ids)
    now = timezone.now()
    zone = actor.zone
    week_start = get_week_start(day or get_local_date(now, zone))
    week = get_week_period(week_start, zone)
    return {
        "clinicians": clinicians,
        "staff_id": staff_id,
        "week_start": week_start,
        "slots": list_week_slots(actor, staff_id, week) if staff_id else [],
    }


def build_signed_in_filter() -> Q:
    """Matches appointments whose patient, or a proxy of theirs, has a signed-in device."""
    sessions = AuthSession.objects.filter_live()
    grants = ProxyGrant.objects.filter_live().filter(
        Exists(sessions.filter(user_id=OuterRef("user_id"))), patient_id=OuterRef("patient_id")
    )
    return Q(Exists(sessions.filter(user_id=OuterRef("patient__user_id")))) | Q(Exists(grants))


def summarize_range(actor: Actor, staff_id: UUID, period: Period) -> Row:
    slots = select_range_slots(actor, staff_id, period)
    state_counts = Counter(slots.values_list("state", flat=True))
    appointments = (
        Appointment.objects.filter(slot__in=slots, state=AppointmentState.BOOKED)
        .order_by("start")
        .values(
            "id",
            "start",
            patient_name=PATIENT_NAME,
            patient_phone=F("patient__phone"),
            is_signed_in=build_signed_in_filter(),
        )
    )
    return {
        "free_count": state_counts[SlotState.FREE],
        "blocked_count": state_counts[SlotState.BLOCKED],
        "booked_count": state_counts[SlotState.BOOKED],
        "appointments": list(appointments) if may_see_patients(actor) else [],
    }
