from itertools import pairwise
from zoneinfo import available_timezones

from rest_framework import serializers

from accounts.models import Role
from accounts.phone_numbers import MAX_PHONE_LENGTH, PHONE_PATTERN
from accounts.serializers.account import OpeningPeriodSerializer
from accounts.serializers.activation import (
    PRACTICE_CODE_PATTERN,
    ActivationStatusSerializer,
    IssuedCodeSerializer,
)
from core.pagination import PageSerializer
from core.serializers import InputSerializer
from core.types import Row

STAFF_ROLE_CHOICES = [choice for choice in Role.choices if choice[0] != Role.PATIENT]
MAX_OPENING_PERIOD_COUNT = 21
MAX_REPLY_TIME_WORKING_DAYS = 5


class ColleagueSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES)


class ColleaguePageSerializer(PageSerializer):
    results = ColleagueSerializer(many=True)


class StaffAccountSerializer(ColleagueSerializer, ActivationStatusSerializer):
    username = serializers.CharField()
    is_active = serializers.BooleanField()
    has_second_factor = serializers.BooleanField()


class StaffAccountPageSerializer(PageSerializer):
    results = StaffAccountSerializer(many=True)


class NewStaffSerializer(InputSerializer):
    id = serializers.UUIDField(required=False, help_text="A retry with this id adds no colleague")
    display_name = serializers.CharField(max_length=100)
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES)


class AddedStaffSerializer(serializers.Serializer):
    account = StaffAccountSerializer()
    issued_code = IssuedCodeSerializer()


class StaffChangeSerializer(InputSerializer):
    display_name = serializers.CharField(max_length=100, required=False)
    role = serializers.ChoiceField(STAFF_ROLE_CHOICES, required=False)
    is_active = serializers.BooleanField(required=False)


class NewPracticeSerializer(InputSerializer):
    name = serializers.CharField(max_length=100)
    agb_code = serializers.RegexField(PRACTICE_CODE_PATTERN)
    phone = serializers.RegexField(PHONE_PATTERN, max_length=MAX_PHONE_LENGTH)
    admin_name = serializers.CharField(max_length=100)
    timezone = serializers.CharField()

    def validate_timezone(self, name: str) -> str:
        if name not in available_timezones():
            raise serializers.ValidationError("timezone is not an IANA name")
        return name


class PracticeChangeSerializer(InputSerializer):
    name = serializers.CharField(max_length=100, required=False)
    phone = serializers.RegexField(PHONE_PATTERN, max_length=MAX_PHONE_LENGTH, required=False)
    out_of_hours_phone = serializers.RegexField(
        PHONE_PATTERN, max_length=MAX_PHONE_LENGTH, required=False, allow_blank=True
    )
    address = serializers.CharField(max_length=200, required=False, allow_blank=True)
    opening_hours = serializers.ListField(
        child=OpeningPeriodSerializer(), max_length=MAX_OPENING_PERIOD_COUNT, required=False
    )
    reply_time_working_days = serializers.IntegerField(
        min_value=1, max_value=MAX_REPLY_TIME_WORKING_DAYS, required=False
    )
    requires_second_factor = serializers.BooleanField(required=False)

    def validate_opening_hours(self, periods: list[Row]) -> list[Row]:
        periods = sorted(periods, key=lambda period: (period["weekday"], period["opens"]))
        if any(period["closes"] <= period["opens"] for period in periods):
            raise serializers.ValidationError("closes must be after opens", "closes_before_opens")
        for earlier, later in pairwise(periods):
            if earlier["weekday"] == later["weekday"] and later["opens"] < earlier["closes"]:
                raise serializers.ValidationError("periods must not overlap", "periods_overlap")
        return periods
