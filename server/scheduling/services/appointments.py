"""Booking and changing appointments.

Every writer locks in one order, which rules out deadlocks: the patient, then slots by id.
An appointment is only changed by the holder of its slot's lock.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient, get_accessible
from accounts.actors import Actor
from accounts.locks import lock_patient
from core.errors import NotFoundError
from core.prepared import insert_instance, prepare_query, update_row
from core.rate_limits import RateLimit, enforce_rate_limit
from core.types import Row
from notifications.models import NotificationKind
from notifications.services import notify_patient
from scheduling import errors
from scheduling.deadlines import (
    get_change_deadline,
    get_completion_opening,
    get_first_reminder_time,
)
from scheduling.events import publish_schedule_change
from scheduling.models import Appointment, AppointmentState, CancellingParty, Slot, SlotState
from scheduling.periods import Period
from scheduling.selectors.appointments import (
    APPOINTMENT_FIELDS,
    IS_BOOKED,
    MAX_FUTURE_APPOINTMENT_COUNT,
    add_deadlines,
    get_appointment_row,
)
from scheduling.selectors.free_slots import HAS_ACTIVE_CLINICIAN
from triage.links import require_linkable_session

BOOKING_RATE_LIMIT = RateLimit("booking", max_count=60, window_seconds=60)
COPIED_SLOT_FIELDS = ("staff_id", "start", "end", "duration_min", "type")


def lock_appointment(
    actor: Actor,
    permission: permissions.PatientPermission,
    appointment_id: UUID,
    target_slot_id: UUID | None = None,
) -> Appointment:
    appointment = get_accessible(Appointment.objects.all(), actor, permission, appointment_id)
    lock_patient(appointment.patient_id)
    appointment.refresh_from_db(fields=["slot"])
    slot_ids = [slot_id for slot_id in (appointment.slot_id, target_slot_id) if slot_id]
    slots = Slot.objects.filter(practice_id=actor.practice_id, id__in=slot_ids)
    list(slots.order_by("id").select_for_update(no_key=True).values_list("id"))
    appointment.refresh_from_db()
    return appointment


@prepare_query
def fetch_booked_appointments(patient_id: UUID, now: datetime) -> QuerySet[Appointment, Any]:
    appointments = Appointment.objects.filter(IS_BOOKED, patient_id=patient_id, end__gt=now)
    return appointments.values("id", "slot_id", "start", "end")


@prepare_query
def lock_slot(slot_id: UUID, practice_id: UUID) -> QuerySet[Slot, Any]:
    slots = Slot.objects.filter(id=slot_id, practice_id=practice_id)
    rows: QuerySet[Slot, Any] = slots.select_for_update(of=["self"], no_key=True).values(
        *COPIED_SLOT_FIELDS,
        "state",
        staff_name=F("staff__display_name"),
        has_clinician=HAS_ACTIVE_CLINICIAN,
    )
    return rows


def claim_slot(actor: Actor, slot_id: UUID, booked_appointments: list[Row], now: datetime) -> Row:
    """Marks the slot booked and returns it."""
    slot = next(iter(lock_slot(slot_id, actor.practice_id)), None)
    if slot is None:
        raise NotFoundError(f"Slot id={slot_id} does not exist")
    if slot["state"] == SlotState.BLOCKED or slot["start"] <= now or not slot["has_clinician"]:
        raise errors.SlotUnavailableError(f"slot_id={slot_id} is not bookable")
    if slot["state"] == SlotState.BOOKED:
        raise errors.SlotTakenError(f"slot_id={slot_id} is already booked")
    period = Period(slot["start"], slot["end"])
    for booked in booked_appointments:
        if period.overlaps(Period(booked["start"], booked["end"])):
            raise errors.AppointmentOverlapError(
                f"slot_id={slot_id} overlaps appointment_id={booked['id']}"
            )
    update_row(Slot, slot_id, {"state": SlotState.BOOKED})
    return slot


def build_slot_fields(slot_id: UUID, slot: Row, now: datetime) -> Row:
    return {
        "slot_id": slot_id,
        "next_reminder_at": get_first_reminder_time(slot["start"], slot["type"], now),
        **{name: slot[name] for name in COPIED_SLOT_FIELDS},
    }


def require_changeable(actor: Actor, appointment: Appointment, now: datetime) -> None:
    if appointment.state != AppointmentState.BOOKED:
        raise errors.AppointmentClosedError(f"state={appointment.state} cannot be changed")
    deadline = get_change_deadline(appointment.start)
    if not actor.is_staff and now > deadline:
        raise errors.ChangeWindowClosedError(f"change_deadline={deadline.isoformat()} has passed")


def publish_and_notify(actor: Actor, appointment: Appointment) -> None:
    publish_schedule_change(actor.practice_id, [appointment.patient_id])
    if actor.is_staff:
        notify_patient(appointment.patient_id, NotificationKind.APPOINTMENT_CHANGED, appointment.id)


def build_cancellation_fields(actor: Actor) -> Row:
    return {
        "state": AppointmentState.CANCELLED,
        "cancelled_by": CancellingParty.PRACTICE if actor.is_staff else CancellingParty.PATIENT,
        "changed_by_id": actor.user_id,
        "next_reminder_at": None,
    }


@transaction.atomic
def book_appointment(
    actor: Actor,
    patient_id: UUID,
    slot_id: UUID,
    reason: str,
    triage_session_id: UUID | None = None,
) -> Row:
    """Idempotent: if the patient already holds `slot_id`, returns that appointment."""
    authorize_patient(actor, permissions.BOOK_APPOINTMENTS, patient_id)
    require_linkable_session(triage_session_id, patient_id)
    enforce_rate_limit(BOOKING_RATE_LIMIT, actor.user_id)
    # Serializes one patient's bookings, so that the limit and the overlap check hold.
    [patient] = lock_patient(patient_id)
    if not patient["is_active"]:
        raise errors.InactivePatientBookingError(f"patient_id={patient_id} is deactivated")
    now = timezone.now()
    booked_appointments = fetch_booked_appointments(patient_id, now)
    for booked in booked_appointments:
        if booked["slot_id"] == slot_id:
            return get_appointment_row(booked["id"])
    future_count = sum(booked["start"] > now for booked in booked_appointments)
    if not actor.is_staff and future_count >= MAX_FUTURE_APPOINTMENT_COUNT:
        raise errors.AppointmentLimitReachedError(
            f"future_count={future_count} has reached {MAX_FUTURE_APPOINTMENT_COUNT=}"
        )
    slot = claim_slot(actor, slot_id, booked_appointments, now)
    appointment = Appointment(
        practice_id=actor.practice_id,
        patient_id=patient_id,
        reason=reason,
        triage_session_id=triage_session_id,
        booked_by_id=actor.user_id,
        **build_slot_fields(slot_id, slot, now),
    )
    insert_instance(appointment)
    publish_and_notify(actor, appointment)
    return add_deadlines(
        {
            **{name: getattr(appointment, name) for name in APPOINTMENT_FIELDS},
            "staff_name": slot["staff_name"],
            "patient_name": patient["name"],
            "patient_birth_date": patient["birth_date"],
            "booked_by_name": actor.display_name,
        }
    )


@transaction.atomic
def reschedule_appointment(actor: Actor, appointment_id: UUID, slot_id: UUID) -> Row:
    """Idempotent. The appointment keeps its id and takes the new slot's clinician and type."""
    appointment = lock_appointment(actor, permissions.BOOK_APPOINTMENTS, appointment_id, slot_id)
    enforce_rate_limit(BOOKING_RATE_LIMIT, actor.user_id)
    if appointment.state != AppointmentState.BOOKED or appointment.slot_id != slot_id:
        now = timezone.now()
        require_changeable(actor, appointment, now)
        booked_appointments = fetch_booked_appointments(appointment.patient_id, now)
        other_appointments = [
            booked for booked in booked_appointments if booked["id"] != appointment_id
        ]
        slot = claim_slot(actor, slot_id, other_appointments, now)
        Slot.objects.filter(appointments=appointment).update(state=SlotState.FREE)
        Appointment.objects.filter(id=appointment_id).update(
            changed_by_id=actor.user_id, **build_slot_fields(slot_id, slot, now)
        )
        publish_and_notify(actor, appointment)
    return get_appointment_row(appointment_id)


