from test.access import AccessCase, Call, Scope
from test.client import ApiClient


def build_log_call(clinic):
    ApiClient(clinic.gp).get(f"/patients/{clinic.patient.id}/threads")
    return Call(query={"patientId": clinic.patient.id})


ACCESS_CASES = {
    "listAccessDays": AccessCase(
        Scope.PATIENT, "patient", lambda clinic: Call(path={"patientId": clinic.patient.id})
    ),
    "listAccessLog": AccessCase(Scope.CALLER, "admin", build_log_call),
    "exportAccessLog": AccessCase(Scope.CALLER, "admin", build_log_call),
}
