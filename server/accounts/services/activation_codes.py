"""Issues and expires one-time codes."""

import re
import secrets
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac

from accounts.errors import AccountDeactivatedError
from accounts.models import ActivationCode, CodeStatus, Patient, User
from accounts.services.users import BATCH_SIZE, create_patient_users
from core.types import Row

# No characters that resemble each other: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, G, V.
CODE_ALPHABET = "ACDEFHJKMNPRTUWXY34679"
CODE_GROUP_COUNT = 3
CODE_GROUP_LENGTH = 4
CODE_LIFETIME = timedelta(days=14)


def generate_code() -> str:
    return "-".join(
        "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_GROUP_LENGTH))
        for _ in range(CODE_GROUP_COUNT)
    )


def hash_code(code: str) -> str:
    """Ignores case, spaces and dashes."""
    normalized_code = re.sub(r"[\W_]", "", code).upper()
    return salted_hmac("activation_code", normalized_code, algorithm="sha256").hexdigest()


def issue_codes(users: Sequence[User]) -> list[Row]:
    """Replaces each user's code. Returns IssuedCodeSerializer rows, the only copy of the codes."""
    for user in users:
        if not user.is_active:
            raise AccountDeactivatedError(f"User id={user.id} is deactivated")
    expires_at = timezone.now() + CODE_LIFETIME
    codes = {user.id: generate_code() for user in users}
    ActivationCode.objects.bulk_create(
        [
            ActivationCode(user_id=user_id, code_hash=hash_code(code), expires_at=expires_at)
            for user_id, code in sorted(codes.items())
        ],
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["user"],
        update_fields=["code_hash", "status", "failure_times", "expires_at"],
    )
    return [
        {
            "display_name": user.display_name,
            "username": user.username,
            "code": codes[user.id],
            "expires_at": expires_at,
        }
        for user in users
    ]


def issue_code(user: User) -> Row:
    return issue_codes([user])[0]


@transaction.atomic
def issue_patient_codes(patient_ids: Sequence[UUID]) -> dict[UUID, Row]:
    """Issues a code for each patient, after creating the users that are missing."""
    patients = list(
        Patient.objects.filter(id__in=patient_ids).order_by("id").select_for_update(no_key=True)
    )
    for patient in patients:
        if not patient.is_active:
            raise AccountDeactivatedError(f"Patient id={patient.id} is deactivated")
    create_patient_users([patient for patient in patients if patient.user_id is None])
    users = User.objects.in_bulk([patient.user_id for patient in patients])
    issued_codes = issue_codes([users[patient.user_id] for patient in patients])
    return {patient.id: issued for patient, issued in zip(patients, issued_codes, strict=True)}


def expire_codes() -> None:
    """Keeps the hash, so that the holder of an expired code is told why it is refused."""
    overdue = ActivationCode.objects.filter(
        status=CodeStatus.PENDING, expires_at__lte=timezone.now()
    )
    overdue.update(status=CodeStatus.EXPIRED, failure_times=[])
