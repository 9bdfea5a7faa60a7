from datetime import timedelta

from django.utils import timezone

from scheduling.tests.factories import AppointmentFactory, SlotFactory
from scheduling.tests.requests import build_pattern, build_range
from test.access import (
    CARE_PARTIES,
    CLINICAL_STAFF,
    STAFF,
    AccessCase,
    Call,
    Scope,
    build_patient_case,
)


def build_appointment_call(clinic, body=None, **fields):
    appointment = AppointmentFactory(patient=clinic.patient, slot__staff=clinic.gp, **fields)
    return Call(path={"appointmentId": appointment.id}, body=body)


def build_booking_call(clinic):
    body = {"slotId": SlotFactory(staff=clinic.gp).id, "reason": "Cough"}
    return Call(path={"patientId": clinic.patient.id}, body=body)


def build_slot_call(clinic):
    start = timezone.now() + timedelta(days=1)
    return Call(body={"staffId": clinic.gp.id, "type": "video", "start": start, "durationMin": 10})


def build_free_slots_call(clinic):
    SlotFactory(staff=clinic.gp)
    return Call(query={"type": "inPerson"})


RANGE_CASE = AccessCase(Scope.PRACTICE, STAFF, lambda clinic: Call(body=build_range(clinic.gp)))
PATTERN_CASE = AccessCase(Scope.PRACTICE, STAFF, lambda clinic: Call(body=build_pattern(clinic.gp)))

ACCESS_CASES = {
    "listAppointments": build_patient_case(CARE_PARTIES),
    "bookAppointment": AccessCase(Scope.PATIENT, CARE_PARTIES, build_booking_call),
    "cancelAppointment": AccessCase(Scope.PATIENT, CARE_PARTIES, build_appointment_call),
    "rescheduleAppointment": AccessCase(
        Scope.PATIENT,
        CARE_PARTIES,
        lambda clinic: build_appointment_call(clinic, {"slotId": SlotFactory(staff=clinic.gp).id}),
    ),
    "concludeAppointment": AccessCase(
        Scope.PATIENT,
        CLINICAL_STAFF,
        lambda clinic: build_appointment_call(
            clinic, {"state": "completed"}, slot__starts_in=timedelta(hours=-1)
        ),
    ),
    "listFreeSlots": AccessCase(Scope.CALLER, CARE_PARTIES, build_free_slots_call),
    "createSlot": AccessCase(Scope.PRACTICE, STAFF, build_slot_call),
    "createSlotPattern": PATTERN_CASE,
    "previewSlotPattern": PATTERN_CASE,
    "summarizeSlotRange": AccessCase(
        Scope.PRACTICE, STAFF, lambda clinic: Call(query=build_range(clinic.gp))
    ),
    "blockSlots": RANGE_CASE,
    "unblockSlots": RANGE_CASE,
    "removeSlots": RANGE_CASE,
}
