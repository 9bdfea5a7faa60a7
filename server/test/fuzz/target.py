"""Calls one operation or socket event with arbitrary input, as each role that may call it."""

import json
from functools import cache
from urllib.parse import urlencode

from django.core.files import File
from django.db import connection, transaction

from accounts.models import Role
from core.socket_registry import get_client_events
from test.access import Clinic, Scope
from test.calls import CASES
from test.client import ApiClient
from test.contract import get_schema

FAILURE_CODES = {"server_error", "service_unavailable"}


@cache
def get_schema_with_events():
    """Returns the OpenAPI schema with each client event as a POST operation."""
    schema = json.loads(json.dumps(get_schema()))
    for name, event in schema["components"]["schemas"]["ClientEvents"]["properties"].items():
        content = {"application/json": {"schema": event["properties"]["request"]}}
        operation = {"operationId": name, "requestBody": {"content": content, "required": True}}
        schema["paths"][f"/events/{name}"] = {"post": {**operation, "responses": {}}}
    return schema


def find_operation(name):
    """Returns the method, the path and the OpenAPI operation."""
    return next(
        (method, path, operation)
        for path, path_item in get_schema_with_events()["paths"].items()
        for method, operation in path_item.items()
        if operation["operationId"] == name
    )


def get_input_schemas(name):
    """Returns the schema of the query string, and the schemas of the body."""
    _, _, operation = find_operation(name)
    parameters = operation.get("parameters", [])
    query_fields = {p["name"]: p["schema"] for p in parameters if p["in"] == "query"}
    contents = operation.get("requestBody", {}).get("content", {}).values()
    return {"type": "object", "properties": query_fields}, [c["schema"] for c in contents]


def list_operations_with_input():
    """test_access.py covers the others, whose only input is an id in the path."""
    schemas = {name: get_input_schemas(name) for name in CASES}
    return [name for name, (query, bodies) in schemas.items() if query["properties"] or bodies]


def convert_to_wire_format(value):
    return json.loads(json.dumps(value, default=str))


class FuzzTarget:
    """`path`, `query` and `body` start as a call that succeeds, with real ids."""

    def __init__(self, name, role):
        clinic = Clinic()
        clinic.caller = clinic.get_user(role) if role else None
        call = CASES[name].build_call(clinic)
        self.name = name
        self.client = ApiClient(clinic.caller)
        self.method, path, _ = find_operation(name)
        self.path = path.format(**call.path)
        self.query = convert_to_wire_format(call.query)
        fields = call.body or {}
        self.files = {key: value for key, value in fields.items() if isinstance(value, File)}
        self.body = convert_to_wire_format({k: fields[k] for k in fields if k not in self.files})

    def __repr__(self):
        return f"<{self.name} as {self.client.user and self.client.user.role}>"

    def send_request(self, query, body):
        url = f"{self.path}?{urlencode(query, doseq=True, errors='surrogatepass')}"
        if not self.files:
            content = json.dumps(body, default=str)
            return self.client.generic(self.method, url, content, "application/json")
        for file in self.files.values():
            file.seek(0)
        fields = body if isinstance(body, dict) else {}
        parts = {
            key: str(value).encode(errors="replace").decode()
            for key, value in fields.items()
            if key.isidentifier()
        }
        return self.client.post(url, {**parts, **self.files}, "multipart")

    def assert_handled(self, query, body):
        """The client checks the answer against the schema. The call's writes are rolled back."""
        with transaction.atomic():
            if self.name in get_client_events():
                error = self.client.emit_decoded(self.name, body).get("error", {})
            else:
                response = self.send_request(query, body)
                error = response.json() if response.status_code >= 400 else {}
            assert error.get("code") not in FAILURE_CODES, ascii((self, query, body))[:1000]
            # A commit would check the deferred constraints.
            connection.check_constraints()
            transaction.set_rollback(True)


def create_targets(name):
    case = CASES[name]
    roles = [None] if case.scope == Scope.PUBLIC else filter(case.allows_role, Role)
    return [FuzzTarget(name, role) for role in roles]
