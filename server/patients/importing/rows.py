"""Turns each row's cells into a patient's details, or into problems."""

import re
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from accounts.phone_numbers import MAX_PHONE_LENGTH, PHONE_PATTERN
from accounts.search.keys import FAMILY_NAME_PREFIXES, split_words
from core.types import Row
from patients import rules
from patients.importing.birth_dates import DateOrder, detect_date_order, parse_birth_date
from patients.importing.problems import CellProblemError, RowProblem, RowProblemKind
from patients.importing.table import REQUIRED_FIELDS, TableRow

MAX_CELL_LENGTH = 254
EMPTY_MARKERS = frozenset({"-", "–", "NULL", "N/A", "n/a", "NA", "#N/A", "#N/B", "nvt", "n.v.t."})
# What is left of a letter after a save in another encoding: "Y?ld?z", "ZoÃ«".
GARBLED_PATTERN = re.compile("[?\ufffd]|Ã[^A-Za-z ]")
# The ways in which a spreadsheet keeps leading zeros: ="00123" and '00123.
TEXT_GUARD_PATTERN = re.compile("""^="(.*)"$|^'(.*)$""")
# A Dutch number that a spreadsheet stored as an integer: 612345678.
PHONE_WITHOUT_ZERO_PATTERN = re.compile("[1-9][0-9]{8}")


@dataclass
class ImportRow:
    line: int
    # The fields whose cell is filled in and valid.
    details: Row
    problems: list[RowProblem]


def parse_number(text: str) -> str:
    number = TEXT_GUARD_PATTERN.sub(r"\1\2", text)
    if not re.fullmatch(rules.NUMBER_PATTERN, number):
        raise CellProblemError(RowProblemKind.INVALID)
    return number


def parse_name(text: str) -> str:
    if GARBLED_PATTERN.search(text):
        raise CellProblemError(RowProblemKind.GARBLED)
    if len(text) > rules.MAX_NAME_LENGTH or not rules.is_valid_name(text):
        raise CellProblemError(RowProblemKind.INVALID)
    return unicodedata.normalize("NFC", text)


def parse_phone(text: str) -> str:
    phone = TEXT_GUARD_PATTERN.sub(r"\1\2", text)
    if len(phone) > MAX_PHONE_LENGTH or not re.fullmatch(PHONE_PATTERN, phone):
        raise CellProblemError(RowProblemKind.INVALID)
    return f"0{phone}" if PHONE_WITHOUT_ZERO_PATTERN.fullmatch(phone) else phone


def parse_email(text: str) -> str:
    try:
        validate_email(text)
    except ValidationError as error:
        raise CellProblemError(RowProblemKind.INVALID) from error
    return text


def join_family_name(prefix: str, family_name: str) -> str:
    """Returns "van der Berg", also for a separate prefix column or "Berg, van der"."""
    stem, _, suffix = family_name.partition(",")
    suffix_words = split_words(suffix)
    if suffix_words and FAMILY_NAME_PREFIXES.issuperset(suffix_words):
        prefix, family_name = suffix.strip(), stem.strip()
    if not prefix or not family_name or family_name.lower().startswith(f"{prefix.lower()} "):
        return family_name
    return f"{prefix} {family_name}"


def parse_row(row: TableRow, parsers: dict[str, Callable[[str], object]]) -> ImportRow:
    if row.extra_cell:
        problem = RowProblem(RowProblemKind.EXTRA_CELLS, None, row.extra_cell)
        return ImportRow(row.line, {}, [problem])
    # "Na" is a name, so EMPTY_MARKERS are compared with their case.
    cells = {field: "" if text in EMPTY_MARKERS else text for field, text in row.cells.items()}
    cells["family_name"] = join_family_name(cells["family_name_prefix"], cells["family_name"])
    parsed = ImportRow(row.line, {}, [])
    for field, parse_cell in parsers.items():
        text = cells[field]
        try:
            if len(text) > MAX_CELL_LENGTH:
                raise CellProblemError(RowProblemKind.INVALID)
            if text:
                parsed.details[field] = parse_cell(text)
            elif field in REQUIRED_FIELDS:
                raise CellProblemError(RowProblemKind.MISSING)
        except CellProblemError as error:
            parsed.problems.append(RowProblem(error.kind, field, text))
    return parsed


def parse_rows(rows: list[TableRow], date_order: DateOrder | None) -> list[ImportRow]:
    order = date_order or detect_date_order(row.cells["birth_date"] for row in rows)
    parsers: dict[str, Callable[[str], object]] = {
        "patient_number": parse_number,
        "given_name": parse_name,
        "family_name": parse_name,
        "birth_date": partial(parse_birth_date, order=order),
        "phone": parse_phone,
        "email": parse_email,
        "pharmacy_name": parse_name,
    }
    return [parse_row(row, parsers) for row in rows]
