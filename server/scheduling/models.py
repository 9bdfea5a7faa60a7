from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateTimeRangeField, RangeOperators
from django.db import models
from django.db.models import F, Func, Q
from django.utils import timezone

from accounts.models import PatientOwnedModel, Practice, User
from core.models import UuidModel

MAX_REASON_LENGTH = 300


class ConsultType(models.TextChoices):
    IN_PERSON = "inPerson"
    VIDEO = "video"


class SlotState(models.TextChoices):
    FREE = "free"
    BOOKED = "booked"
    BLOCKED = "blocked"


class AppointmentState(models.TextChoices):
    BOOKED = "booked"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    NO_SHOW = "noShow"


class CancellingParty(models.TextChoices):
    PATIENT = "patient"
    PRACTICE = "practice"


class Slot(UuidModel):
    """Only `state` ever changes. No index covers it, so that a booking rewrites no index entry."""

    practice = models.ForeignKey(Practice, models.PROTECT, related_name="+", db_index=False)
    staff = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    start = models.DateTimeField()
    end = models.DateTimeField()
    duration_min = models.PositiveSmallIntegerField()
    type = models.CharField(max_length=8, choices=ConsultType)
    state = models.CharField(max_length=8, choices=SlotState, default=SlotState.FREE)

    class Meta:
        indexes = [
            models.Index(fields=["practice", "type", "start"], name="slot_picker"),
            models.Index(fields=["staff", "start"], name="slot_schedule"),
        ]
        constraints = [
            models.CheckConstraint(condition=Q(end__gt=F("start")), name="slot_ends_after_start"),
            ExclusionConstraint(
                name="slots_of_clinician_do_not_overlap",
                expressions=[
                    ("staff", RangeOperators.EQUAL),
                    (
                        Func(
                            "start", "end", function="TSTZRANGE", output_field=DateTimeRangeField()
                        ),
                        RangeOperators.OVERLAPS,
                    ),
                ],
            ),
        ]


class Appointment(PatientOwnedModel):
    """Copies its slot's clinician, times and type, so that it outlives the slot's removal."""

    slot = models.ForeignKey(Slot, models.SET_NULL, null=True, related_name="appointments")
    staff = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    start = models.DateTimeField()
    end = models.DateTimeField()
    duration_min = models.PositiveSmallIntegerField()
    type = models.CharField(max_length=8, choices=ConsultType)
    reason = models.CharField(max_length=MAX_REASON_LENGTH)
    state = models.CharField(
        max_length=16, choices=AppointmentState, default=AppointmentState.BOOKED
    )
    cancelled_by = models.CharField(max_length=8, choices=CancellingParty, null=True)
    # Not a foreign key, because the session may be saved later.
    triage_session_id = models.UUIDField(null=True)
    next_reminder_at = models.DateTimeField(null=True)
    booked_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    changed_by = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["patient", "start"], name="appointment_patient"),
            models.Index(
                fields=["next_reminder_at"],
                condition=Q(next_reminder_at__isnull=False),
                name="appointment_reminder",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["slot"],
                condition=~Q(state=AppointmentState.CANCELLED),
                name="one_live_appointment_per_slot",
            ),
            models.CheckConstraint(
                condition=Q(slot__isnull=False) | Q(state=AppointmentState.CANCELLED),
                name="live_appointment_has_slot",
            ),
        ]
