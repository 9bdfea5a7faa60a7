from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from django.db import IntegrityError

from core.errors import ApiError


@contextmanager
def refuse_violation(constraint_name: str, refusal: ApiError) -> Iterator[None]:
    """Raises `refusal` if the block violates the constraint. Other violations propagate."""
    try:
        yield
    except IntegrityError as error:
        cause = error.__cause__
        if isinstance(cause, psycopg.Error) and cause.diag.constraint_name == constraint_name:
            raise refusal from error
        raise
