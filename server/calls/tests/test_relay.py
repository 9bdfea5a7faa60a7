import uuid

import pytest

from calls.serializers import MAX_SDP_LENGTH
from calls.tests.factories import CANDIDATE, SDP, CallDevice, build_signal, start_call
from test.client import ApiClient
from test.deployment import wait_until
from test.live_server import run_server_worker


def test_offer_is_refused_before_the_clinician_starts(gp_device, patient_device, events):
    gp_device.send_signal("join")
    patient_device.send_signal("join")

    assert patient_device.get_error_code("offer", **gp_device.build_offer()) == "call_not_started"
    assert events.list_payloads("call:signal", gp_device.api.socket_id) == []


def test_offer_reaches_only_the_peer_and_is_unchanged(gp_device, patient_device, events):
    start_call(gp_device, patient_device)
    events.messages.clear()

    gp_device.send_signal("offer", **patient_device.build_offer())

    assert [message["rooms"] for message in events.messages] == [[patient_device.api.socket_id]]
    [signal] = events.list_payloads("call:signal", patient_device.api.socket_id)
    assert (signal["sdp"], signal["senderId"]) == (SDP, gp_device.client_id)


def test_signals_follow_a_participant_to_its_new_socket(gp_device, patient_device, events):
    start_call(gp_device, patient_device)
    patient_device.api.socket_id = "reconnected"
    patient_device.send_signal("update")

    gp_device.send_signal("offer", **patient_device.build_offer())

    assert len(events.list_payloads("call:signal", "reconnected")) == 1


def test_signal_for_a_replaced_device_is_dropped(patient, gp_device, patient_device, events):
    start_call(gp_device, patient_device)
    CallDevice(patient.user, patient_device.appointment).send_signal("join")
    events.messages.clear()

    gp_device.send_signal("offer", **patient_device.build_offer())

    assert events.messages == []


@pytest.mark.parametrize(
    ("signal_type", "fields", "expected_errors"),
    [
        ("ice", {}, {"candidate": ["required"]}),
        ("answer", {"sdp": "v" * (MAX_SDP_LENGTH + 1)}, {"sdp": ["max_length"]}),
        ("ring", {}, {"type": ["invalid_choice"]}),
    ],
)
def test_malformed_signal_is_refused(
    signal_type, fields, expected_errors, gp_device, patient_device
):
    acknowledgement = gp_device.emit_signal(signal_type, **patient_device.build_offer() | fields)

    assert acknowledgement["error"]["fields"] == expected_errors


@pytest.mark.django_db(transaction=True)
def test_peers_on_different_workers_negotiate(server_url, connect_socket, patient, gp, appointment):
    patient_id, gp_id = str(uuid.uuid4()), str(uuid.uuid4())

    def send_signal(client, client_id, signal_type, **fields):
        signal = build_signal(appointment, client_id, signal_type, **fields)
        assert client.call("call:signal", signal)["ok"]

    with run_server_worker() as other_url:
        patient_socket = connect_socket(server_url, ApiClient(patient.user).tokens["access"])
        gp_socket = connect_socket(other_url, ApiClient(gp).tokens["access"])
        send_signal(patient_socket, patient_id, "join")
        send_signal(gp_socket, gp_id, "join")
        send_signal(gp_socket, gp_id, "start")
        send_signal(gp_socket, gp_id, "offer", recipientId=patient_id, negotiationId=3, sdp=SDP)
        to_gp = {"recipientId": gp_id, "negotiationId": 3}
        send_signal(patient_socket, patient_id, "answer", **to_gp, sdp=SDP)
        send_signal(patient_socket, patient_id, "ice", **to_gp, candidate=CANDIDATE)

        wait_until(lambda: len(gp_socket.list_payloads("call:signal")) == 2)
        wait_until(lambda: patient_socket.list_payloads("call:signal"))

    assert [signal["sdp"] for signal in patient_socket.list_payloads("call:signal")] == [SDP]
    received = {signal["type"]: signal for signal in gp_socket.list_payloads("call:signal")}
    assert (received["answer"]["sdp"], received["ice"]["candidate"]) == (SDP, CANDIDATE)
