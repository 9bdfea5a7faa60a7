from core.errors import ApiError


class CallNotOpenError(ApiError):
    status = 423
    code = "call_not_open"


class CallClosedError(ApiError):
    status = 410
    code = "call_closed"


class CallUnavailableError(ApiError):
    """The appointment is not a video consult, is cancelled or has an outcome."""

    status = 422
    code = "call_unavailable"


class CallOccupiedError(ApiError):
    """Another user, such as the patient's proxy, is present on the caller's side."""

    status = 409
    code = "call_occupied"


class CallReplacedError(ApiError):
    """The sender no longer holds its side of the room."""

    status = 409
    code = "call_replaced"


class CallNotStartedError(ApiError):
    status = 409
    code = "call_not_started"


class PatientAbsentError(ApiError):
    status = 409
    code = "call_patient_absent"
