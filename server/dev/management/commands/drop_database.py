from typing import Any

from django.core.management import BaseCommand
from django.db import connection
from psycopg import sql

from core.redis import build_redis_key, get_redis
from dev.database import connect_to_maintenance_database


class Command(BaseCommand):
    help = "Drops the database at DATABASE_URL and deletes its Redis keys."
    requires_system_checks = []

    def handle(self, *args: Any, **options: Any) -> None:
        name = sql.Identifier(connection.settings_dict["NAME"])
        with connect_to_maintenance_database() as database:
            database.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
        for key in get_redis().scan_iter(build_redis_key("*")):
            get_redis().delete(key)
