from accounts.tests.factories import PASSWORD
from test.client import ApiClient


def post_login(username, password=PASSWORD, address="192.0.2.1", **fields):
    """Returns the error code, or None on success."""
    body = {"username": username, "password": password, **fields}
    return ApiClient().post("/login", body, REMOTE_ADDR=address).json().get("code")
