from dataclasses import replace
from pkgutil import resolve_name

import pytest

from accounts.models import Role
from test.access import Clinic
from test.calls import CASES, perform_call

LIMIT_PATHS_BY_OPERATION = {
    "bookAppointment": "scheduling.services.appointments.BOOKING_RATE_LIMIT",
    "rescheduleAppointment": "scheduling.services.appointments.BOOKING_RATE_LIMIT",
    "call:signal": "calls.services.SIGNAL_RATE_LIMIT",
    "exportAccessLog": "audit.export.EXPORT_RATE_LIMIT",
    "importPatients": "patients.importing.services.IMPORT_RATE_LIMIT",
    "previewPatientImport": "patients.importing.services.IMPORT_RATE_LIMIT",
    "issueActivationLetters": "patients.letters.services.LETTER_RATE_LIMIT",
    "printActivationLetter": "patients.letters.services.LETTER_RATE_LIMIT",
    "submitRepeatRequest": "prescriptions.services.requests.SUBMISSION_RATE_LIMIT",
    "submitTriageSession": "triage.services.SUBMISSION_RATE_LIMIT",
}


@pytest.mark.django_db
@pytest.mark.parametrize(("name", "limit_path"), LIMIT_PATHS_BY_OPERATION.items())
def test_operation_is_refused_past_its_rate_limit(name, limit_path, monkeypatch):
    monkeypatch.setattr(limit_path, replace(resolve_name(limit_path), max_count=0))
    clinic = Clinic()
    user = clinic.get_user(next(filter(CASES[name].allows_role, Role)))

    assert perform_call(name, clinic, user)[0] == "rate_limited"
