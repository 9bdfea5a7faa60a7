"""drf-spectacular postprocessing hooks."""

import re
from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework.serializers import Serializer

from core.errors import ApiError
from core.json import to_camel_case
from core.socket_registry import get_client_events, get_server_events
from core.types import Row
from core.views import PublicView


def build_object_schema(properties: Row) -> Row:
    return {"type": "object", "properties": properties, "required": list(properties)}


def add_socket_events(result: Row, generator: SchemaGenerator, **kwargs: Any) -> Row:
    """Adds ClientEvents and ServerEvents, which map each event name to its payloads."""
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.method = "POST"
    inspector.view = PublicView(request=None)

    def resolve_reference(serializer: type[Serializer], direction: Direction) -> Any:
        return inspector.resolve_serializer(serializer(), direction).ref

    client_events = {
        event.name: build_object_schema(
            {
                "request": resolve_reference(event.request, "request"),
                "response": resolve_reference(event.response, "response"),
            }
        )
        for event in get_client_events().values()
    }
    server_events = {
        event.name: resolve_reference(event.payload, "response") for event in get_server_events()
    }
    result["components"]["schemas"] = {
        **generator.registry.build({})["schemas"],
        "ClientEvents": build_object_schema(client_events),
        "ServerEvents": build_object_schema(server_events),
    }
    return result


def add_error_responses(result: Row, **kwargs: Any) -> Row:
    schemas = result["components"]["schemas"]
    codes = sorted({error.code for error in ApiError.__subclasses__()})
    schemas["ErrorCode"] = {"type": "string", "enum": codes}
    field_codes = {"type": "array", "items": {"type": "string"}}
    schemas["Error"] = build_object_schema(
        {
            "code": {"$ref": "#/components/schemas/ErrorCode"},
            "message": {"type": "string"},
            "fields": {"type": "object", "additionalProperties": field_codes},
        }
    )
    result["components"]["responses"] = {
        "Error": {
            "description": "A refusal or failure",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
        }
    }
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result


def camelize_properties(node: Any) -> None:
    if isinstance(node, list):
        for child in node:
            camelize_properties(child)
    elif isinstance(node, dict):
        if node.get("type") == "object" and "properties" in node:
            node["properties"] = {to_camel_case(k): v for k, v in node["properties"].items()}
            node["required"] = [to_camel_case(name) for name in node.get("required", [])]
        if node.get("in") in ("path", "query"):
            node["name"] = to_camel_case(node["name"])
        camelize_properties(list(node.values()))


def camelize_names(result: Row, **kwargs: Any) -> Row:
    camelize_properties(result)
    result["paths"] = {
        re.sub(r"\{\w+\}", lambda match: to_camel_case(match[0]), path): path_item
        for path, path_item in result["paths"].items()
    }
    return result
