"""Performs the call that an operation's access case describes."""

from urllib.parse import urlencode

from core.socket_registry import get_client_events
from test.access import load_access_cases
from test.client import ApiClient
from test.contract import list_operations
from test.responses import get_acknowledgement_code

CASES = load_access_cases()


def perform_call(name, clinic, user):
    """Returns the error code, or None on success, and the answer's text."""
    clinic.caller = user
    call = CASES[name].build_call(clinic)
    client = ApiClient(user)
    if name in get_client_events():
        acknowledgement = client.emit(name, call.body)
        return get_acknowledgement_code(acknowledgement), str(acknowledgement)
    method, path = list_operations()[name]
    url = f"{path.format(**call.path)}?{urlencode(call.query)}"
    send_request = getattr(client, method)
    response = send_request(url) if method == "get" else send_request(url, call.body, call.format)
    error_code = response.json()["code"] if response.status_code >= 400 else None
    return error_code, response.getvalue().decode("latin-1")
