"""What follows every change to patients, whether made in the form or by an import."""

from collections.abc import Sequence
from contextlib import AbstractContextManager
from uuid import UUID

from django.db.models import OuterRef, Subquery

from accounts.actors import Actor
from accounts.models import Patient, User
from accounts.models.patient import FULL_NAME
from core.constraints import refuse_violation
from core.events import Resource, publish_resource_update
from core.rooms import get_patient_room, get_staff_room
from family.services import recalculate_grant_expiry
from patients.errors import PatientNumberTakenError


def refuse_taken_number() -> AbstractContextManager[None]:
    refusal = PatientNumberTakenError(
        "patient_number belongs to another patient", {"patient_number": ["unique"]}
    )
    return refuse_violation("patient_number_unique_in_practice", refusal)


def publish_patient_change(actor: Actor, patient_id: UUID | None = None) -> None:
    publish_resource_update(Resource.PATIENTS, [get_staff_room(actor.practice_id)], patient_id)


def propagate_details(patients: Sequence[Patient]) -> None:
    """Updates what depends on the saved details: users' names, grants and the patients' apps."""
    full_name = Patient.objects.filter(user_id=OuterRef("id")).values(name=FULL_NAME)
    users = User.objects.filter(id__in=[patient.user_id for patient in patients if patient.user_id])
    users.update(display_name=Subquery(full_name))
    recalculate_grant_expiry([patient.id for patient in patients])
    publish_resource_update(
        Resource.ACCOUNT, [get_patient_room(patient.id) for patient in patients]
    )
