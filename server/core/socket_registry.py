"""Collects the socket events that apps declare in their `socket_events` modules."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import cache
from importlib import import_module
from importlib.util import find_spec
from typing import Any

from django.conf import settings
from rest_framework.serializers import Serializer

from core.serializers import InputSerializer
from core.types import Row


@dataclass(frozen=True)
class ClientEvent:
    """An event that the app emits. `handler(actor, data, socket_id)` returns the ack's `data`."""

    name: str
    request: type[InputSerializer]
    response: type[Serializer]
    handler: Callable[[Any, Row, str], Row]


@dataclass(frozen=True)
class ServerEvent:
    name: str
    payload: type[Serializer]


def collect_declarations(attribute: str) -> list[Any]:
    names = [f"{app}.socket_events" for app in ["core", *settings.FEATURE_APPS]]
    modules = [import_module(name) for name in names if find_spec(name)]
    return [item for module in modules for item in getattr(module, attribute, [])]


@cache
def get_client_events() -> dict[str, ClientEvent]:
    return {event.name: event for event in collect_declarations("CLIENT_EVENTS")}


def get_server_events() -> list[ServerEvent]:
    return collect_declarations("SERVER_EVENTS")
