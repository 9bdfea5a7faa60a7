"""The patient's operations."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from accounts.locks import lock_patient
from core.constraints import refuse_violation
from core.errors import NotFoundError
from core.rate_limits import RateLimit, enforce_rate_limit
from core.types import Row
from prescriptions.errors import (
    MedicationAlreadyRequestedError,
    MedicationNotRepeatableError,
    RepeatDecidedError,
)
from prescriptions.models import (
    OPEN_ITEM_CONSTRAINT,
    RepeatRequest,
    RepeatRequestItem,
    RepeatStatus,
)
from prescriptions.rules import build_open_filter, can_withdraw
from prescriptions.selectors.requests import get_request_row
from prescriptions.services.changes import lock_request, publish_request_event, save_request_status
from records.models import Medication

SUBMISSION_RATE_LIMIT = RateLimit("repeat_request", max_count=30, window_seconds=60 * 60)


def get_repeatable_medications(patient_id: UUID, medication_ids: list[UUID]) -> list[Medication]:
    medications = list(Medication.objects.filter(patient_id=patient_id, id__in=medication_ids))
    if missing_ids := set(medication_ids) - {medication.id for medication in medications}:
        raise NotFoundError(f"Medication id={min(missing_ids)} does not exist")
    for medication in medications:
        if not (medication.is_active and medication.repeatable):
            raise MedicationNotRepeatableError(f"Medication id={medication.id} is not repeatable")
    return medications


def create_items(request: RepeatRequest, medications: list[Medication]) -> None:
    blocking_items = RepeatRequestItem.objects.filter(
        medication__in=medications, blocks_medication=True
    )
    blocking_items.exclude(build_open_filter(timezone.now())).update(blocks_medication=False)
    refusal = MedicationAlreadyRequestedError("one of medication_ids has an open item")
    with refuse_violation(OPEN_ITEM_CONSTRAINT, refusal):
        RepeatRequestItem.objects.bulk_create(
            RepeatRequestItem(
                practice_id=request.practice_id,
                patient_id=request.patient_id,
                request=request,
                medication=medication,
                name=medication.name,
                dose=medication.dose,
                requested_name=medication.name,
                requested_dose=medication.dose,
            )
            for medication in medications
        )


@transaction.atomic
def submit_request(
    actor: Actor, patient_id: UUID, *, client_id: UUID, medication_ids: list[UUID], note: str
) -> Row:
    authorize_patient(actor, permissions.REQUEST_REPEATS, patient_id)
    enforce_rate_limit(SUBMISSION_RATE_LIMIT, actor.user_id)
    # The lock keeps the look-up by `client_id` from missing a concurrent retry.
    lock_patient(patient_id)
    if existing := RepeatRequest.objects.filter(patient_id=patient_id, client_id=client_id).first():
        return get_request_row(existing.id)
    medications = get_repeatable_medications(patient_id, medication_ids)
    request = RepeatRequest.objects.create(
        practice_id=actor.practice_id,
        patient_id=patient_id,
        requested_by_id=actor.user_id,
        client_id=client_id,
        note=note,
    )
    create_items(request, medications)
    publish_request_event(request)
    return get_request_row(request.id)


@transaction.atomic
def withdraw_request(actor: Actor, request_id: UUID) -> Row:
    request = lock_request(actor, permissions.REQUEST_REPEATS, request_id)
    if request.status != RepeatStatus.WITHDRAWN:
        if not can_withdraw(set(request.items.values_list("status", flat=True))):
            raise RepeatDecidedError(f"RepeatRequest id={request_id} has a decided item")
        request.items.update(status=RepeatStatus.WITHDRAWN, blocks_medication=False)
        request.withdrawn_by_id = actor.user_id
        save_request_status(request)
    return get_request_row(request_id)
