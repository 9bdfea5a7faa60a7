from accounts.services.sessions import start_session
from accounts.tests.factories import NEW_PASSWORD, PASSWORD, assign_password
from test.access import AccessCase, Call, Scope

EVERYONE = "patient assistant gp admin"


def build_password_change_call(clinic):
    assign_password(clinic.caller or clinic.gp)
    return Call(body={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})


def build_device_call(clinic):
    owner = clinic.get_user(clinic.caller.role) if clinic.caller else clinic.gp
    return Call(path={"sessionId": start_session(owner).id})


ACCESS_CASES = {
    "activate": AccessCase(Scope.PUBLIC),
    "completeActivation": AccessCase(Scope.PUBLIC),
    "login": AccessCase(Scope.PUBLIC),
    "startEnrolment": AccessCase(Scope.PUBLIC),
    "refresh": AccessCase(Scope.PUBLIC),
    "logout": AccessCase(Scope.CALLER, EVERYONE),
    "getAccount": AccessCase(Scope.CALLER, EVERYONE),
    "updatePreferences": AccessCase(
        Scope.CALLER, EVERYONE, lambda clinic: Call(body={"language": "nl"})
    ),
    "changePassword": AccessCase(Scope.CALLER, EVERYONE, build_password_change_call),
    "listDevices": AccessCase(Scope.CALLER, EVERYONE),
    "signOutDevice": AccessCase(Scope.PRACTICE, EVERYONE, build_device_call),
}
