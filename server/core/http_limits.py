"""Refuses oversized, stalled and too frequent requests before they reach a thread."""

from collections.abc import Callable, Hashable
from contextlib import nullcontext
from typing import IO, Any
from uuid import UUID

from django.conf import settings

from core import limits
from core.admission import CallRateLimiter, ConcurrencyLimiter, ThreadScheduler
from core.errors import ApiError, NotAuthenticatedError
from core.http_buffers import ResponseBuffer, check_body_size, create_body_buffer, receive_body
from core.json import encode_json
from core.source_address import normalize_source_address
from core.types import Row

LIVENESS_PATH = "/health/live"


async def send_error(send: Any, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json"), (b"cache-control", b"no-store")]
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": encode_json(error.to_body())})


class HttpLimitMiddleware:
    """`find_session_id(token)` names the session of a signed token, without a query."""

    def __init__(self, application: Any, find_session_id: Callable[[str], UUID | None]) -> None:
        self.application = application
        self.find_session_id = find_session_id
        self.rate_limiter = CallRateLimiter()
        self.pending_requests = ConcurrencyLimiter(
            "pending requests", limits.MAX_PENDING_CALLS_PER_CALLER
        )
        self.uploads = ConcurrencyLimiter(
            "uploads", limits.MAX_UPLOADS_PER_CALLER, limits.MAX_UPLOAD_COUNT
        )
        self.scheduler = ThreadScheduler(settings.HTTP_THREAD_COUNT)
        self.upload_scheduler = ThreadScheduler(
            limits.UPLOAD_THREAD_COUNT, limits.UPLOAD_WAIT_TIMEOUT_SECONDS
        )

    async def __call__(self, scope: Row, receive: Any, send: Any) -> None:
        if scope["type"] != "http":
            await send({"type": "websocket.close"})
            return
        try:
            await self.handle_request(scope, receive, send)
        except ApiError as error:
            await send_error(send, error)

    async def handle_request(self, scope: Row, receive: Any, send: Any) -> None:
        headers = dict(scope["headers"])
        token = headers.get(b"authorization", b"").decode("latin-1").removeprefix("Bearer ")
        session_id = self.find_session_id(token) if token else None
        caller = session_id or normalize_source_address(scope["client"][0])
        self.rate_limiter.count_call(caller)
        is_upload = headers.get(b"content-type", b"").startswith(b"multipart/form-data")
        if is_upload and session_id is None:
            raise NotAuthenticatedError("a multipart body needs a valid token")
        max_bytes = limits.MAX_MULTIPART_BYTES if is_upload else limits.MAX_JSON_BYTES
        check_body_size(int(headers.get(b"content-length", 0)), max_bytes)
        with (
            self.pending_requests.reserve_capacity(caller),
            self.uploads.reserve_capacity(caller) if is_upload else nullcontext(),
            create_body_buffer() as request_body,
            create_body_buffer() as response_body,
        ):
            if b"content-length" in headers or b"transfer-encoding" in headers:
                await receive_body(receive, request_body, max_bytes)
            if b"transfer-encoding" in headers:
                # Django reads a body only up to Content-Length, which a chunked request lacks.
                content_length = (b"content-length", b"%d" % request_body.tell())
                scope["headers"] = [*scope["headers"], content_length]
            response = ResponseBuffer(response_body)
            async with self.upload_scheduler.reserve_thread(caller) if is_upload else nullcontext():
                await self.run_application(scope, caller, request_body, response)
            await response.send_response(send)

    async def run_application(
        self, scope: Row, caller: Hashable, request_body: IO[bytes], response: ResponseBuffer
    ) -> None:
        async def replay_body() -> Row:
            request_body.seek(0)
            return {"type": "http.request", "body": request_body.read(), "more_body": False}

        # A worker whose threads are all waiting for PostgreSQL is still alive.
        is_probe = scope["path"] == LIVENESS_PATH
        async with nullcontext() if is_probe else self.scheduler.reserve_thread(caller):
            await self.application(scope, replay_body, response.collect_message)
