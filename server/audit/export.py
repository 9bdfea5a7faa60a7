"""The access log as CSV that a spreadsheet opens without evaluating any of it."""

import csv
import io
import re
from typing import Any

from accounts.actors import Actor
from accounts.models import Language
from audit.errors import ExportTooLargeError
from audit.selectors import NEWEST_FIRST, filter_log_entries
from core.rate_limits import RateLimit, enforce_rate_limit

MAX_EXPORT_ROW_COUNT = 50_000
EXPORT_RATE_LIMIT = RateLimit("access_log_export", max_count=10, window_seconds=10 * 60)

COLUMNS = [
    "created_at",
    "actor_name",
    "actor_role",
    "action",
    "subject",
    "patient_name",
    "patient_birth_date",
    "actor_id",
    "patient_id",
    "object_id",
]
# Spreadsheets split on the list separator of their locale.
DELIMITERS: dict[str, str] = {Language.ENGLISH: ",", Language.DUTCH: ";"}
# A spreadsheet in the other locale starts a cell after any separator, even inside quotes.
FORMULA_START = re.compile(r"(^|[,;\t\r\n])(?=[\s\"]*[=+\-@])")


def escape_formulas(text: str) -> str:
    return FORMULA_START.sub(r"\1'", text)


def export_log_entries(actor: Actor, language: str, **filters: Any) -> bytes:
    entries = filter_log_entries(actor, **filters).order_by(*NEWEST_FIRST)
    enforce_rate_limit(EXPORT_RATE_LIMIT, actor.user_id)
    if entries.values("id")[MAX_EXPORT_ROW_COUNT:].exists():
        raise ExportTooLargeError(f"row count exceeds MAX_EXPORT_ROW_COUNT={MAX_EXPORT_ROW_COUNT}")
    zone = actor.zone
    output = io.StringIO()
    writer = csv.DictWriter(output, COLUMNS, delimiter=DELIMITERS[language], extrasaction="ignore")
    writer.writeheader()
    for entry in entries.iterator():
        entry["created_at"] = entry["created_at"].astimezone(zone).isoformat(timespec="seconds")
        entry["actor_name"] = escape_formulas(entry["actor_name"])
        entry["patient_name"] = escape_formulas(entry["patient_name"])
        writer.writerow(entry)
    # Without the byte-order mark, Excel does not read the file as UTF-8.
    return output.getvalue().encode("utf-8-sig")
