from uuid import UUID

from django.db import transaction

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from accounts.locks import lock_patient
from core.events import Resource, publish_resource_update
from core.rooms import list_care_rooms
from core.types import Row
from records.errors import MedicationLimitReachedError
from records.models import Medication
from records.selectors import select_staff_medications
from records.services.versions import is_retry, lock_instance, require_version, save_next_version

# Stopped medications count too: the staff's list is returned whole.
MAX_MEDICATION_COUNT = 500


def get_medication_row(medication_id: UUID) -> Row:
    return dict(select_staff_medications().get(id=medication_id))


def save_medication(actor: Actor, medication: Medication) -> Row:
    save_next_version(medication, actor)
    rooms = list_care_rooms(medication.practice_id, medication.patient_id)
    for resource in (Resource.RECORD, Resource.REPEATS):
        publish_resource_update(resource, rooms, medication.patient_id)
    return get_medication_row(medication.id)


@transaction.atomic
def create_medication(
    actor: Actor, patient_id: UUID, *, client_id: UUID, name: str, dose: str, repeatable: bool
) -> Row:
    authorize_patient(actor, permissions.EDIT_MEDICATIONS, patient_id)
    # The lock keeps the look-up by `client_id` from missing a concurrent retry.
    lock_patient(patient_id)
    medications = Medication.objects.filter(patient_id=patient_id)
    if existing := medications.filter(client_id=client_id).first():
        return get_medication_row(existing.id)
    if medications.count() >= MAX_MEDICATION_COUNT:
        raise MedicationLimitReachedError(f"patient has {MAX_MEDICATION_COUNT=} medications")
    medication = Medication(
        practice_id=actor.practice_id,
        patient_id=patient_id,
        client_id=client_id,
        name=name,
        dose=dose,
        repeatable=repeatable,
        version=0,
    )
    return save_medication(actor, medication)


@transaction.atomic
def update_medication(actor: Actor, medication_id: UUID, *, version: int, **values: object) -> Row:
    medication = lock_instance(Medication, actor, permissions.EDIT_MEDICATIONS, medication_id)
    if is_retry(medication, actor, version, **values):
        return get_medication_row(medication_id)
    require_version(medication, version)
    for name, value in values.items():
        setattr(medication, name, value)
    return save_medication(actor, medication)
