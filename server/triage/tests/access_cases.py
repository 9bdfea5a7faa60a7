from test.access import CARE_PARTIES, CLINICAL_STAFF, AccessCase, Call, Scope
from triage.rules.files import load_latest_question_set
from triage.tests.factories import (
    EMERGENCY_ANSWERS,
    TriageSessionFactory,
    build_submission,
    publish_latest_set,
)


def build_submit_call(clinic):
    publish_latest_set(clinic.gp)
    return Call(path={"patientId": clinic.patient.id}, body=build_submission(EMERGENCY_ANSWERS))


def build_session_call(clinic):
    return Call(path={"sessionId": TriageSessionFactory(patient=clinic.patient).id})


def build_publish_call(clinic):
    return Call(body={"questionSetId": load_latest_question_set().id})


ACCESS_CASES = {
    "getTriageQuestionSet": AccessCase(Scope.CALLER, CARE_PARTIES),
    "getTriagePublication": AccessCase(Scope.CALLER, "gp"),
    "publishTriageSet": AccessCase(Scope.CALLER, "gp", build_publish_call),
    "submitTriageSession": AccessCase(Scope.PATIENT, "patient", build_submit_call),
    "listTriageSessions": AccessCase(Scope.CALLER, CLINICAL_STAFF, build_session_call),
    "getTriageSession": AccessCase(Scope.PATIENT, CARE_PARTIES, build_session_call),
    "reviewTriageSession": AccessCase(Scope.PATIENT, CLINICAL_STAFF, build_session_call),
}
