from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet
from django.utils import timezone

from accounts import permissions
from accounts.actors import Actor
from accounts.models.patient import PATIENT_NAME
from calls.models import PRESENCE_TIMEOUT, CallSide
from core.prepared import prepare_query
from core.types import Row
from scheduling.deadlines import VIDEO_CLOSES_AFTER_START, VIDEO_OPENS_BEFORE_START
from scheduling.models import Appointment, AppointmentState, ConsultType


@prepare_query
def fetch_waiting_patients(practice_id: UUID, now: datetime) -> QuerySet[Appointment, Any]:
    return (
        Appointment.objects.filter(
            # The slot has an index on these three columns, which the appointment lacks.
            slot__practice_id=practice_id,
            slot__type=ConsultType.VIDEO,
            slot__start__gt=now - VIDEO_CLOSES_AFTER_START,
            slot__start__lte=now + VIDEO_OPENS_BEFORE_START,
            state=AppointmentState.BOOKED,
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


def list_waiting_patients(actor: Actor) -> list[Row]:
    """Earliest appointment first. The list is empty for a role that may not see it."""
    if actor.role not in permissions.LIST_WAITING_PATIENTS.roles:
        return []
    return fetch_waiting_patients(actor.practice_id, timezone.now())
