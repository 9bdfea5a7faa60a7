"""Turns what staff type into conditions on `Patient.search_keys`."""

import re

from django.db.models import Q

from accounts.search.dates import (
    COMPACT_DATE_PATTERNS,
    DATE_PATTERNS,
    DAY_MONTH_PATTERNS,
    MONTH_COUNT,
    read_month,
)
from accounts.search.keys import MAX_PREFIX_LENGTH, build_birth_key, build_number_key, split_words

MAX_TERM_COUNT = 8
ABBREVIATIONS = {"vd": ["van", "de"], "vd.": ["van", "de"]}


def list_birth_keys(match: re.Match[str]) -> list[str]:
    """Reads the day first, unless only the reverse is a date. A 2-digit year has two readings."""
    day, month = int(match["day"]), read_month(match)
    if month > MONTH_COUNT:
        day, month = month, day
    year = match.groupdict().get("year") or "0"
    years = [1900 + int(year), 2000 + int(year)] if len(year) == 2 else [int(year)]
    return [build_birth_key(year=year, month=month, day=day) for year in years]


def list_digit_keys(term: str) -> list[str]:
    """`term` is a patient number, a year of birth or a date without separators."""
    digits = "".join(split_words(term))
    keys = [build_number_key(term)]
    if re.fullmatch("(19|20)[0-9]{2}", digits):
        keys.append(build_birth_key(year=int(digits)))
    for pattern in COMPACT_DATE_PATTERNS:
        if match := pattern.fullmatch(digits):
            keys += list_birth_keys(match)
    return keys


def list_name_keys(term: str) -> list[str]:
    return [word[:MAX_PREFIX_LENGTH] for word in split_words(term)]


def build_search_conditions(search: str, patient_path: str = "") -> dict[str, Q]:
    """Returns a condition for each word or date in `search`. A patient has to meet them all.

    `patient_path` is "patient__" on a model that refers to Patient.
    """
    has_any_key = f"{patient_path}search_keys__overlap"
    has_all_keys = f"{patient_path}search_keys__contains"
    conditions = {}
    remainder = " ".join(search.lower().split())
    for pattern in DATE_PATTERNS + DAY_MONTH_PATTERNS:
        if match := pattern.search(remainder):
            # A patient number such as 12-03 has the shape of a date.
            keys = [*list_birth_keys(match), build_number_key(match[0])]
            conditions[match[0]] = Q(**{has_any_key: keys})
            remainder = remainder.replace(match[0], " ", 1)
            break
    for term in remainder.split()[:MAX_TERM_COUNT]:
        name_keys = list_name_keys(term)
        if not name_keys:
            continue
        conditions[term] = Q(**{has_all_keys: name_keys})
        if term in ABBREVIATIONS:
            conditions[term] |= Q(**{has_all_keys: ABBREVIATIONS[term]})
        if re.search("[0-9]", term):
            conditions[term] |= Q(**{has_any_key: list_digit_keys(term)})
    return conditions
