"""The one part of triage that chat and scheduling import."""

from uuid import UUID

from core.errors import NotFoundError
from triage.models import TriageSession


def require_linkable_session(session_id: UUID | None, patient_id: UUID) -> None:
    """Accepts an unknown `session_id`, because the app hands over before its save completes."""
    if session_id is None:
        return
    if TriageSession.objects.filter(id=session_id).exclude(patient_id=patient_id).exists():
        raise NotFoundError(f"TriageSession id={session_id} does not exist")
