"""Cancelling several appointments at once, as the consequence of another change."""

from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts import permissions
from accounts.access import log_access
from accounts.actors import Actor
from scheduling.events import publish_schedule_change
from scheduling.models import Appointment, AppointmentState, Slot, SlotState
from scheduling.services.appointments import build_cancellation_fields


def cancel_appointments(actor: Actor, appointments: QuerySet[Appointment]) -> None:
    """Frees the slots of `appointments`. The caller holds the locks of those slots."""
    patient_ids = list(appointments.values_list("patient_id", flat=True))
    Slot.objects.filter(appointments__in=appointments).update(state=SlotState.FREE)
    appointments.update(**build_cancellation_fields(actor))
    log_access(actor, permissions.BOOK_APPOINTMENTS, patient_ids)
    publish_schedule_change(actor.practice_id, set(patient_ids))


def cancel_future_appointments(actor: Actor, patient_id: UUID) -> None:
    """The caller has checked access and holds the patient's lock."""
    appointments = Appointment.objects.filter(
        patient_id=patient_id, state=AppointmentState.BOOKED, start__gt=timezone.now()
    )
    slots = Slot.objects.filter(id__in=appointments.values("slot_id"))
    if slots.order_by("id").select_for_update(no_key=True).values_list("id"):
        cancel_appointments(actor, appointments)
