from core.errors import ApiError


class LastAdminError(ApiError):
    status = 409
    code = "last_admin"


class StaffLimitReachedError(ApiError):
    status = 409
    code = "staff_limit_reached"
