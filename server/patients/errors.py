from core.errors import ApiError


class PatientNumberTakenError(ApiError):
    status = 409
    code = "patient_number_taken"


class CodeReplacedError(ApiError):
    status = 409
    code = "code_replaced"


class ImportHasProblemsError(ApiError):
    status = 409
    code = "import_has_problems"
