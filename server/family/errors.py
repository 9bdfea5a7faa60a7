from core.errors import ApiError


class ConsentRequiredError(ApiError):
    status = 409
    code = "consent_required"


class ParentAccessEndedError(ApiError):
    status = 409
    code = "parent_access_ended"


class ProxyNotEligibleError(ApiError):
    status = 409
    code = "proxy_not_eligible"


class ProxyHasNoAccountError(ApiError):
    status = 409
    code = "proxy_has_no_account"
