from typing import Any
from uuid import UUID, uuid4

from django.db import transaction

from accounts import permissions
from accounts.access import authorize_patient, require_permission
from accounts.actors import Actor
from accounts.locks import lock_patient
from accounts.models import AuthSession, Patient, ProxyGrant, User
from accounts.services.activation_codes import issue_patient_codes
from accounts.services.sessions import revoke_sessions
from accounts.services.users import deactivate_user
from core.events import Resource, disconnect_sockets, publish_resource_update
from core.rooms import get_clinical_room, get_user_room
from core.types import Row
from patients.selectors import get_list_item
from patients.services.changes import propagate_details, publish_patient_change, refuse_taken_number
from scheduling.services.cancellations import cancel_future_appointments


@transaction.atomic
def create_patient(actor: Actor, *, should_invite: bool = False, **details: Any) -> Row:
    """A retry with the same `id` saves `details` on the patient that the first call created."""
    require_permission(actor, permissions.MANAGE_PATIENTS)
    patient_id = details.pop("id", None) or uuid4()
    with refuse_taken_number():
        _, is_created = Patient.objects.get_or_create(
            id=patient_id, defaults={"practice_id": actor.practice_id, **details}
        )
    # Also refuses an id from another practice.
    update_patient(actor, patient_id, {} if is_created else details)
    issued_code = issue_patient_codes([patient_id])[patient_id] if should_invite else None
    return {**get_list_item(patient_id), "issued_code": issued_code}


@transaction.atomic
def update_patient(actor: Actor, patient_id: UUID, changes: Row) -> None:
    authorize_patient(actor, permissions.MANAGE_PATIENTS, patient_id)
    publish_patient_change(actor, patient_id)
    if not changes:
        return
    lock_patient(patient_id)
    patient = Patient.objects.get(id=patient_id)
    was_active = patient.is_active
    for name, value in changes.items():
        setattr(patient, name, value)
    with refuse_taken_number():
        patient.save()
    # First, because an activation also locks the code before the user.
    if patient.is_active != was_active:
        apply_access_change(patient)
        publish_resource_update(
            Resource.REPEATS, [get_clinical_room(actor.practice_id)], patient_id
        )
    if was_active and not patient.is_active:
        cancel_future_appointments(actor, patient.id)
    propagate_details([patient])


def apply_access_change(patient: Patient) -> None:
    """Grants on an inactive patient are not live, so the proxies' sockets have to reconnect."""
    if patient.user_id and patient.is_active:
        User.objects.filter(id=patient.user_id).update(is_active=True)
    elif patient.user_id:
        deactivate_user(patient.user_id)
    grants = ProxyGrant.objects.filter(patient=patient, revoked_at=None)
    disconnect_sockets([get_user_room(grant.user_id) for grant in grants])


@transaction.atomic
def issue_patient_code(actor: Actor, patient_id: UUID) -> Row:
    authorize_patient(actor, permissions.MANAGE_PATIENTS, patient_id)
    publish_patient_change(actor, patient_id)
    return issue_patient_codes([patient_id])[patient_id]


@transaction.atomic
def sign_out_patient(actor: Actor, patient_id: UUID) -> None:
    authorize_patient(actor, permissions.MANAGE_PATIENTS, patient_id)
    publish_patient_change(actor, patient_id)
    revoke_sessions(AuthSession.objects.filter(user__patient=patient_id))
