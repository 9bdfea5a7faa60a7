from celery import shared_task

from attachments import services


@shared_task
def delete_unused_attachments() -> None:
    services.delete_unused_attachments()
