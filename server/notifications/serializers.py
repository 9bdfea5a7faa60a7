from rest_framework import serializers

from accounts.models import PushPlatform
from core.serializers import InputSerializer


class PushTokenSerializer(InputSerializer):
    # An APNs token becomes part of a URL path.
    token = serializers.RegexField(r"^[A-Za-z0-9:_-]+$", max_length=1024)
    platform = serializers.ChoiceField(PushPlatform.choices)
