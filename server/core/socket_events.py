from rest_framework import serializers

from core.events import Resource
from core.socket_registry import ServerEvent


class ResourceUpdateSerializer(serializers.Serializer):
    resource = serializers.ChoiceField(Resource.choices)
    patient_id = serializers.UUIDField(allow_null=True)


SERVER_EVENTS = [ServerEvent("resource:update", ResourceUpdateSerializer)]
