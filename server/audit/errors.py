from core.errors import ApiError


class ExportTooLargeError(ApiError):
    status = 409
    code = "export_too_large"
