from rest_framework import serializers

from core.pagination import PageQuerySerializer, PageSerializer
from core.serializers import InputSerializer
from core.types import Row
from prescriptions.models import MAX_NOTE_LENGTH, RepeatStatus
from prescriptions.rules import MedicationChange
from prescriptions.selectors.queue import QueueStage
from records.serializers.outputs import MedicationSerializer, RecordBriefSerializer

MAX_ITEM_COUNT = 50


class RepeatItemSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    medication_id = serializers.UUIDField()
    name = serializers.CharField()
    dose = serializers.CharField()
    requested_name = serializers.CharField()
    requested_dose = serializers.CharField()
    status = serializers.ChoiceField(RepeatStatus.choices)
    reason = serializers.CharField()
    decided_at = serializers.DateTimeField(allow_null=True)
    decided_by_name = serializers.CharField(allow_null=True)
    ready_at = serializers.DateTimeField(allow_null=True)
    is_awaiting_collection = serializers.BooleanField()


class RepeatRequestSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    note = serializers.CharField()
    status = serializers.ChoiceField(RepeatStatus.choices)
    can_withdraw = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()
    items = RepeatItemSerializer(many=True)


class RepeatMedicationSerializer(MedicationSerializer):
    open_request_at = serializers.DateTimeField(allow_null=True)


class PatientRepeatsPageSerializer(PageSerializer):
    results = RepeatRequestSerializer(many=True)
    medications = RepeatMedicationSerializer(many=True)


class QueuedRepeatSerializer(RepeatRequestSerializer):
    patient_name = serializers.CharField()
    patient_birth_date = serializers.DateField()
    is_patient_active = serializers.BooleanField()
    staff_note = serializers.CharField()


class RepeatQueuePageSerializer(PageSerializer):
    results = QueuedRepeatSerializer(many=True)
    decide_count = serializers.IntegerField()
    prepare_count = serializers.IntegerField()


class RepeatReviewItemSerializer(RepeatItemSerializer):
    previous_request_at = serializers.DateTimeField(allow_null=True)
    previous_status = serializers.ChoiceField(RepeatStatus.choices, allow_null=True)
    medication_change = serializers.ChoiceField(MedicationChange.choices, allow_null=True)
    medication_version = serializers.IntegerField()
    current_name = serializers.CharField()
    current_dose = serializers.CharField()


class RepeatReviewSerializer(QueuedRepeatSerializer):
    items = RepeatReviewItemSerializer(many=True)
    pharmacy_name = serializers.CharField()
    requested_by_name = serializers.CharField()
    is_from_proxy = serializers.BooleanField()
    staff_note_by_name = serializers.CharField(allow_null=True)
    record = RecordBriefSerializer()


class RepeatQueueQuerySerializer(PageQuerySerializer):
    stage = serializers.ChoiceField(QueueStage.choices, default=QueueStage.DECIDE.value)


class RepeatSubmissionSerializer(InputSerializer):
    client_id = serializers.UUIDField()
    medication_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_ITEM_COUNT
    )
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class RepeatDecisionSerializer(InputSerializer):
    item_id = serializers.UUIDField()
    status = serializers.ChoiceField([RepeatStatus.APPROVED.value, RepeatStatus.REJECTED.value])
    reason = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")
    acknowledged_version = serializers.IntegerField(
        allow_null=True,
        default=None,
        help_text="The `medicationVersion` whose `medicationChange` the GP has confirmed.",
    )

    def validate(self, attrs: Row) -> Row:
        if attrs["status"] == RepeatStatus.REJECTED and not attrs["reason"]:
            raise serializers.ValidationError("a rejection has no reason", "reason_required")
        return attrs


class RepeatDecisionsSerializer(InputSerializer):
    decisions = serializers.ListField(
        child=RepeatDecisionSerializer(), min_length=1, max_length=MAX_ITEM_COUNT
    )

    def validate_decisions(self, decisions: list[Row]) -> list[Row]:
        if len({decision["item_id"] for decision in decisions}) < len(decisions):
            raise serializers.ValidationError("decisions repeats an item_id", "duplicate")
        return decisions


class RepeatReadySerializer(InputSerializer):
    item_ids = serializers.ListField(
        child=serializers.UUIDField(), min_length=1, max_length=MAX_ITEM_COUNT
    )


class RepeatStaffNoteSerializer(InputSerializer):
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True)
    previous_note = serializers.CharField(
        max_length=MAX_NOTE_LENGTH, allow_blank=True, help_text="The note that the caller saw."
    )
