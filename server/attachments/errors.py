from core.errors import ApiError


class ImageTooLargeError(ApiError):
    status = 413
    code = "image_too_large"


class FileDamagedError(ApiError):
    status = 415
    code = "file_damaged"


class AttachmentUnavailableError(ApiError):
    """The caller has no unused upload with that id for that patient, and must upload again."""

    status = 409
    code = "attachment_unavailable"
