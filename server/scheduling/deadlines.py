"""The time rules of an appointment. Durations are elapsed time, also across a clock change."""

from datetime import UTC, datetime, timedelta

from core.types import Row
from scheduling.models import ConsultType

CHANGE_NOTICE = timedelta(hours=24)
VIDEO_OPENS_BEFORE_START = timedelta(minutes=10)
VIDEO_CLOSES_AFTER_START = timedelta(minutes=60)
# The second lead time serves bookings that are made too late for the first.
REMINDER_LEAD_TIMES = (2 * CHANGE_NOTICE, CHANGE_NOTICE + timedelta(hours=1))
VIDEO_REMINDER_LEAD_TIME = timedelta(minutes=15)


def add_elapsed_time(instant: datetime, duration: timedelta) -> datetime:
    # Adding to a datetime in a timezone with daylight saving time would move the wall clock.
    return instant.astimezone(UTC) + duration


def get_change_deadline(start: datetime) -> datetime:
    """Returns the last instant, inclusive, at which a patient may cancel or reschedule."""
    return add_elapsed_time(start, -CHANGE_NOTICE)


def get_video_window(start: datetime) -> tuple[datetime, datetime]:
    """Returns the instants at which the video room opens and closes."""
    opens_at = add_elapsed_time(start, -VIDEO_OPENS_BEFORE_START)
    closes_at = add_elapsed_time(start, VIDEO_CLOSES_AFTER_START)
    return opens_at, closes_at


def get_completion_opening(start: datetime) -> datetime:
    """Returns the first instant at which staff may mark `completed`: a consult can begin early."""
    return add_elapsed_time(start, -VIDEO_OPENS_BEFORE_START)


def get_deadlines(start: datetime, consult_type: str) -> Row:
    is_video = consult_type == ConsultType.VIDEO
    video_opens_at, video_closes_at = get_video_window(start) if is_video else (None, None)
    return {
        "change_deadline": get_change_deadline(start),
        "completion_opens_at": get_completion_opening(start),
        "video_opens_at": video_opens_at,
        "video_closes_at": video_closes_at,
    }


def get_video_reminder_time(start: datetime, consult_type: str, now: datetime) -> datetime | None:
    reminder_time = add_elapsed_time(start, -VIDEO_REMINDER_LEAD_TIME)
    return reminder_time if consult_type == ConsultType.VIDEO and reminder_time > now else None


def get_first_reminder_time(start: datetime, consult_type: str, now: datetime) -> datetime | None:
    for lead_time in REMINDER_LEAD_TIMES:
        reminder_time = add_elapsed_time(start, -lead_time)
        if reminder_time > now:
            return reminder_time
    return get_video_reminder_time(start, consult_type, now)
