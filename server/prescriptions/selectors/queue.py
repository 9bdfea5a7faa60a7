"""The staff's view of repeat requests."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import models
from django.db.models import Count, F, OuterRef, Q, QuerySet, Subquery
from django.utils import timezone

from accounts import permissions
from accounts.access import prepare_accessible, require_permission
from accounts.actors import Actor
from accounts.models.patient import PATIENT_NAME
from core.pagination import prepare_pages
from core.prepared import prepare_query, select_totals
from core.types import Row
from prescriptions.models import RepeatRequest, RepeatRequestItem, RepeatStatus
from prescriptions.rules import build_awaiting_preparation_filter, find_medication_change
from prescriptions.selectors.requests import add_items, select_request_rows
from records.selectors import get_record_brief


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


def build_stage_filter(practice_id: UUID, stage: str, now: datetime) -> Q:
    """A partly approved request is in both `decide` and `prepare`."""
    approved_items = RepeatRequestItem.objects.filter(
        build_awaiting_preparation_filter(now), practice_id=practice_id
    )
    is_undecided = Q(status=RepeatStatus.SUBMITTED)
    is_unprepared = Q(id__in=approved_items.values("request_id"))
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
def fetch_stage_count(
    practice_id: UUID, stage: QueueStage, now: datetime
) -> QuerySet[RepeatRequest, Any]:
    requests = RepeatRequest.objects.filter(build_stage_filter(practice_id, stage, now))
    return select_totals(requests, count=Count("id"))


def list_repeat_queue(actor: Actor, stage: str, cursor: str | None = None) -> Row:
    require_permission(actor, permissions.REVIEW_REPEATS)
    now = timezone.now()
    fetch_page = fetch_latest_page if stage == QueueStage.DONE else fetch_oldest_page
    page = fetch_page(cursor, actor.practice_id, QueueStage(stage), now)
    return page | {
        "results": add_items(page["results"]),
        "decide_count": fetch_stage_count(actor.practice_id, QueueStage.DECIDE, now)[0]["count"],
        "prepare_count": fetch_stage_count(actor.practice_id, QueueStage.PREPARE, now)[0]["count"],
    }


def describe_item_context(request: Row) -> dict[UUID, Row]:
    """Returns, by item id, the medication's current state and its previous request."""
    earlier_items = (
        RepeatRequestItem.objects.filter(
            medication_id=OuterRef("medication_id"), request__created_at__lt=request["created_at"]
        )
        .exclude(status=RepeatStatus.WITHDRAWN)
        .order_by("-request__created_at")
    )
    items = (
        RepeatRequestItem.objects.filter(request_id=request["id"])
        .select_related("medication")
        .annotate(
            previous_request_at=Subquery(earlier_items.values("request__created_at")[:1]),
            previous_status=Subquery(earlier_items.values("status")[:1]),
        )
    )
    return {
        item.id: {
            "previous_request_at": item.previous_request_at,
            "previous_status": item.previous_status,
            "medication_change": find_medication_change(item, item.medication),
            "medication_version": item.medication.version,
            "current_name": item.medication.name,
            "current_dose": item.medication.dose,
        }
        for item in items
    }


def select_review_rows() -> QuerySet[RepeatRequest, Any]:
    return select_staff_rows(
        pharmacy_name=F("patient__pharmacy_name"),
        requested_by_name=F("requested_by__display_name"),
        own_user_id=F("patient__user_id"),
        requester_id=F("requested_by_id"),
        staff_note_by_name=F("staff_note_by__display_name"),
    )


def build_review(request: Row) -> Row:
    [review] = add_items([request])
    context_by_item = describe_item_context(request)
    review["items"] = [item | context_by_item[item["id"]] for item in review["items"]]
    review["is_from_proxy"] = review.pop("own_user_id") != review.pop("requester_id")
    review["record"] = get_record_brief(request["patient_id"])
    return review


def get_review_row(request_id: UUID) -> Row:
    """The caller has checked access."""
    return build_review(select_review_rows().get(id=request_id))


get_accessible_request = prepare_accessible(select_review_rows())


def get_repeat_review(actor: Actor, request_id: UUID) -> Row:
    return build_review(get_accessible_request(actor, permissions.REVIEW_REPEATS, request_id))
