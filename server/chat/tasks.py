from celery import shared_task

from chat.services import threads


@shared_task
def close_answered_threads() -> None:
    threads.close_answered_threads()
