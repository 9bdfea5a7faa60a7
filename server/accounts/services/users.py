"""Creates and deactivates users."""

import re
import secrets
from collections.abc import Sequence
from uuid import UUID, uuid4

from anyascii import anyascii
from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.db import transaction

from accounts.models import ActivationCode, AuthSession, Patient, Role, User
from accounts.services.sessions import revoke_sessions

MAX_USERNAME_STEM_LENGTH = 24
FALLBACK_USERNAME_STEM = "user"
# 0 and 1 resemble the letters o and l.
USERNAME_SUFFIX_DIGITS = "23456789"
TITLE_PATTERN = re.compile(r"^((dr|drs|prof|mr|mrs|ms|mw|dhr)\.?\s+)+", re.IGNORECASE)
BATCH_SIZE = 2000


def to_ascii_letters(text: str) -> str:
    return re.sub("[^a-z]", "", anyascii(text).lower())


def build_username_stem(given_name: str, family_name: str) -> str:
    """Returns "j.vanderberg" for Jan van der Berg. Other scripts are transliterated."""
    given, family = to_ascii_letters(given_name), to_ascii_letters(family_name)
    stem = f"{given[0]}.{family}" if given and family else given or family
    return stem[:MAX_USERNAME_STEM_LENGTH] or FALLBACK_USERNAME_STEM


def insert_users(users: Sequence[User]) -> None:
    """Inserts `users` without a password. A username that is taken gets a numeric suffix."""
    stems = {user.id: user.username for user in users}
    for user in users:
        user.password = UNUSABLE_PASSWORD_PREFIX
    remaining = list(users)
    suffix_length = 0
    while remaining:
        for user in remaining:
            suffix = "".join(secrets.choice(USERNAME_SUFFIX_DIGITS) for _ in range(suffix_length))
            user.username = stems[user.id] + suffix
        # The unique index arbitrates between concurrent callers; one order avoids deadlocks.
        remaining.sort(key=lambda user: user.username)
        User.objects.bulk_create(remaining, batch_size=BATCH_SIZE, ignore_conflicts=True)
        inserted = User.objects.filter(id__in=[user.id for user in remaining])
        inserted_ids = set(inserted.values_list("id", flat=True))
        remaining = [user for user in remaining if user.id not in inserted_ids]
        suffix_length += 1


def create_staff_user(
    *, practice_id: UUID, display_name: str, role: str, user_id: UUID | None = None
) -> User:
    given_name, _, family_name = TITLE_PATTERN.sub("", display_name).partition(" ")
    user = User(
        id=user_id or uuid4(),
        practice_id=practice_id,
        username=build_username_stem(given_name, family_name),
        role=role,
        display_name=display_name,
    )
    insert_users([user])
    return user


def create_patient_users(patients: Sequence[Patient]) -> None:
    """Gives each of `patients` a user. The caller holds their row locks."""
    users = [
        User(
            practice_id=patient.practice_id,
            username=build_username_stem(patient.given_name, patient.family_name),
            role=Role.PATIENT,
            display_name=patient.full_name,
        )
        for patient in patients
    ]
    insert_users(users)
    for patient, user in zip(patients, users, strict=True):
        patient.user = user
    # An upsert, because bulk_update() builds one CASE branch for each row.
    Patient.objects.bulk_create(
        patients,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["user"],
    )


@transaction.atomic
def deactivate_user(user_id: UUID) -> None:
    """Voids the user's code and ends their sessions, so that reactivation revives neither."""
    ActivationCode.objects.filter(user_id=user_id).delete()
    User.objects.filter(id=user_id).update(is_active=False)
    revoke_sessions(AuthSession.objects.filter(user_id=user_id))
