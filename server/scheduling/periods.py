"""Calendar arithmetic: wall-clock times of a practice in, UTC periods out."""

from bisect import bisect_right
from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

MIN_SLOT_DURATION_MIN = 5
MAX_SLOT_DURATION_MIN = 120
MAX_RANGE_DAY_COUNT = 366


class Period(NamedTuple):
    """`start` is inclusive and `end` exclusive."""

    start: datetime
    end: datetime

    def overlaps(self, other: "Period") -> bool:
        return self.start < other.end and other.start < self.end


@dataclass(frozen=True)
class WeeklyPattern:
    """Both dates are inclusive. Weekday 1 is Monday, as in ISO 8601."""

    start_date: date
    end_date: date
    weekdays: Collection[int]
    start_time: time
    end_time: time
    duration_min: int


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def get_week_start(day: date) -> date:
    return day - timedelta(days=day.weekday())


def get_week_period(week_start: date, zone: ZoneInfo) -> Period:
    local_start = datetime.combine(week_start, time.min, zone)
    return Period(local_start.astimezone(UTC), (local_start + timedelta(weeks=1)).astimezone(UTC))


def generate_day_periods(pattern: WeeklyPattern, day: date, zone: ZoneInfo) -> Iterator[Period]:
    """Omits wall-clock times that a clock change skips, and uses a repeated time once."""
    duration = timedelta(minutes=pattern.duration_min)
    wall_time = datetime.combine(day, pattern.start_time)
    previous_end = None
    while wall_time + duration <= datetime.combine(day, pattern.end_time):
        start = wall_time.replace(tzinfo=zone).astimezone(UTC)
        is_existing_time = start.astimezone(zone).replace(tzinfo=None) == wall_time
        if is_existing_time and (previous_end is None or start >= previous_end):
            previous_end = start + duration
            yield Period(start, previous_end)
        wall_time += duration


def generate_periods(pattern: WeeklyPattern, zone: ZoneInfo) -> Iterator[Period]:
    for day_offset in range((pattern.end_date - pattern.start_date).days + 1):
        day = pattern.start_date + timedelta(days=day_offset)
        if day.isoweekday() in pattern.weekdays:
            yield from generate_day_periods(pattern, day, zone)


def overlaps_any(period: Period, sorted_disjoint_periods: Sequence[Period]) -> bool:
    index = bisect_right(sorted_disjoint_periods, period.start, key=lambda other: other.end)
    return index < len(sorted_disjoint_periods) and period.overlaps(sorted_disjoint_periods[index])
