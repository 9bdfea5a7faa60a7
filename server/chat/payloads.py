"""What each side receives of a thread. A patient's payload is built from an allowlist."""

from accounts.actors import Actor
from core.types import Row

THREAD_FIELDS = [
    "id",
    "patient_id",
    "subject",
    "recipient_role",
    "status",
    "unread_for_patient",
    "updated_at",
    "last_message_at",
    "preview",
    "preview_sender_id",
    "preview_sender_name",
    "preview_sender_role",
    "preview_is_from_proxy",
    "preview_attachment_count",
]
STAFF_FIELDS = [
    "assignee_id",
    "waiting_since",
    "forwarded_by_id",
    "patient_read_until",
    "triage_session_id",
]
STAFF_ANNOTATIONS = [
    "assignee_name",
    "patient_given_name",
    "patient_family_name",
    "patient_birth_date",
]
MESSAGE_FIELDS = [
    "id",
    "thread_id",
    "client_id",
    "sender_id",
    "sender_name",
    "sender_role",
    "is_from_proxy",
    "is_internal",
    "body",
    "attachments",
    "created_at",
]


def build_patient_payload(thread: Row) -> Row:
    return {name: thread[name] for name in THREAD_FIELDS}


def build_staff_payload(thread: Row) -> Row:
    return {
        **build_patient_payload(thread),
        "updated_at": thread["staff_updated_at"],
        "staff": {name: thread[name] for name in STAFF_FIELDS + STAFF_ANNOTATIONS},
    }


def build_thread_payload(actor: Actor, thread: Row) -> Row:
    return build_staff_payload(thread) if actor.is_staff else build_patient_payload(thread)
