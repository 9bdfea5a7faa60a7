"""Input serializers validate. Output serializers only declare the OpenAPI schema: selectors
return plain rows, and the test client checks each response against that schema."""

from collections.abc import Mapping
from functools import cache
from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ErrorDetail

from core.errors import InvalidInputError
from core.json import to_snake_case
from core.types import Row


class InputSerializer(serializers.Serializer):
    def to_internal_value(self, data: Any) -> Any:
        if isinstance(data, Mapping):
            data = {to_snake_case(key): value for key, value in data.items()}
        return super().to_internal_value(data)


def collect_error_codes(detail: Any) -> list[str]:
    if isinstance(detail, ErrorDetail):
        return [detail.code or "invalid"]
    children = detail.values() if isinstance(detail, dict) else detail
    return [code for child in children for code in collect_error_codes(child)]


@cache
def get_shared_serializer(serializer_class: type[InputSerializer]) -> InputSerializer:
    """Each instance deep-copies its fields. `run_validation` keeps no state, so one is enough."""
    return serializer_class()


def validate_input(serializer_class: type[InputSerializer], data: Any) -> Row:
    """Returns the validated fields of a request body, query string or socket payload."""
    serializer = get_shared_serializer(serializer_class)
    try:
        return dict(serializer.run_validation({} if data is None else data))
    except serializers.ValidationError as error:
        details = serializers.as_serializer_error(error)
        fields = {name: collect_error_codes(detail) for name, detail in details.items()}
        raise InvalidInputError(f"invalid fields: {fields}", fields) from None
