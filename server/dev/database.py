from typing import Any

import psycopg
from django.core.management import CommandError
from django.db import connection


def connect_to_maintenance_database() -> psycopg.Connection[Any]:
    parameters = {**connection.get_connection_params(), "dbname": "postgres"}
    try:
        return psycopg.connect(**parameters, autocommit=True)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise CommandError(f"PostgreSQL is not reachable at DATABASE_URL: {cause}") from error
