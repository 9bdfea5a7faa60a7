from rest_framework import serializers

from accounts.serializers.passwords import PasswordField
from core.pagination import PageSerializer
from core.serializers import InputSerializer


class CredentialsSerializer(InputSerializer):
    username = serializers.CharField(max_length=64)
    password = PasswordField()


class LoginSerializer(CredentialsSerializer):
    totp_code = serializers.RegexField(r"^[0-9]{6}$", required=False)
    device_name = serializers.CharField(max_length=100, required=False, allow_blank=True)


class RefreshSerializer(InputSerializer):
    refresh = serializers.CharField(max_length=2000)


class TokenPairSerializer(serializers.Serializer):
    access = serializers.CharField()
    refresh = serializers.CharField()


class EnrolmentSerializer(serializers.Serializer):
    secret = serializers.CharField(help_text="Base32")
    uri = serializers.CharField(help_text="An otpauth URI")


class DeviceSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    device_name = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_active_at = serializers.DateTimeField()
    is_current = serializers.BooleanField()


class DevicePageSerializer(PageSerializer):
    results = DeviceSerializer(many=True)
