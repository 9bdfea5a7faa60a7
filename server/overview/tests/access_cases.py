from test.access import CLINICAL_STAFF, AccessCase, Call, Scope


def build_patient_call(clinic):
    return Call(path={"patientId": clinic.patient.id})


ACCESS_CASES = {
    "getHome": AccessCase(Scope.PATIENT, "patient", build_patient_call),
    "getPatientSummary": AccessCase(Scope.PATIENT, CLINICAL_STAFF, build_patient_call),
}
