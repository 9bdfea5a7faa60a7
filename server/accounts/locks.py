"""Row locks that serialize writes until the transaction ends. Lock a practice before a patient.

They are FOR NO KEY UPDATE, so that rows which refer to the locked one can still be inserted.
"""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import Patient, Practice
from accounts.models.patient import FULL_NAME
from core.prepared import prepare_query


def lock_practice(practice_id: UUID) -> Practice:
    return Practice.objects.select_for_update(no_key=True).get(id=practice_id)


@prepare_query
def lock_patient(patient_id: UUID) -> QuerySet[Patient, Any]:
    patients = Patient.objects.filter(id=patient_id).select_for_update(no_key=True)
    return patients.values("birth_date", "is_active", name=FULL_NAME)
