from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from accounts import permissions
from accounts.models import User


class StaffCommand(BaseCommand):
    """A command about one active staff member, for when the practice has no other admin."""

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("username")

    def handle(self, *args: Any, username: str, **options: Any) -> str:
        staff = User.objects.filter(role__in=permissions.STAFF, is_active=True)
        user = staff.filter(username=username.lower()).first()
        if user is None:
            raise CommandError(f"username={username} is not an active staff member")
        return self.handle_user(user)

    def handle_user(self, user: User) -> str:
        raise NotImplementedError
