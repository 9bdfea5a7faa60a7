"""The staff's queue of repeat requests."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, F, Q, QuerySet, Subquery
from django.utils import timezone

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from accounts.models import Practice
from accounts.models.patient import PATIENT_NAME
from core.pagination import prepare_pages
from core.prepared import prepare_query, select_totals
from core.types import Row
from prescriptions.models import RepeatRequest, RepeatRequestItem, RepeatStatus
from prescriptions.rules import build_awaiting_preparation_filter
from prescriptions.selectors.requests import add_items, select_request_rows


class QueueStage(models.TextChoices):
    DECIDE = "decide"
    PREPARE = "prepare"
    DONE = "done"


def select_staff_rows(**expressions: Any) -> QuerySet[RepeatRequest, Any]:
    return select_request_rows(
        "staff_note",
        patient_name=PATIENT_NAME,
        patient_birth_date=F("patient__birth_date"),
        is_patient_active=F("patient__is_active"),
        **expressions,
    )


def filter_unprepared_items(practice_id: UUID, now: datetime) -> QuerySet[RepeatRequestItem]:
    return RepeatRequestItem.objects.filter(
        build_awaiting_preparation_filter(now), practice_id=practice_id
    )


def build_stage_filter(practice_id: UUID, stage: str, now: datetime) -> Q:
    """A partly approved request is in both `decide` and `prepare`."""
    is_undecided = Q(status=RepeatStatus.SUBMITTED)
    is_unprepared = Q(id__in=filter_unprepared_items(practice_id, now).values("request_id"))
    filters: dict[str, Q] = {
        QueueStage.DECIDE: is_undecided,
        QueueStage.PREPARE: is_unprepared,
        QueueStage.DONE: ~is_undecided & ~is_unprepared,
    }
    return Q(filters[stage], practice_id=practice_id)


def select_stage_rows(
    practice_id: UUID, stage: QueueStage, now: datetime
) -> QuerySet[RepeatRequest, Any]:
    return select_staff_rows().filter(build_stage_filter(practice_id, stage, now))


fetch_oldest_page = prepare_pages(["created_at", "id"])(select_stage_rows)
fetch_latest_page = prepare_pages(["-updated_at", "-id"])(select_stage_rows)


@prepare_query
def fetch_stage_counts(practice_id: UUID, now: datetime) -> QuerySet[Practice, Any]:
    undecided = RepeatRequest.objects.filter(
        build_stage_filter(practice_id, QueueStage.DECIDE, now)
    )
    unprepared = filter_unprepared_items(practice_id, now)
    return Practice.objects.filter(id=practice_id).values(
        decide_count=Subquery(select_totals(undecided, count=Count("id"))),
        prepare_count=Subquery(select_totals(unprepared, count=Count("request_id", distinct=True))),
    )


def list_repeat_queue(actor: Actor, stage: str, cursor: str | None = None) -> Row:
    require_permission(actor, permissions.REVIEW_REPEATS)
    now = timezone.now()
    fetch_page = fetch_latest_page if stage == QueueStage.DONE else fetch_oldest_page
    page = fetch_page(cursor, actor.practice_id, QueueStage(stage), now)
    [counts] = fetch_stage_counts(actor.practice_id, now)
    return page | counts | {"results": add_items(page["results"])}
