from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from calls.turn import build_rtc_configuration


@pytest.fixture
def turn_settings(settings):
    settings.TURN_URLS = ["turn:127.0.0.1:3478"]
    settings.TURN_SECRET = "secret"
    return settings


def test_no_ice_server_is_a_default(patient_device):
    assert patient_device.send_signal("join")["rtcConfiguration"]["iceServers"] == []


def test_credential_is_the_hmac_of_the_username(turn_settings):
    configuration = build_rtc_configuration(UUID(int=1), datetime.fromtimestamp(1_800_000_000, UTC))

    # printf USERNAME | openssl dgst -sha1 -hmac secret -binary | base64
    assert configuration["ice_servers"] == [
        {
            "urls": ["turn:127.0.0.1:3478"],
            "username": "1800000000:00000000-0000-0000-0000-000000000001",
            "credential": "adObmVVYzHP94O4ZGo0SJwvdNzU=",
        }
    ]


def test_credentials_expire_when_the_room_closes(turn_settings, patient_device, appointment):
    [server] = patient_device.send_signal("join")["rtcConfiguration"]["iceServers"]

    closes_at = appointment.start + timedelta(minutes=60)
    assert server["username"].startswith(f"{int(closes_at.timestamp())}:")


@pytest.mark.parametrize(("is_relay_only", "expected_policy"), [(False, "all"), (True, "relay")])
def test_transport_policy_follows_the_setting(
    is_relay_only, expected_policy, turn_settings, patient_device
):
    turn_settings.TURN_RELAY_ONLY = is_relay_only

    configuration = patient_device.send_signal("join")["rtcConfiguration"]

    assert configuration["iceTransportPolicy"] == expected_policy
