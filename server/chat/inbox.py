"""The staff's lists of threads across patients."""

from django.db import models
from django.db.models import Count, Q

from accounts import permissions
from accounts.access import filter_accessible
from accounts.actors import Actor
from accounts.search.conditions import build_search_conditions
from chat.models import RecipientRole, Thread, ThreadStatus
from chat.selectors import NEWEST_FIRST, STAFF_THREAD_ROWS, paginate_threads
from core.types import Row

LONGEST_WAITING_FIRST = ["waiting_since", "id"]
IS_WAITING = Q(waiting_since__isnull=False)


class InboxFilter(models.TextChoices):
    OPEN = "open"
    MINE = "mine"
    GP = "gp"
    ANSWERED = "answered"
    CLOSED = "closed"


def build_waiting_conditions(actor: Actor) -> dict[str, Q]:
    return {
        InboxFilter.OPEN.value: IS_WAITING,
        InboxFilter.MINE.value: IS_WAITING & Q(assignee_id=actor.user_id),
        InboxFilter.GP.value: IS_WAITING & Q(recipient_role=RecipientRole.GP),
    }


def count_waiting_threads(actor: Actor) -> Row:
    threads = filter_accessible(Thread.objects.filter(IS_WAITING), actor, permissions.USE_INBOX)
    conditions = build_waiting_conditions(actor)
    return threads.aggregate(**{name: Count("id", filter=q) for name, q in conditions.items()})


def list_inbox(actor: Actor, inbox_filter: str, cursor: str | None) -> Row:
    rows = filter_accessible(STAFF_THREAD_ROWS, actor, permissions.USE_INBOX)
    waiting_condition = build_waiting_conditions(actor).get(inbox_filter)
    if waiting_condition:
        rows, ordering = rows.filter(waiting_condition), LONGEST_WAITING_FIRST
    else:
        rows = rows.filter(status=ThreadStatus(inbox_filter), waiting_since=None)
        ordering = NEWEST_FIRST
    page = paginate_threads(actor, rows, ordering, cursor)
    return {**page, "counts": count_waiting_threads(actor)}


def search_inbox(actor: Actor, search: str, cursor: str | None = None) -> Row:
    """Matches each word against the patient's name, number and birth date, and the subject."""
    rows = filter_accessible(STAFF_THREAD_ROWS, actor, permissions.USE_INBOX)
    # Redundant, but it lets PostgreSQL read only this practice's patients for the join.
    rows = rows.filter(patient__practice_id=actor.practice_id)
    conditions = build_search_conditions(search, "patient__")
    for term, matches_patient in conditions.items():
        rows = rows.filter(matches_patient | Q(subject__unaccent__icontains=term))
    if not conditions:
        rows = rows.none()
    return paginate_threads(actor, rows, NEWEST_FIRST, cursor)
