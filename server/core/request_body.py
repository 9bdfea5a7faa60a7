"""Receives each request body on the event loop, so that a slow upload occupies no thread."""

import asyncio
from typing import Any

from core.errors import ApiError, PayloadTooLargeError, RequestTimeoutError
from core.json import encode_json
from core.limits import BODY_IDLE_TIMEOUT_SECONDS, MAX_JSON_BYTES, MAX_MULTIPART_BYTES


def get_max_body_bytes(headers: dict[bytes, bytes]) -> int:
    is_upload = headers.get(b"content-type", b"").startswith(b"multipart/form-data")
    return MAX_MULTIPART_BYTES if is_upload and b"authorization" in headers else MAX_JSON_BYTES


def check_body_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise PayloadTooLargeError(f"body size_bytes={size_bytes} exceeds max_bytes={max_bytes}")


async def receive_body(receive: Any, headers: dict[bytes, bytes]) -> bytes:
    max_bytes = get_max_body_bytes(headers)
    check_body_size(int(headers.get(b"content-length", 0)), max_bytes)
    body = bytearray()
    while True:
        try:
            async with asyncio.timeout(BODY_IDLE_TIMEOUT_SECONDS):
                message = await receive()
        except TimeoutError as error:
            raise RequestTimeoutError(
                f"body stalled for BODY_IDLE_TIMEOUT_SECONDS={BODY_IDLE_TIMEOUT_SECONDS}"
            ) from error
        if message["type"] == "http.disconnect":
            raise RequestTimeoutError("client disconnected before the end of the body")
        body += message["body"]
        check_body_size(len(body), max_bytes)
        if not message.get("more_body"):
            return bytes(body)


async def send_error(send: Any, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": encode_json(error.to_body())})


class BufferedBodyMiddleware:
    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        headers = dict(scope.get("headers", []))
        if b"content-length" not in headers and b"transfer-encoding" not in headers:
            await self.application(scope, receive, send)
            return
        try:
            body = await receive_body(receive, headers)
        except ApiError as error:
            await send_error(send, error)
            return

        async def replay_body() -> dict[str, Any]:
            return {"type": "http.request", "body": body, "more_body": False}

        # Django reads a body only up to Content-Length, which a chunked request lacks.
        if b"content-length" not in headers:
            scope["headers"] = [*scope["headers"], (b"content-length", str(len(body)).encode())]
        await self.application(scope, replay_body, send)
