import uuid

from calls.tests.factories import build_signal, create_video_appointment
from test.access import CARE_PARTIES, AccessCase, Call, Scope


def build_join_call(clinic):
    clinician = clinic.assistant if clinic.caller == clinic.assistant else clinic.gp
    appointment = create_video_appointment(clinic.patient, clinician)
    return Call(body=build_signal(appointment, str(uuid.uuid4()), "join"))


ACCESS_CASES = {
    "call:signal": AccessCase(Scope.PATIENT, CARE_PARTIES, build_join_call),
}
