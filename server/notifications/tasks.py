from celery import shared_task

from notifications.delivery import deliver_next_notification


@shared_task
def deliver_due_notifications() -> None:
    while deliver_next_notification():
        pass
