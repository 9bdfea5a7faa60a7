"""Reads a CSV file into cells by Patient field."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from io import StringIO
from itertools import islice

from accounts.search.keys import split_words
from patients.importing.problems import FileProblemError, FileProblemKind
from patients.rules import collapse_whitespace

MAX_ROW_COUNT = 30_000
MAX_HEADER_SEARCH_LINES = 30
MAX_HEADER_LENGTH = 10_000
DELIMITERS = ";,\t|"
REQUIRED_FIELDS = ["patient_number", "given_name", "family_name", "birth_date"]
# Exports leave `roepnaam` or `mobiel` empty in some rows, so these fall back to further columns.
FALLBACK_FIELDS = ["given_name", "phone"]
# Without case, accents, spaces and punctuation. The first that the file has is used.
HEADER_NAMES = {
    "patient_number": "patientnummer patientnumber patientennummer patientnr patientno patnr "
    "patientid dossiernummer nummer number",
    "given_name": "roepnaam voornaam voornamen givenname givennames firstname forename "
    "voorletters initials",
    "family_name_prefix": "tussenvoegsel tussenvoegsels voorvoegsel voorvoegsels tussenv "
    "surnameprefix lastnameprefix familynameprefix infix prefix",
    "family_name": "achternaam familienaam geslachtsnaam familyname lastname surname",
    "birth_date": "geboortedatum gebdatum gebdat geboren birthdate dateofbirth dob",
    "phone": "mobiel mobielnummer mobielenummer mobile mobilenumber mobilephone "
    "telefoon telefoonnummer telefoon1 telefoon2 telnr tel phone phonenumber telephone",
    "email": "email emailadres emailaddress",
    "pharmacy_name": "apotheek apotheeknaam pharmacy pharmacyname",
}


@dataclass(frozen=True)
class TableRow:
    line: int
    # Has every key of HEADER_NAMES.
    cells: dict[str, str]
    # The first cell past the last column. It means that the row's cells have shifted.
    extra_cell: str


@dataclass(frozen=True)
class Table:
    rows: list[TableRow]
    ignored_columns: list[str]


def decode_content(content: bytes) -> str:
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        line = content.count(b"\n", 0, error.start) + 1
        raise FileProblemError(FileProblemKind.ENCODING, line=line) from error


def match_columns(header: list[str]) -> dict[str, list[int]]:
    """Returns the indexes of each field's columns, in order of preference."""
    names = ["".join(split_words(cell)) for cell in header]
    columns = {
        field: [
            index
            for known in known_names.split()
            for index, name in enumerate(names)
            if name == known
        ]
        for field, known_names in HEADER_NAMES.items()
    }
    return {field: indexes for field, indexes in columns.items() if indexes}


def find_header(lines: list[str]) -> tuple[int, str]:
    """Returns the index and delimiter of the line that names the most required columns."""

    def list_missing_fields(candidate: tuple[int, str]) -> list[str]:
        index, delimiter = candidate
        reader = csv.reader([lines[index]], delimiter=delimiter)
        columns = match_columns(next(reader)) if len(lines[index]) <= MAX_HEADER_LENGTH else {}
        return [field for field in REQUIRED_FIELDS if field not in columns]

    line_indexes = range(min(len(lines), MAX_HEADER_SEARCH_LINES))
    candidates = [(index, delimiter) for index in line_indexes for delimiter in DELIMITERS]
    best = min(candidates, key=lambda candidate: len(list_missing_fields(candidate)))
    if missing_fields := list_missing_fields(best):
        raise FileProblemError(FileProblemKind.MISSING_COLUMNS, fields=missing_fields)
    return best


def read_records(lines: list[str], start: int, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yields each record that is not empty, with the number of its first line."""
    # Without `strict`, an unclosed quote would consume the rows after it.
    reader = csv.reader(lines[start:], delimiter=delimiter, skipinitialspace=True, strict=True)
    line = start + 1
    try:
        for cells in reader:
            if "".join(cells).strip():
                yield line, cells
            line = start + reader.line_num + 1
    except csv.Error as error:
        raise FileProblemError(FileProblemKind.BROKEN_QUOTES, line=line) from error


def choose_columns(header: list[str]) -> dict[str, list[int]]:
    columns = match_columns(header)
    for field, indexes in columns.items():
        if len({"".join(split_words(header[index])) for index in indexes}) < len(indexes):
            raise FileProblemError(FileProblemKind.REPEATED_COLUMN, fields=[field])
    return {
        field: indexes if field in FALLBACK_FIELDS else indexes[:1]
        for field, indexes in columns.items()
    }


def build_row(line: int, cells: list[str], columns: dict[str, list[int]], width: int) -> TableRow:
    def get_cell(field: str) -> str:
        indexes = [index for index in columns.get(field, []) if index < len(cells)]
        return next(filter(None, (collapse_whitespace(cells[index]) for index in indexes)), "")

    extra_cell = next(filter(None, map(str.strip, cells[width:])), "")
    return TableRow(line, {field: get_cell(field) for field in HEADER_NAMES}, extra_cell)


def read_table(content: bytes) -> Table:
    text = decode_content(content)
    if not text.strip():
        raise FileProblemError(FileProblemKind.NO_ROWS)
    # Unlike str.splitlines(), this splits at CR and LF only.
    lines = StringIO(text, newline="").readlines()
    records = read_records(lines, *find_header(lines))
    _, header = next(records)
    # A printed report repeats its header on each page.
    body = list(islice((record for record in records if record[1] != header), MAX_ROW_COUNT + 1))
    if not body:
        raise FileProblemError(FileProblemKind.NO_ROWS)
    if len(body) > MAX_ROW_COUNT:
        raise FileProblemError(FileProblemKind.TOO_MANY_ROWS)
    columns = choose_columns(header)
    used_indexes = {index for indexes in columns.values() for index in indexes}
    return Table(
        rows=[build_row(line, cells, columns, len(header)) for line, cells in body],
        ignored_columns=[
            name.strip()
            for index, name in enumerate(header)
            if index not in used_indexes and name.strip()
        ],
    )
