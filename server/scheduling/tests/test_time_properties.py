"""Weekly patterns and deadlines around both clock changes."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from hypothesis import example, given
from hypothesis import strategies as st

from scheduling.deadlines import get_change_deadline, get_first_reminder_time, get_video_window
from scheduling.periods import (
    Period,
    WeeklyPattern,
    generate_periods,
    get_week_period,
    get_week_start,
    overlaps_any,
)

AMSTERDAM = ZoneInfo("Europe/Amsterdam")
SPRING_CHANGE = date(2027, 3, 28)
AUTUMN_CHANGE = date(2027, 10, 31)
CHANGE_DATES = st.sampled_from([SPRING_CHANGE, AUTUMN_CHANGE])
STARTS = st.builds(
    lambda day, minutes: datetime.combine(day, time.min, UTC) + timedelta(minutes=minutes),
    CHANGE_DATES,
    st.integers(-24 * 60, 3 * 24 * 60),
)


@st.composite
def build_patterns(draw, first_hour=0):
    change_date = draw(CHANGE_DATES)
    start_minute = draw(st.integers(first_hour * 60, (first_hour + 4) * 60))
    end_minute = start_minute + draw(st.integers(1, 6 * 60))
    return WeeklyPattern(
        start_date=change_date - timedelta(days=draw(st.integers(0, 8))),
        end_date=change_date + timedelta(days=draw(st.integers(0, 8))),
        weekdays=draw(st.sets(st.integers(1, 6))) | {change_date.isoweekday()},
        start_time=time(*divmod(start_minute, 60)),
        end_time=time(*divmod(end_minute, 60)),
        duration_min=draw(st.integers(5, 120)),
    )


def build_night_pattern(day, duration_min):
    return WeeklyPattern(day, day, [7], time(0), time(6), duration_min)


def list_local_starts(pattern):
    return [period.start.astimezone(AMSTERDAM) for period in generate_periods(pattern, AMSTERDAM)]


@given(build_patterns())
@example(build_night_pattern(SPRING_CHANGE, 90))
@example(build_night_pattern(AUTUMN_CHANGE, 10))
def test_periods_have_the_elapsed_duration_and_never_overlap(pattern):
    periods = list(generate_periods(pattern, AMSTERDAM))

    assert all(end - start == timedelta(minutes=pattern.duration_min) for start, end in periods)
    assert all(earlier.end <= later.start for earlier, later in pairwise(periods))


@given(build_patterns())
def test_periods_start_within_the_pattern_in_local_time(pattern):
    for start in list_local_starts(pattern):
        assert pattern.start_date <= start.date() <= pattern.end_date
        assert start.isoweekday() in pattern.weekdays
        assert pattern.start_time <= start.time() < pattern.end_time


@given(build_patterns(first_hour=7))
def test_daytime_pattern_has_the_same_wall_times_on_every_day(pattern):
    starts = list_local_starts(pattern)

    day_count = len({start.date() for start in starts})
    wall_times = sorted({start.time() for start in starts})
    assert [start.time() for start in starts] == wall_times * day_count


def test_skipped_hour_has_no_slot_and_repeated_hour_has_one():
    def list_hours(day):
        return [start.hour for start in list_local_starts(build_night_pattern(day, 60))]

    assert list_hours(SPRING_CHANGE) == [0, 1, 3, 4, 5]
    assert list_hours(AUTUMN_CHANGE) == [0, 1, 2, 3, 4, 5]


@given(build_patterns(), STARTS, st.integers(5, 120))
def test_overlaps_any_agrees_with_a_linear_search(pattern, start, duration_min):
    periods = list(generate_periods(pattern, AMSTERDAM))
    period = Period(start, start + timedelta(minutes=duration_min))

    assert overlaps_any(period, periods) == any(map(period.overlaps, periods))


@given(STARTS)
def test_week_runs_between_local_midnights_and_holds_its_instants(instant):
    week = get_week_period(get_week_start(instant.astimezone(AMSTERDAM).date()), AMSTERDAM)

    assert week.start <= instant < week.end
    assert {bound.astimezone(AMSTERDAM).strftime("%u %H:%M") for bound in week} == {"1 00:00"}


@given(STARTS, st.sampled_from([UTC, AMSTERDAM]))
def test_deadlines_are_elapsed_time_in_any_timezone(start, zone):
    local_start = start.astimezone(zone)

    deadlines = [get_change_deadline(local_start), *get_video_window(local_start)]

    offsets = [deadline.timestamp() - start.timestamp() for deadline in deadlines]
    assert offsets == [-24 * 3600, -600, 3600]


@given(STARTS, st.integers(25 * 60 + 1, 14 * 24 * 60), st.sampled_from(["inPerson", "video"]))
def test_first_reminder_leaves_an_hour_or_more_to_cancel(start, lead_minutes, consult_type):
    now = start - timedelta(minutes=lead_minutes)

    reminder_time = get_first_reminder_time(start, consult_type, now)

    assert now < reminder_time <= get_change_deadline(start) - timedelta(hours=1)
