from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.db.models import Q

from accounts.models import PatientOwnedModel, Practice, Role, User
from core.models import UuidModel

MAX_SUBJECT_LENGTH = 100
MAX_BODY_LENGTH = 2000
MAX_CLIENT_ID_LENGTH = 64
MAX_ATTACHMENT_COUNT = 5
MAX_TEMPLATE_TITLE_LENGTH = 60
PREVIEW_LENGTH = 120


class RecipientRole(models.TextChoices):
    ASSISTANT = "assistant"
    GP = "gp"


class ThreadStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class Thread(PatientOwnedModel):
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH, blank=True)
    recipient_role = models.CharField(max_length=16, choices=RecipientRole)
    status = models.CharField(max_length=16, choices=ThreadStatus)
    unread_for_patient = models.PositiveIntegerField(default=0)
    # The time of the last change that the patient can see.
    updated_at = models.DateTimeField()

    # Copied from the newest message that is not internal, so that lists read no messages.
    last_message_at = models.DateTimeField()
    preview = models.CharField(max_length=PREVIEW_LENGTH, blank=True)
    preview_sender_id = models.UUIDField()
    preview_sender_name = models.CharField(max_length=201)
    preview_sender_role = models.CharField(max_length=16, choices=Role)
    preview_is_from_proxy = models.BooleanField(default=False)
    preview_attachment_count = models.PositiveSmallIntegerField(default=0)

    # Only staff receive the fields below.
    staff_updated_at = models.DateTimeField()
    assignee = models.ForeignKey(User, models.PROTECT, null=True, related_name="+", db_index=False)
    # Set while the thread needs an answer: the time of the oldest unanswered patient message, or
    # of the forward if the thread was already answered.
    waiting_since = models.DateTimeField(null=True)
    # Set until the recipient of the forward answers. Other replies leave the thread waiting.
    forwarded_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # The patient or a proxy has read the replies up to and including this time.
    patient_read_until = models.DateTimeField(null=True)
    # Not a foreign key, because the session may be saved later.
    triage_session_id = models.UUIDField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["patient", "last_message_at", "id"], name="thread_patient"),
            models.Index(
                fields=["practice", "last_message_at", "id"],
                include=["patient", "subject"],
                name="thread_search",
            ),
            models.Index(
                fields=["practice", "status", "last_message_at", "id"], name="thread_status"
            ),
            models.Index(
                fields=["practice", "waiting_since", "id"],
                condition=Q(waiting_since__isnull=False),
                name="thread_waiting",
            ),
            models.Index(
                fields=["last_message_at"], condition=Q(status="answered"), name="thread_answered"
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(status="open", waiting_since__isnull=False)
                | Q(status="answered")
                | Q(status="closed", waiting_since=None),
                name="thread_waiting_matches_status",
            )
        ]


class Message(UuidModel):
    thread = models.ForeignKey(Thread, models.PROTECT, related_name="messages", db_index=False)
    client_id = models.CharField(max_length=MAX_CLIENT_ID_LENGTH)
    sender = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    # The sender's name and role at the time of writing.
    sender_name = models.CharField(max_length=201)
    sender_role = models.CharField(max_length=16, choices=Role)
    is_from_proxy = models.BooleanField(default=False)
    is_internal = models.BooleanField(default=False)
    body = models.CharField(max_length=MAX_BODY_LENGTH, blank=True)
    # Descriptions of the attachments, which never change, so that a page needs no further query.
    attachments = models.JSONField(default=list, encoder=DjangoJSONEncoder)
    # Whole milliseconds, strictly increasing within a thread.
    created_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["thread", "created_at"], name="message_order"),
            models.UniqueConstraint(
                fields=["thread", "client_id", "sender"], name="message_client_id"
            ),
        ]


class ReplyTemplate(UuidModel):
    practice = models.ForeignKey(Practice, models.PROTECT, related_name="+")
    title = models.CharField(max_length=MAX_TEMPLATE_TITLE_LENGTH)
    body = models.CharField(max_length=MAX_BODY_LENGTH)
