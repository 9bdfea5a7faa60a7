import json
from datetime import timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from django.utils import timezone

from notifications.push.apns import ApnsSender
from notifications.push.interface import DeadTokenError, RetryableSendError

PRIVATE_KEY = ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def sender(settings, tmp_path, mock_server):
    settings.APNS_URL = mock_server.url
    settings.APNS_KEY_ID = "KEY1234567"
    settings.APNS_TEAM_ID = "TEAM123456"
    settings.APNS_KEY_FILE = tmp_path / "key.p8"
    settings.APNS_KEY_FILE.write_bytes(
        PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    return ApnsSender()


def test_alert_is_posted_over_http2(sender, mock_server, push_message):
    mock_server.queue_response(200, {})

    sender.send_message("abc123", push_message)

    [request] = mock_server.requests
    assert (request.http_version, request.path) == ("2", "/3/device/abc123")
    assert request.headers["apns-topic"] == "nl.nabij.app"
    assert request.headers["apns-push-type"] == "alert"
    assert json.loads(request.body) == {
        "aps": {"alert": {"title": "Nabij", "body": push_message.body}, "sound": "default"},
        "kind": "message",
    }


def test_provider_token_is_signed_with_the_teams_key(sender, mock_server, push_message):
    mock_server.queue_response(200, {})

    sender.send_message("abc123", push_message)

    token = mock_server.requests[0].headers["authorization"].removeprefix("bearer ")
    key = jwt.Key.load(PRIVATE_KEY.public_key(), "ES256")
    assert jwt.decode(token, key, ["ES256"])["iss"] == "TEAM123456"
    assert jwt.get_unverified_header(token)["kid"] == "KEY1234567"


@pytest.mark.parametrize(("minutes", "is_renewed"), [(20, False), (59, True)])
def test_provider_token_is_renewed_between_20_and_60_minutes(
    sender, time_machine, minutes, is_renewed
):
    first_token = sender.get_provider_token()

    time_machine.move_to(timezone.now() + timedelta(minutes=minutes))

    assert (sender.get_provider_token() != first_token) is is_renewed


@pytest.mark.parametrize(("status", "reason"), [(410, "Unregistered"), (400, "BadDeviceToken")])
def test_dead_token_is_reported(sender, mock_server, push_message, status, reason):
    mock_server.queue_response(status, {"reason": reason})

    with pytest.raises(DeadTokenError):
        sender.send_message("abc123", push_message)


@pytest.mark.parametrize(
    ("status", "reason"),
    [(429, "TooManyRequests"), (403, "InvalidProviderToken"), (503, "ServiceUnavailable")],
)
def test_other_refusal_is_retryable(sender, mock_server, push_message, status, reason):
    mock_server.queue_response(status, {"reason": reason})

    with pytest.raises(RetryableSendError):
        sender.send_message("abc123", push_message)
