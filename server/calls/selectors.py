from django.db.models import F
from django.utils import timezone

from accounts import permissions
from accounts.access import filter_accessible
from accounts.actors import Actor
from accounts.models.patient import PATIENT_NAME
from calls.models import PRESENCE_TIMEOUT, CallSide
from core.types import Row
from scheduling.deadlines import VIDEO_CLOSES_AFTER_START, VIDEO_OPENS_BEFORE_START
from scheduling.models import Appointment, AppointmentState


def list_waiting_patients(actor: Actor) -> Row:
    """Returns everyone in the practice's waiting rooms as one page, earliest appointment first."""
    now = timezone.now()
    rows = (
        filter_accessible(Appointment.objects.all(), actor, permissions.LIST_WAITING_PATIENTS)
        .filter(
            state=AppointmentState.BOOKED,
            start__gt=now - VIDEO_CLOSES_AFTER_START,
            start__lte=now + VIDEO_OPENS_BEFORE_START,
            call_room__started_at=None,
            call_room__participants__side=CallSide.PATIENT,
            call_room__participants__seen_at__gt=now - PRESENCE_TIMEOUT,
        )
        .order_by("start", "id")
        .values(
            "start",
            appointment_id=F("id"),
            patient_name=PATIENT_NAME,
            staff_name=F("staff__display_name"),
            participant_name=F("call_room__participants__user__display_name"),
            is_proxy=F("call_room__participants__is_proxy"),
            joined_at=F("call_room__participants__joined_at"),
        )
    )
    return {"results": list(rows), "next": None}
