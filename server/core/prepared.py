"""ORM queries that are compiled once and then run as prepared statements.

Building and planning a short query costs several times as much as running it. Use this module on
the paths that most requests take, and plain querysets elsewhere.
"""

import inspect
from collections.abc import Callable, Sequence
from datetime import date, datetime
from enum import Enum
from functools import cache, lru_cache, wraps
from typing import Any, ParamSpec, get_args, get_origin
from uuid import UUID

import psycopg
from django.db import DEFAULT_DB_ALIAS, connections, models
from psycopg.rows import dict_row

from core.types import Row

Arguments = ParamSpec("Arguments")

MAX_CACHED_CURSOR_COUNT = 512

# By annotation: the field that types the expression, and the SQL that stands for the value.
PARAMETER_TYPES: dict[object, tuple[type[models.Field], str]] = {
    UUID: (models.UUIDField, "%s"),
    str: (models.TextField, "%s"),
    date: (models.DateField, "%s"),
    datetime: (models.DateTimeField, "%s"),
    list[UUID]: (models.UUIDField, "(SELECT unnest(%s::uuid[]))"),
    list[str]: (models.TextField, "%s"),
}


class Parameter(models.Expression):
    """Stands for an argument while the query is built."""

    def __init__(self, name: str, annotation: object) -> None:
        field_class, self.template = PARAMETER_TYPES[annotation]
        super().__init__(output_field=field_class())
        self.name = name

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        return self.template, [self]


def render_value(value: object) -> str:
    """Constants become literals, so that a generic plan can use a partial index."""
    if isinstance(value, Parameter):
        return f"%({value.name})s"
    if isinstance(value, date | UUID):
        raise TypeError(f"value={value!r} would be reused by every call; pass it as an argument")
    return psycopg.sql.quote(value).replace("%", "%%")


def compile_queryset(rows: models.QuerySet[Any, Any]) -> str:
    sql, values = rows.query.sql_with_params()
    return sql.replace("%%", "%%%%") % tuple(map(render_value, values))


@lru_cache(maxsize=MAX_CACHED_CURSOR_COUNT)
def get_cursor(connection: psycopg.Connection[Any], sql: str) -> psycopg.Cursor[Row]:
    """A cursor that repeats one statement keeps the adapters for its parameters and columns."""
    # Django's own cursors bind values on the client, which rules out preparation.
    cursor = psycopg.Cursor(connection, row_factory=dict_row)
    cursor.format = psycopg.pq.Format.BINARY
    return cursor


def execute_statement(sql: str, values: Row | Sequence[object]) -> list[Row]:
    connection = connections[DEFAULT_DB_ALIAS]
    connection.ensure_connection()
    with connection.wrap_database_errors:
        cursor = get_cursor(connection.connection, sql)
        wrap = connection.make_debug_cursor if connection.queries_logged else connection.make_cursor
        wrap(cursor).execute(sql, values)  # type: ignore[arg-type]
        rows = [] if cursor.rownumber is None else cursor.fetchall()
    if cursor.pgresult:
        # The cached cursor would keep the result in memory until its next use.
        cursor.pgresult.clear()
    return rows


def build_item_parameters(name: str, item_type: Any, item_count: int) -> tuple[Any, ...]:
    fields = item_type.__annotations__.items()
    return tuple(
        item_type(
            *[Parameter(f"{name}.{index}.{field}", annotation) for field, annotation in fields]
        )
        for index in range(item_count)
    )


def flatten_items(name: str, items: Sequence[Any]) -> Row:
    """Returns the values for the result of `build_item_parameters`."""
    return {
        f"{name}.{index}.{field}": value
        for index, item in enumerate(items)
        for field, value in item._asdict().items()
    }


def prepare_query(
    select_rows: Callable[Arguments, models.QuerySet[Any, Any]],
) -> Callable[Arguments, list[Row]]:
    """Turns a function that returns a `values()` queryset into one that returns its rows.

    An argument that is annotated with a key of PARAMETER_TYPES is bound on each call, and
    `select_rows` receives an expression for it. `select_rows` runs once for each combination of
    the other arguments, which are booleans or enums, so it must not read the clock.

    A `tuple[SomeNamedTuple, ...]` is bound field by field, with one statement for each length.
    """
    annotations = {
        name: parameter.annotation
        for name, parameter in inspect.signature(select_rows).parameters.items()
    }
    parameters = {}
    item_types = {}
    variant_names = []
    for name, annotation in annotations.items():
        if annotation in PARAMETER_TYPES:
            parameters[name] = Parameter(name, annotation)
        elif get_origin(annotation) is tuple:
            item_types[name] = get_args(annotation)[0]
            variant_names.append(name)
        elif issubclass(annotation, bool | Enum):
            variant_names.append(name)
        else:
            raise TypeError(f"{name}: {annotation} is neither in PARAMETER_TYPES, bool nor an enum")

    @cache
    def compile_variant(*variant: Any) -> str:
        arguments: Row = parameters | dict(zip(variant_names, variant, strict=True))
        for name, item_type in item_types.items():
            arguments[name] = build_item_parameters(name, item_type, arguments[name])
        return compile_queryset(select_rows(**arguments))  # type: ignore[call-arg]

    @wraps(select_rows)
    def fetch_rows(*args: Arguments.args, **kwargs: Arguments.kwargs) -> list[Row]:
        values: Row = dict(zip(annotations, args, strict=False), **kwargs)
        for name in item_types:
            values |= flatten_items(name, values[name])
            values[name] = len(values[name])
        return execute_statement(compile_variant(*[values[name] for name in variant_names]), values)

    return fetch_rows


def select_totals(rows: models.QuerySet[Any], **aggregates: Any) -> models.QuerySet[Any, Any]:
    """Like `rows.aggregate(...)`, but as a queryset with exactly one row."""
    # Django leaves a constant out of GROUP BY.
    totals: models.QuerySet[Any, Any] = (
        rows.values(group=models.Value(1)).annotate(**aggregates).values(*aggregates)
    )
    return totals


@cache
def compile_insert(model: type[models.Model], columns: tuple[str, ...]) -> str:
    names = ", ".join(f'"{column}"' for column in columns)
    placeholders = ", ".join(f"%({column})s" for column in columns)
    return f'INSERT INTO "{model._meta.db_table}" ({names}) VALUES ({placeholders})'


def insert_row(model: type[models.Model], values: Row) -> None:
    """Passes `values`, by column name, straight to psycopg. The model's defaults do not apply."""
    execute_statement(compile_insert(model, tuple(values)), values)


def insert_instance(instance: models.Model) -> None:
    """Like `bulk_create([instance])`, for a model whose id is not auto-incremented."""
    connection = connections[DEFAULT_DB_ALIAS]
    fields: Sequence[Any] = instance._meta.concrete_fields
    values = {
        field.column: field.get_db_prep_save(field.pre_save(instance, True), connection)
        for field in fields
    }
    insert_row(type(instance), values)


def update_row(model: type[models.Model], row_id: UUID, changes: Row) -> None:
    """Like `filter(id=row_id).update(**changes)`, for values that are not expressions."""
    connection = connections[DEFAULT_DB_ALIAS]
    fields: list[Any] = [model._meta.get_field(name) for name in changes]
    assignments = ", ".join(f'"{field.column}" = %s' for field in fields)
    values = [
        field.get_db_prep_save(value, connection)
        for field, value in zip(fields, changes.values(), strict=True)
    ]
    execute_statement(
        f'UPDATE "{model._meta.db_table}" SET {assignments} WHERE "id" = %s', [*values, row_id]
    )
