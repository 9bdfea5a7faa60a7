"""JSON encoding, and the conversion between snake_case in Python and camelCase on the wire."""

import re
from collections.abc import Mapping
from decimal import Decimal
from functools import lru_cache
from typing import IO, Any

import orjson
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

CONTAINER_TYPES = (dict, list)


@lru_cache(maxsize=2048)
def to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z0-9])", lambda match: match[1].upper(), name)


def to_snake_case(name: str) -> str:
    return re.sub(r"[A-Z]", lambda match: f"_{match[0].lower()}", name)


def camelize_keys(value: Any) -> Any:
    if isinstance(value, dict):
        # Most items are scalars, for which the recursive call would cost more than the rest.
        return {
            to_camel_case(key): camelize_keys(item) if isinstance(item, CONTAINER_TYPES) else item
            for key, item in value.items()
        }
    if isinstance(value, list):
        return [camelize_keys(item) for item in value]
    return value


def encode_decimal(value: object) -> float:
    if isinstance(value, Decimal):
        return float(value)
    raise TypeError(f"type={type(value).__name__} is not JSON serializable")


def encode_json(value: Any) -> bytes:
    return orjson.dumps(camelize_keys(value), default=encode_decimal, option=orjson.OPT_UTC_Z)


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encode_json(data)


class JsonParser(BaseParser):
    media_type = "application/json"

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return orjson.loads(stream.read())
        except orjson.JSONDecodeError as error:
            raise ParseError(f"request body is not valid JSON: {error}") from error
