"""Socket.IO room names. A socket's own id is also a room."""

from uuid import UUID


def get_session_room(session_id: UUID) -> str:
    return f"session:{session_id}"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_patient_room(patient_id: UUID) -> str:
    """The patient and their proxies."""
    return f"patient:{patient_id}"


def get_clinical_room(practice_id: UUID) -> str:
    """Assistants and GPs."""
    return f"clinical:{practice_id}"


def get_staff_room(practice_id: UUID) -> str:
    """Assistants, GPs and admins."""
    return f"staff:{practice_id}"


def list_care_rooms(practice_id: UUID, patient_id: UUID) -> list[str]:
    """Everyone who may see the patient's medical data."""
    return [get_patient_room(patient_id), get_clinical_room(practice_id)]
