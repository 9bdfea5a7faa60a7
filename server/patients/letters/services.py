from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient, log_access, require_permission
from accounts.actors import Actor
from accounts.models import ActivationCode, CodeStatus, Patient, Practice
from accounts.services.activation_codes import hash_code, issue_patient_codes
from core.child_process import run_in_child_process
from core.errors import NotFoundError
from core.rate_limits import RateLimit, enforce_rate_limit
from core.types import Row
from patients.errors import CodeReplacedError
from patients.selectors import BY_NAME
from patients.services.changes import publish_patient_change

LETTER_RATE_LIMIT = RateLimit("activation_letters", max_count=60, window_seconds=10 * 60)


def render_practice_letters(actor: Actor, issued_codes: list[Row]) -> bytes:
    practices = Practice.objects.values("name", "address", "phone", "agb_code", "timezone")
    practice = practices.get(id=actor.practice_id)
    return run_in_child_process("patients.letters.document:render_letters", practice, issued_codes)


def print_letter(actor: Actor, patient_id: UUID, code: str) -> bytes:
    """Prints the code that staff have on screen. The server stores only its hash."""
    enforce_rate_limit(LETTER_RATE_LIMIT, actor.user_id)
    authorize_patient(actor, permissions.READ_PATIENTS, patient_id)
    pending_codes = ActivationCode.objects.filter(
        user__patient=patient_id,
        code_hash=hash_code(code),
        status=CodeStatus.PENDING,
        expires_at__gt=timezone.now(),
    )
    pending_code = pending_codes.select_related("user").first()
    if pending_code is None:
        raise CodeReplacedError(f"code is not the pending code of Patient id={patient_id}")
    issued_code = {
        "display_name": pending_code.user.display_name,
        "username": pending_code.user.username,
        "code": code,
        "expires_at": pending_code.expires_at,
    }
    return render_practice_letters(actor, [issued_code])


@transaction.atomic
def issue_letters(actor: Actor, patient_ids: list[UUID]) -> bytes:
    """Replaces each patient's code, and prints the letters by family name.

    Rendering is inside the transaction, so that a failure leaves the earlier codes valid.
    """
    require_permission(actor, permissions.MANAGE_PATIENTS)
    enforce_rate_limit(LETTER_RATE_LIMIT, actor.user_id)
    patients = Patient.objects.filter(practice_id=actor.practice_id, id__in=patient_ids)
    sorted_ids = list(patients.order_by(*BY_NAME).values_list("id", flat=True))
    if unknown_ids := set(patient_ids) - set(sorted_ids):
        raise NotFoundError(f"Patient id={min(unknown_ids)} does not exist")
    issued_codes = issue_patient_codes(sorted_ids)
    log_access(actor, permissions.MANAGE_PATIENTS, sorted_ids)
    publish_patient_change(actor)
    return render_practice_letters(actor, [issued_codes[patient_id] for patient_id in sorted_ids])
