"""Refusals. Each subclass of ApiError adds its `code` to the OpenAPI file's ErrorCode enum."""

from typing import ClassVar

from core.types import Row


class ApiError(Exception):
    status: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, fields: dict[str, list[str]] | None = None) -> None:
        """`message` is technical and holds no medical text; `fields` maps names to error codes."""
        super().__init__(message)
        self.message = message
        self.fields = fields or {}

    def to_body(self) -> Row:
        return {"code": self.code, "message": self.message, "fields": self.fields}


class InvalidInputError(ApiError):
    status = 400
    code = "invalid_input"


class NotAuthenticatedError(ApiError):
    status = 401
    code = "not_authenticated"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"


class MethodNotAllowedError(ApiError):
    status = 405
    code = "method_not_allowed"


class RequestTimeoutError(ApiError):
    status = 408
    code = "timeout"


class PayloadTooLargeError(ApiError):
    status = 413
    code = "payload_too_large"


class UnsupportedMediaTypeError(ApiError):
    status = 415
    code = "unsupported_media_type"


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"


class ServerError(ApiError):
    status = 500
    code = "server_error"


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"
