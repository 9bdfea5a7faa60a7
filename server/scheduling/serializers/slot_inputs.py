from datetime import date, datetime, timedelta

from rest_framework import serializers

from core.serializers import InputSerializer
from core.types import Row
from scheduling.models import ConsultType
from scheduling.periods import MAX_RANGE_DAY_COUNT, MAX_SLOT_DURATION_MIN, MIN_SLOT_DURATION_MIN

# Keeps date arithmetic and timezone conversion far from the limits of `datetime`.
SUPPORTED_YEARS = range(2000, 2100)


def validate_year(value: date | datetime) -> None:
    if value.year not in SUPPORTED_YEARS:
        raise serializers.ValidationError(f"year={value.year} is not supported", "out_of_range")


def validate_range_length(field_name: str, length: timedelta) -> None:
    if length <= timedelta(0):
        raise serializers.ValidationError({field_name: "range is empty"}, "before_start")
    if length > timedelta(days=MAX_RANGE_DAY_COUNT):
        message = f"range exceeds {MAX_RANGE_DAY_COUNT=}"
        raise serializers.ValidationError({field_name: message}, "range_too_long")


class FreeSlotQuerySerializer(InputSerializer):
    type = serializers.ChoiceField(ConsultType.choices)
    date = serializers.DateField(required=False, validators=[validate_year])


class ScheduleQuerySerializer(InputSerializer):
    staff_id = serializers.UUIDField(required=False)
    date = serializers.DateField(required=False, validators=[validate_year])


class SlotPropertiesSerializer(InputSerializer):
    staff_id = serializers.UUIDField()
    type = serializers.ChoiceField(ConsultType.choices)
    duration_min = serializers.IntegerField(
        min_value=MIN_SLOT_DURATION_MIN, max_value=MAX_SLOT_DURATION_MIN
    )


class NewSlotSerializer(SlotPropertiesSerializer):
    start = serializers.DateTimeField(validators=[validate_year])


class SlotPatternSerializer(SlotPropertiesSerializer):
    """Dates are inclusive, times are the practice's, and weekday 1 is Monday."""

    start_date = serializers.DateField(validators=[validate_year])
    end_date = serializers.DateField(validators=[validate_year])
    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7), min_length=1, max_length=7
    )
    start_time = serializers.TimeField()
    end_time = serializers.TimeField()

    def validate(self, attrs: Row) -> Row:
        validate_range_length("end_date", attrs["end_date"] - attrs["start_date"] + timedelta(1))
        if attrs["end_time"] <= attrs["start_time"]:
            raise serializers.ValidationError({"end_time": "range is empty"}, "before_start")
        return attrs


class SlotRangeSerializer(InputSerializer):
    staff_id = serializers.UUIDField()
    start = serializers.DateTimeField(validators=[validate_year])
    end = serializers.DateTimeField(validators=[validate_year])

    def validate(self, attrs: Row) -> Row:
        validate_range_length("end", attrs["end"] - attrs["start"])
        return attrs


class SlotBlockSerializer(SlotRangeSerializer):
    cancel_appointment_ids = serializers.ListField(child=serializers.UUIDField(), required=False)
