"""Periodic Celery tasks. Each one is idempotent."""

from datetime import timedelta

TASK_INTERVALS: dict[str, timedelta] = {
    "scheduling.tasks.queue_appointment_reminders": timedelta(minutes=1),
    "accounts.tasks.delete_expired_failure_counters": timedelta(hours=1),
    "accounts.tasks.expire_activation_codes": timedelta(minutes=15),
    "attachments.tasks.delete_unused_attachments": timedelta(hours=1),
    "chat.tasks.close_answered_threads": timedelta(minutes=15),
    "notifications.tasks.deliver_due_notifications": timedelta(seconds=2),
}

BEAT_SCHEDULE = {
    # `expires` discards the runs that accumulate while no worker is running.
    task: {"task": task, "schedule": interval, "options": {"expires": interval.total_seconds()}}
    for task, interval in TASK_INTERVALS.items()
}
