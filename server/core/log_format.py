"""Keeps exception messages out of the log: PostgreSQL's quote rows, and Python's quote input."""

import logging
import traceback

import psycopg


def describe_exception(exception: BaseException) -> str:
    name = f"{type(exception).__module__}.{type(exception).__qualname__}"
    if isinstance(exception, psycopg.Error) and exception.diag.constraint_name:
        return f"{name} constraint_name={exception.diag.constraint_name}"
    if isinstance(exception, OSError) and exception.errno:
        return f"{name} errno={exception.errno}"
    return name


def list_exception_chain(exception: BaseException | None) -> list[BaseException]:
    """Returns the root cause first."""
    chain: list[BaseException] = []
    while exception is not None and exception not in chain:
        chain.insert(0, exception)
        exception = exception.__cause__ or exception.__context__
    return chain


class RedactingFormatter(logging.Formatter):
    """Prints the stack and the type of each exception in the chain."""

    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage()
        stacks = []
        for exception in list_exception_chain(record.exc_info[1] if record.exc_info else None):
            description = describe_exception(exception)
            # Celery and asyncio repeat the exception in the message.
            message = message.replace(repr(exception), description)
            stacks.append("".join([*traceback.format_tb(exception.__traceback__), description]))
        heading = f"{self.formatTime(record)} {record.levelname} {record.name} {message}"
        return "\n".join([heading, *stacks])
