from contextlib import suppress

import pytest
from django.db import transaction

from core import events
from core.events import batch_events, disconnect_sockets, publish_event

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def batches(monkeypatch):
    """The event names of each publication."""
    recorded = []

    def record_batch(messages):
        recorded.append([message["event"] for message in messages])

    monkeypatch.setattr(events, "publish_batch", record_batch)
    return recorded


def test_batch_is_published_once_and_in_order(batches):
    with batch_events():
        publish_event("first", {}, ["room"])
        disconnect_sockets(["room"])
        publish_event("second", {}, ["room"])

    assert batches == [["first", None, "second"]]


def test_event_after_a_batch_is_published_at_once(batches):
    with batch_events():
        pass
    publish_event("later", {}, ["room"])

    assert batches == [["later"]]


def test_batch_that_raises_publishes_only_its_committed_events(batches):
    with suppress(ValueError), batch_events():
        with transaction.atomic():
            publish_event("committed", {}, ["room"])
        with transaction.atomic():
            publish_event("rolled back", {}, ["room"])
            raise ValueError

    assert batches == [["committed"]]
