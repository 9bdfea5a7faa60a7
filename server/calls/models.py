from datetime import datetime, timedelta

from django.db import models

from accounts.models import User
from core.models import UuidModel
from scheduling.models import Appointment

# The app sends an `update` signal every 10 seconds.
PRESENCE_TIMEOUT = timedelta(seconds=35)


class CallSide(models.TextChoices):
    PATIENT = "patient"
    CLINICIAN = "clinician"


class CallRoom(models.Model):
    """Its row lock serializes the signals of one appointment across server workers."""

    appointment = models.OneToOneField(
        Appointment, models.CASCADE, primary_key=True, related_name="call_room"
    )
    # Set while the clinician has admitted the current patient-side participant.
    started_at = models.DateTimeField(null=True)
    # Increases with every change, so that the app can discard a state that arrives late.
    version = models.PositiveIntegerField(default=0)


class CallParticipant(UuidModel):
    """The device that holds one side of a room. It outlives its socket, but not a `leave`."""

    room = models.ForeignKey(CallRoom, models.CASCADE, related_name="participants", db_index=False)
    side = models.CharField(max_length=16, choices=CallSide)
    # Chosen by the app for each join.
    client_id = models.UUIDField()
    user = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    session_id = models.UUIDField()
    socket_id = models.CharField(max_length=64)
    is_proxy = models.BooleanField()
    is_microphone_on = models.BooleanField()
    is_camera_on = models.BooleanField()
    joined_at = models.DateTimeField()
    seen_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["room", "side"], name="one_participant_per_side")
        ]

    def is_present(self, now: datetime) -> bool:
        return self.seen_at > now - PRESENCE_TIMEOUT
