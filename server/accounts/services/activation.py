"""Checks a one-time code and exchanges it for a password. Sessions start only at sign-in."""

from datetime import date, timedelta
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from accounts import errors
from accounts.models import ActivationCode, AuthSession, CodeStatus, Patient, Practice, Role
from accounts.services.activation_codes import hash_code
from accounts.services.passwords import store_password, validate_new_password
from accounts.services.sessions import revoke_sessions
from accounts.services.throttles import (
    ACTIVATION_BY_ADDRESS,
    PASSWORD_BY_ACCOUNT,
    clear_failures,
    throttle_failures,
)
from core.events import Resource, publish_resource_update
from core.rooms import get_staff_room
from core.types import Row

MAX_CODE_FAILURE_COUNT = 3
CODE_FAILURE_WINDOW = timedelta(hours=1)


def get_code_status(code: ActivationCode) -> str:
    is_overdue = code.status == CodeStatus.PENDING and code.expires_at <= timezone.now()
    return CodeStatus.EXPIRED if is_overdue else code.status


def record_code_failure(code: ActivationCode) -> None:
    now = timezone.now()
    recent_times = [time for time in code.failure_times if time > now - CODE_FAILURE_WINDOW]
    code.failure_times = [*recent_times, now]
    if len(code.failure_times) >= MAX_CODE_FAILURE_COUNT:
        code.status = CodeStatus.LOCKED
    code.save(update_fields=["failure_times", "status"])


def list_user_ids_born_on(practice: Practice, birth_date: date) -> list[UUID]:
    patients = Patient.objects.filter(practice=practice, birth_date=birth_date, user__isnull=False)
    return list(patients.values_list("user_id", flat=True))


def lock_matching_code(
    practice_code: str, code: str, birth_date: date | None = None
) -> ActivationCode:
    """Returns the pending code that matches, or counts a failure against each partial match."""
    practice = Practice.objects.filter(agb_code=practice_code, connected=True).first()
    if practice is None:
        raise errors.PracticeNotConnectedError(f"practice_code={practice_code} is not connected")
    code_hash = hash_code(code)
    same_birth_date_user_ids = list_user_ids_born_on(practice, birth_date) if birth_date else []
    candidates = list(
        ActivationCode.objects.filter(user__practice=practice, user__is_active=True)
        .filter(Q(code_hash=code_hash) | Q(user_id__in=same_birth_date_user_ids))
        .select_related("user")
        .select_for_update(of=["self"])
        .order_by("user_id")
    )
    for candidate in candidates:
        is_staff = candidate.user.role != Role.PATIENT
        if candidate.code_hash == code_hash and (
            is_staff or candidate.user_id in same_birth_date_user_ids
        ):
            require_pending(candidate)
            return candidate
    for candidate in candidates:
        if get_code_status(candidate) == CodeStatus.PENDING:
            record_code_failure(candidate)
    raise errors.ActivationCodeInvalidError("code or birth_date does not match")


def require_pending(code: ActivationCode) -> None:
    status = get_code_status(code)
    if status == CodeStatus.LOCKED:
        raise errors.ActivationCodeLockedError(
            f"code reached MAX_CODE_FAILURE_COUNT={MAX_CODE_FAILURE_COUNT}"
        )
    if status == CodeStatus.EXPIRED:
        raise errors.ActivationCodeExpiredError(f"code expired at {code.expires_at.isoformat()}")


def check_activation(
    *, source_address: str, practice_code: str, code: str, birth_date: date | None = None
) -> Row:
    with throttle_failures(ACTIVATION_BY_ADDRESS, source_address):
        user = lock_matching_code(practice_code, code, birth_date).user
    return {
        "username": user.username,
        "display_name": user.display_name,
        "practice_name": user.practice.name,
        "is_password_reset": user.has_usable_password(),
    }


def complete_activation(
    *,
    source_address: str,
    practice_code: str,
    code: str,
    password: str,
    birth_date: date | None = None,
) -> None:
    with throttle_failures(ACTIVATION_BY_ADDRESS, source_address):
        activation_code = lock_matching_code(practice_code, code, birth_date)
        user = activation_code.user
        validate_new_password(password, user, field_name="password")
        activation_code.delete()
        clear_failures(PASSWORD_BY_ACCOUNT, user.username)
        store_password(user, password)
        revoke_sessions(AuthSession.objects.filter(user=user))
        resource = Resource.PATIENTS if user.role == Role.PATIENT else Resource.STAFF
        publish_resource_update(resource, [get_staff_room(user.practice_id)])
