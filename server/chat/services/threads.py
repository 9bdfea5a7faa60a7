"""Locking, changing and closing a thread. Every write holds the thread's row lock."""

from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.access import prepare_accessible
from accounts.actors import Actor
from accounts.models import Role
from chat.errors import ThreadClosedError, UnseenMessagesError
from chat.models import Message, Thread, ThreadStatus
from chat.payloads import THREAD_FIELDS, build_patient_payload, build_staff_payload
from chat.selectors.threads import STAFF_THREAD_ROWS
from core.events import publish_event
from core.prepared import update_row
from core.rooms import get_clinical_room, get_patient_room
from core.types import Row

ANSWERED_LIFETIME = timedelta(days=14)
LOCKED_THREAD_ROWS = STAFF_THREAD_ROWS.select_for_update(of=["self"], no_key=True)
CLOSING_CHANGES = {"status": ThreadStatus.CLOSED, "waiting_since": None, "forwarded_by_id": None}

lock_thread = prepare_accessible(LOCKED_THREAD_ROWS)


def get_current_time() -> datetime:
    """Truncates to milliseconds, which is the precision of the app's dates."""
    now = timezone.now()
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


def get_change_time(thread: Row) -> datetime:
    """Returns a time after the thread's previous change, even if server clocks differ."""
    previous_time: datetime = thread["staff_updated_at"]
    return max(get_current_time(), previous_time + timedelta(milliseconds=1))


def update_thread(thread: Row, changes: Row, change_time: datetime | None = None) -> Row:
    """Stores and publishes `changes`. The patient is told only if a field of theirs changes."""
    change_time = change_time or get_change_time(thread)
    changes = {name: value for name, value in changes.items() if thread[name] != value}
    is_visible_to_patient = not changes.keys().isdisjoint(THREAD_FIELDS)
    changes["staff_updated_at"] = change_time
    if is_visible_to_patient:
        changes["updated_at"] = change_time
    columns = {name: value for name, value in changes.items() if name != "assignee_name"}
    update_row(Thread, thread["id"], columns)

    thread = thread | changes
    clinical_room = get_clinical_room(thread["practice_id"])
    publish_event("thread:update", build_staff_payload(thread), [clinical_room])
    if is_visible_to_patient:
        patient_room = get_patient_room(thread["patient_id"])
        publish_event("thread:update", build_patient_payload(thread), [patient_room])
    return thread


def require_not_closed(thread: Row) -> None:
    if thread["status"] == ThreadStatus.CLOSED:
        raise ThreadClosedError(f"Thread id={thread['id']} is closed")


def require_all_seen(actor: Actor, thread: Row, seen_until: datetime | None) -> None:
    """Refuses if someone else wrote after `seen_until`. Internal notes do not count."""
    if seen_until and seen_until >= thread["last_message_at"]:
        return
    unseen = Message.objects.filter(thread_id=thread["id"], is_internal=False)
    if seen_until:
        unseen = unseen.filter(created_at__gt=seen_until)
    if unseen.exclude(sender_id=actor.user_id).exists():
        raise UnseenMessagesError(f"thread has messages after seen_until={seen_until}")


@transaction.atomic
def mark_thread_read(actor: Actor, thread_id: UUID, seen_until: datetime) -> Row:
    thread = lock_thread(actor, permissions.MARK_THREADS_READ, thread_id)
    read_until = min(seen_until, thread["last_message_at"])
    is_already_read = thread["patient_read_until"] and thread["patient_read_until"] >= read_until
    if thread["unread_for_patient"] and not is_already_read:
        later_replies = Message.objects.filter(
            thread_id=thread_id, created_at__gt=read_until, is_internal=False
        ).exclude(sender_role=Role.PATIENT)
        changes = {"patient_read_until": read_until, "unread_for_patient": later_replies.count()}
        thread = update_thread(thread, changes)
    return build_patient_payload(thread)


@transaction.atomic
def close_thread(actor: Actor, thread_id: UUID, seen_until: datetime | None) -> Row:
    thread = lock_thread(actor, permissions.MANAGE_THREADS, thread_id)
    if thread["status"] != ThreadStatus.CLOSED:
        require_all_seen(actor, thread, seen_until)
        thread = update_thread(thread, CLOSING_CHANGES)
    return build_staff_payload(thread)


def close_answered_threads() -> None:
    """Closes the threads that have been answered for ANSWERED_LIFETIME and await nobody."""
    is_expired = {
        "status": ThreadStatus.ANSWERED,
        "waiting_since": None,
        "last_message_at__lte": timezone.now() - ANSWERED_LIFETIME,
    }
    for thread_id in Thread.objects.filter(**is_expired).values_list("id", flat=True):
        with transaction.atomic():
            # The condition is repeated under the lock, because the patient may have just written.
            for thread in LOCKED_THREAD_ROWS.filter(id=thread_id, **is_expired):
                update_thread(thread, CLOSING_CHANGES)
