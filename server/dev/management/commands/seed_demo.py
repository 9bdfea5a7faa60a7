from typing import Any

from django.core.management import BaseCommand

from accounts.models import Practice
from dev.demo.seeding import seed_demo_practices


class Command(BaseCommand):
    help = "Creates the demo practices if the database has no practice yet."

    def handle(self, *args: Any, **options: Any) -> None:
        if not Practice.objects.exists():
            seed_demo_practices()
