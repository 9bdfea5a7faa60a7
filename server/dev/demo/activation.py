from django.db import transaction

from accounts.models import Patient, Practice
from accounts.services.activation_codes import issue_patient_codes
from core.types import Row
from dev.demo.profiles import DE_LINDE


@transaction.atomic
def issue_newcomer_code() -> Row:
    """Issues a code for a patient of De Linde who has no password, and adds one if all have."""
    practice = Practice.objects.get(agb_code=DE_LINDE.agb_code)
    profile = DE_LINDE.patients["newcomer"]
    details = {
        "practice": practice,
        "given_name": profile.given_name,
        "family_name": profile.family_name,
        "birth_date": profile.birth_date,
    }
    matching_patients = Patient.objects.filter(**details).select_related("user")
    unactivated = (p for p in matching_patients if not (p.user and p.user.has_usable_password()))
    patient = next(unactivated, None) or Patient.objects.create(**details)
    return {
        "practice_code": practice.agb_code,
        "birth_date": patient.birth_date,
        "code": issue_patient_codes([patient.id])[patient.id]["code"],
    }
