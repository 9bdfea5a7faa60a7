"""Row locks that serialize writes until the transaction ends. Lock a practice before a patient.

They are FOR NO KEY UPDATE, so that rows which refer to the locked one can still be inserted.
"""

from uuid import UUID

from accounts.models import Patient, Practice


def lock_practice(practice_id: UUID) -> Practice:
    return Practice.objects.select_for_update(no_key=True).get(id=practice_id)


def lock_patient(patient_id: UUID) -> Patient:
    return Patient.objects.select_for_update(no_key=True).get(id=patient_id)
