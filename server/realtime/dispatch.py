"""The synchronous side of a socket event: authenticate, validate, handle, acknowledge."""

from typing import Any
from uuid import UUID

import orjson

from accounts.actors import load_actor
from core.errors import NotFoundError
from core.exception_mapping import to_api_error
from core.json import encode_json
from core.serializers import validate_input
from core.socket_registry import get_client_events
from core.types import Row


def dispatch_event(name: object, payload: Any, session_id: UUID, socket_id: str) -> Row:
    """Returns the acknowledgement in wire format. Never raises, so every event gets one."""
    try:
        event = get_client_events().get(str(name))
        if event is None:
            raise NotFoundError("event name matches no handler")
        actor = load_actor(session_id)
        data = event.handler(actor, validate_input(event.request, payload), socket_id)
        acknowledgement = encode_json({"ok": True, "data": data})
    except Exception as exception:
        acknowledgement = encode_json({"ok": False, "error": to_api_error(exception).to_body()})
    return dict(orjson.loads(acknowledgement))
