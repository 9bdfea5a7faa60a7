from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from accounts.models import Practice
from core.errors import InvalidInputError
from core.serializers import validate_input
from practices.management.issued_code import format_issued_code
from practices.serializers import NewPracticeSerializer
from practices.services.practice import create_practice


class Command(BaseCommand):
    help = "Creates a practice and its first admin, and prints the admin's activation code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--name", required=True)
        parser.add_argument("--agb-code", required=True, help="the 8-digit practice code")
        parser.add_argument("--phone", required=True)
        parser.add_argument("--admin-name", required=True)
        parser.add_argument("--timezone", default=Practice.timezone.field.default)

    def handle(self, *args: Any, **options: Any) -> str:
        try:
            details = validate_input(NewPracticeSerializer, options)
        except InvalidInputError as error:
            raise CommandError(error.message) from error
        agb_code = details["agb_code"]
        if Practice.objects.filter(agb_code=agb_code).exists():
            raise CommandError(f"agb_code={agb_code} belongs to an existing practice")
        return format_issued_code(agb_code, create_practice(**details))
