from django.db import transaction

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.locks import lock_practice
from accounts.models import AuthSession, Practice, Role
from accounts.selectors import filter_staff
from accounts.services.activation_codes import issue_code
from accounts.services.sessions import revoke_sessions
from accounts.services.users import create_staff_user
from core.events import Resource, publish_resource_update
from core.rooms import get_staff_room
from core.types import Row


@transaction.atomic
def create_practice(*, admin_name: str, **details: str) -> Row:
    """Creates a practice and its first admin, and returns the admin's code."""
    practice = Practice.objects.create(**details)
    admin = create_staff_user(practice_id=practice.id, display_name=admin_name, role=Role.ADMIN)
    return issue_code(admin)


@transaction.atomic
def update_practice(actor: Actor, changes: Row) -> None:
    """Turning the second factor on signs out all staff, so that no session lacks it."""
    require_permission(actor, permissions.MANAGE_PRACTICE)
    practice = lock_practice(actor.practice_id)
    Practice.objects.filter(id=practice.id).update(**changes)
    if changes.get("requires_second_factor") and not practice.requires_second_factor:
        revoke_sessions(AuthSession.objects.filter(user__in=filter_staff(practice.id)))
    publish_resource_update(Resource.ACCOUNT, [get_staff_room(practice.id)])
