"""Decides for each row which registered patient it is, if any."""

from collections import Counter, defaultdict
from dataclasses import dataclass

from django.db import models

from accounts.models.patient import to_canonical_number
from accounts.search.keys import build_identity, is_likely_same_person
from core.types import Row
from patients.importing.problems import RowProblem, RowProblemKind
from patients.importing.rows import ImportRow

DETAIL_FIELDS = [
    "patient_number",
    "given_name",
    "family_name",
    "birth_date",
    "phone",
    "email",
    "pharmacy_name",
]


class Outcome(models.TextChoices):
    """In the order in which a preview lists the rows."""

    PROBLEM = "problem"
    CHANGED = "changed"
    ADDED = "added"
    UNCHANGED = "unchanged"


@dataclass
class MatchedRow:
    row: ImportRow
    # The registered patient's id, user_id and DETAIL_FIELDS.
    patient: Row | None = None

    @property
    def changes(self) -> Row:
        """An empty cell erases nothing, and a registered number keeps its leading zeros."""
        current = self.patient or {}
        return {
            field: value
            for field, value in self.row.details.items()
            if value != current.get(field)
            and not (field == "patient_number" and current.get(field))
        }

    @property
    def outcome(self) -> Outcome:
        if self.row.problems:
            return Outcome.PROBLEM
        if self.patient is None:
            return Outcome.ADDED
        return Outcome.CHANGED if self.changes else Outcome.UNCHANGED

    def add_problem(self, kind: RowProblemKind, value: str) -> None:
        self.row.problems.append(RowProblem(kind, "patient_number", value))


def get_number(details: Row) -> str:
    return to_canonical_number(details["patient_number"])


def match_by_number(matches: list[MatchedRow], patients: list[Row]) -> None:
    by_number = {get_number(patient): patient for patient in patients if patient["patient_number"]}
    first_lines: dict[str, int] = {}
    for match in matches:
        details, line = match.row.details, match.row.line
        if "patient_number" not in details:
            continue
        first_line = first_lines.setdefault(get_number(details), line)
        if first_line != line:
            match.add_problem(RowProblemKind.REPEATED_NUMBER, str(first_line))
        match.patient = patient = by_number.get(get_number(details))
        # Such a change would assign one person's record and account to another.
        if (
            patient
            and match.outcome == Outcome.CHANGED
            and not is_likely_same_person(patient, details)
        ):
            name = f"{patient['given_name']} {patient['family_name']}"
            match.add_problem(RowProblemKind.OTHER_PERSON, name)


def match_by_identity(matches: list[MatchedRow], patients: list[Row]) -> None:
    """Gives a patient who was created in the form their number, if only one row can be them."""
    matched_ids = {match.patient["id"] for match in matches if match.patient}
    unmatched_patients = defaultdict(list)
    for patient in patients:
        if patient["id"] not in matched_ids:
            unmatched_patients[build_identity(patient)].append(patient)
    additions = [
        (build_identity(match.row.details), match)
        for match in matches
        if match.outcome == Outcome.ADDED
    ]
    row_counts = Counter(identity for identity, _ in additions)
    for identity, match in additions:
        if not (candidates := unmatched_patients.get(identity)):
            continue
        if number := candidates[0]["patient_number"]:
            match.add_problem(RowProblemKind.OTHER_NUMBER, number)
        elif len(candidates) > 1 or row_counts[identity] > 1:
            match.add_problem(RowProblemKind.AMBIGUOUS_PATIENT, match.row.details["patient_number"])
        else:
            match.patient = candidates[0]


def match_rows(rows: list[ImportRow], patients: list[Row]) -> list[MatchedRow]:
    matches = [MatchedRow(row) for row in rows]
    match_by_number(matches, patients)
    match_by_identity(matches, patients)
    return matches
