import asyncio
from unittest.mock import AsyncMock, call

import pytest
import socketio

from accounts.actors import load_actor
from accounts.services.sessions import revoke_session
from core import rooms
from core.events import Resource, batch_events, publish_resource_update
from realtime.server import RealtimeServer
from test.client import ApiClient
from test.deployment import wait_until
from test.factories import PatientFactory, ProxyGrantFactory

pytestmark = pytest.mark.django_db(transaction=True)


def list_received_resources(client, user):
    """Publishes a marker to the user's own room, and returns what arrived before it."""
    publish_resource_update(Resource.ACCOUNT, [rooms.get_user_room(user.id)])
    marker = {"resource": "account", "patientId": None}
    wait_until(lambda: marker in client.list_payloads("resource:update"))
    return [p["resource"] for p in client.list_payloads("resource:update") if p != marker]


@pytest.mark.parametrize("token", [None, "", "not-a-token", 7])
def test_handshake_without_valid_token_is_refused(server_url, connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(server_url, token)


def test_handshake_with_refresh_token_is_refused(server_url, connect_socket, patient_api):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(server_url, patient_api.tokens["refresh"])


def test_proxy_receives_the_patients_events(connect_user, patient):
    proxy = ProxyGrantFactory(patient=patient).user
    client = connect_user(proxy)

    publish_resource_update(Resource.RECORD, [rooms.get_patient_room(patient.id)])

    assert list_received_resources(client, proxy) == ["record"]


def test_patient_receives_no_events_of_others(server_url, connect_socket, patient, patient_api):
    client = connect_socket(server_url, patient_api.tokens["access"])
    other_patient = PatientFactory(practice=patient.practice)

    publish_resource_update(Resource.RECORD, [rooms.get_patient_room(other_patient.id)])
    publish_resource_update(Resource.SLOTS, [rooms.get_staff_room(patient.practice_id)])
    publish_resource_update(Resource.TRIAGE, [])

    assert list_received_resources(client, patient.user) == []


def test_admin_receives_no_clinical_events(server_url, connect_socket, admin, admin_api):
    client = connect_socket(server_url, admin_api.tokens["access"])

    publish_resource_update(Resource.TRIAGE, [rooms.get_clinical_room(admin.practice_id)])
    publish_resource_update(Resource.SLOTS, [rooms.get_staff_room(admin.practice_id)])

    assert list_received_resources(client, admin) == ["slots"]


def test_revoked_session_is_disconnected_before_the_next_event(
    server_url, connect_socket, assistant, assistant_api
):
    client = connect_socket(server_url, assistant_api.tokens["access"])

    revoke_session(assistant_api.auth_session.id)
    publish_resource_update(Resource.TRIAGE, [rooms.get_clinical_room(assistant.practice_id)])

    wait_until(lambda: not client.connected)
    assert client.received == []


def test_batch_stops_at_a_revocation(server_url, connect_socket, assistant, assistant_api):
    client = connect_socket(server_url, assistant_api.tokens["access"])
    clinical_rooms = [rooms.get_clinical_room(assistant.practice_id)]

    with batch_events():
        publish_resource_update(Resource.TRIAGE, clinical_rooms)
        revoke_session(assistant_api.auth_session.id)
        publish_resource_update(Resource.RECORD, clinical_rooms)

    wait_until(lambda: client.received and not client.connected)
    assert [payload["resource"] for _, payload in client.received] == ["triage"]


def test_revalidation_disconnects_the_ended_sessions_of_every_batch(patient, monkeypatch):
    monkeypatch.setattr("realtime.server.REVALIDATION_BATCH_SIZE", 2)
    server = RealtimeServer()
    server.socket_server.disconnect = AsyncMock()
    for socket_id in "abcde":
        server.actors_by_socket_id[socket_id] = load_actor(ApiClient(patient.user).auth_session.id)
    for socket_id in "bce":
        revoke_session(server.actors_by_socket_id[socket_id].session_id)

    asyncio.run(server.revalidate_sockets())

    assert server.socket_server.disconnect.await_args_list == [call("b"), call("c"), call("e")]


def test_unknown_event_is_acknowledged_with_an_error(server_url, connect_socket, patient_api):
    client = connect_socket(server_url, patient_api.tokens["access"])

    assert client.call("unknown:event", {})["error"]["code"] == "not_found"
