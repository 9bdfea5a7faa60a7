from accounts.models import User
from accounts.services.second_factor import reset_second_factor
from practices.management.staff_command import StaffCommand


class Command(StaffCommand):
    help = "Removes a staff member's second factor and signs them out."

    def handle_user(self, user: User) -> str:
        reset_second_factor(user)
        return f"{user.username} is signed out and enrols again at the next sign-in."
