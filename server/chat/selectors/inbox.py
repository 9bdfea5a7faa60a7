"""The staff's lists of threads across patients."""

from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, Func, Q, QuerySet, Value
from django.db.models.functions import StrIndex, Upper
from django.db.models.lookups import GreaterThan

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.models import Patient
from accounts.search.terms import SearchTerm, parse_search
from chat.models import RecipientRole, Thread, ThreadStatus
from chat.selectors.threads import NEWEST_FIRST, STAFF_THREAD_ROWS, build_thread_page
from core.pagination import prepare_pages
from core.prepared import prepare_query, select_totals
from core.types import Row

LONGEST_WAITING_FIRST = ["waiting_since", "id"]
IS_WAITING = Q(waiting_since__isnull=False)


class InboxFilter(models.TextChoices):
    OPEN = "open"
    MINE = "mine"
    GP = "gp"
    ANSWERED = "answered"
    CLOSED = "closed"


def build_waiting_conditions(user_id: UUID) -> dict[str, Q]:
    return {
        InboxFilter.OPEN.value: IS_WAITING,
        InboxFilter.MINE.value: IS_WAITING & Q(assignee_id=user_id),
        InboxFilter.GP.value: IS_WAITING & Q(recipient_role=RecipientRole.GP),
    }


@prepare_query
def fetch_waiting_counts(practice_id: UUID, user_id: UUID) -> QuerySet[Thread, Any]:
    threads = Thread.objects.filter(IS_WAITING, practice_id=practice_id)
    conditions = build_waiting_conditions(user_id)
    return select_totals(
        threads, **{name: Count("id", filter=condition) for name, condition in conditions.items()}
    )


def count_waiting_threads(actor: Actor) -> Row:
    require_permission(actor, permissions.USE_INBOX)
    return fetch_waiting_counts(actor.practice_id, actor.user_id)[0]


@prepare_pages(LONGEST_WAITING_FIRST)
def fetch_waiting_page(
    practice_id: UUID, user_id: UUID, inbox_filter: InboxFilter
) -> QuerySet[Thread, Any]:
    condition = build_waiting_conditions(user_id)[inbox_filter]
    return STAFF_THREAD_ROWS.filter(condition, practice_id=practice_id)


@prepare_pages(NEWEST_FIRST)
def fetch_status_page(practice_id: UUID, status: ThreadStatus) -> QuerySet[Thread, Any]:
    return STAFF_THREAD_ROWS.filter(practice_id=practice_id, status=status, waiting_since=None)


def list_inbox(actor: Actor, inbox_filter: str, cursor: str | None) -> Row:
    require_permission(actor, permissions.USE_INBOX)
    if inbox_filter in (InboxFilter.ANSWERED, InboxFilter.CLOSED):
        page = fetch_status_page(cursor, actor.practice_id, ThreadStatus(inbox_filter))
    else:
        page = fetch_waiting_page(
            cursor, actor.practice_id, actor.user_id, InboxFilter(inbox_filter)
        )
    return {**build_thread_page(actor, page), "counts": count_waiting_threads(actor)}


def build_term_filter(practice_id: UUID, term: SearchTerm) -> Q:
    """Matches the patient, or the subject without its case and accents."""
    # A subquery uses the patients' search index, where a join would read every patient.
    patients = Patient.objects.filter(term.build_patient_filter(), practice_id=practice_id)
    # This subquery normalizes the text once, not once for each row.
    normalized_text = Func(Value(term.text), template="(SELECT UPPER(UNACCENT(%(expressions)s)))")
    is_in_subject = GreaterThan(StrIndex(Upper("subject__unaccent"), normalized_text), 0)
    return Q(patient_id__in=patients.values("id")) | Q(is_in_subject)


@prepare_pages(NEWEST_FIRST)
def fetch_match_page(practice_id: UUID, terms: tuple[SearchTerm, ...]) -> QuerySet[Thread, Any]:
    """Names only columns of the `thread_search` index, so that the scan skips the table."""
    filters = [build_term_filter(practice_id, term) for term in terms]
    return Thread.objects.filter(*filters, practice_id=practice_id).values("id", "last_message_at")


@prepare_query
def fetch_threads(thread_ids: list[UUID]) -> QuerySet[Thread, Any]:
    return STAFF_THREAD_ROWS.filter(id__in=thread_ids).order_by(*NEWEST_FIRST)


def search_inbox(actor: Actor, search: str, cursor: str | None = None) -> Row:
    """Matches each word against the patient's name, number and birth date, and the subject."""
    require_permission(actor, permissions.USE_INBOX)
    terms = parse_search(search)
    if not terms:
        return {"results": [], "next": None}
    page = fetch_match_page(cursor, actor.practice_id, terms)
    threads = fetch_threads([match["id"] for match in page["results"]])
    return build_thread_page(actor, page | {"results": threads})
