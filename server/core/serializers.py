"""Input serializers validate. Output serializers only declare the OpenAPI schema: selectors
return plain rows, and the test client checks each response against that schema."""

from collections.abc import Mapping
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


def validate_input(serializer_class: type[InputSerializer], data: Any) -> Row:
    """Returns the validated fields of a request body, query string or socket payload."""
    serializer = serializer_class(data={} if data is None else data)
    if not serializer.is_valid():
        fields = {name: collect_error_codes(detail) for name, detail in serializer.errors.items()}
        raise InvalidInputError(f"invalid fields: {fields}", fields)
    return dict(serializer.validated_data)
