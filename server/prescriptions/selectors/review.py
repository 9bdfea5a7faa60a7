"""One repeat request, with what staff need to decide on it."""

from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.utils import timezone

from accounts import permissions
from accounts.access import prepare_accessible
from accounts.actors import Actor
from core.prepared import prepare_query
from core.types import Row
from prescriptions.models import RepeatRequestItem, RepeatStatus
from prescriptions.rules import MEDICATION_CHANGE
from prescriptions.selectors.queue import select_staff_rows
from prescriptions.selectors.requests import describe_request, select_item_rows
from records.selectors import get_record_brief

REVIEW_ROWS = select_staff_rows(
    pharmacy_name=F("patient__pharmacy_name"),
    requested_by_name=F("requested_by__display_name"),
    own_user_id=F("patient__user_id"),
    requester_id=F("requested_by_id"),
    staff_note_by_name=F("staff_note_by__display_name"),
)

get_accessible_request = prepare_accessible(REVIEW_ROWS)


@prepare_query
def fetch_review_items(
    request_id: UUID, requested_at: datetime, now: datetime
) -> QuerySet[RepeatRequestItem, Any]:
    """Each item has its medication's current state and previous request."""
    earlier_items = (
        RepeatRequestItem.objects.filter(
            medication_id=OuterRef("medication_id"), request__created_at__lt=requested_at
        )
        .exclude(status=RepeatStatus.WITHDRAWN)
        .order_by("-request__created_at")
    )
    return select_item_rows(
        now,
        previous_request_at=Subquery(earlier_items.values("request__created_at")[:1]),
        previous_status=Subquery(earlier_items.values("status")[:1]),
        medication_change=MEDICATION_CHANGE,
        medication_version=F("medication__version"),
        current_name=F("medication__name"),
        current_dose=F("medication__dose"),
    ).filter(request_id=request_id)


def build_review(request: Row) -> Row:
    items = fetch_review_items(request["id"], request["created_at"], timezone.now())
    review = describe_request(request, items)
    review["is_from_proxy"] = review.pop("own_user_id") != review.pop("requester_id")
    review["record"] = get_record_brief(request["patient_id"])
    return review


def get_review_row(request_id: UUID) -> Row:
    """The caller has checked access."""
    return build_review(REVIEW_ROWS.get(id=request_id))


def get_repeat_review(actor: Actor, request_id: UUID) -> Row:
    return build_review(get_accessible_request(actor, permissions.REVIEW_REPEATS, request_id))
