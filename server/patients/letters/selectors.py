from django.db import models
from django.utils import timezone

from accounts.activation_state import ActivationState
from accounts.actors import Actor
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


def list_recipients(actor: Actor, group: RecipientGroup, search: str) -> Row:
    """Returns one print run of the active patients in `group` who are old enough."""
    today = actor.get_local_date()
    # Twelve years before a leap day is a leap day too.
    latest_birth_date = today.replace(year=today.year - OWN_ACCOUNT_MIN_AGE)
    patients = filter_patients(actor, search).filter(
        is_active=True, birth_date__lte=latest_birth_date
    )
    rows = select_list_items(patients, timezone.now()).filter(
        activation_state__in=GROUP_STATES[group]
    )
    return {
        "results": list(rows.order_by(*BY_NAME)[:MAX_LETTER_COUNT]),
        "total_count": rows.count(),
    }
