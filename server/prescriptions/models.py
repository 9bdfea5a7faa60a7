from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import PatientOwnedModel, User
from records.models import MAX_DOSE_LENGTH, MAX_TITLE_LENGTH, Medication

MAX_NOTE_LENGTH = 500
OPEN_ITEM_CONSTRAINT = "repeat_item_one_open_per_medication"


class RepeatStatus(models.TextChoices):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    READY = "ready"
    WITHDRAWN = "withdrawn"


class RepeatRequest(PatientOwnedModel):
    requested_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    # Chosen by the app, so that a retry returns the first request.
    client_id = models.UUIDField(null=True)
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    # Derived from the items by `derive_request_status`, and stored for the queue's index.
    status = models.CharField(max_length=16, choices=RepeatStatus, default=RepeatStatus.SUBMITTED)
    # For the GP; never returned to a patient.
    staff_note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    staff_note_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    withdrawn_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["patient", "created_at", "id"], name="repeat_request_patient"),
            models.Index(fields=["practice", "updated_at", "id"], name="repeat_request_recent"),
            models.Index(
                fields=["practice", "created_at", "id"],
                condition=Q(status=RepeatStatus.SUBMITTED),
                name="repeat_request_undecided",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["patient", "client_id"], name="repeat_request_client_id"
            )
        ]


class RepeatRequestItem(PatientOwnedModel):
    request = models.ForeignKey(RepeatRequest, models.PROTECT, related_name="items")
    medication = models.ForeignKey(Medication, models.PROTECT, related_name="+")
    # Copied from the medication at submission, and again at approval.
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    dose = models.CharField(max_length=MAX_DOSE_LENGTH)
    # Copied at submission only.
    requested_name = models.CharField(max_length=MAX_TITLE_LENGTH)
    requested_dose = models.CharField(max_length=MAX_DOSE_LENGTH)
    status = models.CharField(max_length=16, choices=RepeatStatus, default=RepeatStatus.SUBMITTED)
    reason = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    # An index condition cannot depend on the time, so a lapsed approval keeps this flag until the
    # next submission clears it. Reads use `build_open_filter`.
    blocks_medication = models.BooleanField(default=True)
    decided_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    decided_at = models.DateTimeField(null=True)
    ready_by = models.ForeignKey(User, models.PROTECT, null=True, related_name="+", db_index=False)
    ready_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["practice", "decided_at"],
                condition=Q(status=RepeatStatus.APPROVED),
                name="repeat_item_approved",
            ),
            models.Index(
                fields=["patient", "ready_at"],
                condition=Q(status=RepeatStatus.READY),
                name="repeat_item_ready",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["medication"],
                condition=Q(blocks_medication=True),
                name=OPEN_ITEM_CONSTRAINT,
            ),
            models.CheckConstraint(
                condition=Q(status=RepeatStatus.APPROVED)
                | Q(status=RepeatStatus.SUBMITTED, blocks_medication=True)
                | (~Q(status=RepeatStatus.SUBMITTED) & Q(blocks_medication=False)),
                name="repeat_item_blocks_while_open",
            ),
            models.CheckConstraint(
                condition=~Q(status=RepeatStatus.REJECTED, reason=""),
                name="repeat_item_rejection_has_reason",
            ),
        ]
