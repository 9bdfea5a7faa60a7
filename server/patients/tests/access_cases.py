from test.access import AccessCase, Call, Scope

STAFF = "assistant gp admin"


def build_patient_call(clinic, body=None):
    return Call(path={"patientId": clinic.patient.id}, body=body)


def build_identity_call(clinic):
    patient = clinic.patient
    return Call(
        body={
            "givenName": patient.given_name,
            "familyName": patient.family_name,
            "birthDate": patient.birth_date,
        }
    )


ACCESS_CASES = {
    "searchPatients": AccessCase(Scope.CALLER, STAFF),
    "createPatient": AccessCase(Scope.CALLER, STAFF, build_identity_call),
    "findDuplicatePatients": AccessCase(Scope.CALLER, STAFF, build_identity_call),
    "getPatient": AccessCase(Scope.PATIENT, STAFF, build_patient_call),
    "updatePatient": AccessCase(
        Scope.PATIENT, STAFF, lambda clinic: build_patient_call(clinic, {"givenName": "Anne"})
    ),
    "issuePatientCode": AccessCase(Scope.PATIENT, STAFF, build_patient_call),
    "signOutPatient": AccessCase(Scope.PATIENT, STAFF, build_patient_call),
}
