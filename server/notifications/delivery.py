"""Drains the PendingNotification table, with retries.

Recipients are resolved at delivery, so a revoked session or grant receives nothing.
"""

import logging
import random
from collections.abc import Callable, Iterator
from datetime import timedelta
from functools import partial
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts.models import Patient, ProxyGrant, User
from notifications.channels import (
    get_expiry_time,
    list_push_sessions,
    mail_to_user,
    push_to_session,
)
from notifications.models import PendingNotification
from notifications.push.interface import RetryableSendError

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(hours=1)
MAX_BACKOFF_EXPONENT = 10


def list_recipients(patient_id: UUID) -> list[User]:
    grants = ProxyGrant.objects.filter_live().filter(patient_id=patient_id).values("user_id")
    own_account = Patient.objects.filter(id=patient_id).values("user_id")
    users = User.objects.filter(
        is_active=True, practice__connected=True, notifications_enabled=True
    )
    return list(users.filter(id__in=own_account.union(grants)).select_related("patient"))


def iterate_sends(notification: PendingNotification) -> Iterator[tuple[UUID, Callable[[], None]]]:
    """Yields each recipient id with the function that sends to it."""
    for user in list_recipients(notification.patient_id):
        for session in list_push_sessions(user):
            yield session.id, partial(push_to_session, notification, user, session)
        # Queried again, because a push can have removed the user's last token.
        if not list_push_sessions(user):
            yield user.id, partial(mail_to_user, notification, user)


def get_backoff_delay(attempt_count: int) -> timedelta:
    delay: timedelta = FIRST_RETRY_DELAY * 2 ** min(attempt_count - 1, MAX_BACKOFF_EXPONENT)
    return min(delay, MAX_RETRY_DELAY) * random.uniform(1, 1.2)


def attempt_delivery(notification: PendingNotification) -> timedelta | None:
    """Returns the delay before the next attempt, or None if no recipient remains."""
    backoff_delay = get_backoff_delay(notification.attempt_count)
    retry_delays = []
    for recipient_id, send in iterate_sends(notification):
        if recipient_id in notification.completed_recipient_ids:
            continue
        try:
            send()
        except RetryableSendError as error:
            logger.warning("Notification id=%s will be retried: %s", notification.id, error)
            retry_delays.append(max(backoff_delay, error.min_delay))
        except Exception:
            # An unreadable key file or response must not block the notifications behind this one.
            logger.exception("Notification id=%s will be retried", notification.id)
            retry_delays.append(backoff_delay)
        else:
            notification.completed_recipient_ids.append(recipient_id)
    return max(retry_delays, default=None)


@transaction.atomic
def deliver_next_notification() -> bool:
    """Returns False when none is due. The row lock releases the row if this worker dies."""
    due = PendingNotification.objects.filter(next_attempt_at__lte=timezone.now())
    notification = due.select_for_update(skip_locked=True).order_by("next_attempt_at").first()
    if notification is None:
        return False
    notification.attempt_count += 1
    is_expired = timezone.now() >= get_expiry_time(notification)
    if is_expired:
        logger.error("Notification id=%s expired undelivered", notification.id)
    retry_delay = None if is_expired else attempt_delivery(notification)
    if retry_delay is None:
        notification.delete()
    else:
        notification.next_attempt_at = timezone.now() + retry_delay
        notification.save()
    return True
