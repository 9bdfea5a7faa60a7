"""One clinician's slots in a period, on which staff act together."""

from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from django.db.models import Count, Exists, F, OuterRef, Q, QuerySet
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.models import AuthSession, ProxyGrant, User
from accounts.models.patient import PATIENT_NAME
from accounts.selectors import filter_staff
from core.errors import NotFoundError
from core.prepared import prepare_query, select_totals
from core.types import Row
from scheduling.models import Appointment, AppointmentState, Slot, SlotState
from scheduling.periods import MAX_SLOT_DURATION_MIN, Period
from scheduling.selectors.schedule import can_see_patients


def filter_overlapping_slots(staff_id: UUID, period: Period) -> QuerySet[Slot]:
    # The lower bound on `start` limits the index scan.
    earliest_start = period.start - timedelta(minutes=MAX_SLOT_DURATION_MIN)
    return Slot.objects.filter(
        staff_id=staff_id, start__gt=earliest_start, start__lt=period.end, end__gt=period.start
    )


def filter_range_slots(staff_id: UUID, period: Period, now: datetime) -> QuerySet[Slot]:
    """Returns the slots on which a range operation acts: those in `period` that have not ended."""
    return filter_overlapping_slots(staff_id, period).filter(end__gt=now)


@prepare_query
def fetch_staff_member(staff_id: UUID, practice_id: UUID) -> QuerySet[User, Any]:
    return filter_staff(practice_id).filter(id=staff_id).values("id")


def authorize_range(actor: Actor, staff_id: UUID) -> None:
    require_permission(actor, permissions.MANAGE_SLOTS)
    if not fetch_staff_member(staff_id, actor.practice_id):
        raise NotFoundError(f"staff_id={staff_id} does not exist")


@prepare_query
def fetch_state_counts(
    staff_id: UUID, start: datetime, end: datetime, now: datetime
) -> QuerySet[Slot, Any]:
    counts = {f"{state}_count": Count("id", filter=Q(state=state)) for state in SlotState.values}
    return select_totals(filter_range_slots(staff_id, Period(start, end), now), **counts)


def build_signed_in_filter(now: datetime) -> Q:
    """Matches appointments whose patient, or a proxy of theirs, has a signed-in device."""
    sessions = AuthSession.objects.filter_signed_in(now)
    grants = ProxyGrant.objects.filter_live(now).filter(
        Exists(sessions.filter(user_id=OuterRef("user_id"))), patient_id=OuterRef("patient_id")
    )
    return Q(Exists(sessions.filter(user_id=OuterRef("patient__user_id")))) | Q(Exists(grants))


@prepare_query
def fetch_range_appointments(
    staff_id: UUID, start: datetime, end: datetime, now: datetime
) -> QuerySet[Appointment, Any]:
    slots = filter_range_slots(staff_id, Period(start, end), now)
    return (
        Appointment.objects.filter(slot__in=slots, state=AppointmentState.BOOKED)
        .order_by("start")
        .values(
            "id",
            "start",
            patient_name=PATIENT_NAME,
            patient_phone=F("patient__phone"),
            is_signed_in=build_signed_in_filter(now),
        )
    )


def summarize_range(actor: Actor, staff_id: UUID, period: Period) -> Row:
    authorize_range(actor, staff_id)
    now = timezone.now()
    [counts] = fetch_state_counts(staff_id, period.start, period.end, now)
    appointments = []
    if can_see_patients(actor):
        appointments = fetch_range_appointments(staff_id, period.start, period.end, now)
    return counts | {"appointments": appointments}
