from datetime import date, datetime
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, QuerySet, Window
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.activation_state import ActivationState, build_activation_annotations
from accounts.actors import Actor
from accounts.models import Patient, User
from accounts.models.user import HAS_NO_PASSWORD
from accounts.search.terms import SearchTerm, parse_search
from core.prepared import prepare_query
from core.types import Row
from family.terms import CONSENT_AGE
from patients.selectors import BY_NAME, filter_patients, select_list_items

MAX_LETTER_COUNT = 500
# Below this age, a parent acts for the child through family access.
OWN_ACCOUNT_MIN_AGE = CONSENT_AGE


class RecipientGroup(models.TextChoices):
    NOT_INVITED = "notInvited"
    LAPSED = "lapsed"
    PENDING = "pending"


GROUP_STATES = {
    RecipientGroup.NOT_INVITED: [ActivationState.NOT_INVITED],
    RecipientGroup.LAPSED: [ActivationState.EXPIRED, ActivationState.LOCKED],
    RecipientGroup.PENDING: [ActivationState.PENDING],
}


def select_group_ids(practice_id: UUID, group: RecipientGroup, now: datetime) -> QuerySet[Any, Any]:
    """Reads two partial indexes, so that the patients who have activated add no work."""
    state = build_activation_annotations(now=now)["activation_state"]
    users = User.objects.filter(HAS_NO_PASSWORD, practice_id=practice_id).alias(state=state)
    ids_with_user = users.filter(state__in=GROUP_STATES[group]).values("patient__id")
    if group != RecipientGroup.NOT_INVITED:
        return ids_with_user
    ids_without_user = Patient.objects.filter(practice_id=practice_id, user=None).values("id")
    return ids_with_user.union(ids_without_user, all=True)


@prepare_query
def fetch_recipients(
    practice_id: UUID,
    group: RecipientGroup,
    terms: tuple[SearchTerm, ...],
    latest_birth_date: date,
    now: datetime,
) -> QuerySet[Patient, Any]:
    patients = filter_patients(practice_id, terms).filter(
        id__in=select_group_ids(practice_id, group, now),
        is_active=True,
        birth_date__lte=latest_birth_date,
    )
    rows: QuerySet[Patient, Any] = select_list_items(patients, now).annotate(
        total_count=Window(Count("id"))
    )
    return rows.order_by(*BY_NAME)[:MAX_LETTER_COUNT]


def list_recipients(actor: Actor, group: str, search: str) -> Row:
    """Returns one print run of the active patients in `group` who are old enough."""
    require_permission(actor, permissions.READ_PATIENTS)
    today = actor.get_local_date()
    # Twelve years before a leap day is a leap day too.
    latest_birth_date = today.replace(year=today.year - OWN_ACCOUNT_MIN_AGE)
    rows = fetch_recipients(
        actor.practice_id,
        RecipientGroup(group),
        parse_search(search),
        latest_birth_date,
        timezone.now(),
    )
    total_count = 0
    for row in rows:
        total_count = row.pop("total_count")
    return {"results": rows, "total_count": total_count}
