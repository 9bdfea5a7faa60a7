from rest_framework import serializers

from accounts.activation_state import ActivationState
from accounts.models import CodeStatus
from accounts.serializers.passwords import PasswordField
from core.serializers import InputSerializer

PRACTICE_CODE_PATTERN = r"^[0-9]{8}$"


class ActivationSerializer(InputSerializer):
    practice_code = serializers.RegexField(PRACTICE_CODE_PATTERN)
    birth_date = serializers.DateField(required=False, help_text="Staff omit it")
    code = serializers.CharField(max_length=64)


class ActivationPasswordSerializer(ActivationSerializer):
    password = PasswordField()


class PendingAccountSerializer(serializers.Serializer):
    username = serializers.CharField()
    display_name = serializers.CharField()
    practice_name = serializers.CharField()
    is_password_reset = serializers.BooleanField()


class IssuedCodeSerializer(serializers.Serializer):
    display_name = serializers.CharField()
    username = serializers.CharField()
    code = serializers.CharField()
    expires_at = serializers.DateTimeField()


class ActivationStatusSerializer(serializers.Serializer):
    activation_state = serializers.ChoiceField(ActivationState.choices)
    code_status = serializers.ChoiceField(CodeStatus.choices, allow_null=True)
    code_expires_at = serializers.DateTimeField(allow_null=True)
