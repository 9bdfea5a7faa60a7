"""Keyset pagination: a page costs the same at any depth, and inserts do not shift it."""

from collections.abc import Callable, Sequence
from functools import wraps
from typing import Any, Concatenate

from django.core import signing
from django.db.models import Q, QuerySet
from rest_framework import serializers

from core.errors import InvalidInputError
from core.prepared import Arguments, prepare_query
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


def build_page(results: list[Row], ordering: Sequence[str], page_size: int) -> Row:
    """`results` has one row more than `page_size` if there is a next page."""
    if len(results) <= page_size:
        return {"results": results, "next": None}
    last_values = [str(results[page_size - 1][name.removeprefix("-")]) for name in ordering]
    cursor = signing.dumps(last_values, salt=",".join(ordering))
    return {"results": results[:page_size], "next": cursor}


def paginate_rows(
    rows: QuerySet[Any, Any],
    ordering: Sequence[str],
    cursor: str | None,
    page_size: int = PAGE_SIZE,
) -> Row:
    """Returns `{results, next}`.

    `rows` is a `values()` query. `ordering` names non-null keys of its rows and is unique.
    """
    if cursor:
        try:
            last_values = signing.loads(cursor, salt=",".join(ordering))
        except signing.BadSignature as error:
            raise InvalidInputError("cursor is invalid", {"cursor": ["invalid"]}) from error
        rows = rows.filter(build_keyset_filter(ordering, last_values))
    return build_page(list(rows.order_by(*ordering)[: page_size + 1]), ordering, page_size)


def prepare_pages(
    ordering: Sequence[str], page_size: int = PAGE_SIZE
) -> Callable[
    [Callable[Arguments, QuerySet[Any, Any]]], Callable[Concatenate[str | None, Arguments], Row]
]:
    """Combines `prepare_query` and `paginate_rows`. The result's first argument is the cursor.

    Only the first page, with which a screen opens, is a prepared statement.
    """

    def decorate(select_rows: Callable[..., QuerySet[Any, Any]]) -> Callable[..., Row]:
        @prepare_query
        @wraps(select_rows)
        def fetch_first_rows(**arguments: Any) -> QuerySet[Any, Any]:
            return select_rows(**arguments).order_by(*ordering)[: page_size + 1]

        def fetch_page(cursor: str | None, *args: Any, **kwargs: Any) -> Row:
            if cursor:
                return paginate_rows(select_rows(*args, **kwargs), ordering, cursor, page_size)
            return build_page(fetch_first_rows(*args, **kwargs), ordering, page_size)

        return fetch_page

    return decorate
