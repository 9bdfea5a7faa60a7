"""What patients and their proxies may see of repeat requests."""

from collections import defaultdict
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import F, OuterRef, QuerySet, Subquery
from django.db.models.functions import Lower
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from core.pagination import prepare_pages
from core.prepared import prepare_query
from core.types import Row
from prescriptions.models import RepeatRequest, RepeatRequestItem
from prescriptions.rules import build_awaiting_collection_filter, build_open_filter, can_withdraw
from records.selectors import MEDICATION_FIELDS, filter_active_medications

REQUEST_FIELDS = ("id", "patient_id", "note", "status", "created_at", "updated_at")
ITEM_FIELDS = (
    "id",
    "medication_id",
    "name",
    "dose",
    "requested_name",
    "requested_dose",
    "status",
    "reason",
    "decided_at",
    "ready_at",
)


def select_request_rows(*fields: str, **expressions: Any) -> QuerySet[RepeatRequest, Any]:
    requests: QuerySet[Any] = RepeatRequest.objects.all()
    return requests.values(*REQUEST_FIELDS, *fields, **expressions)


def select_item_rows(
    now: datetime, *fields: str, **expressions: Any
) -> QuerySet[RepeatRequestItem, Any]:
    items: QuerySet[Any] = RepeatRequestItem.objects.order_by("requested_name", "id")
    return items.values(
        *ITEM_FIELDS,
        *fields,
        decided_by_name=F("decided_by__display_name"),
        is_awaiting_collection=build_awaiting_collection_filter(now),
        **expressions,
    )


@prepare_query
def fetch_items(request_ids: list[UUID], now: datetime) -> QuerySet[RepeatRequestItem, Any]:
    return select_item_rows(now, "request_id").filter(request_id__in=request_ids)


def describe_request(request: Row, items: list[Row]) -> Row:
    statuses = [item["status"] for item in items]
    return request | {"items": items, "can_withdraw": can_withdraw(statuses)}


def add_items(requests: list[Row]) -> list[Row]:
    items_by_request: dict[UUID, list[Row]] = defaultdict(list)
    for item in fetch_items([row["id"] for row in requests], timezone.now()):
        items_by_request[item.pop("request_id")].append(item)
    return [describe_request(row, items_by_request[row["id"]]) for row in requests]


def get_request_row(request_id: UUID) -> Row:
    """The caller has checked access."""
    return add_items([select_request_rows().get(id=request_id)])[0]


@prepare_pages(["-created_at", "-id"])
def fetch_request_page(patient_id: UUID) -> QuerySet[RepeatRequest, Any]:
    return select_request_rows().filter(patient_id=patient_id)


@prepare_query
def fetch_medications(patient_id: UUID, now: datetime) -> QuerySet[Any, Any]:
    open_items = RepeatRequestItem.objects.filter(
        build_open_filter(now), medication_id=OuterRef("id"), blocks_medication=True
    )
    rows: QuerySet[Any, Any] = (
        filter_active_medications(patient_id)
        .values(
            *MEDICATION_FIELDS, open_request_at=Subquery(open_items.values("request__created_at"))
        )
        .order_by("-repeatable", F("open_request_at").asc(nulls_first=True), Lower("name"), "id")
    )
    return rows


def list_patient_repeats(actor: Actor, patient_id: UUID, cursor: str | None = None) -> Row:
    """Returns a page of requests, newest first, and the medications, requestable ones first."""
    authorize_patient(actor, permissions.READ_REPEATS, patient_id)
    page = fetch_request_page(cursor, patient_id)
    medications = fetch_medications(patient_id, timezone.now())
    return page | {"results": add_items(page["results"]), "medications": medications}


@prepare_query
def fetch_ready_medications(patient_id: UUID, now: datetime) -> QuerySet[RepeatRequestItem, Any]:
    items = RepeatRequestItem.objects.filter(build_awaiting_collection_filter(now))
    return items.filter(patient_id=patient_id).values("medication_id").distinct()


def count_ready_medications(patient_id: UUID) -> int:
    """Counts the active medications marked ready within COLLECTION_PERIOD.

    The caller has checked access.
    """
    return len(fetch_ready_medications(patient_id, timezone.now()))
