import json
from datetime import timedelta
from urllib.parse import parse_qs

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from django.utils import timezone

from notifications.push.fcm import FCM_ERROR_TYPE, FcmSender
from notifications.push.interface import DeadTokenError, RetryableSendError

PRIVATE_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
GRANT = {"access_token": "access-1", "expires_in": 3599, "token_type": "Bearer"}


def build_error(error_code):
    return {"error": {"details": [{"@type": FCM_ERROR_TYPE, "errorCode": error_code}]}}


@pytest.fixture
def sender(settings, tmp_path, mock_server):
    pem = PRIVATE_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    account = {
        "project_id": "nabij-test",
        "client_email": "sender@example.com",
        "private_key_id": "key-1",
        "private_key": pem.decode(),
        "token_uri": f"{mock_server.url}/token",
    }
    settings.FCM_URL = mock_server.url
    settings.FCM_CREDENTIALS_FILE = tmp_path / "account.json"
    settings.FCM_CREDENTIALS_FILE.write_text(json.dumps(account))
    mock_server.queue_response(200, GRANT)
    return FcmSender()


def test_access_token_is_requested_with_a_signed_assertion(sender, mock_server, push_message):
    mock_server.queue_response(200, {})

    sender.send_message("device", push_message)

    form = parse_qs(mock_server.requests[0].body.decode())
    key = jwt.Key.load(PRIVATE_KEY.public_key(), "RS256")
    claims = jwt.decode(form["assertion"][0], key, ["RS256"], audience=f"{mock_server.url}/token")
    assert form["grant_type"] == ["urn:ietf:params:oauth:grant-type:jwt-bearer"]
    assert claims["iss"] == "sender@example.com"
    assert claims["scope"] == "https://www.googleapis.com/auth/firebase.messaging"


def test_message_is_posted_to_the_project(sender, mock_server, push_message):
    mock_server.queue_response(200, {})

    sender.send_message("device", push_message)

    request = mock_server.requests[1]
    message = json.loads(request.body)["message"]
    assert request.path == "/v1/projects/nabij-test/messages:send"
    assert request.headers["authorization"] == "Bearer access-1"
    assert (message["token"], message["data"]) == ("device", {"kind": "message"})
    assert message["notification"] == {"title": "Nabij", "body": push_message.body}


def test_access_token_is_reused_until_it_expires(sender, mock_server, push_message, time_machine):
    for body in ({}, {}, GRANT, {}):
        mock_server.queue_response(200, body)

    sender.send_message("device", push_message)
    sender.send_message("device", push_message)
    time_machine.move_to(timezone.now() + timedelta(hours=1))
    sender.send_message("device", push_message)

    is_token_request = [request.path == "/token" for request in mock_server.requests]
    assert is_token_request == [True, False, False, True, False]


def test_rejected_access_token_is_renewed(sender, mock_server, push_message):
    mock_server.queue_response(401, {"error": {}})
    mock_server.queue_response(200, {**GRANT, "access_token": "access-2"})
    mock_server.queue_response(200, {})
    with pytest.raises(RetryableSendError):
        sender.send_message("device", push_message)

    sender.send_message("device", push_message)

    assert mock_server.requests[-1].headers["authorization"] == "Bearer access-2"


@pytest.mark.parametrize(("status", "code"), [(404, "UNREGISTERED"), (400, "INVALID_ARGUMENT")])
def test_dead_token_is_reported(sender, mock_server, push_message, status, code):
    mock_server.queue_response(status, build_error(code))

    with pytest.raises(DeadTokenError):
        sender.send_message("device", push_message)


def test_malformed_request_does_not_remove_the_token(sender, mock_server, push_message):
    detail = {"@type": "type.googleapis.com/google.rpc.BadRequest", "fieldViolations": []}
    mock_server.queue_response(400, {"error": {"details": [detail]}})

    with pytest.raises(RetryableSendError):
        sender.send_message("device", push_message)


@pytest.mark.parametrize(
    ("status", "headers", "seconds"),
    [(503, {"retry-after": "120"}, 120), (429, {}, 60), (500, {}, 0)],
)
def test_temporary_failure_names_its_delay(
    sender, mock_server, push_message, status, headers, seconds
):
    mock_server.queue_response(status, build_error("UNAVAILABLE"), headers)

    with pytest.raises(RetryableSendError) as failure:
        sender.send_message("device", push_message)

    assert failure.value.min_delay == timedelta(seconds=seconds)
