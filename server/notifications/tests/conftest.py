from datetime import timedelta

import pytest
from django.utils import timezone

from notifications.push.interface import PushMessage
from test.mock_server import run_mock_server


@pytest.fixture
def mock_server():
    with run_mock_server(http="zttp", http2=True) as server:
        yield server


@pytest.fixture
def push_message():
    return PushMessage(
        title="Nabij",
        body="New message from your practice",
        data={"kind": "message"},
        collapse_id="id-1",
        expires_at=timezone.now() + timedelta(hours=1),
    )
