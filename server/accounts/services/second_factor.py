"""TOTP (RFC 6238) for staff."""

import base64

import pyotp
from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from pyotp.exceptions import OTPVerificationError

from accounts import errors
from accounts.models import AuthSession, Role, SecondFactor, User
from accounts.services.sessions import revoke_sessions
from accounts.services.throttles import SECOND_FACTOR_BY_ACCOUNT, clear_failures, throttle_failures
from core.errors import ForbiddenError
from core.types import Row

ISSUER_NAME = "Nabij"
ALLOWED_DRIFT_STEP_COUNT = 1


def build_cipher() -> MultiFernet:
    keys = (
        salted_hmac("second_factor", "encryption_key", secret, algorithm="sha256").digest()
        for secret in [settings.SECRET_KEY, *settings.SECRET_KEY_FALLBACKS]
    )
    return MultiFernet(Fernet(base64.urlsafe_b64encode(key)) for key in keys)


def is_second_factor_required(user: User) -> bool:
    return user.role != Role.PATIENT and user.practice.requires_second_factor


def create_secret(user: User) -> Row:
    """Replaces an unconfirmed secret, so that no earlier caller knows the one being enrolled."""
    if not is_second_factor_required(user):
        raise ForbiddenError(f"User id={user.id} needs no second factor")
    if SecondFactor.objects.filter(user=user, last_timecode__isnull=False).exists():
        raise errors.SecondFactorRequiredError("a second factor is already enrolled")
    secret = pyotp.random_base32()
    encrypted_secret = build_cipher().encrypt(secret.encode()).decode()
    SecondFactor.objects.update_or_create(
        user=user, defaults={"encrypted_secret": encrypted_secret}
    )
    uri = pyotp.TOTP(secret).provisioning_uri(user.username, issuer_name=ISSUER_NAME)
    return {"secret": secret, "uri": uri}


def verify_second_factor(user: User, totp_code: str | None) -> None:
    """Accepts each code once. The first accepted code completes the enrolment."""
    with throttle_failures(SECOND_FACTOR_BY_ACCOUNT, user.username):
        factor = SecondFactor.objects.select_for_update().filter(user=user).first()
        if factor is None or (totp_code is None and not factor.is_confirmed):
            raise errors.SecondFactorEnrolmentRequiredError("no second factor is enrolled")
        if totp_code is None:
            raise errors.SecondFactorRequiredError("totp_code is required")
        cipher = build_cipher()
        totp = pyotp.TOTP(cipher.decrypt(factor.encrypted_secret).decode())
        try:
            timecode = totp.verify_and_get_timecode(
                totp_code, for_time=timezone.now(), valid_window=ALLOWED_DRIFT_STEP_COUNT
            )
        except OTPVerificationError as error:
            raise errors.SecondFactorInvalidError("totp_code is incorrect") from error
        if timecode <= (factor.last_timecode or 0):
            raise errors.SecondFactorInvalidError("totp_code was already used")
        factor.last_timecode = timecode
        # Moves the secret to the current SECRET_KEY after a key rotation.
        factor.encrypted_secret = cipher.rotate(factor.encrypted_secret).decode()
        factor.save()


@transaction.atomic
def reset_second_factor(user: User) -> None:
    """Signs the user out, because the lost phone may hold a session. They enrol at sign-in."""
    clear_failures(SECOND_FACTOR_BY_ACCOUNT, user.username)
    SecondFactor.objects.filter(user=user).delete()
    revoke_sessions(AuthSession.objects.filter(user=user))
