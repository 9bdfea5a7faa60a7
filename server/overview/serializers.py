from rest_framework import serializers

from scheduling.serializers.appointments import AppointmentSerializer


class HomeSerializer(serializers.Serializer):
    unread_message_count = serializers.IntegerField()
    next_appointment = AppointmentSerializer(allow_null=True)
