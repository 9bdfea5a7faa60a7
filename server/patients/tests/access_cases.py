from accounts.services.activation_codes import issue_patient_codes
from patients.tests.files import build_upload
from test.access import STAFF, AccessCase, Call, Scope, build_patient_case


def build_identity_call(clinic):
    patient = clinic.patient
    return Call(
        body={
            "givenName": patient.given_name,
            "familyName": patient.family_name,
            "birthDate": patient.birth_date,
        }
    )


def build_letter_call(clinic):
    issued_code = issue_patient_codes([clinic.patient.id])[clinic.patient.id]
    return Call(path={"patientId": clinic.patient.id}, body={"code": issued_code["code"]})


def build_import_call(clinic):
    return Call(body={"file": build_upload()}, format="multipart")


ACCESS_CASES = {
    "previewPatientImport": AccessCase(Scope.CALLER, "admin", build_import_call),
    "importPatients": AccessCase(Scope.CALLER, "admin", build_import_call),
    "listLetterRecipients": AccessCase(Scope.CALLER, STAFF),
    "issueActivationLetters": AccessCase(
        Scope.PATIENT, STAFF, lambda clinic: Call(body={"patientIds": [clinic.patient.id]})
    ),
    "printActivationLetter": AccessCase(Scope.PATIENT, STAFF, build_letter_call),
    "searchPatients": AccessCase(Scope.CALLER, STAFF),
    "createPatient": AccessCase(Scope.CALLER, STAFF, build_identity_call),
    "findDuplicatePatients": AccessCase(Scope.CALLER, STAFF, build_identity_call),
    "getPatient": build_patient_case(STAFF),
    "updatePatient": build_patient_case(STAFF, {"givenName": "Anne"}),
    "issuePatientCode": build_patient_case(STAFF),
    "signOutPatient": build_patient_case(STAFF),
}
