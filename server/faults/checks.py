"""Compares what clients were told with the database, the push server and the log."""

from collections import Counter
from collections.abc import Iterator
from typing import Any

from django.db.models import Count, QuerySet

from accounts.models import AuthSession
from chat.models import Message
from faults.cluster import Cluster
from faults.workload import BOOKING_REFUSALS, MEDICAL_TEXT, Workload
from prescriptions.models import RepeatRequest, RepeatStatus
from scheduling.models import Appointment, Slot, SlotState

MAX_RESPONSE_SECONDS = 10
EXPECTED_OUTCOMES = {"ok", "network", "service_unavailable", *BOOKING_REFUSALS}
# How every JSON Web Token starts.
TOKEN_PREFIX = "eyJ"


def list_ids(rows: QuerySet[Any]) -> list[str]:
    return [str(row_id) for row_id in rows.values_list("id", flat=True)]


def count_pushes(cluster: Cluster) -> Counter[tuple[str, str, str]]:
    """A push that is repeated with the same tag replaces the first on the device."""
    pushes = {push["android"]["notification"]["tag"]: push for push in cluster.list_pushes()}
    return Counter(
        (push["data"]["kind"], push["token"], push["data"]["targetId"]) for push in pushes.values()
    )


def list_expected_messages(workload: Workload) -> list[tuple[set[str], set[str]]]:
    """Pairs the message ids that each device should have by now with those that it has."""
    return [
        (set(list_ids(Message.objects.filter(thread_id__in=device.thread_ids))), device.message_ids)
        for device in workload.devices
    ]


def find_write_problems(workload: Workload) -> Iterator[str]:
    approved_repeats = RepeatRequest.objects.filter(status=RepeatStatus.APPROVED)
    for name, acknowledged_ids, rows in (
        ("messages", workload.message_ids, Message.objects.all()),
        ("appointments", workload.appointment_ids, Appointment.objects.all()),
        ("repeat requests", workload.repeat_ids, RepeatRequest.objects.all()),
        ("approvals", workload.decided_repeat_ids, approved_repeats),
    ):
        stored_ids = list_ids(rows)
        print(f"{name}: {len(acknowledged_ids)} acknowledged, {len(stored_ids)} stored")
        if not stored_ids or sorted(acknowledged_ids) != sorted(stored_ids):
            yield f"acknowledged {name} differ from the stored ones"
    booking_counts = Appointment.objects.values_list("slot_id").annotate(Count("id"))
    booked_slot_ids = Slot.objects.filter(state=SlotState.BOOKED).values_list("id", flat=True)
    if dict(booking_counts) != dict.fromkeys(booked_slot_ids, 1):
        yield "booked slots and appointments are not one to one"


def find_problems(cluster: Cluster, workload: Workload, log_text: str) -> Iterator[str]:
    yield from workload.errors
    yield from find_write_problems(workload)
    push_counts = count_pushes(cluster)
    print(f"notifications: {len(workload.notifications)} due, {push_counts.total()} sent")
    if push_counts != Counter(workload.notifications):
        yield "sent notifications differ from the due ones"
    if AuthSession.objects.filter_live().count() != len(workload.devices):
        yield "a device was signed out"
    outcome_counts = Counter(attempt.outcome for attempt in workload.attempts)
    print(f"outcomes: {dict(outcome_counts)}")
    if unexpected_outcomes := set(outcome_counts) - EXPECTED_OUTCOMES:
        yield f"unexpected outcomes: {unexpected_outcomes}"
    if max(attempt.duration_seconds for attempt in workload.attempts) > MAX_RESPONSE_SECONDS:
        yield f"a response took longer than MAX_RESPONSE_SECONDS={MAX_RESPONSE_SECONDS}"
    if MEDICAL_TEXT in log_text or TOKEN_PREFIX in log_text:
        yield "the log holds medical text or a token"
