"""The admin's changes to staff accounts."""

from typing import Any
from uuid import UUID, uuid4

from django.db import transaction

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.locks import lock_practice
from accounts.models import Role, User
from accounts.models.user import HAS_NO_PASSWORD
from accounts.selectors import filter_staff
from accounts.services.activation_codes import issue_code
from accounts.services.second_factor import reset_second_factor
from accounts.services.users import create_staff_user, deactivate_user
from chat.services.assignment import release_threads
from core.errors import ForbiddenError, NotFoundError
from core.events import Resource, disconnect_sockets, publish_resource_update
from core.rooms import get_staff_room, get_user_room
from core.types import Row
from practices.errors import LastAdminError, StaffLimitReachedError
from practices.selectors import MAX_ACTIVE_STAFF_COUNT, get_staff_account


def begin_staff_change(actor: Actor) -> None:
    """Serializes the changes to one practice's staff, and publishes this one on commit."""
    require_permission(actor, permissions.MANAGE_PRACTICE)
    lock_practice(actor.practice_id)
    publish_resource_update(Resource.STAFF, [get_staff_room(actor.practice_id)])


def get_staff_user(actor: Actor, user_id: UUID) -> User:
    user = filter_staff(actor.practice_id).filter(id=user_id).first()
    if user is None:
        raise NotFoundError(f"User id={user_id} does not exist")
    return user


def require_staff_capacity(practice_id: UUID) -> None:
    if filter_staff(practice_id).filter(is_active=True).count() >= MAX_ACTIVE_STAFF_COUNT:
        raise StaffLimitReachedError(f"MAX_ACTIVE_STAFF_COUNT={MAX_ACTIVE_STAFF_COUNT} is reached")


def require_other_admin(user: User) -> None:
    """An admin who has not set a password does not count, because their code can expire."""
    other_admins = (
        filter_staff(user.practice_id)
        .filter(role=Role.ADMIN, is_active=True)
        .exclude(HAS_NO_PASSWORD)
        .exclude(id=user.id)
    )
    if not other_admins.exists():
        raise LastAdminError(f"User id={user.id} is the practice's last admin")


@transaction.atomic
def add_staff(actor: Actor, **details: Any) -> Row:
    """A retry with the same `id` updates the colleague that the first call added."""
    begin_staff_change(actor)
    user_id = details.pop("id", None) or uuid4()
    if not User.objects.filter(id=user_id).exists():
        require_staff_capacity(actor.practice_id)
        create_staff_user(user_id=user_id, practice_id=actor.practice_id, **details)
    # Any other `id` would give the caller a code for an account that is in use.
    if not filter_staff(actor.practice_id).filter(HAS_NO_PASSWORD, id=user_id).update(**details):
        raise NotFoundError(f"User id={user_id} is not a new colleague")
    issued_code = issue_code(get_staff_user(actor, user_id))
    return {"account": get_staff_account(actor, user_id), "issued_code": issued_code}


@transaction.atomic
def update_staff(actor: Actor, user_id: UUID, changes: Row) -> Row:
    begin_staff_change(actor)
    user = get_staff_user(actor, user_id)
    role = changes.get("role", user.role)
    is_active = changes.get("is_active", user.is_active)
    if user.role == Role.ADMIN and not (is_active and role == Role.ADMIN):
        require_other_admin(user)
    if is_active and not user.is_active:
        require_staff_capacity(actor.practice_id)
    if user.is_active and not is_active:
        deactivate_user(user.id)
    User.objects.filter(id=user.id).update(**changes)
    if not is_active or role not in permissions.USE_INBOX.roles:
        release_threads(actor.practice_id, user.id)
    publish_resource_update(Resource.ACCOUNT, [get_user_room(user.id)])
    if role != user.role:
        disconnect_sockets([get_user_room(user.id)])
    return get_staff_account(actor, user.id)


@transaction.atomic
def reissue_staff_code(actor: Actor, user_id: UUID) -> Row:
    begin_staff_change(actor)
    return issue_code(get_colleague(actor, user_id))


@transaction.atomic
def reset_staff_second_factor(actor: Actor, user_id: UUID) -> None:
    begin_staff_change(actor)
    reset_second_factor(get_colleague(actor, user_id))


def get_colleague(actor: Actor, user_id: UUID) -> User:
    """An admin cannot reset their own credentials: an unlocked device would be enough to do so."""
    if user_id == actor.user_id:
        raise ForbiddenError(f"user_id={user_id} is the caller")
    return get_staff_user(actor, user_id)
