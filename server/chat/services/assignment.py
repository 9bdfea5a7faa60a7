from uuid import UUID

from django.db import transaction

from accounts import permissions
from accounts.actors import Actor
from accounts.models import User
from chat.errors import AssigneeChangedError, AssigneeUnavailableError
from chat.models import RecipientRole, ThreadStatus
from chat.payloads import build_staff_payload
from chat.services.messages import (
    SEND_RATE_LIMIT,
    OutgoingMessage,
    find_stored_message,
    store_message,
)
from chat.services.threads import (
    LOCKED_THREAD_ROWS,
    get_change_time,
    lock_thread,
    require_not_closed,
    update_thread,
)
from core.rate_limits import enforce_rate_limit
from core.types import Row

UNASSIGNED = {"assignee_id": None, "assignee_name": None}


@transaction.atomic
def claim_thread(actor: Actor, thread_id: UUID, current_assignee_id: UUID | None) -> Row:
    """Assigns the thread to the actor, provided that `current_assignee_id` still holds it."""
    thread = lock_thread(actor, permissions.MANAGE_THREADS, thread_id)
    require_not_closed(thread)
    if thread["assignee_id"] not in (current_assignee_id, actor.user_id):
        raise AssigneeChangedError(
            f"assignee_id={thread['assignee_id']} is not current_assignee_id={current_assignee_id}"
        )
    changes: Row = {"assignee_id": actor.user_id, "assignee_name": actor.display_name}
    if thread["forwarded_by_id"] == actor.user_id:
        changes["forwarded_by_id"] = None
    return build_staff_payload(update_thread(thread, changes))


@transaction.atomic
def unassign_thread(actor: Actor, thread_id: UUID) -> Row:
    thread = lock_thread(actor, permissions.MANAGE_THREADS, thread_id)
    require_not_closed(thread)
    return build_staff_payload(update_thread(thread, UNASSIGNED))


def lock_colleague(actor: Actor, user_id: UUID) -> User | None:
    """The lock excludes a concurrent deactivation, which also locks the user before threads."""
    colleagues = User.objects.filter(
        practice_id=actor.practice_id, role__in=RecipientRole.values, is_active=True
    ).exclude(id=actor.user_id)
    return colleagues.select_for_update(no_key=True).filter(id=user_id).first()


@transaction.atomic
def forward_thread(
    actor: Actor,
    thread_id: UUID,
    client_id: str,
    note: str,
    assignee_id: UUID | None = None,
    recipient_role: str | None = None,
) -> Row:
    """Assigns the thread to a colleague, or to anyone in `recipient_role`, and makes it wait."""
    enforce_rate_limit(SEND_RATE_LIMIT, actor.user_id)
    assignee = lock_colleague(actor, assignee_id) if assignee_id else None
    thread = lock_thread(actor, permissions.MANAGE_THREADS, thread_id)
    outgoing = OutgoingMessage(thread_id, client_id, note, is_internal=True)
    if find_stored_message(actor, outgoing):
        return build_staff_payload(thread)
    require_not_closed(thread)
    if assignee_id and not assignee:
        raise AssigneeUnavailableError(f"assignee_id={assignee_id} is not an active colleague")
    change_time = get_change_time(thread)
    if note:
        change_time = store_message(actor, thread, outgoing)["created_at"]
    changes = {
        "assignee_id": assignee_id,
        "assignee_name": assignee.display_name if assignee else None,
        "recipient_role": assignee.role if assignee else recipient_role,
        "forwarded_by_id": actor.user_id,
        "waiting_since": thread["waiting_since"] or change_time,
    }
    return build_staff_payload(update_thread(thread, changes, change_time))


@transaction.atomic
def release_threads(practice_id: UUID, user_id: UUID) -> None:
    """Returns the threads of a user who can no longer answer them to the shared inbox."""
    threads = LOCKED_THREAD_ROWS.filter(
        practice_id=practice_id,
        status__in=[ThreadStatus.OPEN, ThreadStatus.ANSWERED],
        assignee_id=user_id,
    )
    for thread in threads:
        update_thread(thread, UNASSIGNED)
