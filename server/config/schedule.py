"""Periodic Celery tasks. Each one is idempotent."""

from datetime import timedelta

TASK_INTERVALS: dict[str, timedelta] = {
    "notifications.tasks.deliver_due_notifications": timedelta(seconds=2),
}

BEAT_SCHEDULE = {
    # `expires` discards the runs that accumulate while no worker is running.
    task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for task, interval in TASK_INTERVALS.items()
}
