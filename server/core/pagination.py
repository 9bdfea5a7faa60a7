"""Keyset pagination: a page costs the same at any depth, and inserts do not shift it."""

from collections.abc import Sequence
from typing import Any

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework import serializers

from core.errors import InvalidInputError
from core.serializers import InputSerializer
from core.types import Row

PAGE_SIZE = 30


class PageQuerySerializer(InputSerializer):
    cursor = serializers.CharField(required=False, max_length=2000)


class PageSerializer(serializers.Serializer):
    """Subclasses declare `results`. `next` is the next page's `cursor`."""

    next = serializers.CharField(allow_null=True)


def build_keyset_filter(ordering: Sequence[str], values: Sequence[str]) -> Q:
    """Matches the rows that sort after `values`."""
    name = ordering[0].removeprefix("-")
    operator = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q(**{f"{name}__{operator}": values[0]})
    if len(ordering) == 1:
        return is_after
    # The inclusive bound lets PostgreSQL start an index scan at the cursor.
    is_not_before = Q(**{f"{name}__{operator}e": values[0]})
    return is_not_before & (is_after | build_keyset_filter(ordering[1:], values[1:]))


def paginate_rows(
    rows: QuerySet[Any, Any],
    ordering: Sequence[str],
    cursor: str | None,
    page_size: int = PAGE_SIZE,
) -> Row:
    """Returns `{results, next}`.

    `rows` is a `values()` query. `ordering` names non-null keys of its rows and is unique.
    """
    salt = ",".join(ordering)
    if cursor:
        try:
            rows = rows.filter(build_keyset_filter(ordering, signing.loads(cursor, salt=salt)))
        except signing.BadSignature as error:
            raise InvalidInputError("cursor is invalid", {"cursor": ["invalid"]}) from error
    results = list(rows.order_by(*ordering)[: page_size + 1])
    if len(results) <= page_size:
        return {"results": results, "next": None}
    last_values = [str(results[page_size - 1][name.removeprefix("-")]) for name in ordering]
    return {"results": results[:page_size], "next": signing.dumps(last_values, salt=salt)}
