from test.access import AccessCase, Call, Scope


def build_patient_call(clinic):
    return Call(path={"patientId": clinic.patient.id})


ACCESS_CASES = {
    "getHome": AccessCase(Scope.PATIENT, "patient", build_patient_call),
    "getPatientSummary": AccessCase(Scope.PATIENT, "assistant gp", build_patient_call),
}
