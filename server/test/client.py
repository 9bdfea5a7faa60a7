import uuid

import orjson
from django.db import connection
from django.test import TestCase
from rest_framework.test import APIClient

from accounts.actors import load_actor
from accounts.services.sessions import issue_tokens, start_session
from realtime.dispatch import dispatch_event
from test.contract import assert_acknowledgement_matches_schema, assert_response_matches_schema


def call_and_commit(function):
    """Runs `on_commit` callbacks too, which a test's own transaction would otherwise discard."""
    if not connection.in_atomic_block:
        return function()
    with TestCase.captureOnCommitCallbacks(execute=True):
        return function()


class ApiClient(APIClient):
    """One signed-in device, or an anonymous caller. Checks each answer against the schema."""

    def __init__(self, user=None):
        super().__init__()
        self.default_format = "json"
        self.user = user
        self.socket_id = uuid.uuid4().hex
        self.auth_session = start_session(user) if user else None

    @property
    def actor(self):
        return load_actor(self.auth_session.id)

    @property
    def tokens(self):
        return issue_tokens(self.auth_session)

    def request(self, **request):
        if self.auth_session:
            # Issued for each request, so that the token is valid after a test moves the clock.
            request.setdefault("HTTP_AUTHORIZATION", f"Bearer {self.tokens['access']}")
        send_request = super().request
        response = call_and_commit(lambda: send_request(**request))
        assert_response_matches_schema(response)
        return response

    def emit(self, name, payload):
        """Handles a socket event without a socket, and returns its acknowledgement."""
        return self.emit_decoded(name, orjson.loads(orjson.dumps(payload)))

    def emit_decoded(self, name, wire_payload):
        session_id = self.auth_session.id if self.auth_session else uuid.uuid4()
        acknowledgement = call_and_commit(
            lambda: dispatch_event(name, wire_payload, session_id, self.socket_id)
        )
        assert_acknowledgement_matches_schema(name, acknowledgement)
        return acknowledgement


def create_actor(user):
    return load_actor(start_session(user).id)
