"""Lab numbers in their stored form: an optional `<` or `>`, then a decimal with a point."""

import re
from decimal import Decimal
from enum import StrEnum

TYPED_NUMBER = re.compile(r"([<>]?)\s*(-?[0-9]{1,9})(?:[.,]([0-9]{1,4}))?")


class RangeStatus(StrEnum):
    BELOW = "below"
    WITHIN = "within"
    ABOVE = "above"


def normalize_lab_number(text: str) -> str | None:
    """Accepts a decimal comma or point, and no thousands separator. Returns None if invalid."""
    match = TYPED_NUMBER.fullmatch(text.strip())
    if match is None:
        return None
    comparator, integer, fraction = match.groups()
    return f"{comparator}{integer}.{fraction}" if fraction else f"{comparator}{integer}"


def get_range_status(value: str, reference_low: str, reference_high: str) -> RangeStatus | None:
    """Returns None without a value or range, and for a detection limit that straddles a bound."""
    if not value or not (reference_low or reference_high):
        return None
    low = Decimal(reference_low or "-Infinity")
    high = Decimal(reference_high or "Infinity")
    number = Decimal(value.lstrip("<>"))
    if value.startswith("<"):
        if number <= low:
            return RangeStatus.BELOW
        # A quantity with a lower detection limit is never negative.
        return RangeStatus.WITHIN if low <= 0 and number <= high else None
    if value.startswith(">"):
        if number >= high:
            return RangeStatus.ABOVE
        return RangeStatus.WITHIN if high.is_infinite() and number >= low else None
    if number < low:
        return RangeStatus.BELOW
    return RangeStatus.ABOVE if number > high else RangeStatus.WITHIN