@transaction.atomic
def cancel_appointment(actor: Actor, appointment_id: UUID) -> Row:
    """Idempotent."""
    appointment = lock_appointment(actor, permissions.BOOK_APPOINTMENTS, appointment_id)
    if appointment.state != AppointmentState.CANCELLED:
        require_changeable(actor, appointment, timezone.now())
        Slot.objects.filter(appointments=appointment).update(state=SlotState.FREE)
        Appointment.objects.filter(id=appointment_id).update(**build_cancellation_fields(actor))
        publish_and_notify(actor, appointment)
    return get_appointment_row(appointment_id)


@transaction.atomic
def conclude_appointment(actor: Actor, appointment_id: UUID, state: str) -> Row:
    """Sets `state` to `completed` or `noShow`. A later call corrects an earlier one."""
    appointment = lock_appointment(actor, permissions.CONCLUDE_APPOINTMENTS, appointment_id)
    if appointment.state == AppointmentState.CANCELLED:
        raise errors.AppointmentClosedError(f"state={appointment.state} cannot be changed")
    is_no_show = state == AppointmentState.NO_SHOW
    earliest_time = appointment.start if is_no_show else get_completion_opening(appointment.start)
    if timezone.now() < earliest_time:
        raise errors.AppointmentNotStartedError(
            f"state={state} cannot be set before {earliest_time.isoformat()}"
        )
    Appointment.objects.filter(id=appointment_id).update(
        state=state, changed_by_id=actor.user_id, next_reminder_at=None
    )
    publish_schedule_change(actor.practice_id, [appointment.patient_id])
    return get_appointment_row(appointment_id)
