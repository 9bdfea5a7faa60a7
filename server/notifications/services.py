from uuid import UUID

from notifications.models import NotificationKind, PendingNotification


def notify_patient(patient_id: UUID, kind: NotificationKind, target_id: UUID | None = None) -> None:
    """Queues a generic notification for the patient and their proxies."""
    PendingNotification.objects.create(patient_id=patient_id, kind=kind, target_id=target_id)
