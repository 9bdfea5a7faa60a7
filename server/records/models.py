from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import PatientOwnedModel, User
from attachments.models import Attachment
from core.models import UuidModel

MAX_TITLE_LENGTH = 120
MAX_BODY_LENGTH = 4000
MAX_DOSE_LENGTH = 200
MAX_LAB_TEXT_LENGTH = 24
MAX_RETRACTION_REASON_LENGTH = 300
LAB_FIELDS = ("lab_value", "lab_unit", "reference_low", "reference_high")
CONTENT_FIELDS = ("title", "body", "date", *LAB_FIELDS, "attachment_id")


class EntryKind(models.TextChoices):
    EPISODE = "episode"
    ALLERGY = "allergy"
    LAB = "lab"
    LETTER = "letter"


class EntryStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    RETRACTED = "retracted"


class EntryContent(models.Model):
    """What a GP publishes, and the signature of that publication."""

    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    body = models.TextField(blank=True)
    date = models.DateField()
    # Numbers are text with a decimal point, which keeps the laboratory's precision ("6.0") and
    # detection limits ("<5").
    lab_value = models.CharField(max_length=MAX_LAB_TEXT_LENGTH, blank=True)
    lab_unit = models.CharField(max_length=MAX_LAB_TEXT_LENGTH, blank=True)
    reference_low = models.CharField(max_length=MAX_LAB_TEXT_LENGTH, blank=True)
    reference_high = models.CharField(max_length=MAX_LAB_TEXT_LENGTH, blank=True)
    attachment = models.ForeignKey(Attachment, models.PROTECT, null=True, related_name="+")
    published_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    published_at = models.DateTimeField(null=True)

    class Meta:
        abstract = True


class VersionedModel(PatientOwnedModel):
    """A write names the `version` that its author saw, so no edit is overwritten unnoticed."""

    version = models.PositiveIntegerField(default=1)
    # Chosen by the app, so that a retried creation does not create a second row.
    client_id = models.UUIDField(null=True)
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)
    updated_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)

    class Meta:
        abstract = True


class RecordEntry(VersionedModel, EntryContent):
    kind = models.CharField(max_length=16, choices=EntryKind)
    status = models.CharField(max_length=16, choices=EntryStatus, default=EntryStatus.DRAFT)
    is_corrected = models.BooleanField(default=False)
    retraction_reason = models.CharField(max_length=MAX_RETRACTION_REASON_LENGTH, blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["patient", "created_at", "id"], name="record_entry_patient"),
            models.Index(
                fields=["practice", "created_at", "id"],
                condition=Q(status=EntryStatus.DRAFT),
                name="record_entry_draft",
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["patient", "client_id"], name="record_entry_client_id"),
            models.CheckConstraint(
                condition=Q(status=EntryStatus.DRAFT)
                | Q(published_by__isnull=False, published_at__isnull=False),
                name="record_entry_publication_signed",
            ),
        ]


class EntryRevision(UuidModel, EntryContent):
    """The published content that a correction replaced."""

    entry = models.ForeignKey(RecordEntry, models.PROTECT, related_name="revisions")


class Medication(VersionedModel):
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    dose = models.CharField(max_length=MAX_DOSE_LENGTH)
    repeatable = models.BooleanField()
    is_active = models.BooleanField(default=True)

    class Meta:
        # The constraint's index also serves look-ups by patient.
        constraints = [
            models.UniqueConstraint(fields=["patient", "client_id"], name="medication_client_id")
        ]
