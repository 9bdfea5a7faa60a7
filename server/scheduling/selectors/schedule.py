"""A clinician's week for staff. It holds no reasons, and for an admin no patients either."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.db.models import F, FilteredRelation, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.models import Role, User
from accounts.models.patient import build_full_name
from accounts.selectors import filter_staff
from core.prepared import prepare_query
from core.types import Row
from scheduling.models import AppointmentState, Slot, SlotState
from scheduling.periods import (
    Period,
    get_local_date,
    get_week_period,
    get_week_start,
)

SLOT_FIELDS = ("id", "staff_id", "start", "end", "duration_min", "type", "state")
IS_ACTIVE_CLINICIAN = Q(is_active=True, role__in=permissions.CLINICAL_STAFF)


def can_see_patients(actor: Actor) -> bool:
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
    shows_patients = can_see_patients(actor)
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
