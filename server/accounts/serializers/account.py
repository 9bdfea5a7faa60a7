from rest_framework import serializers

from accounts.models import Language, Role
from core.serializers import InputSerializer

TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class OpeningPeriodSerializer(InputSerializer):
    weekday = serializers.IntegerField(min_value=1, max_value=7, help_text="1 is Monday")
    opens = serializers.RegexField(TIME_OF_DAY_PATTERN)
    closes = serializers.RegexField(TIME_OF_DAY_PATTERN)


class PracticeSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    agb_code = serializers.CharField()
    phone = serializers.CharField()
    out_of_hours_phone = serializers.CharField()
    address = serializers.CharField()
    timezone = serializers.CharField()
    opening_hours = OpeningPeriodSerializer(many=True)
    reply_time_working_days = serializers.IntegerField()
    requires_second_factor = serializers.BooleanField()


class UserSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    username = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    display_name = serializers.CharField()
    language = serializers.ChoiceField(Language.choices)
    notifications_enabled = serializers.BooleanField()


class RepresentedPatientSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    given_name = serializers.CharField()
    family_name = serializers.CharField()
    birth_date = serializers.DateField()
    pharmacy_name = serializers.CharField()
    is_self = serializers.BooleanField()


class AccountSerializer(serializers.Serializer):
    user = UserSerializer()
    practice = PracticeSerializer()
    patients = RepresentedPatientSerializer(many=True)


class PreferencesSerializer(InputSerializer):
    language = serializers.ChoiceField(Language.choices, required=False)
    notifications_enabled = serializers.BooleanField(required=False)
