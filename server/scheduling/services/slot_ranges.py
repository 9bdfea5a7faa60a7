"""Blocking, unblocking and removing one clinician's slots in a period."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from core.types import Row
from notifications.models import NotificationKind
from notifications.services import notify_patient
from scheduling.errors import UnconfirmedCancellationError
from scheduling.events import publish_schedule_change
from scheduling.models import Appointment, AppointmentState, Slot, SlotState
from scheduling.periods import Period
from scheduling.selectors.slot_ranges import authorize_range, filter_range_slots
from scheduling.services.cancellations import cancel_appointments


def lock_range(actor: Actor, staff_id: UUID, period: Period) -> list[UUID]:
    authorize_range(actor, staff_id)
    slots = filter_range_slots(staff_id, period, timezone.now())
    return list(slots.order_by("id").select_for_update().values_list("id", flat=True))


def cancel_slot_appointments(
    actor: Actor, slot_ids: list[UUID], confirmed_ids: Collection[UUID]
) -> None:
    require_permission(actor, permissions.BOOK_APPOINTMENTS)
    appointments = Appointment.objects.filter(slot_id__in=slot_ids, state=AppointmentState.BOOKED)
    patient_ids_by_id = dict(appointments.values_list("id", "patient_id"))
    if unconfirmed_ids := patient_ids_by_id.keys() - confirmed_ids:
        raise UnconfirmedCancellationError(
            f"cancel_appointment_ids lacks {len(unconfirmed_ids)} appointments of the range"
        )
    cancel_appointments(actor, appointments)
    for appointment_id, patient_id in patient_ids_by_id.items():
        notify_patient(patient_id, NotificationKind.APPOINTMENT_CHANGED, appointment_id)


@transaction.atomic
def block_slots(
    actor: Actor,
    staff_id: UUID,
    period: Period,
    cancel_appointment_ids: Collection[UUID] | None = None,
) -> Row:
    """Leaves booked slots alone, unless `cancel_appointment_ids` confirms every one of them."""
    slot_ids = lock_range(actor, staff_id, period)
    if cancel_appointment_ids is not None:
        cancel_slot_appointments(actor, slot_ids, cancel_appointment_ids)
    free_slots = Slot.objects.filter(id__in=slot_ids, state=SlotState.FREE)
    publish_schedule_change(actor.practice_id)
    return {"slot_count": free_slots.update(state=SlotState.BLOCKED)}


@transaction.atomic
def unblock_slots(actor: Actor, staff_id: UUID, period: Period) -> Row:
    slots = Slot.objects.filter(id__in=lock_range(actor, staff_id, period), state=SlotState.BLOCKED)
    publish_schedule_change(actor.practice_id)
    return {"slot_count": slots.update(state=SlotState.FREE)}


@transaction.atomic
def remove_slots(actor: Actor, staff_id: UUID, period: Period) -> Row:
    """Leaves booked slots alone."""
    slots = Slot.objects.filter(id__in=lock_range(actor, staff_id, period))
    deleted_count, _ = slots.exclude(state=SlotState.BOOKED).delete()
    publish_schedule_change(actor.practice_id)
    return {"slot_count": deleted_count}
