"""Reads birth dates. Unlike a search, an import has to choose one reading or refuse."""

import re
from collections.abc import Iterable
from datetime import date

from django.db import models

from accounts.search.dates import COMPACT_DATE_PATTERNS, DATE_PATTERNS, MONTH_COUNT, read_month
from patients.importing.problems import CellProblemError, RowProblemKind
from patients.rules import is_valid_birth_date

# Database exports add a time, usually midnight.
TIME_SUFFIX = re.compile(r"[ t][0-9]{1,2}:[0-9]{2}(:[0-9]{2}(\.[0-9]+)?)?( ?[ap]m)?$")


class DateOrder(models.TextChoices):
    DAY_FIRST = "dayFirst"
    MONTH_FIRST = "monthFirst"


def match_date(text: str) -> list[re.Match[str]]:
    text = TIME_SUFFIX.sub("", text.lower())
    # Fewer digits can be a spreadsheet's day count, or a date that lost its leading zero.
    patterns = COMPACT_DATE_PATTERNS if re.fullmatch("[0-9]{8}", text) else DATE_PATTERNS
    return [match for pattern in patterns if (match := pattern.fullmatch(text))]


def depends_on_order(match: re.Match[str]) -> bool:
    return match["month"].isdigit() and match.start("day") == 0


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """One day past the 12th in first position shows that the file is day-first."""
    matches = (match for text in texts if "/" in text for match in match_date(text))
    is_day_first = any(
        depends_on_order(match) and int(match["day"]) > MONTH_COUNT for match in matches
    )
    return DateOrder.DAY_FIRST if is_day_first else None


def list_readings(match: re.Match[str], *, is_reversed: bool) -> set[date]:
    """A 2-digit year has a reading in each century."""
    day, month, year = int(match["day"]), read_month(match), int(match["year"])
    if is_reversed and depends_on_order(match):
        day, month = month, day
    readings = set()
    for full_year in [1900 + year, 2000 + year] if len(match["year"]) == 2 else [year]:
        try:
            readings.add(date(full_year, month, day))
        except ValueError:
            continue
    return readings


def parse_birth_date(text: str, order: DateOrder | None) -> date:
    """Without `order`, dashes and dots are day-first. Slashes can be American, so they need it."""
    matches = match_date(text)
    is_month_first = order == DateOrder.MONTH_FIRST
    readings = {
        day for match in matches for day in list_readings(match, is_reversed=is_month_first)
    }
    reversed_readings = {
        day for match in matches for day in list_readings(match, is_reversed=not is_month_first)
    }
    if not readings:
        kind = RowProblemKind.REVERSED_DATE if reversed_readings else RowProblemKind.INVALID
        raise CellProblemError(kind)
    if order is None and "/" in text and reversed_readings - readings:
        raise CellProblemError(RowProblemKind.AMBIGUOUS_DATE_ORDER)
    birth_dates = list(filter(is_valid_birth_date, readings))
    if not birth_dates:
        raise CellProblemError(RowProblemKind.DATE_OUT_OF_RANGE)
    if len(birth_dates) > 1:
        raise CellProblemError(RowProblemKind.AMBIGUOUS_CENTURY)
    return birth_dates[0]
