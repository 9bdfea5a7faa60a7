from collections.abc import Collection
from datetime import datetime, timedelta

from django.db import models
from django.db.models import Case, F, Q, Value, When

from prescriptions.models import RepeatStatus

APPROVAL_OPEN_PERIOD = timedelta(days=14)
# The pharmacy does not report collection, so a medicine counts as waiting for this period.
COLLECTION_PERIOD = timedelta(days=7)


class MedicationChange(models.TextChoices):
    STOPPED = "stopped"
    CHANGED = "changed"
    NOT_REPEATABLE = "notRepeatable"


# On RepeatRequestItem: how its medication differs now, or null.
MEDICATION_CHANGE = Case(
    When(medication__is_active=False, then=Value(MedicationChange.STOPPED)),
    When(
        ~Q(name=F("medication__name"), dose=F("medication__dose")),
        then=Value(MedicationChange.CHANGED),
    ),
    When(medication__repeatable=False, then=Value(MedicationChange.NOT_REPEATABLE)),
)


def derive_request_status(item_statuses: Collection[str]) -> RepeatStatus:
    for status in (
        RepeatStatus.WITHDRAWN,
        RepeatStatus.SUBMITTED,
        RepeatStatus.APPROVED,
        RepeatStatus.READY,
    ):
        if status in item_statuses:
            return status
    return RepeatStatus.REJECTED


def can_withdraw(item_statuses: Collection[str]) -> bool:
    return set(item_statuses) == {RepeatStatus.SUBMITTED}


def build_awaiting_preparation_filter(now: datetime) -> Q:
    return Q(status=RepeatStatus.APPROVED, decided_at__gte=now - APPROVAL_OPEN_PERIOD)


def build_awaiting_collection_filter(now: datetime) -> Q:
    return Q(
        status=RepeatStatus.READY, ready_at__gte=now - COLLECTION_PERIOD, medication__is_active=True
    )


def build_open_filter(now: datetime) -> Q:
    """Matches the items that prevent a new request for their medication."""
    return Q(status=RepeatStatus.SUBMITTED) | build_awaiting_preparation_filter(now)
