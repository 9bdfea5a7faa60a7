"""Who may be in an appointment's room, and when."""

from datetime import datetime
from uuid import UUID

from accounts import permissions
from accounts.access import filter_accessible, get_accessible
from accounts.actors import Actor
from calls.errors import CallClosedError, CallNotOpenError, CallUnavailableError
from core.errors import ForbiddenError, NotFoundError
from scheduling.deadlines import get_video_window
from scheduling.models import Appointment, AppointmentState, ConsultType


def is_call_party(actor: Actor, appointment: Appointment) -> bool:
    if actor.is_staff:
        return actor.user_id == appointment.staff_id and actor.role in permissions.CLINICAL_STAFF
    return appointment.patient_id in actor.patient_ids


def require_open_room(appointment: Appointment, now: datetime) -> None:
    if appointment.type != ConsultType.VIDEO or appointment.state != AppointmentState.BOOKED:
        raise CallUnavailableError(f"type={appointment.type} state={appointment.state} has no room")
    opens_at, closes_at = get_video_window(appointment.start)
    if now < opens_at:
        raise CallNotOpenError(f"now={now} is before opens_at={opens_at}")
    if now >= closes_at:
        raise CallClosedError(f"now={now} is not before closes_at={closes_at}")


def find_appointment(actor: Actor, appointment_id: UUID, *, is_logged: bool) -> Appointment | None:
    appointments = Appointment.objects.all()
    if is_logged:
        return get_accessible(appointments, actor, permissions.JOIN_CALLS, appointment_id)
    accessible_appointments = filter_accessible(appointments, actor, permissions.JOIN_CALLS)
    return accessible_appointments.filter(id=appointment_id).first()


def get_call_appointment(
    actor: Actor, appointment_id: UUID, now: datetime, *, is_logged: bool
) -> Appointment:
    """Returns the appointment if its room is open to `actor`. `is_logged` writes the access log."""
    appointment = find_appointment(actor, appointment_id, is_logged=is_logged)
    if appointment is None:
        raise NotFoundError(f"Appointment id={appointment_id} does not exist")
    if not is_call_party(actor, appointment):
        raise ForbiddenError(f"user_id={actor.user_id} is not the appointment's clinician")
    require_open_room(appointment, now)
    return appointment
