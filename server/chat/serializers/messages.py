from rest_framework import serializers

from accounts.models import Role
from attachments.serializers import AttachmentSerializer
from chat.models import (
    MAX_ATTACHMENT_COUNT,
    MAX_BODY_LENGTH,
    MAX_CLIENT_ID_LENGTH,
    MAX_SUBJECT_LENGTH,
    RecipientRole,
)
from chat.serializers.threads import ThreadSerializer
from core.pagination import PageSerializer
from core.serializers import InputSerializer
from core.types import Row


class MessageSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    thread_id = serializers.UUIDField()
    client_id = serializers.CharField()
    sender_id = serializers.UUIDField()
    sender_name = serializers.CharField()
    sender_role = serializers.ChoiceField(Role.choices)
    is_from_proxy = serializers.BooleanField()
    is_internal = serializers.BooleanField()
    body = serializers.CharField()
    attachments = AttachmentSerializer(many=True)
    created_at = serializers.DateTimeField()


class MessagePageSerializer(PageSerializer):
    thread = ThreadSerializer()
    results = MessageSerializer(many=True)


class NewMessageEventSerializer(serializers.Serializer):
    patient_id = serializers.UUIDField()
    message = MessageSerializer()


class SentMessageSerializer(serializers.Serializer):
    message = MessageSerializer()
    thread = ThreadSerializer()


class NewThreadSerializer(InputSerializer):
    patient_id = serializers.UUIDField()
    subject = serializers.CharField(required=False, allow_blank=True, max_length=MAX_SUBJECT_LENGTH)
    recipient_role = serializers.ChoiceField(RecipientRole.choices, required=False)
    triage_session_id = serializers.UUIDField(required=False, allow_null=True)


class SendMessageSerializer(InputSerializer):
    thread_id = serializers.UUIDField()
    client_id = serializers.CharField(max_length=MAX_CLIENT_ID_LENGTH)
    body = serializers.CharField(allow_blank=True, max_length=MAX_BODY_LENGTH)
    attachment_ids = serializers.ListField(
        child=serializers.UUIDField(), required=False, max_length=MAX_ATTACHMENT_COUNT
    )
    is_internal = serializers.BooleanField(required=False)
    seen_until = serializers.DateTimeField(
        required=False,
        allow_null=True,
        help_text="For a staff reply: `createdAt` of the newest non-internal message shown.",
    )
    new_thread = NewThreadSerializer(
        required=False, help_text="Creates the thread with id `threadId` unless it exists."
    )

    def validate(self, attrs: Row) -> Row:
        if not attrs["body"] and not attrs.get("attachment_ids"):
            raise serializers.ValidationError({"body": "is blank without attachments"}, "blank")
        if attrs.get("is_internal") and "new_thread" in attrs:
            raise serializers.ValidationError({"is_internal": "cannot start a thread"})
        return attrs
