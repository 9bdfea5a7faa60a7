from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.models import User
from core.prepared import prepare_query
from core.types import Row
from scheduling.deadlines import get_change_deadline
from scheduling.models import Slot, SlotState
from scheduling.periods import get_local_date, get_week_period, get_week_start
from scheduling.selectors.schedule import IS_ACTIVE_CLINICIAN

# On Slot. Not a join, with which PostgreSQL would sort every future slot to find the first.
HAS_ACTIVE_CLINICIAN = Subquery(
    User.objects.filter(id=OuterRef("staff_id")).values(is_clinician=IS_ACTIVE_CLINICIAN)
)


def filter_bookable_slots(practice_id: UUID, consult_type: str, now: datetime) -> QuerySet[Slot]:
    return Slot.objects.filter(
        HAS_ACTIVE_CLINICIAN,
        practice_id=practice_id,
        type=consult_type,
        state=SlotState.FREE,
        start__gt=now,
    )


@prepare_query
def fetch_first_slot(
    practice_id: UUID, consult_type: str, now: datetime, earliest: datetime
) -> QuerySet[Slot, Any]:
    slots = filter_bookable_slots(practice_id, consult_type, now).filter(start__gte=earliest)
    return slots.order_by("start").values("start")[:1]


@prepare_query
def fetch_free_slots(
    practice_id: UUID, consult_type: str, now: datetime, start: datetime, end: datetime
) -> QuerySet[Slot, Any]:
    return (
        filter_bookable_slots(practice_id, consult_type, now)
        .filter(start__gte=start, start__lt=end)
        .values("id", "start", "duration_min", "type", staff_name=F("staff__display_name"))
        .order_by("start", "staff_name")
    )


def list_free_slots(actor: Actor, consult_type: str, day: date | None) -> Row:
    """Returns the free slots in the week of `day`, by default the first week that has one."""
    require_permission(actor, permissions.READ_FREE_SLOTS)
    now = timezone.now()
    zone = actor.zone

    def find_free_date(earliest: datetime) -> date | None:
        slots = fetch_first_slot(actor.practice_id, consult_type, now, earliest)
        return get_local_date(slots[0]["start"], zone) if slots else None

    week_start = get_week_start(day or find_free_date(now) or get_local_date(now, zone))
    week = get_week_period(week_start, zone)
    rows = fetch_free_slots(actor.practice_id, consult_type, now, week.start, week.end)
    return {
        "week_start": week_start,
        "slots": [{**row, "change_deadline": get_change_deadline(row["start"])} for row in rows],
        "next_free_date": find_free_date(week.end),
    }
