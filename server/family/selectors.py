from dataclasses import asdict
from uuid import UUID

from django.db.models import F, Q

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from accounts.models import Patient, ProxyGrant
from accounts.models.patient import PATIENT_NAME
from core.types import Row
from family.terms import get_grant_terms


def build_visibility_filter(actor: Actor) -> Q:
    """A proxy sees and ends only their own grant, so that one parent cannot remove the other."""
    if actor.is_staff:
        return Q(practice_id=actor.practice_id)
    return Q(patient_id=actor.own_patient_id) | Q(user_id=actor.user_id)


def get_family_access(actor: Actor, patient_id: UUID) -> Row:
    """Returns who may act for the patient, for whom the patient acts, and a new grant's terms."""
    authorize_patient(actor, permissions.READ_PROXY_GRANTS, patient_id)
    patient = Patient.objects.get(id=patient_id)
    involves_patient = Q(patient_id=patient_id)
    if patient.user_id:
        involves_patient |= Q(user_id=patient.user_id)
    grants = (
        ProxyGrant.objects.filter(involves_patient, build_visibility_filter(actor), revoked_at=None)
        .order_by("created_at")
        .values(
            "id",
            "patient_id",
            "relationship",
            "has_consent",
            "created_at",
            "expires_at",
            patient_name=PATIENT_NAME,
            proxy_patient_id=F("user__patient__id"),
            proxy_name=F("user__display_name"),
            granted_by_name=F("granted_by__display_name"),
        )
    )
    today = actor.get_local_date()
    return {
        "patient_name": patient.full_name,
        "terms": asdict(get_grant_terms(patient.birth_date, today)),
        "proxies": [grant for grant in grants if grant["patient_id"] == patient_id],
        "dependants": [grant for grant in grants if grant["patient_id"] != patient_id],
    }
