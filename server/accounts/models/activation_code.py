from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models.user import User


class CodeStatus(models.TextChoices):
    PENDING = "pending"
    LOCKED = "locked"
    EXPIRED = "expired"


class ActivationCode(models.Model):
    """A user's latest one-time code. Using the code deletes the row."""

    user = models.OneToOneField(
        User, models.PROTECT, primary_key=True, related_name="activation_code"
    )
    code_hash = models.CharField(max_length=64, db_index=True)
    status = models.CharField(max_length=8, choices=CodeStatus, default=CodeStatus.PENDING)
    failure_times = ArrayField(models.DateTimeField(), default=list)
    expires_at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(
                fields=["expires_at"],
                condition=models.Q(status=CodeStatus.PENDING),
                name="activation_code_pending",
            )
        ]
