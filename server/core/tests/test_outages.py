"""faults/ tests the same outages with real processes."""

import orjson
import psycopg
import pytest
from django.db import OperationalError, connection
from redis import ConnectionError as RedisConnectionError

from core import database, events
from core.database import ReplyTimeoutConnection
from core.exception_mapping import to_api_error
from core.redis import get_redis, redis_breaker
from test.deployment import find_free_port


@pytest.fixture
def published_messages(monkeypatch):
    """Fails the first publication, and records the later ones."""
    messages = []

    def record_message(channel, data):
        messages.extend(orjson.loads(data))
        return 0

    def fail_once(channel, data):
        monkeypatch.setattr(get_redis(), "publish", record_message)
        raise RedisConnectionError

    monkeypatch.setattr(get_redis(), "publish", fail_once)
    monkeypatch.setattr(redis_breaker, "retry_time", 0)
    monkeypatch.setattr(events, "rooms_with_lost_events", set())
    return messages


def test_redis_is_skipped_after_a_failure(published_messages):
    events.send_to_workers({"event": "a", "rooms": ["first"]})
    events.send_to_workers({"event": "b", "rooms": ["second"]})

    assert published_messages == []
    assert events.rooms_with_lost_events == {"first", "second"}


def test_failed_batch_marks_the_rooms_of_all_its_events_as_lost(published_messages):
    with events.batch_events():
        events.send_to_workers({"event": "a", "rooms": ["first"]})
        events.send_to_workers({"event": "b", "rooms": ["second"]})

    assert events.rooms_with_lost_events == {"first", "second"}


def test_rooms_with_lost_events_are_disconnected_once_when_redis_is_back(published_messages):
    events.send_to_workers({"event": "a", "rooms": ["first"]})
    events.disconnect_rooms_with_lost_events()
    redis_breaker.retry_time = 0

    events.disconnect_rooms_with_lost_events()
    events.disconnect_rooms_with_lost_events()

    assert published_messages == [{"event": None, "rooms": ["first"]}]


def test_connection_without_a_reply_is_closed_and_reported_as_503(db, settings, monkeypatch):
    parameters = connection.get_connection_params()
    monkeypatch.setattr(database, "REPLY_MARGIN_SECONDS", 0)
    settings.QUERY_TIMEOUT_SECONDS = 0.01

    with ReplyTimeoutConnection.connect(**{**parameters, "dbname": "postgres"}) as stalled:
        with pytest.raises(OperationalError) as raised, connection.wrap_database_errors:
            stalled.execute("SELECT pg_sleep(5)")
        assert stalled.closed

    settings.QUERY_TIMEOUT_SECONDS = 0
    assert to_api_error(raised.value).status == 503


def test_pool_timeout_is_short_only_while_connection_attempts_fail(db):
    parameters = connection.get_connection_params()

    with pytest.raises(psycopg.OperationalError):
        ReplyTimeoutConnection.connect(host="127.0.0.1", port=find_free_port())
    assert connection.pool.timeout == database.OUTAGE_POOL_TIMEOUT_SECONDS

    ReplyTimeoutConnection.connect(**parameters).close()
    assert connection.pool.timeout == connection.settings_dict["OPTIONS"]["pool"]["timeout"]
