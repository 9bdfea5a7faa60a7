from uuid import UUID

from django.db import connection, transaction

from accounts.actors import Actor
from accounts.models import AuthSession
from notifications.models import NotificationKind, PendingNotification


def notify_patient(patient_id: UUID, kind: NotificationKind, target_id: UUID | None = None) -> None:
    """Queues a generic notification for the patient and their proxies."""
    PendingNotification.objects.create(patient_id=patient_id, kind=kind, target_id=target_id)


@transaction.atomic
def register_push_token(actor: Actor, *, token: str, platform: str) -> None:
    """Moves the token to the actor's session, so that the device's previous user gets no push."""
    with connection.cursor() as cursor:
        # Serialises concurrent registrations of one token, which the unique constraint would fail.
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [token])
    AuthSession.objects.filter(push_token=token).update(push_token="")
    AuthSession.objects.filter(id=actor.session_id).update(push_token=token, push_platform=platform)


def remove_push_token(actor: Actor) -> None:
    AuthSession.objects.filter(id=actor.session_id).update(push_token="")
