from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.activation_state import build_activation_annotations
from accounts.actors import Actor
from accounts.models import User
from accounts.selectors import filter_staff
from core.pagination import prepare_pages
from core.types import Row

# Active staff always fit on one page.
MAX_ACTIVE_STAFF_COUNT = 200


@prepare_pages(["display_name", "id"], MAX_ACTIVE_STAFF_COUNT)
def fetch_colleague_page(practice_id: UUID) -> QuerySet[User, Any]:
    return filter_staff(practice_id).filter(is_active=True).values("id", "display_name", "role")


def list_colleagues(actor: Actor, cursor: str | None = None) -> Row:
    require_permission(actor, permissions.LIST_COLLEAGUES)
    return fetch_colleague_page(cursor, actor.practice_id)


def select_staff_accounts(practice_id: UUID, now: datetime) -> QuerySet[Any, Any]:
    return filter_staff(practice_id).values(
        "id",
        "display_name",
        "username",
        "role",
        "is_active",
        has_second_factor=Q(second_factor__last_timecode__isnull=False),
        **build_activation_annotations(now=now),
    )


fetch_account_page = prepare_pages(["-is_active", "display_name", "id"], MAX_ACTIVE_STAFF_COUNT)(
    select_staff_accounts
)


def list_staff_accounts(actor: Actor, cursor: str | None = None) -> Row:
    require_permission(actor, permissions.MANAGE_PRACTICE)
    return fetch_account_page(cursor, actor.practice_id, timezone.now())


def get_staff_account(actor: Actor, user_id: UUID) -> Row:
    require_permission(actor, permissions.MANAGE_PRACTICE)
    return dict(select_staff_accounts(actor.practice_id, timezone.now()).get(id=user_id))
