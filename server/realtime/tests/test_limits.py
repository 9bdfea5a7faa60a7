import asyncio
import time

import pytest

from accounts.models import AuthSession
from core import limits
from realtime.frame_limits import FrameGuard
from test.deployment import TIMEOUT_SECONDS, wait_until

pytestmark = pytest.mark.django_db(transaction=True)


async def receive_frame():
    return {"type": "websocket.receive"}


def is_frame_accepted(guard):
    return asyncio.run(guard.receive_frame())["type"] == "websocket.receive"


def test_connection_without_a_session_is_closed_after_the_handshake_timeout(monkeypatch):
    anonymous, authenticated = FrameGuard(receive_frame), FrameGuard(receive_frame)
    authenticated.mark_authenticated()
    later = time.monotonic() + limits.HANDSHAKE_TIMEOUT_SECONDS + 1
    monkeypatch.setattr(time, "monotonic", lambda: later)

    assert (is_frame_accepted(anonymous), is_frame_accepted(authenticated)) == (False, True)


def test_connection_is_closed_past_the_frame_limit(monkeypatch):
    monkeypatch.setattr(limits, "FRAMES_PER_SECOND", 0)
    monkeypatch.setattr(limits, "FRAME_BURST_COUNT", 2)
    guard = FrameGuard(receive_frame)

    assert [is_frame_accepted(guard) for _ in range(3)] == [True, True, False]


def test_oldest_socket_is_disconnected_past_the_session_limit(
    server_url, connect_socket, patient_api
):
    token = patient_api.tokens["access"]

    clients = [connect_socket(server_url, token) for _ in range(limits.MAX_SOCKETS_PER_SESSION + 1)]

    wait_until(lambda: not clients[0].connected)
    assert all(client.connected for client in clients[1:])


def test_event_burst_is_refused_for_its_own_session_only(connect_user, patient):
    client, other = (connect_user(patient.user) for _ in range(2))
    codes = []

    for _ in range(limits.FRAME_BURST_COUNT - 10):
        client.emit("unknown", callback=lambda answer: codes.append(answer["error"]["code"]))

    wait_until(lambda: len(codes) == limits.FRAME_BURST_COUNT - 10)
    assert set(codes) == {"not_found", "rate_limited"}
    assert other.call("unknown")["error"]["code"] == "not_found"


def test_oversized_frame_closes_the_socket(server_url, connect_socket, patient_api):
    client = connect_socket(server_url, patient_api.tokens["access"])

    client.emit("message:send", {"body": "x" * limits.MAX_JSON_BYTES})

    wait_until(lambda: not client.connected)


def test_events_with_lifecycle_names_do_not_prevent_revalidation(
    server_url, connect_socket, patient_api
):
    client = connect_socket(server_url, patient_api.tokens["access"])

    for name in ("connect", "disconnect"):
        assert client.call(name, ({}, {}), timeout=TIMEOUT_SECONDS)["error"]["code"] == "not_found"
    AuthSession.objects.all().delete()

    wait_until(lambda: not client.connected)
