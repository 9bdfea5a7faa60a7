import uuid

from calls.tests.factories import CallDevice, build_signal, create_video_appointment
from test.access import CARE_PARTIES, CLINICAL_STAFF, AccessCase, Call, Scope


def build_join_call(clinic):
    clinician = clinic.assistant if clinic.caller == clinic.assistant else clinic.gp
    appointment = create_video_appointment(clinic.patient, clinician)
    return Call(body=build_signal(appointment, str(uuid.uuid4()), "join"))


def build_waiting_list_call(clinic):
    appointment = create_video_appointment(clinic.patient, clinic.gp)
    CallDevice(clinic.patient.user, appointment).send_signal("join")
    return Call()


ACCESS_CASES = {
    "call:signal": AccessCase(Scope.PATIENT, CARE_PARTIES, build_join_call),
    "listWaitingPatients": AccessCase(Scope.CALLER, CLINICAL_STAFF, build_waiting_list_call),
}
