from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery, Sum

from accounts import permissions
from accounts.access import authorize_patient, prepare_accessible
from accounts.actors import Actor
from accounts.models import User
from chat.models import Message, Thread
from chat.payloads import MESSAGE_FIELDS, STAFF_FIELDS, THREAD_FIELDS, build_thread_payload
from core.pagination import prepare_pages
from core.prepared import prepare_query
from core.types import Row

NEWEST_FIRST = ["-last_message_at", "-id"]

PATIENT_THREAD_ROWS: QuerySet[Thread, Any] = Thread.objects.values(*THREAD_FIELDS)
STAFF_THREAD_ROWS: QuerySet[Thread, Any] = Thread.objects.values(
    *THREAD_FIELDS,
    *STAFF_FIELDS,
    "practice_id",
    "staff_updated_at",
    # Not a join: after waiting for a row lock, PostgreSQL keeps the joined row that it read before.
    assignee_name=Subquery(User.objects.filter(id=OuterRef("assignee_id")).values("display_name")),
    patient_given_name=F("patient__given_name"),
    patient_family_name=F("patient__family_name"),
    patient_birth_date=F("patient__birth_date"),
)
STAFF_MESSAGE_ROWS: QuerySet[Message, Any] = Message.objects.values(*MESSAGE_FIELDS)
PATIENT_MESSAGE_ROWS = STAFF_MESSAGE_ROWS.filter(is_internal=False)

get_patient_thread = prepare_accessible(PATIENT_THREAD_ROWS)
get_staff_thread = prepare_accessible(STAFF_THREAD_ROWS)


def build_thread_page(actor: Actor, page: Row) -> Row:
    return {**page, "results": [build_thread_payload(actor, row) for row in page["results"]]}


@prepare_pages(NEWEST_FIRST)
def fetch_thread_page(patient_id: UUID, is_staff: bool) -> QuerySet[Thread, Any]:
    rows = STAFF_THREAD_ROWS if is_staff else PATIENT_THREAD_ROWS
    return rows.filter(patient_id=patient_id)


def list_threads(actor: Actor, patient_id: UUID, cursor: str | None = None) -> Row:
    authorize_patient(actor, permissions.READ_THREADS, patient_id)
    return build_thread_page(actor, fetch_thread_page(cursor, patient_id, actor.is_staff))


def get_thread(actor: Actor, thread_id: UUID) -> Row:
    get_row = get_staff_thread if actor.is_staff else get_patient_thread
    return build_thread_payload(actor, get_row(actor, permissions.READ_THREADS, thread_id))


@prepare_pages(["-created_at"])
def fetch_message_page(thread_id: UUID, is_staff: bool) -> QuerySet[Message, Any]:
    rows = STAFF_MESSAGE_ROWS if is_staff else PATIENT_MESSAGE_ROWS
    return rows.filter(thread_id=thread_id)


def list_messages(actor: Actor, thread_id: UUID, cursor: str | None = None) -> Row:
    """Returns the thread and one page of its messages, newest first."""
    thread = get_thread(actor, thread_id)
    return {**fetch_message_page(cursor, thread_id, actor.is_staff), "thread": thread}


@prepare_query
def fetch_unread_counts(patient_ids: list[UUID]) -> QuerySet[Thread, Any]:
    threads = Thread.objects.filter(patient_id__in=patient_ids, unread_for_patient__gt=0)
    return threads.values("patient_id").annotate(unread_count=Sum("unread_for_patient"))


def count_unread_messages(patient_ids: Collection[UUID]) -> dict[UUID, int]:
    """Returns a count for each of `patient_ids`. The caller has checked access."""
    rows = fetch_unread_counts(list(patient_ids))
    return dict.fromkeys(patient_ids, 0) | {row["patient_id"]: row["unread_count"] for row in rows}
