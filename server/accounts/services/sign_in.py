"""The only way to start a session: the password, and a TOTP code where the practice needs one."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.contrib.auth.hashers import verify_password

from accounts.errors import InvalidCredentialsError, PracticeNotConnectedError
from accounts.models import User
from accounts.services.second_factor import (
    create_secret,
    is_second_factor_required,
    verify_second_factor,
)
from accounts.services.sessions import issue_tokens, start_session
from accounts.services.throttles import PASSWORD_BY_ACCOUNT, PASSWORD_BY_ADDRESS, throttle_failures
from core.types import Row


@contextmanager
def authenticate_password(source_address: str, username: str, password: str) -> Iterator[User]:
    """Yields the user with their row locked, so that a concurrent reset sees the new session."""
    username = username.lower()
    with (
        throttle_failures(PASSWORD_BY_ADDRESS, source_address),
        throttle_failures(PASSWORD_BY_ACCOUNT, username),
    ):
        users = User.objects.select_related("practice").select_for_update(of=["self"], no_key=True)
        user = users.filter(username=username, is_active=True).first()
        # An unusable hash costs as much as a real one, so timing does not reveal usernames.
        is_correct, _ = verify_password(password, user.password if user else "")
        if user is None or not is_correct:
            raise InvalidCredentialsError("username or password is incorrect")
        if not user.practice.connected:
            raise PracticeNotConnectedError(f"Practice id={user.practice_id} is not connected")
        yield user


def sign_in(
    *,
    source_address: str,
    username: str,
    password: str,
    totp_code: str | None = None,
    device_name: str = "",
) -> Row:
    with authenticate_password(source_address, username, password) as user:
        if is_second_factor_required(user):
            verify_second_factor(user, totp_code)
        return issue_tokens(start_session(user, device_name))


def start_enrolment(*, source_address: str, username: str, password: str) -> Row:
    with authenticate_password(source_address, username, password) as user:
        return create_secret(user)
