"""The spellings of a date in Dutch and English."""

import re

MONTH_NAMES = [
    "januari january jan",
    "februari february feb",
    "maart march mrt mar maa",
    "april apr",
    "mei may",
    "juni june jun",
    "juli july jul",
    "augustus august aug",
    "september sept sep",
    "oktober october okt oct",
    "november nov",
    "december dec",
]
MONTH_COUNT = len(MONTH_NAMES)
MONTH_NUMBERS = {
    name: number for number, names in enumerate(MONTH_NAMES, start=1) for name in names.split()
}

SEPARATOR = r"[-–/., ]+"
DAY = r"(?P<day>[0-9]{1,2})(?:st|nd|rd|th|ste|de|e)?"
MONTH_NUMBER = r"(?P<month>[0-9]{1,2})"
MONTH_NAME = rf"(?P<month>{'|'.join(MONTH_NUMBERS)})"
FULL_YEAR = r"(?P<year>[0-9]{4})"
YEAR = r"'?(?P<year>[0-9]{4}|[0-9]{2})"


def compile_patterns(*patterns: str) -> list[re.Pattern[str]]:
    return [re.compile(rf"\b{pattern}\b") for pattern in patterns]


# Each pattern matches lower-case text. The first that matches decides.
DATE_PATTERNS = compile_patterns(
    f"{FULL_YEAR}[-–/.]{MONTH_NUMBER}[-–/.]{DAY}",
    f"{DAY}{SEPARATOR}{MONTH_NUMBER}{SEPARATOR}{YEAR}",
    f"{FULL_YEAR} {MONTH_NUMBER} {DAY}",
    f"{DAY}(?:{SEPARATOR})?{MONTH_NAME}(?:{SEPARATOR})?{YEAR}",
    f"{MONTH_NAME}{SEPARATOR}{DAY}{SEPARATOR}{FULL_YEAR}",
)
DAY_MONTH_PATTERNS = compile_patterns(
    f"{DAY}[-–/.]{MONTH_NUMBER}", f"{DAY}(?:{SEPARATOR})?{MONTH_NAME}"
)
# A run of digits can match several of these.
COMPACT_DATE_PATTERNS = compile_patterns(
    f"(?P<day>[0-9]{{2}})(?P<month>[0-9]{{2}}){YEAR}",
    f"{FULL_YEAR}(?P<month>[0-9]{{2}})(?P<day>[0-9]{{2}})",
)


def read_month(match: re.Match[str]) -> int:
    return MONTH_NUMBERS.get(match["month"]) or int(match["month"])
