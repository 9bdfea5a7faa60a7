from core.errors import ApiError


class InvalidTriageAnswersError(ApiError):
    status = 400
    code = "invalid_triage_answers"


class TriageSetOutdatedError(ApiError):
    status = 409
    code = "triage_set_outdated"
