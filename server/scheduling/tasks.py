from celery import shared_task

from scheduling.services.reminders import queue_reminder_batch


@shared_task
def queue_appointment_reminders() -> None:
    while queue_reminder_batch():
        pass
