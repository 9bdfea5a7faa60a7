from rest_framework import serializers

from calls.serializers import WaitingPatientSerializer
from patients.serializers import ClinicalBriefSerializer
from scheduling.serializers.appointments import AppointmentSerializer
from scheduling.serializers.slots import ScheduleSerializer


class OtherProfileSerializer(serializers.Serializer):
    patient_id = serializers.UUIDField()
    unread_message_count = serializers.IntegerField()


class HomeSerializer(serializers.Serializer):
    unread_message_count = serializers.IntegerField()
    ready_medicine_count = serializers.IntegerField()
    next_appointment = AppointmentSerializer(allow_null=True)
    other_profiles = OtherProfileSerializer(many=True)


class PatientSummarySerializer(ClinicalBriefSerializer):
    id = serializers.UUIDField()
    given_name = serializers.CharField()
    family_name = serializers.CharField()
    birth_date = serializers.DateField()
    phone = serializers.CharField()


class ScheduleOverviewSerializer(ScheduleSerializer):
    waiting_patients = WaitingPatientSerializer(many=True)


class AppointmentOverviewSerializer(AppointmentSerializer):
    waiting_patient = WaitingPatientSerializer(required=False)
