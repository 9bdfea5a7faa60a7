from collections import Counter
from typing import Any

from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import QuerySet

from accounts import permissions
from accounts.access import log_access, require_permission
from accounts.actors import Actor
from accounts.locks import lock_practice
from accounts.models import Patient
from accounts.models.patient import DERIVED_FIELDS
from accounts.search.keys import build_sort_name
from core.json import to_camel_case
from core.rate_limits import RateLimit, enforce_rate_limit
from core.types import Row
from patients.errors import ImportHasProblemsError
from patients.importing.birth_dates import DateOrder
from patients.importing.matching import DETAIL_FIELDS, MatchedRow, Outcome, match_rows
from patients.importing.problems import FileProblemError, RowProblemKind
from patients.importing.rows import parse_rows
from patients.importing.table import MAX_ROW_COUNT, Table, read_table
from patients.services.changes import propagate_details, publish_patient_change, refuse_taken_number

IMPORT_RATE_LIMIT = RateLimit("patient_import", max_count=60, window_seconds=10 * 60)
MAX_PREVIEW_ROW_COUNT = 500
MAX_QUOTED_LENGTH = 60
BATCH_SIZE = 200
DATE_ORDER_PROBLEMS = {RowProblemKind.AMBIGUOUS_DATE_ORDER, RowProblemKind.REVERSED_DATE}


def read_upload(actor: Actor, file: UploadedFile) -> Table:
    require_permission(actor, permissions.MANAGE_PRACTICE)
    enforce_rate_limit(IMPORT_RATE_LIMIT, actor.user_id)
    return read_table(file.read())


def select_patients(actor: Actor) -> QuerySet[Any, Any]:
    patients = Patient.objects.filter(practice_id=actor.practice_id)
    rows: QuerySet[Any, Any] = patients.values("id", "user_id", *DETAIL_FIELDS)
    return rows


def count_outcomes(matches: list[MatchedRow]) -> Row:
    counts = Counter(match.outcome for match in matches)
    return {outcome.value: counts[outcome] for outcome in Outcome}


def describe_row(match: MatchedRow) -> Row:
    details = match.row.details
    changes = match.changes if match.outcome == Outcome.CHANGED else {}
    return {
        "line": match.row.line,
        "outcome": match.outcome,
        "name": f"{details.get('given_name', '')} {details.get('family_name', '')}".strip(),
        "birth_date": details.get("birth_date"),
        "patient_number": details.get("patient_number", ""),
        "problems": [
            {
                "kind": problem.kind,
                "field": problem.field and to_camel_case(problem.field),
                "value": problem.value[:MAX_QUOTED_LENGTH],
            }
            for problem in match.row.problems
        ],
        "changes": [
            {
                "field": to_camel_case(field),
                "old_value": str((match.patient or {})[field]),
                "new_value": str(value),
            }
            for field, value in changes.items()
        ],
    }


def describe_file_problem(error: FileProblemError) -> Row:
    return {
        "kind": error.kind,
        "line": error.line,
        "columns": [to_camel_case(field) for field in error.fields],
        "max_row_count": MAX_ROW_COUNT,
    }


def preview_import(actor: Actor, file: UploadedFile, date_order: DateOrder | None = None) -> Row:
    """Says what `import_patients` would do with the same file. It saves nothing."""
    try:
        table, file_problem = read_upload(actor, file), None
    except FileProblemError as error:
        table, file_problem = Table([], []), describe_file_problem(error)
    patients = list(select_patients(actor)) if table.rows else []
    matches = match_rows(parse_rows(table.rows, date_order), patients)
    outcomes = list(Outcome)
    matches.sort(key=lambda match: outcomes.index(match.outcome))
    return {
        "file_problem": file_problem,
        "counts": count_outcomes(matches),
        "rows": [describe_row(match) for match in matches[:MAX_PREVIEW_ROW_COUNT]],
        "ignored_columns": table.ignored_columns,
        "needs_date_order": any(
            problem.kind in DATE_ORDER_PROBLEMS
            for match in matches
            for problem in match.row.problems
        ),
    }


def save_matches(actor: Actor, matches: list[MatchedRow]) -> None:
    def build_patients(outcome: Outcome) -> list[Patient]:
        return [
            Patient(practice_id=actor.practice_id, **{**(match.patient or {}), **match.changes})
            for match in matches
            if match.outcome == outcome
        ]

    added, changed = build_patients(Outcome.ADDED), build_patients(Outcome.CHANGED)
    # Rows that are stored in list order make a search read fewer pages.
    added.sort(key=lambda patient: build_sort_name(patient.given_name, patient.family_name))
    # An upsert, because bulk_update() builds one CASE branch for each row.
    with refuse_taken_number():
        Patient.objects.bulk_create(
            added + changed,
            batch_size=BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=DETAIL_FIELDS + DERIVED_FIELDS,
        )
    propagate_details(changed)
    log_access(actor, permissions.MANAGE_PATIENTS, [patient.id for patient in added + changed])
    publish_patient_change(actor)


def import_patients(actor: Actor, file: UploadedFile, date_order: DateOrder | None = None) -> Row:
    """Saves every row, or none if the file has any problem."""
    try:
        rows = parse_rows(read_upload(actor, file).rows, date_order)
    except FileProblemError as error:
        raise ImportHasProblemsError(f"file cannot be read: {error}") from error
    with transaction.atomic():
        # A concurrent import waits here, and then matches the patients that this one added.
        lock_practice(actor.practice_id)
        patients = select_patients(actor).order_by("id").select_for_update(no_key=True)
        matches = match_rows(rows, list(patients))
        counts = count_outcomes(matches)
        if counts[Outcome.PROBLEM]:
            raise ImportHasProblemsError(f"problem_row_count={counts[Outcome.PROBLEM]}")
        save_matches(actor, matches)
    return counts
