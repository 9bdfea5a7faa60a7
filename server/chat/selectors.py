from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery, Sum

from accounts import permissions
from accounts.access import authorize_patient, get_accessible, require_permission
from accounts.actors import Actor
from accounts.models import Patient, ProxyGrant, User
from chat.models import Message, ReplyTemplate, Thread
from chat.payloads import MESSAGE_FIELDS, STAFF_FIELDS, THREAD_FIELDS, build_thread_payload
from core.pagination import paginate_rows
from core.types import Row

NEWEST_FIRST = ["-last_message_at", "-id"]

# Built once: a query that clones these does not resolve the columns again.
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


def get_thread_rows(actor: Actor) -> QuerySet[Thread, Any]:
    return STAFF_THREAD_ROWS if actor.is_staff else PATIENT_THREAD_ROWS


def paginate_threads(
    actor: Actor, rows: QuerySet[Thread, Any], ordering: list[str], cursor: str | None
) -> Row:
    page = paginate_rows(rows, ordering, cursor)
    return {**page, "results": [build_thread_payload(actor, row) for row in page["results"]]}


def list_threads(actor: Actor, patient_id: UUID, cursor: str | None = None) -> Row:
    authorize_patient(actor, permissions.READ_THREADS, patient_id)
    rows = get_thread_rows(actor).filter(patient_id=patient_id)
    return paginate_threads(actor, rows, NEWEST_FIRST, cursor)


def get_thread(actor: Actor, thread_id: UUID) -> Row:
    thread = get_accessible(get_thread_rows(actor), actor, permissions.READ_THREADS, thread_id)
    return build_thread_payload(actor, thread)


def list_messages(actor: Actor, thread_id: UUID, cursor: str | None = None) -> Row:
    """Returns the thread and one page of its messages, newest first."""
    thread = get_thread(actor, thread_id)
    rows = STAFF_MESSAGE_ROWS if actor.is_staff else PATIENT_MESSAGE_ROWS
    page = paginate_rows(rows.filter(thread_id=thread_id), ["-created_at"], cursor)
    return {**page, "thread": thread}


def count_unread_messages(patient_id: UUID) -> int:
    """The caller authorizes access to `patient_id`."""
    threads = Thread.objects.filter(patient_id=patient_id)
    return int(threads.aggregate(total=Sum("unread_for_patient", default=0))["total"])


def describe_recipient(patient_id: UUID) -> Row:
    """A patient is reachable if they or a proxy can sign in to read a message."""
    patient = Patient.objects.select_related("user").get(id=patient_id)
    has_account = patient.user and patient.user.is_active and patient.user.has_usable_password()
    grants = ProxyGrant.objects.filter_live().filter(patient_id=patient_id, user__is_active=True)
    return {
        "given_name": patient.given_name,
        "family_name": patient.family_name,
        "birth_date": patient.birth_date,
        "is_reachable": has_account or grants.exists(),
    }


def get_recipient(actor: Actor, patient_id: UUID) -> Row:
    authorize_patient(actor, permissions.READ_PATIENTS, patient_id)
    return describe_recipient(patient_id)


def list_templates(actor: Actor) -> Row:
    require_permission(actor, permissions.USE_INBOX)
    templates = ReplyTemplate.objects.filter(practice_id=actor.practice_id)
    return {"results": list(templates.order_by("title", "id").values("id", "title", "body"))}
