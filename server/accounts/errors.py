from core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status = 401
    code = "invalid_credentials"
