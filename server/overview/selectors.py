"""Screens that combine several features, in one request each."""

from uuid import UUID

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from chat.selectors import count_unread_messages
from core.types import Row
from scheduling.selectors.appointments import find_next_appointment


def get_home(actor: Actor, patient_id: UUID) -> Row:
    authorize_patient(actor, permissions.READ_HOME, patient_id)
    return {
        "unread_message_count": count_unread_messages(patient_id),
        "next_appointment": find_next_appointment(patient_id),
    }
