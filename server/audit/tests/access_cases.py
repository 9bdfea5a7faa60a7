from test.access import AccessCase, Call, Scope, build_patient_case
from test.client import ApiClient


def build_log_call(clinic):
    ApiClient(clinic.gp).get(f"/patients/{clinic.patient.id}/threads")
    return Call(query={"patientId": clinic.patient.id})


ACCESS_CASES = {
    "listAccessDays": build_patient_case("patient"),
    "listAccessLog": AccessCase(Scope.CALLER, "admin", build_log_call),
    "exportAccessLog": AccessCase(Scope.CALLER, "admin", build_log_call),
}
