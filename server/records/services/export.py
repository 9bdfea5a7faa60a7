from uuid import UUID

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from accounts.models import Patient
from core.child_process import run_in_child_process
from core.rate_limits import RateLimit, enforce_rate_limit
from core.types import Row
from records.selectors import (
    add_range_status,
    fetch_active_medications,
    select_published_entries,
)

EXPORT_RATE_LIMIT = RateLimit("record_export", max_count=10, window_seconds=10 * 60)


def describe_patient(patient_id: UUID) -> Row:
    patient = Patient.objects.select_related("practice").get(id=patient_id)
    practice = patient.practice
    return {
        "full_name": patient.full_name,
        "birth_date": patient.birth_date,
        "practice_details": [practice.name, practice.address, practice.phone],
    }


def export_record_pdf(actor: Actor, patient_id: UUID, language: str) -> bytes:
    """Renders what the patient sees in the app: published entries and active medications."""
    enforce_rate_limit(EXPORT_RATE_LIMIT, actor.user_id)
    authorize_patient(actor, permissions.READ_RECORD, patient_id)
    entries = select_published_entries(patient_id).order_by("-date", "title")
    return run_in_child_process(
        "records.export.document:render_record",
        describe_patient(patient_id),
        fetch_active_medications(patient_id),
        [add_range_status(entry) for entry in entries],
        language,
        actor.get_local_date(),
    )
