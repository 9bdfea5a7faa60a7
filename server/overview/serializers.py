from rest_framework import serializers

from records.serializers.outputs import RecordBriefSerializer
from scheduling.serializers.appointments import AppointmentSerializer


class OtherProfileSerializer(serializers.Serializer):
    patient_id = serializers.UUIDField()
    unread_message_count = serializers.IntegerField()


class HomeSerializer(serializers.Serializer):
    unread_message_count = serializers.IntegerField()
    ready_medicine_count = serializers.IntegerField()
    next_appointment = AppointmentSerializer(allow_null=True)
    other_profiles = OtherProfileSerializer(many=True)


class PatientSummarySerializer(RecordBriefSerializer):
    id = serializers.UUIDField()
    given_name = serializers.CharField()
    family_name = serializers.CharField()
    birth_date = serializers.DateField()
    phone = serializers.CharField()
    next_appointment = AppointmentSerializer(allow_null=True)
