from test.access import EVERYONE, AccessCase, Call, Scope

ACCESS_CASES = {
    "registerPushToken": AccessCase(
        Scope.CALLER, EVERYONE, lambda clinic: Call(body={"token": "abc", "platform": "ios"})
    ),
    "removePushToken": AccessCase(Scope.CALLER, EVERYONE),
}
