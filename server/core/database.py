"""Bounds the wait for PostgreSQL. The settings import this module."""

from typing import Any, Self, TypeVar

import psycopg
from django.conf import settings
from django.db import connection
from psycopg.abc import PQGen
from psycopg.pq import TransactionStatus

ResultT = TypeVar("ResultT")

# Lets PostgreSQL's own statement_timeout report first, which leaves the connection usable.
REPLY_MARGIN_SECONDS = 1
OUTAGE_POOL_TIMEOUT_SECONDS = 0.1
# psycopg's default of 100 is below the number of the server's prepared queries and their variants.
MAX_PREPARED_STATEMENT_COUNT = 300


def set_pool_timeout(timeout_seconds: float) -> None:
    connection.pool.timeout = timeout_seconds  # type: ignore[attr-defined]


class ReplyTimeoutConnection(psycopg.Connection[Any]):
    """Gives up on a server that has stopped replying.

    TCP keepalives do not detect a frozen server or proxy, whose kernel still acknowledges packets.
    """

    @classmethod
    def connect(cls, *args: Any, **kwargs: Any) -> Self:
        """While the pool's attempts fail, its callers get their error without waiting."""
        try:
            new_connection = super().connect(*args, **kwargs)
        except psycopg.OperationalError:
            set_pool_timeout(OUTAGE_POOL_TIMEOUT_SECONDS)
            raise
        set_pool_timeout(connection.settings_dict["OPTIONS"]["pool"]["timeout"])
        new_connection.prepared_max = MAX_PREPARED_STATEMENT_COUNT
        return new_connection

    def wait(self, gen: PQGen[ResultT], *args: Any, **kwargs: Any) -> ResultT:
        if settings.QUERY_TIMEOUT_SECONDS:
            kwargs.setdefault("timeout", settings.QUERY_TIMEOUT_SECONDS + REPLY_MARGIN_SECONDS)
        try:
            return super().wait(gen, *args, **kwargs)
        except psycopg.OperationalError:
            if self.info.transaction_status == TransactionStatus.ACTIVE:
                # The reply is still outstanding, so the connection cannot be used again.
                self.close()
            raise
