from rest_framework import serializers

from chat.models import MAX_BODY_LENGTH, MAX_TEMPLATE_TITLE_LENGTH
from core.serializers import InputSerializer


class ReplyTemplateFieldsSerializer(InputSerializer):
    title = serializers.CharField(max_length=MAX_TEMPLATE_TITLE_LENGTH)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH)


class ReplyTemplateSerializer(ReplyTemplateFieldsSerializer):
    id = serializers.UUIDField()


class ReplyTemplateListSerializer(serializers.Serializer):
    results = ReplyTemplateSerializer(many=True)
