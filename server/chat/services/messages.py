from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from attachments.services import claim_attachments
from chat.errors import PatientUnreachableError
from chat.models import PREVIEW_LENGTH, Message, RecipientRole, Thread, ThreadStatus
from chat.payloads import build_thread_payload
from chat.selectors.recipients import describe_recipient
from chat.selectors.threads import STAFF_MESSAGE_ROWS
from chat.services.threads import (
    LOCKED_THREAD_ROWS,
    get_change_time,
    get_current_time,
    lock_thread,
    require_all_seen,
    require_not_closed,
    update_thread,
)
from core.errors import NotFoundError
from core.events import publish_event
from core.prepared import insert_instance, prepare_query
from core.rate_limits import RateLimit, enforce_rate_limit
from core.rooms import get_clinical_room, get_patient_room
from core.types import Row
from notifications.models import NotificationKind
from notifications.services import notify_patient
from triage.links import require_linkable_session

SEND_RATE_LIMIT = RateLimit("message", max_count=120, window_seconds=60)


@dataclass(frozen=True)
class OutgoingMessage:
    thread_id: UUID
    client_id: str
    body: str
    attachment_ids: Sequence[UUID] = ()
    is_internal: bool = False
    seen_until: datetime | None = None
    new_thread: Row | None = None


def create_and_lock_thread(actor: Actor, thread_id: UUID, fields: Row) -> Row:
    """Inserts the thread unless it exists. The same transaction adds its first message."""
    authorize_patient(actor, permissions.WRITE_THREADS, fields["patient_id"])
    require_linkable_session(fields.get("triage_session_id"), fields["patient_id"])
    if actor.is_staff:
        fields = {**fields, "recipient_role": actor.role}
    now = get_current_time()
    thread = Thread(
        **{"recipient_role": RecipientRole.ASSISTANT, **fields},
        id=thread_id,
        practice_id=actor.practice_id,
        status=ThreadStatus.ANSWERED,
        preview_sender_id=actor.user_id,
        last_message_at=now,
        updated_at=now,
        staff_updated_at=now,
    )
    Thread.objects.bulk_create([thread], ignore_conflicts=True)
    try:
        return dict(LOCKED_THREAD_ROWS.get(id=thread_id, patient_id=fields["patient_id"]))
    except Thread.DoesNotExist as error:
        raise NotFoundError(f"Thread id={thread_id} does not exist") from error


def build_preview_changes(message: Row) -> Row:
    return {
        "last_message_at": message["created_at"],
        "preview": " ".join(message["body"].split())[:PREVIEW_LENGTH],
        "preview_sender_id": message["sender_id"],
        "preview_sender_name": message["sender_name"],
        "preview_sender_role": message["sender_role"],
        "preview_is_from_proxy": message["is_from_proxy"],
        "preview_attachment_count": len(message["attachments"]),
    }


def is_forward_recipient(actor: Actor, thread: Row) -> bool:
    if thread["assignee_id"]:
        return bool(thread["assignee_id"] == actor.user_id)
    return bool(
        thread["recipient_role"] == actor.role and thread["forwarded_by_id"] != actor.user_id
    )


def build_status_changes(actor: Actor, thread: Row, sent_at: datetime) -> Row:
    if not actor.is_staff:
        return {"status": ThreadStatus.OPEN, "waiting_since": thread["waiting_since"] or sent_at}
    changes = {
        "status": ThreadStatus.ANSWERED,
        "unread_for_patient": thread["unread_for_patient"] + 1,
    }
    # "I have passed this on to the GP" must not remove the thread from the GP's list.
    if thread["forwarded_by_id"] and not is_forward_recipient(actor, thread):
        return changes
    if thread["assignee_id"] is None:
        changes |= {"assignee_id": actor.user_id, "assignee_name": actor.display_name}
    return changes | {"waiting_since": None, "forwarded_by_id": None}


@prepare_query
def fetch_stored_message(
    thread_id: UUID, client_id: str, sender_id: UUID
) -> QuerySet[Message, Any]:
    return STAFF_MESSAGE_ROWS.filter(thread_id=thread_id, client_id=client_id, sender_id=sender_id)


def find_stored_message(actor: Actor, outgoing: OutgoingMessage) -> Row | None:
    matches = fetch_stored_message(outgoing.thread_id, outgoing.client_id, actor.user_id)
    return next(iter(matches), None)


def store_message(actor: Actor, thread: Row, outgoing: OutgoingMessage) -> Row:
    """Inserts and publishes a message. The caller holds the lock and then updates the thread."""
    patient_id = thread["patient_id"]
    message = {
        "id": uuid4(),
        "thread_id": thread["id"],
        "client_id": outgoing.client_id,
        "sender_id": actor.user_id,
        "sender_name": actor.display_name,
        "sender_role": actor.role,
        "is_from_proxy": actor.is_proxy_for(patient_id),
        "is_internal": outgoing.is_internal,
        "body": outgoing.body,
        "attachments": claim_attachments(
            actor,
            patient_id,
            outgoing.attachment_ids,
            is_visible_to_patient=not outgoing.is_internal,
        ),
        "created_at": get_change_time(thread),
    }
    insert_instance(Message(**message))
    rooms = [get_clinical_room(actor.practice_id)]
    if not outgoing.is_internal:
        rooms.append(get_patient_room(patient_id))
    publish_event("message:new", {"patient_id": patient_id, "message": message}, rooms)
    return message


def require_reachable(patient_id: UUID) -> None:
    """Staff must not take a reply for delivered after a deactivation or the end of a grant."""
    if not describe_recipient(patient_id)["is_reachable"]:
        raise PatientUnreachableError(f"Patient id={patient_id} has no active account or proxy")


def append_message(actor: Actor, thread: Row, outgoing: OutgoingMessage) -> tuple[Row, Row]:
    """Returns the new message and the updated thread."""
    require_not_closed(thread)
    is_reply = actor.is_staff and not outgoing.is_internal
    if is_reply:
        require_reachable(thread["patient_id"])
        require_all_seen(actor, thread, outgoing.seen_until)
        notify_patient(thread["patient_id"], NotificationKind.MESSAGE, thread["id"])
    message = store_message(actor, thread, outgoing)
    sent_at = message["created_at"]
    changes: Row = {}
    if not outgoing.is_internal:
        changes = build_preview_changes(message) | build_status_changes(actor, thread, sent_at)
    return message, update_thread(thread, changes, sent_at)


def send_message(actor: Actor, outgoing: OutgoingMessage) -> Row:
    """Idempotent on `client_id`: a retry returns the stored message, whatever happened since."""
    enforce_rate_limit(SEND_RATE_LIMIT, actor.user_id)
    permission = permissions.MANAGE_THREADS if outgoing.is_internal else permissions.WRITE_THREADS
    with transaction.atomic():
        if outgoing.new_thread:
            thread = create_and_lock_thread(actor, outgoing.thread_id, outgoing.new_thread)
        else:
            thread = lock_thread(actor, permission, outgoing.thread_id)
        message = find_stored_message(actor, outgoing)
        if message is None:
            message, thread = append_message(actor, thread, outgoing)
    return {"message": message, "thread": build_thread_payload(actor, thread)}
