from core.errors import ApiError


class ThreadClosedError(ApiError):
    status = 409
    code = "thread_closed"


class UnseenMessagesError(ApiError):
    status = 409
    code = "unseen_messages"


class AssigneeChangedError(ApiError):
    status = 409
    code = "assignee_changed"


class AssigneeUnavailableError(ApiError):
    status = 409
    code = "assignee_unavailable"


class PatientUnreachableError(ApiError):
    status = 409
    code = "patient_unreachable"


class TemplateLimitReachedError(ApiError):
    status = 409
    code = "template_limit_reached"
