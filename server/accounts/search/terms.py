"""Turns what staff type into terms that are matched against `Patient.search_keys`."""

import re
from typing import NamedTuple

from django.db.models import Q

from accounts.search.dates import (
    COMPACT_DATE_PATTERNS,
    DATE_PATTERNS,
    DAY_MONTH_PATTERNS,
    MONTH_COUNT,
    read_month,
)
from accounts.search.keys import MAX_PREFIX_LENGTH, build_birth_key, build_number_key, split_words

MAX_SEARCH_LENGTH = 100
MAX_TERM_COUNT = 8
ABBREVIATIONS = {"vd": ["van", "de"], "vd.": ["van", "de"]}


class SearchTerm(NamedTuple):
    """A word or date. A patient matches who has all of `all_keys`, or one of `any_keys`."""

    text: str
    all_keys: list[str]
    any_keys: list[str]

    def build_patient_filter(self) -> Q:
        return Q(search_keys__contains=self.all_keys) | Q(search_keys__overlap=self.any_keys)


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


def parse_word(word: str) -> SearchTerm:
    name_keys = list_name_keys(word)
    if word in ABBREVIATIONS:
        return SearchTerm(word, ABBREVIATIONS[word], name_keys)
    return SearchTerm(word, name_keys, list_digit_keys(word) if re.search("[0-9]", word) else [])


def parse_search(search: str) -> tuple[SearchTerm, ...]:
    """Returns the date and the words in `search`. A patient has to match them all."""
    terms = []
    remainder = " ".join(search.lower().split())
    for pattern in DATE_PATTERNS + DAY_MONTH_PATTERNS:
        if match := pattern.search(remainder):
            # A patient number such as 12-03 has the shape of a date.
            terms.append(SearchTerm(match[0], [build_number_key(match[0])], list_birth_keys(match)))
            remainder = remainder.replace(match[0], " ", 1)
            break
    words = remainder.split()[:MAX_TERM_COUNT]
    terms += [term for term in map(parse_word, words) if term.all_keys]
    return tuple(terms)
