"""Delivery over real sockets, through a server worker and Redis."""

import pytest

from chat.tests.factories import build_message
from test.deployment import TIMEOUT_SECONDS, wait_until
from test.factories import PatientFactory

pytestmark = pytest.mark.django_db(transaction=True)


def send_over_socket(socket, payload):
    return socket.call("message:send", payload, timeout=TIMEOUT_SECONDS)


def list_bodies(socket):
    return [payload["message"]["body"] for payload in socket.list_payloads("message:new")]


def test_reply_reaches_the_patient_and_a_note_reaches_only_staff(thread, gp, connect_user):
    patient_socket, gp_socket = connect_user(thread.patient.user), connect_user(gp)

    send_over_socket(gp_socket, build_message(thread.id, "note", isInternal=True))
    seen_until = thread.last_message_at.isoformat()
    send_over_socket(gp_socket, build_message(thread.id, "reply", seenUntil=seen_until))

    wait_until(lambda: "reply" in list_bodies(patient_socket) and "note" in list_bodies(gp_socket))
    assert "note" not in list_bodies(patient_socket)


def test_message_reaches_neither_an_admin_nor_another_patient(thread, gp, admin, connect_user):
    other_sockets = [
        connect_user(admin),
        connect_user(PatientFactory(practice=thread.practice).user),
    ]
    gp_socket = connect_user(gp)

    send_over_socket(connect_user(thread.patient.user), build_message(thread.id))

    wait_until(lambda: "Hello" in list_bodies(gp_socket))
    for socket in other_sockets:
        # An acknowledgement arrives after every event that was sent to the socket before it.
        assert not send_over_socket(socket, build_message(thread.id))["ok"]
        assert socket.received == []


def test_deactivated_assistant_is_disconnected_and_gets_no_event(
    thread, assistant, gp, admin_api, connect_user
):
    assistant_socket, gp_socket = connect_user(assistant), connect_user(gp)

    assert admin_api.patch(f"/staff/{assistant.id}", {"isActive": False}).status_code == 200
    send_over_socket(connect_user(thread.patient.user), build_message(thread.id))

    wait_until(lambda: "Hello" in list_bodies(gp_socket) and not assistant_socket.connected)
    assert "Hello" not in list_bodies(assistant_socket)
