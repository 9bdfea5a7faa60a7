from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from accounts.models import AuthSession, Role
from accounts.services.sessions import revoke_sessions
from audit.models import AccessLogEntry
from calls.admission import require_open_room
from calls.errors import CallClosedError, CallNotOpenError
from calls.tests.factories import CallDevice, create_video_appointment, start_call
from scheduling.models import Appointment
from test.factories import ProxyGrantFactory, UserFactory

MICROSECOND = timedelta(microseconds=1)


@pytest.mark.parametrize(
    ("offset", "expected_code"),
    [
        (timedelta(minutes=-30), "call_not_open"),
        (timedelta(minutes=-10) - MICROSECOND, "call_not_open"),
        (timedelta(minutes=-10), None),
        (timedelta(minutes=60) - MICROSECOND, None),
        (timedelta(minutes=60), "call_closed"),
    ],
)
def test_room_is_open_from_10_minutes_before_until_60_after(
    offset, expected_code, patient, gp, time_machine
):
    appointment = create_video_appointment(patient, gp, slot__starts_in=timedelta(minutes=30))
    time_machine.move_to(appointment.start + offset, tick=False)

    assert CallDevice(patient.user, appointment).get_error_code("join") == expected_code
    assert CallDevice(gp, appointment).get_error_code("join") == expected_code


@given(offset_seconds=st.integers(-7200, 7200))
def test_window_is_elapsed_time_across_a_clock_change(offset_seconds):
    start = datetime(2027, 10, 31, 2, 30, tzinfo=ZoneInfo("Europe/Amsterdam"))
    appointment = Appointment(type="video", state="booked", start=start)
    try:
        require_open_room(appointment, start.astimezone(UTC) + timedelta(seconds=offset_seconds))
        is_open = True
    except (CallNotOpenError, CallClosedError):
        is_open = False

    assert is_open == (-600 <= offset_seconds < 3600)


@pytest.mark.parametrize(
    "fields",
    [
        {"state": "cancelled"},
        {"state": "completed"},
        {"state": "noShow"},
        {"slot__type": "inPerson"},
    ],
)
def test_only_a_booked_video_consult_has_a_room(fields, patient, gp):
    appointment = create_video_appointment(patient, gp, **fields)

    assert CallDevice(patient.user, appointment).get_error_code("join") == "call_unavailable"


@pytest.mark.parametrize("role", [Role.GP, Role.ASSISTANT])
def test_a_colleague_of_the_clinician_cannot_join(role, practice, appointment):
    colleague = UserFactory(practice=practice, role=role)

    assert CallDevice(colleague, appointment).get_error_code("join") == "forbidden"


def test_cancellation_refuses_the_signals_of_a_started_call(gp_device, patient_device, appointment):
    start_call(gp_device, patient_device)

    gp_device.api.post(f"/appointments/{appointment.id}/cancel")

    assert patient_device.get_error_code("update") == "call_unavailable"
    assert gp_device.get_error_code("offer", **patient_device.build_offer()) == "call_unavailable"


def test_ended_grant_ends_the_call_on_both_sides(patient, appointment, gp_device):
    grant = ProxyGrantFactory(patient=patient)
    proxy_device = CallDevice(grant.user, appointment)
    start_call(gp_device, proxy_device)

    grant.revoked_at = timezone.now()
    grant.save()

    assert proxy_device.get_error_code("update") == "not_found"
    room = gp_device.send_signal("update")
    assert (room["peer"], room["startedAt"]) == (None, None)


def test_revoked_session_is_removed_from_the_call(gp, gp_device, patient_device):
    start_call(gp_device, patient_device)

    revoke_sessions(AuthSession.objects.filter(user=gp))

    room = patient_device.send_signal("update")
    assert (room["peer"], room["startedAt"]) == (None, None)


def test_only_the_join_is_logged(patient_device, appointment):
    for signal_type in ["join", "update", "update", "leave"]:
        patient_device.send_signal(signal_type)

    assert AccessLogEntry.objects.filter(object_id=appointment.id).count() == 1
