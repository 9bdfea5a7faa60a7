from django.contrib.auth.hashers import make_password

from accounts.errors import InvalidCredentialsError
from accounts.models import User
from accounts.services.sessions import issue_tokens, start_session
from core.types import Row


def sign_in(*, username: str, password: str, device_name: str = "") -> Row:
    users = User.objects.filter(is_active=True, practice__connected=True)
    user = users.filter(username=username.lower()).first()
    if user is None:
        # Hash anyway, so that the response time does not reveal which usernames exist.
        make_password(password)
    if user is None or not user.check_password(password):
        raise InvalidCredentialsError("username or password is incorrect")
    return issue_tokens(start_session(user, device_name))
