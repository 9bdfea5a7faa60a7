from core.errors import ApiError


class MedicationNotRepeatableError(ApiError):
    """The medication is stopped or not marked repeatable."""

    status = 422
    code = "medication_not_repeatable"


class MedicationAlreadyRequestedError(ApiError):
    status = 409
    code = "medication_already_requested"


class MedicationChangedError(ApiError):
    """An approval does not acknowledge the medication's current version."""

    status = 409
    code = "medication_changed"


class InactivePatientApprovalError(ApiError):
    status = 409
    code = "repeat_patient_deactivated"


class RepeatDecidedError(ApiError):
    status = 409
    code = "repeat_already_decided"


class RepeatWithdrawnError(ApiError):
    status = 409
    code = "repeat_withdrawn"


class RepeatNotApprovedError(ApiError):
    status = 409
    code = "repeat_not_approved"


class StaffNoteConflictError(ApiError):
    status = 409
    code = "repeat_note_conflict"
