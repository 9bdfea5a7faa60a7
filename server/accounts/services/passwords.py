from functools import cache
from typing import Any

from django.contrib.auth import password_validation
from django.core.exceptions import ValidationError

from accounts.actors import Actor
from accounts.errors import IncorrectPasswordError
from accounts.models import AuthSession, User
from accounts.services.sessions import revoke_sessions
from accounts.services.throttles import PASSWORD_BY_ACCOUNT, throttle_failures
from core.errors import InvalidInputError

MIN_PASSWORD_LENGTH = 10


@cache
def get_password_validators() -> list[Any]:
    """Built on first use, because the list of common passwords takes memory."""
    return [
        password_validation.MinimumLengthValidator(MIN_PASSWORD_LENGTH),
        password_validation.NumericPasswordValidator(),
        password_validation.CommonPasswordValidator(),
        password_validation.UserAttributeSimilarityValidator(["username", "display_name"]),
    ]


def validate_new_password(password: str, user: User, *, field_name: str) -> None:
    try:
        password_validation.validate_password(password, user, get_password_validators())
    except ValidationError as error:
        codes = [str(violation.code) for violation in error.error_list]
        raise InvalidInputError(f"{field_name} violates {codes}", {field_name: codes}) from error


def store_password(user: User, password: str) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])


def change_password(actor: Actor, *, current_password: str, new_password: str) -> None:
    """Signs out the user's other devices."""
    user = User.objects.get(id=actor.user_id)
    with throttle_failures(PASSWORD_BY_ACCOUNT, user.username):
        # A password reset may have committed while this call waited for the counter's lock.
        user.refresh_from_db(fields=["password"])
        if not user.check_password(current_password):
            raise IncorrectPasswordError("current_password is incorrect")
        validate_new_password(new_password, user, field_name="new_password")
        store_password(user, new_password)
        revoke_sessions(AuthSession.objects.filter(user=user).exclude(id=actor.session_id))
