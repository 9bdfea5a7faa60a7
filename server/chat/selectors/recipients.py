"""The patient to whom staff write."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Exists, Q, QuerySet
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from accounts.models import Patient, ProxyGrant, User
from accounts.models.user import HAS_NO_PASSWORD
from core.prepared import prepare_query
from core.types import Row


@prepare_query
def fetch_recipient(patient_id: UUID, now: datetime) -> QuerySet[Patient, Any]:
    users = User.objects.filter(is_active=True).exclude(HAS_NO_PASSWORD)
    grants = ProxyGrant.objects.filter_live(now).filter(patient_id=patient_id)
    has_account = Exists(users.filter(patient__id=patient_id))
    has_proxy = Exists(users.filter(id__in=grants.values("user_id")))
    return Patient.objects.filter(id=patient_id).values(
        "given_name", "family_name", "birth_date", is_reachable=Q(has_account | has_proxy)
    )


def describe_recipient(patient_id: UUID) -> Row:
    """A patient is reachable if they or a proxy can sign in to read a message."""
    return fetch_recipient(patient_id, timezone.now())[0]


def get_recipient(actor: Actor, patient_id: UUID) -> Row:
    authorize_patient(actor, permissions.READ_PATIENTS, patient_id)
    return describe_recipient(patient_id)
