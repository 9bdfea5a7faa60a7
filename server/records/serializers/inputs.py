from datetime import date
from decimal import Decimal
from typing import Any

from django.core.validators import MinValueValidator
from rest_framework import serializers

from accounts.models import Language
from core.serializers import InputSerializer
from core.types import Row
from records.lab_values import normalize_lab_number
from records.models import (
    MAX_BODY_LENGTH,
    MAX_DOSE_LENGTH,
    MAX_LAB_TEXT_LENGTH,
    MAX_RETRACTION_REASON_LENGTH,
    MAX_TITLE_LENGTH,
    EntryKind,
)

EARLIEST_ENTRY_DATE = date(1900, 1, 1)


class LabNumberField(serializers.CharField):
    def __init__(self, *, allows_comparator: bool = False) -> None:
        super().__init__(max_length=MAX_LAB_TEXT_LENGTH, allow_blank=True, default="")
        self.allows_comparator = allows_comparator

    def to_internal_value(self, data: Any) -> str:
        number = normalize_lab_number(super().to_internal_value(data))
        if number is None or (number[0] in "<>" and not self.allows_comparator):
            self.fail("invalid")
        return number


class EntryContentInputSerializer(InputSerializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    body = serializers.CharField(max_length=MAX_BODY_LENGTH, allow_blank=True, default="")
    date = serializers.DateField(validators=[MinValueValidator(EARLIEST_ENTRY_DATE)])
    lab_value = LabNumberField(allows_comparator=True)
    lab_unit = serializers.CharField(max_length=MAX_LAB_TEXT_LENGTH, allow_blank=True, default="")
    reference_low = LabNumberField()
    reference_high = LabNumberField()
    attachment_id = serializers.UUIDField(allow_null=True, default=None)

    def validate(self, attrs: Row) -> Row:
        low, high = attrs["reference_low"], attrs["reference_high"]
        if low and high and Decimal(low) > Decimal(high):
            raise serializers.ValidationError("reference_low exceeds reference_high", "reversed")
        return attrs


class RecordVersionSerializer(InputSerializer):
    version = serializers.IntegerField(help_text="The version that the caller saw.")


class NewEntrySerializer(InputSerializer):
    client_id = serializers.UUIDField()
    kind = serializers.ChoiceField(EntryKind.choices)
    content = EntryContentInputSerializer()
    should_publish = serializers.BooleanField(default=False)


class EntryCorrectionSerializer(RecordVersionSerializer):
    content = EntryContentInputSerializer()


class DraftUpdateSerializer(EntryCorrectionSerializer):
    should_publish = serializers.BooleanField(default=False)


class EntryRetractionSerializer(RecordVersionSerializer):
    reason = serializers.CharField(max_length=MAX_RETRACTION_REASON_LENGTH)


class RecordExportQuerySerializer(InputSerializer):
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH.value)


class MedicationInputSerializer(InputSerializer):
    name = serializers.CharField(max_length=MAX_TITLE_LENGTH)
    dose = serializers.CharField(max_length=MAX_DOSE_LENGTH)
    repeatable = serializers.BooleanField()


class NewMedicationSerializer(MedicationInputSerializer):
    client_id = serializers.UUIDField()


class MedicationUpdateSerializer(MedicationInputSerializer, RecordVersionSerializer):
    is_active = serializers.BooleanField()
