from celery import shared_task

from accounts.services import activation_codes, throttles


@shared_task
def expire_activation_codes() -> None:
    activation_codes.expire_codes()


@shared_task
def delete_expired_failure_counters() -> None:
    throttles.delete_expired_counters()
