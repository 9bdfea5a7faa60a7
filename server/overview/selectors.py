"""Screens that combine several features, in one request each."""

from datetime import date
from uuid import UUID

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from accounts.selectors import get_patient_identity
from calls.selectors import list_waiting_patients
from chat.selectors.threads import count_unread_messages
from core.types import Row
from patients.selectors import get_clinical_brief
from prescriptions.selectors.requests import count_ready_medications
from scheduling.selectors.appointments import find_next_appointment, get_appointment
from scheduling.selectors.schedule import get_schedule


def get_home(actor: Actor, patient_id: UUID) -> Row:
    authorize_patient(actor, permissions.READ_HOME, patient_id)
    unread_counts = count_unread_messages(actor.patient_ids)
    return {
        "unread_message_count": unread_counts[patient_id],
        "ready_medicine_count": count_ready_medications(patient_id),
        "next_appointment": find_next_appointment(patient_id),
        "other_profiles": [
            {"patient_id": other_id, "unread_message_count": unread_counts[other_id]}
            for other_id in sorted(actor.patient_ids - {patient_id})
        ],
    }


def get_patient_summary(actor: Actor, patient_id: UUID) -> Row:
    authorize_patient(actor, permissions.READ_RECORD_AS_STAFF, patient_id)
    return get_patient_identity(patient_id) | get_clinical_brief(patient_id)


def get_schedule_overview(actor: Actor, staff_id: UUID | None, day: date | None) -> Row:
    return {**get_schedule(actor, staff_id, day), "waiting_patients": list_waiting_patients(actor)}


def get_appointment_overview(actor: Actor, appointment_id: UUID) -> Row:
    """Staff also get `waiting_patient` while someone is in the appointment's waiting room."""
    appointment = get_appointment(actor, appointment_id)
    for row in list_waiting_patients(actor):
        if row["appointment_id"] == appointment_id:
            return {**appointment, "waiting_patient": row}
    return appointment
