"""Replaces each field of a valid call, one at a time, with the extreme values of its type."""

import pytest

from accounts.models import Role
from patients.tests.files import HEADER, build_upload
from test.fuzz.target import (
    FuzzTarget,
    create_targets,
    get_input_schemas,
    get_schema_with_events,
    list_operations_with_input,
)

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
# NUL, a lone surrogate, text without letters, and text that grows when it is normalized.
EXTREME_TEXTS = ["a\0", "\ud800", "\u0301\u202e\u200b", "%_\\'{}", "²٣"]
EXPANDING_CHARACTERS = "\ufdfaİß"
EXTREME_VALUES = {
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z"],
    "time": ["23:59:59.999999", "08:00+14:00"],
    "uuid": [UNKNOWN_ID, -1],
    "integer": [-1, 2**31, 10**30, "1e999"],
    "number": [-1e308, 1e-308, "NaN", "1e999999999"],
    "boolean": [[]],
    "binary": [],
}


def resolve_schema(schema):
    schema = schema.get("allOf", schema.get("oneOf", [schema]))[0]
    components = get_schema_with_events()["components"]["schemas"]
    return components[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema


def list_extreme_values(schema, valid):
    schema = resolve_schema(schema)
    types = schema.get("type", "string")
    kind = types if isinstance(types, str) else types[0]
    if kind == "object":
        valid = valid or {}
        return [
            {**valid, name: value}
            for name, field in schema.get("properties", {}).items()
            for value in list_extreme_values(field, valid.get(name))
        ]
    if kind == "array":
        items = valid or [None]
        variants = [[value] for value in list_extreme_values(schema["items"], items[0])]
        return [[], items * 2, items[:1] * 1000, *variants]
    if "enum" in schema:
        return [*schema["enum"], {}]
    if (values := EXTREME_VALUES.get(schema.get("format", kind))) is not None:
        return [*values, *(schema[key] for key in ("minimum", "maximum") if key in schema)]
    max_length = schema.get("maxLength", 10_000)
    return [*EXTREME_TEXTS, (EXPANDING_CHARACTERS * max_length)[:max_length]]


@pytest.mark.django_db
@pytest.mark.parametrize("name", list_operations_with_input())
def test_extreme_value_gets_an_answer_that_matches_the_schema(name):
    targets = create_targets(name)
    query_schema, body_schemas = get_input_schemas(name)

    # The first and the last role differ the most: a patient, if allowed, and staff.
    for target in dict.fromkeys([targets[0], targets[-1]]):
        for query in list_extreme_values(query_schema, target.query):
            target.assert_handled(query, target.body)
        for body_schema in body_schemas:
            for body in list_extreme_values(body_schema, target.body):
                target.assert_handled(target.query, body)


@pytest.mark.django_db
@pytest.mark.parametrize("name", ["previewPatientImport", "importPatients"])
def test_extreme_import_cell_gets_an_answer_that_matches_the_schema(name):
    target = FuzzTarget(name, Role.ADMIN)
    cells = ["00123", "Çelik", "Noor", "01-03-1952", "noor@example.com"]
    long_texts = [EXPANDING_CHARACTERS * count for count in (10, 33, 50_000)]

    for index in range(len(cells)):
        for text in [*EXTREME_TEXTS, *long_texts, *EXTREME_VALUES["date"], "9" * 5000]:
            row = ";".join([*cells[:index], text, *cells[index + 1 :]])
            content = f"{HEADER};email\n{row}".encode(errors="surrogatepass")
            target.files["file"] = build_upload(content)
            target.assert_handled({}, {})
