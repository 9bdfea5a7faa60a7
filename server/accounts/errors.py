from core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status = 401
    code = "invalid_credentials"


class IncorrectPasswordError(ApiError):
    # Not 401: the caller's session is valid.
    status = 403
    code = "incorrect_password"


class TooManyAttemptsError(ApiError):
    status = 429
    code = "too_many_attempts"


class PracticeNotConnectedError(ApiError):
    status = 403
    code = "practice_not_connected"


class ActivationCodeInvalidError(ApiError):
    status = 400
    code = "activation_code_invalid"


class ActivationCodeExpiredError(ApiError):
    status = 410
    code = "activation_code_expired"


class ActivationCodeLockedError(ApiError):
    status = 423
    code = "activation_code_locked"


class AccountDeactivatedError(ApiError):
    status = 409
    code = "account_deactivated"


class SecondFactorRequiredError(ApiError):
    status = 401
    code = "second_factor_required"


class SecondFactorEnrolmentRequiredError(ApiError):
    status = 401
    code = "second_factor_enrolment_required"


class SecondFactorInvalidError(ApiError):
    status = 401
    code = "second_factor_invalid"


class SecondFactorBlockedError(ApiError):
    status = 429
    code = "second_factor_blocked"
