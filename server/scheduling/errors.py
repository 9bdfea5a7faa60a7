from core.errors import ApiError


class SlotTakenError(ApiError):
    status = 409
    code = "slot_taken"


class SlotUnavailableError(ApiError):
    """The slot is blocked, has started, or belongs to a deactivated clinician."""

    status = 410
    code = "slot_unavailable"


class AppointmentLimitReachedError(ApiError):
    status = 422
    code = "appointment_limit_reached"


class AppointmentOverlapError(ApiError):
    status = 422
    code = "appointment_overlap"


class ChangeWindowClosedError(ApiError):
    status = 423
    code = "change_window_closed"


class AppointmentClosedError(ApiError):
    """The appointment is cancelled or has an outcome."""

    status = 422
    code = "appointment_closed"


class AppointmentNotStartedError(ApiError):
    status = 422
    code = "appointment_not_started"


class InactivePatientBookingError(ApiError):
    status = 422
    code = "patient_not_bookable"


class SlotOverlapError(ApiError):
    status = 422
    code = "slot_overlap"


class SlotInPastError(ApiError):
    status = 422
    code = "slot_in_past"


class TooManySlotsError(ApiError):
    status = 422
    code = "too_many_slots"


class UnconfirmedCancellationError(ApiError):
    """The range holds an appointment that the caller has not confirmed for cancellation."""

    status = 422
    code = "unconfirmed_cancellation"
