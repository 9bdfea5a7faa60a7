"""Sends one notification to one user: to each registered device, or else by mail."""

from datetime import datetime, timedelta

from django.conf import settings
from django.core.mail import send_mail

from accounts.models import AuthSession, User
from notifications.models import NotificationKind, PendingNotification
from notifications.push.interface import (
    DeadTokenError,
    PushMessage,
    RetryableSendError,
    get_push_sender,
)
from notifications.texts import BODIES, MAIL_FOOTERS, TITLE

DEFAULT_LIFETIME = timedelta(days=3)
LIFETIMES: dict[str, timedelta] = {
    NotificationKind.APPOINTMENT_REMINDER: timedelta(days=1),
    NotificationKind.VIDEO_REMINDER: timedelta(hours=1),
    NotificationKind.CALL_READY: timedelta(hours=1),
}


def get_expiry_time(notification: PendingNotification) -> datetime:
    return notification.created_at + LIFETIMES.get(notification.kind, DEFAULT_LIFETIME)


def list_push_sessions(user: User) -> list[AuthSession]:
    sessions = AuthSession.objects.filter_live().exclude(push_token="")
    return list(sessions.filter(user=user, push_platform__in=settings.PUSH_SENDERS))


def push_to_session(notification: PendingNotification, user: User, session: AuthSession) -> None:
    message = PushMessage(
        title=TITLE,
        body=BODIES[user.language][notification.kind],
        data={
            "kind": notification.kind,
            "patientId": str(notification.patient_id),
            "targetId": str(notification.target_id or ""),
        },
        collapse_id=str(notification.id),
        expires_at=get_expiry_time(notification),
    )
    try:
        get_push_sender(session.push_platform).send_message(session.push_token, message)
    except DeadTokenError:
        AuthSession.objects.filter(push_token=session.push_token).update(push_token="")


def mail_to_user(notification: PendingNotification, user: User) -> None:
    if not user.patient.email:
        return
    text = BODIES[user.language][notification.kind]
    try:
        send_mail(text, f"{text}.\n\n{MAIL_FOOTERS[user.language]}\n", None, [user.patient.email])
    except OSError as error:
        # The exception's text can contain the address.
        raise RetryableSendError(f"SMTP failed with {type(error).__name__}") from error
