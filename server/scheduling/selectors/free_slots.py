from datetime import date
from zoneinfo import ZoneInfo

from django.db.models import F, Q
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from core.types import Row
from scheduling.deadlines import get_change_deadline
from scheduling.models import Slot, SlotState
from scheduling.periods import get_local_date, get_week_period, get_week_start

HAS_ACTIVE_CLINICIAN = Q(staff__is_active=True, staff__role__in=permissions.CLINICAL_STAFF)


def list_free_slots(actor: Actor, consult_type: str, day: date | None) -> Row:
    """Returns the free slots in the week of `day`, by default the first week that has one."""
    require_permission(actor, permissions.READ_FREE_SLOTS)
    now = timezone.now()
    zone = ZoneInfo(actor.timezone)
    bookable_slots = Slot.objects.filter(
        HAS_ACTIVE_CLINICIAN,
        practice_id=actor.practice_id,
        type=consult_type,
        state=SlotState.FREE,
        start__gt=now,
    )
    starts = bookable_slots.order_by("start").values_list("start", flat=True)
    week_start = get_week_start(day or get_local_date(starts.first() or now, zone))
    week = get_week_period(week_start, zone)
    rows = (
        bookable_slots.filter(start__gte=week.start, start__lt=week.end)
        .values("id", "start", "duration_min", "type", staff_name=F("staff__display_name"))
        .order_by("start", "staff_name")
    )
    next_start = starts.filter(start__gte=week.end).first()
    return {
        "week_start": week_start,
        "slots": [{**row, "change_deadline": get_change_deadline(row["start"])} for row in rows],
        "next_free_date": get_local_date(next_start, zone) if next_start else None,
    }
