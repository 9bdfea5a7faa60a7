from rest_framework import serializers

from core.pagination import PageQuerySerializer, PageSerializer
from core.serializers import InputSerializer
from scheduling.models import MAX_REASON_LENGTH, AppointmentState, CancellingParty, ConsultType
from scheduling.selectors.appointments import AppointmentPeriod


class AppointmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    patient_id = serializers.UUIDField()
    patient_name = serializers.CharField()
    patient_birth_date = serializers.DateField()
    slot_id = serializers.UUIDField(allow_null=True)
    staff_id = serializers.UUIDField()
    staff_name = serializers.CharField()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    duration_min = serializers.IntegerField()
    type = serializers.ChoiceField(ConsultType.choices)
    reason = serializers.CharField()
    state = serializers.ChoiceField(AppointmentState.choices)
    cancelled_by = serializers.ChoiceField(CancellingParty.choices, allow_null=True)
    booked_by_name = serializers.CharField()
    triage_session_id = serializers.UUIDField(allow_null=True)
    change_deadline = serializers.DateTimeField()
    completion_opens_at = serializers.DateTimeField()
    video_opens_at = serializers.DateTimeField(allow_null=True)
    video_closes_at = serializers.DateTimeField(allow_null=True)


class AppointmentPageSerializer(PageSerializer):
    results = AppointmentSerializer(many=True)
    patient_name = serializers.CharField()
    patient_birth_date = serializers.DateField()
    is_limit_reached = serializers.BooleanField()
    max_future_count = serializers.IntegerField()


class AppointmentQuerySerializer(PageQuerySerializer):
    period = serializers.ChoiceField(
        AppointmentPeriod.choices, default=AppointmentPeriod.UPCOMING.value
    )


class BookingSerializer(InputSerializer):
    slot_id = serializers.UUIDField()
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH)
    triage_session_id = serializers.UUIDField(required=False, allow_null=True)


class RescheduleSerializer(InputSerializer):
    slot_id = serializers.UUIDField()


class AppointmentOutcomeSerializer(InputSerializer):
    state = serializers.ChoiceField(
        [AppointmentState.COMPLETED.value, AppointmentState.NO_SHOW.value]
    )
