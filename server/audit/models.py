from typing import Any

from django.db import models
from django.utils import timezone


class Subject(models.TextChoices):
    THREAD = "thread"
    ATTACHMENT = "attachment"
    RECORD = "record"
    REPEAT_REQUEST = "repeatRequest"
    TRIAGE_SESSION = "triageSession"
    APPOINTMENT = "appointment"
    PROFILE = "profile"


class Action(models.TextChoices):
    OPENED = "opened"
    CHANGED = "changed"


# Every request inserts an entry, and a foreign key check would lock the practice's row each time.
# Practices, users and patients are deactivated, never deleted.
UNCHECKED_REFERENCE: dict[str, Any] = {
    "on_delete": models.DO_NOTHING,
    "db_constraint": False,
    "db_index": False,
    "related_name": "+",
}


class AccessLogEntry(models.Model):
    """Append-only: a trigger refuses UPDATE, DELETE and TRUNCATE. Holds no medical text."""

    practice = models.ForeignKey("accounts.Practice", **UNCHECKED_REFERENCE)
    patient = models.ForeignKey("accounts.Patient", **UNCHECKED_REFERENCE)
    actor = models.ForeignKey("accounts.User", **UNCHECKED_REFERENCE)
    actor_role = models.CharField(max_length=16)
    subject = models.CharField(max_length=16, choices=Subject)
    action = models.CharField(max_length=8, choices=Action)
    object_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["patient", "created_at"], name="access_log_patient"),
            models.Index(fields=["practice", "created_at"], name="access_log_practice"),
            models.Index(fields=["actor", "created_at"], name="access_log_actor"),
            # Omits the frequent subjects, for which `access_log_practice` soon fills a page.
            models.Index(
                fields=["practice", "subject", "created_at"],
                condition=~models.Q(subject__in=[Subject.THREAD, Subject.PROFILE]),
                name="access_log_subject",
            ),
        ]
