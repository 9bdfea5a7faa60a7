"""The keys by which a patient is found and sorted.

Every prefix of a name is a key of its own. A search is then an exact look-up in one GIN index.
"""

import re
import unicodedata
from datetime import date
from itertools import dropwhile

from anyascii import anyascii

from core.types import Row

Identity = tuple[str, str, date]

MAX_PREFIX_LENGTH = 16
MAX_SORT_NAME_LENGTH = 200
# Dutch lists sort "van der Berg" under B.
FAMILY_NAME_PREFIXES = frozenset(
    {"d", "de", "den", "der", "het", "in", "op", "s", "t", "te", "ten", "ter", "v", "van", "vd"}
)


def split_words(text: str) -> list[str]:
    """Returns lower-case ASCII words, whatever the script, case and accents of `text`."""
    # anyascii capitalises each Chinese or Korean syllable, which separates unspaced names.
    transliterated = anyascii(unicodedata.normalize("NFC", text).casefold())
    return [word.lower() for word in re.findall("[A-Z]?[a-z0-9]+|[A-Z]", transliterated)]


def build_name_keys(name: str) -> set[str]:
    # "O'Brien" is also found as "obrien".
    words = {*split_words(name), *split_words(re.sub("['’-]", "", name))}
    return {
        word[:length]
        for word in words
        for length in range(1, min(len(word), MAX_PREFIX_LENGTH) + 1)
    }


def build_number_key(patient_number: str) -> str:
    return "#" + "".join(split_words(patient_number)).lstrip("0")


def build_birth_key(*, year: int = 0, month: int = 0, day: int = 0) -> str:
    """A part that is 0 is unknown."""
    return f"{year}-{month}-{day}"


def build_search_keys(name: str, birth_date: date, patient_number: str) -> list[str]:
    keys = build_name_keys(name) | {
        build_birth_key(year=birth_date.year, month=birth_date.month, day=birth_date.day),
        build_birth_key(month=birth_date.month, day=birth_date.day),
        build_birth_key(year=birth_date.year),
    }
    if patient_number:
        keys.add(build_number_key(patient_number))
    return sorted(keys)


def get_family_name_stem(family_name: str) -> str:
    words = split_words(family_name)
    return " ".join(list(dropwhile(FAMILY_NAME_PREFIXES.__contains__, words)) or words)


def build_sort_name(given_name: str, family_name: str) -> str:
    sort_name = f"{get_family_name_stem(family_name)}  {' '.join(split_words(given_name))}"
    return sort_name[:MAX_SORT_NAME_LENGTH]


def build_identity(details: Row) -> Identity:
    """Equal for spellings that differ only in case, accents or a family name's prefix."""
    given_name = " ".join(split_words(details["given_name"]))
    return given_name, get_family_name_stem(details["family_name"]), details["birth_date"]


def is_likely_same_person(first: Row, second: Row) -> bool:
    """At least two of given name, family name and birth date are equal."""
    pairs = zip(build_identity(first), build_identity(second), strict=True)
    return sum(first_part == second_part for first_part, second_part in pairs) >= 2
