from test.access import AccessCase, Call, Scope

EVERYONE = "patient assistant gp admin"

ACCESS_CASES = {
    "registerPushToken": AccessCase(
        Scope.CALLER, EVERYONE, lambda clinic: Call(body={"token": "abc", "platform": "ios"})
    ),
    "removePushToken": AccessCase(Scope.CALLER, EVERYONE),
}
