from functools import lru_cache
from uuid import UUID

from rest_framework_simplejwt.tokens import AccessToken

from accounts.actors import SESSION_CLAIM, verify_token
from core.errors import NotAuthenticatedError


# lru_cache stores no exception, so invalid tokens occupy no memory.
@lru_cache(maxsize=4096)
def read_session_id(access_token: str) -> UUID:
    return UUID(verify_token(AccessToken, access_token)[SESSION_CLAIM])


def find_session_id(access_token: str) -> UUID | None:
    """Identifies a caller for rate limits. It grants nothing: the token may have expired since."""
    try:
        return read_session_id(access_token)
    except NotAuthenticatedError:
        return None
