"""Limits failed attempts. Successes are free, because a whole waiting room shares one address."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts import errors
from accounts.models import FailureCounter
from core.errors import ApiError


@dataclass(frozen=True)
class Throttle:
    name: str
    max_failure_count: int
    window: timedelta
    counted_errors: tuple[type[ApiError], ...]
    refusal: type[ApiError] = errors.TooManyAttemptsError

    def build_key(self, subject: str) -> str:
        return salted_hmac(f"throttle.{self.name}", subject, algorithm="sha256").hexdigest()


ACTIVATION_BY_ADDRESS = Throttle(
    name="activation_by_address",
    max_failure_count=30,
    window=timedelta(minutes=15),
    counted_errors=(errors.ActivationCodeInvalidError, errors.PracticeNotConnectedError),
)
PASSWORD_BY_ADDRESS = Throttle(
    name="password_by_address",
    max_failure_count=100,
    window=timedelta(minutes=15),
    counted_errors=(errors.InvalidCredentialsError,),
)
PASSWORD_BY_ACCOUNT = Throttle(
    name="password_by_account",
    max_failure_count=10,
    window=timedelta(minutes=15),
    counted_errors=(errors.InvalidCredentialsError, errors.IncorrectPasswordError),
)
SECOND_FACTOR_BY_ACCOUNT = Throttle(
    name="second_factor_by_account",
    max_failure_count=10,
    window=timedelta(hours=1),
    counted_errors=(errors.SecondFactorInvalidError,),
    refusal=errors.SecondFactorBlockedError,
)


@contextmanager
def throttle_failures(throttle: Throttle, subject: str) -> Iterator[None]:
    """Runs one attempt in a transaction that holds the counter's row lock.

    Concurrent attempts therefore cannot exceed `max_failure_count`. The transaction commits even
    if the attempt raises an ApiError, so that the failure that it recorded is kept.
    """
    refusal = None
    with transaction.atomic():
        counter, _ = FailureCounter.objects.select_for_update().get_or_create(
            key=throttle.build_key(subject), defaults={"expires_at": timezone.now()}
        )
        if counter.expires_at <= timezone.now():
            counter.failure_count = 0
            counter.expires_at = timezone.now() + throttle.window
        if counter.failure_count >= throttle.max_failure_count:
            raise throttle.refusal(
                f"{throttle.name} reached max_failure_count={throttle.max_failure_count}"
            )
        try:
            yield
        except ApiError as error:
            refusal = error
        if isinstance(refusal, throttle.counted_errors):
            counter.failure_count += 1
            counter.save()
    if refusal:
        raise refusal


def clear_failures(throttle: Throttle, subject: str) -> None:
    FailureCounter.objects.filter(key=throttle.build_key(subject)).delete()


def delete_expired_counters() -> None:
    # Skipping locked rows avoids a deadlock with a sign-in, which locks several counters.
    with transaction.atomic():
        expired = FailureCounter.objects.filter(expires_at__lte=timezone.now())
        FailureCounter.objects.filter(key__in=expired.select_for_update(skip_locked=True)).delete()
