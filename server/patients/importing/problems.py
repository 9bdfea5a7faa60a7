"""What can be wrong with an imported file. The app words each kind, with its fix."""

from dataclasses import dataclass

from django.db import models


class FileProblemKind(models.TextChoices):
    ENCODING = "encoding"
    BROKEN_QUOTES = "brokenQuotes"
    MISSING_COLUMNS = "missingColumns"
    REPEATED_COLUMN = "repeatedColumn"
    NO_ROWS = "noRows"
    TOO_MANY_ROWS = "tooManyRows"


class RowProblemKind(models.TextChoices):
    EXTRA_CELLS = "extraCells"
    MISSING = "missing"
    INVALID = "invalid"
    GARBLED = "garbled"
    DATE_OUT_OF_RANGE = "dateOutOfRange"
    AMBIGUOUS_DATE_ORDER = "ambiguousDateOrder"
    AMBIGUOUS_CENTURY = "ambiguousCentury"
    REVERSED_DATE = "reversedDate"
    REPEATED_NUMBER = "repeatedNumber"
    OTHER_PERSON = "otherPerson"
    OTHER_NUMBER = "otherNumber"
    AMBIGUOUS_PATIENT = "ambiguousPatient"


class FileProblemError(Exception):
    def __init__(
        self, kind: FileProblemKind, *, line: int | None = None, fields: list[str] | None = None
    ) -> None:
        super().__init__(f"kind={kind} line={line} fields={fields}")
        self.kind = kind
        self.line = line
        self.fields = fields or []


class CellProblemError(Exception):
    def __init__(self, kind: RowProblemKind) -> None:
        super().__init__(f"kind={kind}")
        self.kind = kind


@dataclass(frozen=True)
class RowProblem:
    kind: RowProblemKind
    # The Patient field that it concerns.
    field: str | None
    # The cell's text, or what the row conflicts with.
    value: str
