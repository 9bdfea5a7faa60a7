from rest_framework import serializers

from accounts.models import Role
from scheduling.models import AppointmentState, ConsultType, SlotState


class FreeSlotSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    start = serializers.DateTimeField()
    duration_min = serializers.IntegerField()
    type = serializers.ChoiceField(ConsultType.choices)
    staff_name = serializers.CharField()
    change_deadline = serializers.DateTimeField()


class FreeSlotWeekSerializer(serializers.Serializer):
    week_start = serializers.DateField()
    slots = FreeSlotSerializer(many=True)
    next_free_date = serializers.DateField(allow_null=True)


class SlotAppointmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    slot_id = serializers.UUIDField()
    state = serializers.ChoiceField(AppointmentState.choices)
    patient_name = serializers.CharField()


class SlotSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    staff_id = serializers.UUIDField()
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    duration_min = serializers.IntegerField()
    type = serializers.ChoiceField(ConsultType.choices)
    state = serializers.ChoiceField(SlotState.choices)
    appointment = SlotAppointmentSerializer(allow_null=True)


class ClinicianSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    is_bookable = serializers.BooleanField()


class ScheduleSerializer(serializers.Serializer):
    clinicians = ClinicianSerializer(many=True)
    staff_id = serializers.UUIDField(allow_null=True)
    week_start = serializers.DateField()
    slots = SlotSerializer(many=True)


class SlotPatternDaySerializer(serializers.Serializer):
    date = serializers.DateField()
    slot_count = serializers.IntegerField()


class SlotPatternResultSerializer(serializers.Serializer):
    new_count = serializers.IntegerField()
    overlap_count = serializers.IntegerField()
    past_count = serializers.IntegerField()
    days = SlotPatternDaySerializer(many=True)


class AffectedAppointmentSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    start = serializers.DateTimeField()
    patient_name = serializers.CharField()
    patient_phone = serializers.CharField()
    is_signed_in = serializers.BooleanField()


class SlotRangeSummarySerializer(serializers.Serializer):
    free_count = serializers.IntegerField()
    blocked_count = serializers.IntegerField()
    booked_count = serializers.IntegerField()
    appointments = AffectedAppointmentSerializer(many=True)


class SlotRangeResultSerializer(serializers.Serializer):
    slot_count = serializers.IntegerField()
