"""The synchronous side of a socket event: authenticate, validate, handle, acknowledge."""

from typing import Any
from uuid import UUID

import orjson

from accounts.actors import load_actor
from core.errors import ApiError, NotFoundError
from core.events import batch_events
from core.exception_mapping import to_api_error
from core.json import camelize_keys, encode_json
from core.serializers import validate_input
from core.socket_registry import get_client_events
from core.types import Row


def build_refusal(error: ApiError) -> Row:
    return {"ok": False, "error": camelize_keys(error.to_body())}


def dispatch_event(name: object, payload: Any, session_id: UUID, socket_id: str) -> Row:
    """Returns the acknowledgement in wire format. Never raises, so every event gets one."""
    try:
        event = get_client_events().get(str(name))
        if event is None:
            raise NotFoundError("event name matches no handler")
        actor = load_actor(session_id)
        with batch_events():
            data = event.handler(actor, validate_input(event.request, payload), socket_id)
            return dict(orjson.loads(encode_json({"ok": True, "data": data})))
    except Exception as exception:
        return build_refusal(to_api_error(exception))
