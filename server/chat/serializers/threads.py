from rest_framework import serializers

from accounts.models import Role
from chat.models import RecipientRole, ThreadStatus
from core.pagination import PageSerializer
from core.serializers import InputSerializer


class ThreadStaffDetailsSerializer(serializers.Serializer):
    assignee_id = serializers.UUIDField(allow_null=True)
    assignee_name = serializers.CharField(allow_null=True)
    waiting_since = serializers.DateTimeField(allow_null=True)
    forwarded_by_id = serializers.UUIDField(allow_null=True)
    patient_read_until = serializers.DateTimeField(allow_null=True)
    triage_session_id = serializers.UUIDField(allow_null=True)
    patient_given_name = serializers.CharField()
    patient_family_name = serializers.CharField()
    patient_birth_date = serializers.DateField()


class ThreadSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    subject = serializers.CharField()
    recipient_role = serializers.ChoiceField(RecipientRole.choices)
    status = serializers.ChoiceField(ThreadStatus.choices)
    unread_for_patient = serializers.IntegerField()
    updated_at = serializers.DateTimeField(help_text="Increases with each change.")
    last_message_at = serializers.DateTimeField()
    preview = serializers.CharField()
    preview_sender_id = serializers.UUIDField()
    preview_sender_name = serializers.CharField()
    preview_sender_role = serializers.ChoiceField(Role.choices)
    preview_is_from_proxy = serializers.BooleanField()
    preview_attachment_count = serializers.IntegerField()
    staff = ThreadStaffDetailsSerializer(required=False, help_text="Sent to staff only.")


class ThreadPageSerializer(PageSerializer):
    results = ThreadSerializer(many=True)


class ReadThreadSerializer(InputSerializer):
    seen_until = serializers.DateTimeField(help_text="`createdAt` of the newest message shown.")
