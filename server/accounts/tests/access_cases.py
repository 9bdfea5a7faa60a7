from test.access import AccessCase, Call, Scope

EVERYONE = "patient assistant gp admin"

ACCESS_CASES = {
    "login": AccessCase(Scope.PUBLIC),
    "refresh": AccessCase(Scope.PUBLIC),
    "logout": AccessCase(Scope.CALLER, EVERYONE),
    "getAccount": AccessCase(Scope.CALLER, EVERYONE),
    "updatePreferences": AccessCase(
        Scope.CALLER, EVERYONE, lambda clinic: Call(body={"language": "nl"})
    ),
}
