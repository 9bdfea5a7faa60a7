from rest_framework import serializers

from core.pagination import PageSerializer
from records.lab_values import RangeStatus
from records.models import EntryKind, EntryStatus


class EntryContentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    title = serializers.CharField()
    body = serializers.CharField()
    date = serializers.DateField()
    lab_value = serializers.CharField(help_text="Empty, or a number such as `6.0` or `<5`.")
    lab_unit = serializers.CharField()
    reference_low = serializers.CharField()
    reference_high = serializers.CharField()
    range_status = serializers.ChoiceField(list(RangeStatus), allow_null=True)
    attachment_id = serializers.UUIDField(allow_null=True)
    attachment_file_name = serializers.CharField(allow_null=True)
    published_at = serializers.DateTimeField(allow_null=True)
    published_by_name = serializers.CharField(allow_null=True)


class RecordEntrySerializer(EntryContentSerializer):
    kind = serializers.ChoiceField(EntryKind.choices)
    is_corrected = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class MedicationSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    dose = serializers.CharField()
    repeatable = serializers.BooleanField()


class VersionedSerializer(serializers.Serializer):
    patient_id = serializers.UUIDField()
    version = serializers.IntegerField()
    updated_at = serializers.DateTimeField()
    updated_by_name = serializers.CharField()


class StaffRecordEntrySerializer(RecordEntrySerializer, VersionedSerializer):
    status = serializers.ChoiceField(EntryStatus.choices)
    retraction_reason = serializers.CharField()


class StaffMedicationSerializer(MedicationSerializer, VersionedSerializer):
    is_active = serializers.BooleanField()


class RecordPageSerializer(PageSerializer):
    results = RecordEntrySerializer(many=True)
    medications = MedicationSerializer(many=True)
    retrieved_at = serializers.DateTimeField()


class StaffRecordPageSerializer(PageSerializer):
    results = StaffRecordEntrySerializer(many=True)
    medications = StaffMedicationSerializer(many=True)
    patient_name = serializers.CharField()
    patient_birth_date = serializers.DateField()


class EntryRevisionPageSerializer(PageSerializer):
    results = EntryContentSerializer(many=True)


class RecordDraftSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    kind = serializers.ChoiceField(EntryKind.choices)
    title = serializers.CharField()
    created_at = serializers.DateTimeField()
    updated_by_name = serializers.CharField()


class RecordDraftPageSerializer(PageSerializer):
    results = RecordDraftSerializer(many=True)
    total_count = serializers.IntegerField()


class EntryBriefSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(EntryKind.choices)
    title = serializers.CharField()
    date = serializers.DateField()


class RecordBriefSerializer(serializers.Serializer):
    allergies = EntryBriefSerializer(many=True)
    episodes = EntryBriefSerializer(many=True)
    medications = MedicationSerializer(many=True)
