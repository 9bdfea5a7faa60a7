from collections.abc import Collection
from datetime import datetime, timedelta

from django.db import models
from django.db.models import Q

from prescriptions.models import RepeatRequestItem, RepeatStatus
from records.models import Medication

APPROVAL_OPEN_PERIOD = timedelta(days=14)
# The pharmacy does not report collection, so a medicine counts as waiting for this period.
COLLECTION_PERIOD = timedelta(days=7)


class MedicationChange(models.TextChoices):
    STOPPED = "stopped"
    CHANGED = "changed"
    NOT_REPEATABLE = "notRepeatable"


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


def find_medication_change(
    item: RepeatRequestItem, medication: Medication
) -> MedicationChange | None:
    if not medication.is_active:
        return MedicationChange.STOPPED
    if (medication.name, medication.dose) != (item.name, item.dose):
        return MedicationChange.CHANGED
    return None if medication.repeatable else MedicationChange.NOT_REPEATABLE
