from django.db import models
from django.utils import timezone

from accounts.models import PatientOwnedModel, Practice, User
from core.models import UuidModel
from triage.rules.definition import MAX_ID_LENGTH
from triage.rules.outcomes import Outcome


class TriageQuestionSet(models.Model):
    """A set as it was when first published or used. Later changes to its file have no effect."""

    id = models.CharField(primary_key=True, max_length=MAX_ID_LENGTH)
    definition = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now)


class TriagePublication(UuidModel):
    """Records which GP published a set. `Practice.triage_set_id` names the one in use."""

    practice = models.ForeignKey(Practice, models.PROTECT, related_name="+", db_index=False)
    question_set = models.ForeignKey(
        TriageQuestionSet, models.PROTECT, related_name="+", db_index=False
    )
    published_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    published_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["practice", "question_set"], name="triage_publication_unique"
            )
        ]


class TriageSession(PatientOwnedModel):
    """The app chooses `id`, so that it can retry the save and hand over without waiting for it."""

    question_set = models.ForeignKey(
        TriageQuestionSet, models.PROTECT, related_name="+", db_index=False
    )
    # [{"question_id": "cough_duration", "value": "days"}], in the order in which they were asked.
    answers = models.JSONField()
    # The age decided which options were shown.
    age_months = models.PositiveSmallIntegerField()
    outcome = models.CharField(max_length=16, choices=Outcome)
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    created_at = models.DateTimeField(default=timezone.now)
    reviewed_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    reviewed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["practice", "reviewed_at", "id"],
                condition=~models.Q(outcome=Outcome.SELFCARE),
                name="triage_session_review",
            ),
            models.Index(fields=["patient", "created_at"], name="triage_session_patient"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(reviewed_at__isnull=True, reviewed_by__isnull=True)
                | models.Q(reviewed_at__isnull=False, reviewed_by__isnull=False),
                name="triage_session_review_is_complete",
            )
        ]
