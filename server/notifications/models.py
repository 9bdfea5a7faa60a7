from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from accounts.models import Patient
from core.models import UuidModel


class NotificationKind(models.TextChoices):
    """Decides the generic text, and which screen a tap opens with `target_id`."""

    MESSAGE = "message"
    APPOINTMENT_CHANGED = "appointmentChanged"
    APPOINTMENT_REMINDER = "appointmentReminder"
    VIDEO_REMINDER = "videoReminder"
    CALL_READY = "callReady"
    REPEAT_UPDATED = "repeatUpdated"
    RECORD_UPDATED = "recordUpdated"


class PendingNotification(UuidModel):
    """Written in the transaction that causes it, and deleted once delivered."""

    patient = models.ForeignKey(Patient, models.PROTECT, related_name="+", db_index=False)
    kind = models.CharField(max_length=32, choices=NotificationKind)
    target_id = models.UUIDField(null=True)
    # Sessions (push) and users (mail) that a retry must skip.
    completed_recipient_ids = ArrayField(models.UUIDField(), default=list)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
