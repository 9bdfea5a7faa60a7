import asyncio

from core import request_body
from core.limits import MAX_JSON_BYTES, MAX_MULTIPART_BYTES
from core.request_body import BufferedBodyMiddleware

CHUNKED = {"transfer-encoding": "chunked"}
MULTIPART = {"content-type": "multipart/form-data; boundary=x"}


async def echo_body(scope, receive, send):
    await send({"status": 200, "body": (await receive())["body"]})


def send_request(headers, chunks, is_complete=True):
    """Returns the first message of the response. The request stalls after its last chunk."""
    messages = [{"type": "http.request", "body": chunk, "more_body": True} for chunk in chunks]
    if is_complete:
        messages.append({"type": "http.request", "body": b""})
    responses = []

    async def receive():
        return messages.pop(0) if messages else await asyncio.Future()

    async def send(message):
        responses.append(message)

    scope = {"headers": [(name.encode(), str(value).encode()) for name, value in headers.items()]}
    asyncio.run(BufferedBodyMiddleware(echo_body)(scope, receive, send))
    return responses[0]


def test_chunks_reach_the_application_as_one_body():
    assert send_request(CHUNKED, [b"ab", b"cd"])["body"] == b"abcd"


def test_declared_oversized_body_is_refused_before_it_arrives():
    headers = {"content-length": MAX_JSON_BYTES + 1}

    assert send_request(headers, [], is_complete=False)["status"] == 413


def test_chunked_body_is_refused_at_the_limit():
    assert send_request(CHUNKED, [bytes(MAX_JSON_BYTES), b"x"], is_complete=False)["status"] == 413


def test_upload_with_authorization_has_the_larger_limit():
    headers = {**MULTIPART, **CHUNKED, "authorization": "Bearer token"}

    assert send_request(headers, [bytes(MAX_MULTIPART_BYTES)])["status"] == 200


def test_anonymous_upload_has_the_json_limit():
    assert send_request({**MULTIPART, **CHUNKED}, [bytes(MAX_JSON_BYTES + 1)])["status"] == 413


def test_stalled_body_times_out(monkeypatch):
    monkeypatch.setattr(request_body, "BODY_IDLE_TIMEOUT_SECONDS", 0.01)

    assert send_request(CHUNKED, [b"ab"], is_complete=False)["status"] == 408
