from collections.abc import Collection
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient, get_accessible
from accounts.actors import Actor
from accounts.errors import AccountDeactivatedError
from accounts.locks import lock_patient
from accounts.models import Patient, ProxyGrant
from core.errors import NotFoundError
from core.events import Resource, disconnect_sockets, publish_resource_update
from core.rooms import get_patient_room, get_staff_room, get_user_room
from family import errors
from family.selectors import filter_visible_grants
from family.terms import INDEPENDENCE_AGE, GrantTerms, get_birthday, get_grant_terms


def get_expiry_time(terms: GrantTerms, zone: ZoneInfo) -> datetime | None:
    return datetime.combine(terms.ends_on, time.min, zone) if terms.ends_on else None


def check_terms(terms: GrantTerms, relationship: str, has_consent: bool) -> None:
    is_parent = relationship == ProxyGrant.Relationship.PARENT
    if is_parent and not terms.allows_parent:
        raise errors.ParentAccessEndedError(
            f"patient has reached INDEPENDENCE_AGE={INDEPENDENCE_AGE}"
        )
    if not has_consent and (terms.parent_needs_consent or not is_parent):
        raise errors.ConsentRequiredError(f"relationship={relationship} requires has_consent")


def get_proxy_user_id(patient: Patient, proxy_patient_id: UUID, today: date) -> UUID:
    proxy = Patient.objects.filter(id=proxy_patient_id, practice_id=patient.practice_id).first()
    if proxy is None:
        raise NotFoundError(f"Patient id={proxy_patient_id} does not exist")
    if not patient.is_active or not proxy.is_active:
        raise AccountDeactivatedError("patient or proxy is deactivated")
    if proxy == patient or today < get_birthday(proxy.birth_date, INDEPENDENCE_AGE):
        raise errors.ProxyNotEligibleError(
            f"proxy is the patient, or younger than INDEPENDENCE_AGE={INDEPENDENCE_AGE}"
        )
    if proxy.user_id is None:
        raise errors.ProxyHasNoAccountError(f"Patient id={proxy.id} has no user")
    return proxy.user_id


def publish_grant_change(grant: ProxyGrant) -> None:
    """The proxy's app reconnects with its new rights and then reloads its profiles."""
    disconnect_sockets([get_user_room(grant.user_id)])
    rooms = [get_staff_room(grant.practice_id), get_patient_room(grant.patient_id)]
    publish_resource_update(Resource.PATIENTS, rooms)


@transaction.atomic
def grant_access(
    actor: Actor, patient_id: UUID, *, proxy_patient_id: UUID, relationship: str, has_consent: bool
) -> None:
    """Replaces the proxy's earlier grant for this patient, which is how a grant is renewed."""
    authorize_patient(actor, permissions.MANAGE_PATIENTS, patient_id)
    lock_patient(patient_id)
    patient = Patient.objects.get(id=patient_id)
    today = actor.get_local_date()
    user_id = get_proxy_user_id(patient, proxy_patient_id, today)
    terms = get_grant_terms(patient.birth_date, today)
    check_terms(terms, relationship, has_consent)
    earlier_grants = ProxyGrant.objects.filter(patient=patient, user_id=user_id, revoked_at=None)
    earlier_grants.update(revoked_at=timezone.now())
    grant = ProxyGrant.objects.create(
        practice_id=patient.practice_id,
        patient=patient,
        user_id=user_id,
        relationship=relationship,
        has_consent=has_consent,
        granted_by_id=actor.user_id,
        expires_at=get_expiry_time(terms, actor.zone),
    )
    publish_grant_change(grant)


@transaction.atomic
def revoke_access(actor: Actor, grant_id: UUID) -> None:
    grants = filter_visible_grants(actor.user_id, actor.is_staff).select_for_update(of=["self"])
    grant = get_accessible(grants, actor, permissions.REVOKE_PROXY_GRANTS, grant_id)
    if grant.revoked_at is None:
        grant.revoked_at = timezone.now()
        grant.save(update_fields=["revoked_at"])
        publish_grant_change(grant)


def recalculate_grant_expiry(patient_ids: Collection[UUID]) -> None:
    """Applies corrected birth dates to live grants, and ends those that the rules now refuse."""
    grants = ProxyGrant.objects.filter_live().filter(patient_id__in=patient_ids)
    for grant in grants.select_related("patient", "practice"):
        zone = ZoneInfo(grant.practice.timezone)
        terms = get_grant_terms(grant.patient.birth_date, grant.created_at.astimezone(zone).date())
        try:
            check_terms(terms, grant.relationship, grant.has_consent)
            expires_at = get_expiry_time(terms, zone)
        except (errors.ConsentRequiredError, errors.ParentAccessEndedError):
            expires_at = timezone.now()
        if expires_at != grant.expires_at:
            grant.expires_at = expires_at
            grant.save(update_fields=["expires_at"])
            publish_grant_change(grant)
