from test.access import AccessCase, Scope

ACCESS_CASES = {
    "checkLiveness": AccessCase(Scope.PUBLIC),
    "checkReadiness": AccessCase(Scope.PUBLIC),
}
