"""Checks responses and events against the OpenAPI schema. An undeclared property fails."""

import re
from copy import deepcopy
from functools import cache

from drf_spectacular.generators import SchemaGenerator
from jsonschema import Draft202012Validator

from core.json import to_camel_case


@cache
def get_schema():
    return SchemaGenerator().get_schema(public=True)


@cache
def get_strict_components():
    components = deepcopy(get_schema()["components"])
    for schema in components["schemas"].values():
        if "properties" in schema:
            schema["additionalProperties"] = False
    return components


def list_operations():
    return {
        operation["operationId"]: (method, path)
        for path, path_item in get_schema()["paths"].items()
        for method, operation in path_item.items()
    }


def assert_matches_schema(value, schema):
    Draft202012Validator({**schema, "components": get_strict_components()}).validate(value)


def assert_response_matches_schema(response):
    if response.status_code >= 400:
        assert_matches_schema(response.json(), {"$ref": "#/components/schemas/Error"})
        return
    route = response.resolver_match.route
    path = "/" + re.sub(r"<(?:\w+:)?(\w+)>", lambda match: f"{{{to_camel_case(match[1])}}}", route)
    operation = get_schema()["paths"][path][response.request["REQUEST_METHOD"].lower()]
    declared = operation["responses"][str(response.status_code)]
    if response.get("Content-Type") == "application/json":
        assert_matches_schema(response.json(), declared["content"]["application/json"]["schema"])


def assert_acknowledgement_matches_schema(name, acknowledgement):
    if acknowledgement["ok"]:
        event = get_strict_components()["schemas"]["ClientEvents"]["properties"][name]
        assert_matches_schema(acknowledgement["data"], event["properties"]["response"])
    else:
        assert_matches_schema(acknowledgement["error"], {"$ref": "#/components/schemas/Error"})


def assert_event_matches_schema(name, payload):
    events = get_strict_components()["schemas"]["ServerEvents"]["properties"]
    assert_matches_schema(payload, events[name])
