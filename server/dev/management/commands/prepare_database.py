from typing import Any

from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql
from redis import RedisError

from core.redis import get_redis
from dev.database import connect_to_maintenance_database


class Command(BaseCommand):
    help = "Checks PostgreSQL and Redis, creates the database if it is missing, and migrates it."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            get_redis().ping()
        except RedisError as error:
            raise CommandError(f"Redis is not reachable at REDIS_URL: {error}") from error
        name = connection.settings_dict["NAME"]
        with connect_to_maintenance_database() as database:
            if not database.execute(
                "SELECT 1 FROM pg_database WHERE datname = %s", [name]
            ).rowcount:
                database.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
        call_command("migrate", verbosity=0)
