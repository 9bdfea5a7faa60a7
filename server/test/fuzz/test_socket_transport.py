"""Sends what only a real socket can carry: binary parts, NaN and any number of arguments."""

import pytest

from core.socket_registry import get_client_events
from test.contract import assert_acknowledgement_matches_schema
from test.fuzz.target import FAILURE_CODES, create_targets
from test.responses import get_acknowledgement_code

UNUSUAL_VALUES = [b"\xff\0", float("nan"), "\ud800", 10**90, [[[]]]]


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("name", get_client_events())
def test_unusual_payload_is_acknowledged(server_url, connect_socket, name):
    target = create_targets(name)[0]
    client = connect_socket(server_url, target.client.tokens["access"])
    fields = [{**target.body, key: value} for key in target.body for value in UNUSUAL_VALUES]

    # python-socketio sends a tuple as separate arguments.
    for payload in [None, (1, 2, 3), *UNUSUAL_VALUES, *fields]:
        acknowledgement = client.call(name, payload)

        assert_acknowledgement_matches_schema(name, acknowledgement)
        assert get_acknowledgement_code(acknowledgement) not in FAILURE_CODES, ascii(payload)
