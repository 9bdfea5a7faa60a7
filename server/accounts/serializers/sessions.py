from rest_framework import serializers

from core.serializers import InputSerializer


class LoginSerializer(InputSerializer):
    username = serializers.CharField(max_length=64)
    password = serializers.CharField(max_length=256, trim_whitespace=False)
    device_name = serializers.CharField(max_length=100, required=False, allow_blank=True)


class RefreshSerializer(InputSerializer):
    refresh = serializers.CharField(max_length=2000)


class TokenPairSerializer(serializers.Serializer):
    access = serializers.CharField()
    refresh = serializers.CharField()
