from dataclasses import asdict
from typing import Any
from uuid import UUID

from django.db.models import F, Q, QuerySet, Subquery

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from accounts.models import Patient, ProxyGrant
from accounts.models.patient import PATIENT_NAME
from accounts.selectors import fetch_patient_heading
from core.prepared import prepare_query
from core.types import Row
from family.terms import get_grant_terms


def filter_visible_grants(user_id: UUID, is_staff: bool) -> QuerySet[ProxyGrant]:
    """A proxy sees and ends only their own grant, so that one parent cannot remove the other."""
    if is_staff:
        return ProxyGrant.objects.all()
    return ProxyGrant.objects.filter(Q(patient__user_id=user_id) | Q(user_id=user_id))


@prepare_query
def fetch_grants(patient_id: UUID, user_id: UUID, is_staff: bool) -> QuerySet[ProxyGrant, Any]:
    """Returns the grants on or held by the patient that `user_id` may see."""
    patient_user_id = Subquery(Patient.objects.filter(id=patient_id).values("user_id"))
    return (
        filter_visible_grants(user_id, is_staff)
        .filter(Q(patient_id=patient_id) | Q(user_id=patient_user_id), revoked_at=None)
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


def get_family_access(actor: Actor, patient_id: UUID) -> Row:
    """Returns who may act for the patient, for whom the patient acts, and a new grant's terms."""
    authorize_patient(actor, permissions.READ_PROXY_GRANTS, patient_id)
    [patient] = fetch_patient_heading(patient_id)
    grants = fetch_grants(patient_id, actor.user_id, actor.is_staff)
    return {
        "patient_name": patient["name"],
        "terms": asdict(get_grant_terms(patient["birth_date"], actor.get_local_date())),
        "proxies": [grant for grant in grants if grant["patient_id"] == patient_id],
        "dependants": [grant for grant in grants if grant["patient_id"] != patient_id],
    }
