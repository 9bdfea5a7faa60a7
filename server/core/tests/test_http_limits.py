import asyncio
from uuid import NAMESPACE_OID, uuid5

import pytest

from core import limits
from core.http_limits import HttpLimitMiddleware

CHUNKED = {"transfer-encoding": "chunked"}
UPLOAD = {**CHUNKED, "content-type": "multipart/form-data; boundary=x"}


def build_authorization(name):
    return {"authorization": f"Bearer valid-{name}"}


def find_session_id(token):
    return uuid5(NAMESPACE_OID, token) if token.startswith("valid") else None


async def echo_body(scope, receive, send):
    if scope["path"] == "/blocking":
        await asyncio.Future()
    await send({"type": "http.response.start", "status": 200, "headers": []})
    await send({"type": "http.response.body", "body": (await receive())["body"]})


class MiddlewareClient:
    """Sends requests to one middleware instance."""

    def __init__(self, runner):
        self.runner = runner
        self.middleware = HttpLimitMiddleware(echo_body, find_session_id)
        self.tasks = []

    async def call_middleware(
        self, headers, chunks=(), is_complete=True, is_reading=True, path="/"
    ):
        messages = [{"type": "http.request", "body": chunk, "more_body": True} for chunk in chunks]
        if is_complete:
            messages.append({"type": "http.request", "body": b""})
        response = {"body": b""}

        async def receive():
            return messages.pop(0) if messages else await asyncio.Future()

        async def send(message):
            response.update(message, body=response["body"] + message.get("body", b""))
            if "body" in message and not is_reading:
                await asyncio.Future()

        encoded_headers = [(name.encode(), str(value).encode()) for name, value in headers.items()]
        scope = {"type": "http", "path": path, "client": ("127.0.0.1", 1)}
        await self.middleware({**scope, "headers": encoded_headers}, receive, send)
        return response

    def send_request(self, *args, **options):
        return self.runner.run(self.call_middleware(*args, **options))

    def start_requests(self, count, *args, **options):
        """Leaves the requests pending."""
        loop = self.runner.get_loop()
        self.tasks += [
            loop.create_task(self.call_middleware(*args, **options)) for _ in range(count)
        ]
        self.runner.run(asyncio.sleep(0))


@pytest.fixture
def middleware_client():
    with asyncio.Runner() as runner:
        yield MiddlewareClient(runner)


def test_chunks_reach_the_application_as_one_body(middleware_client):
    assert middleware_client.send_request(CHUNKED, [b"ab", b"cd"])["body"] == b"abcd"


def test_declared_oversized_body_is_refused_before_it_arrives(middleware_client):
    headers = {"content-length": limits.MAX_JSON_BYTES + 1}

    assert middleware_client.send_request(headers, is_complete=False)["status"] == 413


def test_chunked_body_is_refused_at_the_limit(middleware_client):
    chunks = [bytes(limits.MAX_JSON_BYTES), b"x"]

    assert middleware_client.send_request(CHUNKED, chunks, is_complete=False)["status"] == 413


def test_upload_has_the_larger_limit(middleware_client):
    content = bytes(range(256)) * (limits.MAX_MULTIPART_BYTES // 256)

    assert (
        middleware_client.send_request(UPLOAD | build_authorization("a"), [content])["body"]
        == content
    )


def test_upload_with_invalid_token_is_refused_before_it_arrives(middleware_client):
    headers = UPLOAD | {"authorization": "Bearer expired"}

    assert middleware_client.send_request(headers, is_complete=False)["status"] == 401


@pytest.mark.parametrize("timeout", ["BODY_IDLE_TIMEOUT_SECONDS", "BODY_TOTAL_TIMEOUT_SECONDS"])
def test_stalled_body_times_out(middleware_client, monkeypatch, timeout):
    monkeypatch.setattr(limits, timeout, 0)

    assert middleware_client.send_request(CHUNKED, [b"ab"], is_complete=False)["status"] == 408


def test_uploads_are_limited_for_each_session(middleware_client):
    headers = UPLOAD | build_authorization("a")
    middleware_client.start_requests(limits.MAX_UPLOADS_PER_CALLER, headers, is_complete=False)

    assert middleware_client.send_request(headers)["status"] == 429
    assert middleware_client.send_request(UPLOAD | build_authorization("b"))["status"] == 200


def test_uploads_are_limited_for_the_worker(middleware_client):
    for index in range(limits.MAX_UPLOAD_COUNT):
        middleware_client.start_requests(1, UPLOAD | build_authorization(index), is_complete=False)

    assert middleware_client.send_request(UPLOAD | build_authorization("a"))["status"] == 503
    assert middleware_client.send_request(build_authorization("a"))["status"] == 200


def test_pending_requests_are_limited_for_each_caller(middleware_client):
    middleware_client.start_requests(
        limits.MAX_PENDING_CALLS_PER_CALLER, CHUNKED, is_complete=False
    )

    assert middleware_client.send_request({})["status"] == 429


def test_invalid_tokens_share_the_rate_limit_of_their_address(middleware_client, monkeypatch):
    monkeypatch.setattr(limits, "CALLS_PER_SECOND", 0)
    for index in range(limits.CALL_BURST_COUNT):
        assert middleware_client.send_request({"authorization": f"Bearer {index}"})["status"] == 200

    assert middleware_client.send_request({})["status"] == 429
    assert middleware_client.send_request(build_authorization("a"))["status"] == 200


def test_one_caller_cannot_occupy_every_thread(middleware_client):
    middleware_client.start_requests(20, build_authorization("a"), path="/blocking")

    assert middleware_client.send_request(build_authorization("b"))["status"] == 200


def test_uploads_cannot_occupy_every_thread(middleware_client):
    for index in range(20):
        middleware_client.start_requests(1, UPLOAD | build_authorization(index), path="/blocking")

    assert middleware_client.send_request(build_authorization("a"))["status"] == 200


def test_wait_for_a_thread_is_bounded_except_for_the_liveness_probe(middleware_client, settings):
    for index in range(settings.HTTP_THREAD_COUNT):
        middleware_client.start_requests(1, build_authorization(index), path="/blocking")
    middleware_client.middleware.scheduler.timeout_seconds = 0

    assert middleware_client.send_request({})["status"] == 503
    assert middleware_client.send_request({}, path="/health/live")["status"] == 200


def test_clients_that_stop_reading_occupy_no_thread(middleware_client, settings):
    for index in range(settings.HTTP_THREAD_COUNT):
        headers = UPLOAD | build_authorization(index)
        middleware_client.start_requests(
            1, headers, [bytes(limits.MAX_FILE_BYTES)], is_reading=False
        )

    assert middleware_client.send_request({})["status"] == 200
