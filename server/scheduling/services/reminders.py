from django.db import transaction
from django.utils import timezone

from notifications.models import NotificationKind
from notifications.services import notify_patient
from scheduling.deadlines import get_video_reminder_time
from scheduling.models import Appointment, ConsultType

REMINDER_BATCH_SIZE = 200


@transaction.atomic
def queue_reminder_batch() -> int:
    """Queues due reminders, dropping those of started appointments. Returns the batch's size."""
    now = timezone.now()
    due_appointments = Appointment.objects.filter(next_reminder_at__lte=now)
    batch = list(
        due_appointments.select_for_update(no_key=True, skip_locked=True)[:REMINDER_BATCH_SIZE]
    )
    for appointment in batch:
        next_time = get_video_reminder_time(appointment.start, appointment.type, now)
        appointment.next_reminder_at = next_time
        is_video_imminent = appointment.type == ConsultType.VIDEO and next_time is None
        kind = (
            NotificationKind.VIDEO_REMINDER
            if is_video_imminent
            else NotificationKind.APPOINTMENT_REMINDER
        )
        if appointment.start > now:
            notify_patient(appointment.patient_id, kind, appointment.id)
    Appointment.objects.bulk_update(batch, ["next_reminder_at"])
    return len(batch)
