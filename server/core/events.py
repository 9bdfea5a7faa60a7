"""Publishes socket events to every server worker, through Redis, after the transaction commits.

An event that is published while Redis is unavailable is lost. When Redis is back, the sockets in
its rooms are disconnected, which makes the apps reconnect and refetch.
"""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from contextvars import ContextVar
from uuid import UUID

from django.db import models, transaction

from core.json import encode_json
from core.redis import build_redis_key, redis_breaker
from core.types import Row

rooms_with_lost_events: set[str] = set()
current_batch: ContextVar[list[Row] | None] = ContextVar("current_batch", default=None)


class Resource(models.TextChoices):
    """The first element of the app's query keys. Threads have events of their own."""

    ACCOUNT = "account"
    APPOINTMENTS = "appointments"
    PATIENTS = "patients"
    RECORD = "record"
    REPEATS = "repeats"
    SLOTS = "slots"
    STAFF = "staff"
    TEMPLATES = "templates"
    TRIAGE = "triage"


def get_event_channel() -> str:
    return build_redis_key("events")


def publish_batch(messages: list[Row]) -> None:
    channel, data = get_event_channel(), encode_json(messages)
    if redis_breaker.run_command(lambda redis: redis.publish(channel, data)) is None:
        rooms_with_lost_events.update(room for message in messages for room in message["rooms"])


@contextmanager
def batch_events() -> Iterator[None]:
    """Publishes the events that commit inside the block at its end, in one Redis round trip."""
    messages: list[Row] = []
    token = current_batch.set(messages)
    try:
        yield
    finally:
        current_batch.reset(token)
        if messages:
            publish_batch(messages)


def send_to_workers(message: Row) -> None:
    batch = current_batch.get()
    if batch is None:
        publish_batch([message])
    else:
        batch.append(message)


def disconnect_rooms_with_lost_events() -> None:
    if rooms := list(rooms_with_lost_events):
        rooms_with_lost_events.difference_update(rooms)
        send_to_workers({"event": None, "rooms": rooms})


def publish_event(event: str, payload: Row, rooms: Sequence[str]) -> None:
    message = {"event": event, "payload": payload, "rooms": list(rooms)}
    transaction.on_commit(lambda: send_to_workers(message))


def publish_resource_update(
    resource: Resource, rooms: Sequence[str], patient_id: UUID | None = None
) -> None:
    """Tells the apps in `rooms` to refetch `resource`."""
    publish_event("resource:update", {"resource": resource, "patient_id": patient_id}, rooms)


def disconnect_sockets(rooms: Sequence[str]) -> None:
    """Closes the sockets in `rooms`. Their next handshake applies the current access rights."""
    message = {"event": None, "rooms": list(rooms)}
    transaction.on_commit(lambda: send_to_workers(message))
