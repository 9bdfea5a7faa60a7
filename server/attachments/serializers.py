from rest_framework import serializers

from attachments.models import MimeType
from core.serializers import InputSerializer


class AttachmentUploadSerializer(InputSerializer):
    patient_id = serializers.UUIDField()
    file = serializers.FileField(allow_empty_file=True)
    file_name = serializers.CharField(
        required=False, allow_blank=True, help_text="Overrides the name of the `file` part."
    )


class AttachmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    file_name = serializers.CharField()
    mime_type = serializers.ChoiceField(MimeType.choices)
    size_bytes = serializers.IntegerField()
    width = serializers.IntegerField(allow_null=True)
    height = serializers.IntegerField(allow_null=True)
