from accounts.services.activation_codes import issue_code
from accounts.services.sessions import issue_tokens, start_session
from accounts.tests.factories import NEW_PASSWORD, PASSWORD, assign_password
from test.access import EVERYONE, AccessCase, Call, Scope


def build_password_change_call(clinic):
    assign_password(clinic.caller or clinic.gp)
    return Call(body={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})


def build_device_call(clinic):
    owner = clinic.get_user(clinic.caller.role) if clinic.caller else clinic.gp
    return Call(path={"sessionId": start_session(owner).id})


def build_activation_call(clinic):
    body = {
        "practiceCode": clinic.practice.agb_code,
        "birthDate": clinic.patient.birth_date,
        "code": issue_code(clinic.patient.user)["code"],
        "password": PASSWORD,
    }
    return Call(body=body)


def build_sign_in_call(clinic):
    return Call(body={"username": assign_password(clinic.gp).username, "password": PASSWORD})


def build_refresh_call(clinic):
    return Call(body={"refresh": issue_tokens(start_session(clinic.gp))["refresh"]})


ACCESS_CASES = {
    "activate": AccessCase(Scope.PUBLIC, build_call=build_activation_call),
    "completeActivation": AccessCase(Scope.PUBLIC, build_call=build_activation_call),
    "login": AccessCase(Scope.PUBLIC, build_call=build_sign_in_call),
    "startEnrolment": AccessCase(Scope.PUBLIC, build_call=build_sign_in_call),
    "refresh": AccessCase(Scope.PUBLIC, build_call=build_refresh_call),
    "logout": AccessCase(Scope.CALLER, EVERYONE),
    "getAccount": AccessCase(Scope.CALLER, EVERYONE),
    "updatePreferences": AccessCase(
        Scope.CALLER, EVERYONE, lambda clinic: Call(body={"language": "nl"})
    ),
    "changePassword": AccessCase(Scope.CALLER, EVERYONE, build_password_change_call),
    "listDevices": AccessCase(Scope.CALLER, EVERYONE),
    "signOutDevice": AccessCase(Scope.PRACTICE, EVERYONE, build_device_call),
}
