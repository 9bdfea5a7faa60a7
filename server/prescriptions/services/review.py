"""The staff's operations. Repeating one changes nothing and sends no second notification."""

from collections.abc import Collection
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.actors import Actor
from accounts.models import Patient
from core.errors import NotFoundError
from core.events import Resource, publish_resource_update
from core.rooms import get_clinical_room
from core.types import Row
from notifications.models import NotificationKind
from notifications.services import notify_patient
from prescriptions.errors import (
    InactivePatientApprovalError,
    MedicationChangedError,
    RepeatDecidedError,
    RepeatNotApprovedError,
    RepeatWithdrawnError,
    StaffNoteConflictError,
)
from prescriptions.models import RepeatRequest, RepeatRequestItem, RepeatStatus
from prescriptions.rules import MEDICATION_CHANGE
from prescriptions.selectors.review import get_review_row
from prescriptions.services.changes import lock_request, save_request_status


def lock_items(request: RepeatRequest, item_ids: Collection[UUID]) -> list[RepeatRequestItem]:
    """Locks the medications too, so that none can change between its check and the commit."""
    if request.status == RepeatStatus.WITHDRAWN:
        raise RepeatWithdrawnError(f"RepeatRequest id={request.id} is withdrawn")
    items = list(
        request.items.filter(id__in=item_ids)
        .select_related("medication")
        .select_for_update(no_key=True)
        .order_by("medication_id")
    )
    if missing_ids := set(item_ids) - {item.id for item in items}:
        raise NotFoundError(f"RepeatRequestItem id={min(missing_ids)} does not exist")
    return items


def is_decision_applied(item: RepeatRequestItem, decision: Row) -> bool:
    if decision["status"] == RepeatStatus.APPROVED:
        return item.status in (RepeatStatus.APPROVED, RepeatStatus.READY)
    return item.status == RepeatStatus.REJECTED and item.reason == decision["reason"]


def require_active_patient(patient: Patient) -> None:
    if not patient.is_active:
        raise InactivePatientApprovalError(f"patient_id={patient.id} is deactivated")


def apply_approval(item: RepeatRequestItem, acknowledged_version: int | None) -> None:
    medication = item.medication
    change = RepeatRequestItem.objects.values_list(MEDICATION_CHANGE, flat=True).get(id=item.id)
    if change and acknowledged_version != medication.version:
        raise MedicationChangedError(
            f"Medication id={medication.id} has change={change} at version={medication.version}, "
            f"but acknowledged_version={acknowledged_version}"
        )
    item.name = medication.name
    item.dose = medication.dose


def apply_decision(actor: Actor, item: RepeatRequestItem, decision: Row) -> None:
    if item.status != RepeatStatus.SUBMITTED:
        raise RepeatDecidedError(f"RepeatRequestItem id={item.id} has status={item.status}")
    if decision["status"] == RepeatStatus.APPROVED:
        require_active_patient(item.request.patient)
        apply_approval(item, decision["acknowledged_version"])
    else:
        item.reason = decision["reason"]
        item.blocks_medication = False
    item.status = decision["status"]
    item.decided_by_id = actor.user_id
    item.decided_at = timezone.now()
    item.save()


def save_and_notify(request: RepeatRequest) -> None:
    save_request_status(request)
    notify_patient(request.patient_id, NotificationKind.REPEAT_UPDATED, request.id)


@transaction.atomic
def decide_items(actor: Actor, request_id: UUID, decisions: list[Row]) -> Row:
    """Applies all of `decisions` or none."""
    request = lock_request(actor, permissions.DECIDE_REPEATS, request_id)
    decisions_by_item = {decision["item_id"]: decision for decision in decisions}
    pending_items = [
        item
        for item in lock_items(request, decisions_by_item)
        if not is_decision_applied(item, decisions_by_item[item.id])
    ]
    for item in pending_items:
        apply_decision(actor, item, decisions_by_item[item.id])
    if pending_items:
        save_and_notify(request)
    return get_review_row(request_id)


@transaction.atomic
def mark_items_ready(actor: Actor, request_id: UUID, item_ids: list[UUID]) -> Row:
    request = lock_request(actor, permissions.PREPARE_REPEATS, request_id)
    for item in lock_items(request, item_ids):
        if item.status not in (RepeatStatus.APPROVED, RepeatStatus.READY):
            raise RepeatNotApprovedError(f"RepeatRequestItem id={item.id} has status={item.status}")
    updated_count = request.items.filter(id__in=item_ids, status=RepeatStatus.APPROVED).update(
        status=RepeatStatus.READY,
        blocks_medication=False,
        ready_by_id=actor.user_id,
        ready_at=timezone.now(),
    )
    if updated_count:
        save_and_notify(request)
    return get_review_row(request_id)


@transaction.atomic
def update_staff_note(actor: Actor, request_id: UUID, *, note: str, previous_note: str) -> Row:
    request = lock_request(actor, permissions.PREPARE_REPEATS, request_id)
    if request.staff_note != note:
        if request.staff_note != previous_note:
            raise StaffNoteConflictError("previous_note differs from the stored staff_note")
        request.staff_note = note
        request.staff_note_by_id = actor.user_id
        request.save()
        rooms = [get_clinical_room(request.practice_id)]
        publish_resource_update(Resource.REPEATS, rooms, request.patient_id)
    return get_review_row(request_id)
