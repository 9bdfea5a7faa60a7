from core.errors import ApiError


class RecordConflictError(ApiError):
    """The entry or medication changed after the caller loaded it."""

    status = 409
    code = "record_conflict"


class EntryStatusError(ApiError):
    """The operation does not apply to an entry in this status."""

    status = 409
    code = "record_entry_status"


class MedicationLimitReachedError(ApiError):
    status = 422
    code = "medication_limit_reached"
