from datetime import date
from typing import Any

from rest_framework import serializers

from accounts.activation_state import ActivationState
from accounts.phone_numbers import MAX_PHONE_LENGTH, PHONE_PATTERN
from accounts.search.terms import MAX_SEARCH_LENGTH
from accounts.serializers.activation import ActivationStatusSerializer, IssuedCodeSerializer
from core.pagination import PageQuerySerializer, PageSerializer
from core.serializers import InputSerializer
from patients import rules
from records.serializers.outputs import RecordBriefSerializer
from scheduling.serializers.appointments import AppointmentSerializer


class NameField(serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=rules.MAX_NAME_LENGTH, **options)

    def to_internal_value(self, data: Any) -> str:
        name = rules.collapse_whitespace(super().to_internal_value(data))
        if name and not rules.is_valid_name(name):
            self.fail("invalid")
        return name


class BirthDateField(serializers.DateField):
    def to_internal_value(self, value: Any) -> date:
        birth_date = super().to_internal_value(value)
        if not rules.is_valid_birth_date(birth_date):
            raise serializers.ValidationError("birth_date is out of range", code="out_of_range")
        return birth_date


class PatientSearchSerializer(PageQuerySerializer):
    search = serializers.CharField(max_length=MAX_SEARCH_LENGTH, allow_blank=True, default="")


class PatientIdentitySerializer(InputSerializer):
    given_name = NameField()
    family_name = NameField()
    birth_date = BirthDateField()


class PatientDetailsSerializer(PatientIdentitySerializer):
    patient_number = serializers.RegexField(rules.NUMBER_PATTERN, allow_blank=True, required=False)
    phone = serializers.RegexField(
        PHONE_PATTERN, max_length=MAX_PHONE_LENGTH, allow_blank=True, required=False
    )
    email = serializers.EmailField(max_length=254, allow_blank=True, required=False)
    pharmacy_name = NameField(allow_blank=True, required=False)


class NewPatientSerializer(PatientDetailsSerializer):
    id = serializers.UUIDField(required=False, help_text="A retry with this id adds no patient")
    should_invite = serializers.BooleanField(required=False, help_text="Also issue a code")


class PatientChangeSerializer(PatientDetailsSerializer):
    given_name = NameField(required=False)
    family_name = NameField(required=False)
    birth_date = BirthDateField(required=False)
    is_active = serializers.BooleanField(required=False)


class PatientListItemSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    given_name = serializers.CharField()
    family_name = serializers.CharField()
    birth_date = serializers.DateField()
    patient_number = serializers.CharField()
    is_active = serializers.BooleanField()
    activation_state = serializers.ChoiceField(ActivationState.choices)


class PatientPageSerializer(PageSerializer):
    results = PatientListItemSerializer(many=True)


class PatientDuplicatesSerializer(serializers.Serializer):
    results = PatientListItemSerializer(many=True)


class ClinicalBriefSerializer(RecordBriefSerializer):
    next_appointment = AppointmentSerializer(allow_null=True)


class PatientProfileSerializer(PatientListItemSerializer, ActivationStatusSerializer):
    phone = serializers.CharField()
    email = serializers.CharField()
    pharmacy_name = serializers.CharField()
    username = serializers.CharField(allow_null=True)
    device_count = serializers.IntegerField()
    clinical = ClinicalBriefSerializer(allow_null=True, help_text="Null for an admin")


class CreatedPatientSerializer(PatientListItemSerializer):
    issued_code = IssuedCodeSerializer(allow_null=True)
