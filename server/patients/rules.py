"""What a patient's details may be, in a form and in an imported file."""

import unicodedata
from datetime import date, timedelta

from django.utils import timezone

MAX_NAME_LENGTH = 100
NUMBER_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9./-]{0,31}$"
EARLIEST_BIRTH_DATE = date(1900, 1, 1)


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def is_valid_name(name: str) -> bool:
    has_control_character = any(unicodedata.category(character) == "Cc" for character in name)
    return any(character.isalpha() for character in name) and not has_control_character


def is_valid_birth_date(birth_date: date) -> bool:
    # It is already tomorrow in a timezone east of UTC.
    return EARLIEST_BIRTH_DATE <= birth_date <= timezone.now().date() + timedelta(days=1)
