import pytest

from calls.models import PRESENCE_TIMEOUT, CallParticipant
from calls.tests.factories import CallDevice, start_call
from notifications.models import PendingNotification
from test.concurrency import run_concurrently
from test.factories import ProxyGrantFactory


def test_waiting_patient_sees_the_clinician_arrive(gp, gp_device, patient_device, events):
    assert patient_device.send_signal("join")["peer"] is None

    gp_device.send_signal("join")

    room = events.list_payloads("call:room", patient_device.api.socket_id)[-1]
    assert (room["peer"]["name"], room["startedAt"]) == (gp.display_name, None)


def test_patient_is_notified_once_when_the_clinician_is_ready(gp_device, appointment):
    for signal_type in ["join", "join", "update"]:
        gp_device.send_signal(signal_type)

    assert list(PendingNotification.objects.values_list("patient_id", "kind", "target_id")) == [
        (appointment.patient_id, "callReady", appointment.id)
    ]


def test_patient_cannot_start_the_call(gp_device, patient_device):
    gp_device.send_signal("join")
    patient_device.send_signal("join")

    assert patient_device.get_error_code("start") == "forbidden"


def test_call_cannot_start_without_the_patient(gp_device):
    gp_device.send_signal("join")

    assert gp_device.get_error_code("start") == "call_patient_absent"


def test_repeated_start_keeps_the_start_time(gp_device, patient_device):
    room = start_call(gp_device, patient_device)

    assert gp_device.send_signal("start")["startedAt"] == room["startedAt"]


def test_media_state_reaches_the_peer_with_a_higher_version(gp_device, patient_device, events):
    version = start_call(gp_device, patient_device)["version"]

    patient_device.send_signal("update", isMicrophoneOn=False, isCameraOn=True)

    room = events.list_payloads("call:room", gp_device.api.socket_id)[-1]
    assert (room["peer"]["isMicrophoneOn"], room["peer"]["isCameraOn"]) == (False, True)
    assert room["version"] > version


def test_unchanged_update_publishes_nothing(gp_device, patient_device, events):
    start_call(gp_device, patient_device)
    events.messages.clear()

    patient_device.send_signal("update")

    assert events.messages == []


def test_leaving_ends_the_call_and_rejoining_needs_a_new_start(gp_device, patient_device, events):
    start_call(gp_device, patient_device)

    patient_device.send_signal("leave")

    room = events.list_payloads("call:room", gp_device.api.socket_id)[-1]
    assert (room["peer"], room["startedAt"]) == (None, None)
    assert patient_device.send_signal("join")["startedAt"] is None


def test_second_device_takes_over_a_started_call(patient, gp_device, patient_device, events):
    started_at = start_call(gp_device, patient_device)["startedAt"]
    tablet = CallDevice(patient.user, patient_device.appointment)

    assert tablet.send_signal("join")["startedAt"] == started_at

    assert events.list_payloads("call:replaced", patient_device.api.socket_id) == [
        {"recipientId": patient_device.client_id}
    ]
    assert gp_device.send_signal("update")["peer"]["clientId"] == tablet.client_id


@pytest.mark.parametrize("signal_type", ["update", "leave"])
def test_replaced_device_cannot_affect_the_call(signal_type, patient, gp_device, patient_device):
    start_call(gp_device, patient_device)
    CallDevice(patient.user, patient_device.appointment).send_signal("join")

    assert patient_device.get_error_code(signal_type) == "call_replaced"
    assert gp_device.send_signal("update")["startedAt"] is not None


def test_proxy_cannot_replace_a_present_patient(patient, appointment, patient_device):
    patient_device.send_signal("join")
    proxy_device = CallDevice(ProxyGrantFactory(patient=patient).user, appointment)

    assert proxy_device.get_error_code("join") == "call_occupied"


def test_proxy_who_follows_an_absent_patient_must_be_admitted(
    patient, appointment, gp_device, patient_device, time_machine
):
    start_call(gp_device, patient_device)
    proxy = ProxyGrantFactory(patient=patient).user
    time_machine.move_to(CallParticipant.objects.get(side="patient").seen_at + PRESENCE_TIMEOUT)

    CallDevice(proxy, appointment).send_signal("join")

    room = gp_device.send_signal("update")
    assert room["startedAt"] is None
    assert (room["peer"]["name"], room["peer"]["isProxy"]) == (proxy.display_name, True)


def test_expired_presence_does_not_end_a_started_call(gp_device, patient_device, time_machine):
    started_at = start_call(gp_device, patient_device)["startedAt"]
    time_machine.move_to(CallParticipant.objects.get(side="patient").seen_at + PRESENCE_TIMEOUT)

    assert gp_device.send_signal("update")["peer"]["isPresent"] is False
    assert patient_device.send_signal("update")["startedAt"] == started_at


@pytest.mark.django_db(transaction=True)
def test_simultaneous_first_joins_see_one_room(gp_device, patient_device):
    rooms = run_concurrently(
        lambda: gp_device.send_signal("join"), lambda: patient_device.send_signal("join")
    )

    assert sorted(room["version"] for room in rooms) == [1, 2]
