from accounts.models import User
from accounts.services.activation_codes import issue_code
from practices.management.issued_code import format_issued_code
from practices.management.staff_command import StaffCommand


class Command(StaffCommand):
    help = "Issues a one-time code with which a staff member sets a new password."

    def handle_user(self, user: User) -> str:
        return format_issued_code(user.practice.agb_code, issue_code(user))
