from scheduling.tests.access_cases import build_appointment_call
from test.access import (
    CARE_PARTIES,
    CLINICAL_STAFF,
    STAFF,
    AccessCase,
    Call,
    Scope,
    build_patient_case,
)

ACCESS_CASES = {
    "getHome": build_patient_case("patient"),
    "getPatientSummary": build_patient_case(CLINICAL_STAFF),
    "getAppointment": AccessCase(Scope.PATIENT, CARE_PARTIES, build_appointment_call),
    "getSchedule": AccessCase(
        Scope.CALLER, STAFF, lambda clinic: Call(query={"staffId": clinic.gp.id})
    ),
}
