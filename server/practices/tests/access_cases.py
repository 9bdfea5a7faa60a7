from test.access import STAFF, AccessCase, Call, Scope


def build_colleague_call(clinic):
    return Call(path={"userId": clinic.gp.id})


ACCESS_CASES = {
    "listColleagues": AccessCase(Scope.CALLER, STAFF),
    "listStaffAccounts": AccessCase(Scope.CALLER, "admin"),
    "addStaff": AccessCase(
        Scope.CALLER, "admin", lambda clinic: Call(body={"displayName": "Eva Bos", "role": "gp"})
    ),
    "updateStaff": AccessCase(
        Scope.PRACTICE,
        "admin",
        lambda clinic: Call(path={"userId": clinic.gp.id}, body={"isActive": False}),
    ),
    "issueStaffCode": AccessCase(Scope.PRACTICE, "admin", build_colleague_call),
    "resetStaffSecondFactor": AccessCase(Scope.PRACTICE, "admin", build_colleague_call),
    "updatePractice": AccessCase(
        Scope.CALLER, "admin", lambda clinic: Call(body={"phone": "030 555 0101"})
    ),
}
