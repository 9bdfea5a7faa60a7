from accounts.models import ProxyGrant
from test.access import EVERYONE, STAFF, AccessCase, Call, Scope, build_patient_case
from test.factories import PatientFactory, ProxyGrantFactory


def build_grant_call(clinic):
    proxy = PatientFactory(practice=clinic.practice)
    body = {"proxyPatientId": proxy.id, "relationship": "carer", "hasConsent": True}
    return Call(path={"patientId": clinic.patient.id}, body=body)


def build_revoke_call(clinic):
    callers_grant = ProxyGrant.objects.filter(patient=clinic.patient).first()
    return Call(path={"grantId": (callers_grant or ProxyGrantFactory(patient=clinic.patient)).id})


ACCESS_CASES = {
    "getFamilyAccess": build_patient_case(EVERYONE),
    "grantAccess": AccessCase(Scope.PATIENT, STAFF, build_grant_call),
    "revokeAccess": AccessCase(Scope.PATIENT, EVERYONE, build_revoke_call),
}
