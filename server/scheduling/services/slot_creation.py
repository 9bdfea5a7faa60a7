from collections import Counter
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import islice
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.selectors import filter_staff
from core.errors import NotFoundError
from core.types import Row
from scheduling.errors import SlotInPastError, SlotOverlapError, TooManySlotsError
from scheduling.events import publish_schedule_change
from scheduling.models import Slot, SlotState
from scheduling.periods import Period, WeeklyPattern, generate_periods, get_local_date, overlaps_any
from scheduling.selectors.schedule import IS_ACTIVE_CLINICIAN, SLOT_FIELDS
from scheduling.selectors.slot_ranges import filter_overlapping_slots

MAX_PATTERN_SLOT_COUNT = 5000


@dataclass(frozen=True)
class SlotPlan:
    new_periods: list[Period]
    overlap_count: int
    past_count: int


def lock_clinician(actor: Actor, staff_id: UUID) -> None:
    """Serializes slot creation for one clinician, so that a plan is still valid when inserted."""
    require_permission(actor, permissions.MANAGE_SLOTS)
    clinicians = filter_staff(actor.practice_id).filter(IS_ACTIVE_CLINICIAN, id=staff_id)
    if not clinicians.select_for_update(no_key=True).values_list("id"):
        raise NotFoundError(f"staff_id={staff_id} is not an active clinician")


def plan_slots(staff_id: UUID, sorted_periods: list[Period]) -> SlotPlan:
    now = timezone.now()
    future_periods = [period for period in sorted_periods if period.start > now]
    existing_periods: list[Period] = []
    if future_periods:
        extent = Period(future_periods[0].start, future_periods[-1].end)
        slots = filter_overlapping_slots(staff_id, extent).order_by("start")
        existing_periods = [Period(*row) for row in slots.values_list("start", "end")]
    new_periods = [
        period for period in future_periods if not overlaps_any(period, existing_periods)
    ]
    return SlotPlan(
        new_periods,
        overlap_count=len(future_periods) - len(new_periods),
        past_count=len(sorted_periods) - len(future_periods),
    )


def insert_slots(actor: Actor, staff_id: UUID, consult_type: str, plan: SlotPlan) -> list[Slot]:
    publish_schedule_change(actor.practice_id)
    return Slot.objects.bulk_create(
        Slot(
            practice_id=actor.practice_id,
            staff_id=staff_id,
            start=period.start,
            end=period.end,
            duration_min=(period.end - period.start) // timedelta(minutes=1),
            type=consult_type,
        )
        for period in plan.new_periods
    )


def describe_free_slot(slot: Slot) -> Row:
    return {name: getattr(slot, name) for name in SLOT_FIELDS} | {"appointment": None}


@transaction.atomic
def create_slot(
    actor: Actor, staff_id: UUID, consult_type: str, start: datetime, duration_min: int
) -> Row:
    """Idempotent: if the clinician already has this slot and it is free, returns that one."""
    lock_clinician(actor, staff_id)
    identical_slots = Slot.objects.filter(
        staff_id=staff_id, start=start, duration_min=duration_min, type=consult_type
    )
    if slot := identical_slots.filter(state=SlotState.FREE).first():
        return describe_free_slot(slot)
    plan = plan_slots(staff_id, [Period(start, start + timedelta(minutes=duration_min))])
    if plan.past_count:
        raise SlotInPastError(f"start={start.isoformat()} is in the past")
    if plan.overlap_count:
        raise SlotOverlapError(f"start={start.isoformat()} overlaps a slot of staff_id={staff_id}")
    return describe_free_slot(insert_slots(actor, staff_id, consult_type, plan)[0])


@transaction.atomic
def apply_pattern(
    actor: Actor, staff_id: UUID, consult_type: str, pattern: WeeklyPattern, *, is_preview: bool
) -> Row:
    """Skips slots that overlap existing ones or have started, which makes a retry harmless."""
    lock_clinician(actor, staff_id)
    zone = actor.zone
    periods = list(islice(generate_periods(pattern, zone), MAX_PATTERN_SLOT_COUNT + 1))
    if len(periods) > MAX_PATTERN_SLOT_COUNT:
        raise TooManySlotsError(f"pattern exceeds {MAX_PATTERN_SLOT_COUNT=}")
    plan = plan_slots(staff_id, periods)
    if not is_preview:
        insert_slots(actor, staff_id, consult_type, plan)
    day_counts = Counter(get_local_date(period.start, zone) for period in plan.new_periods)
    return {
        "new_count": len(plan.new_periods),
        "overlap_count": plan.overlap_count,
        "past_count": plan.past_count,
        "days": [{"date": day, "slot_count": count} for day, count in day_counts.items()],
    }
