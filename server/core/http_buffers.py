"""Buffers request and response bodies on the event loop, so that a slow client holds no thread.

A body above MAX_JSON_BYTES waits in an unnamed temporary file, not in memory.
"""

import asyncio
from tempfile import SpooledTemporaryFile
from typing import IO, Any

from core import limits
from core.errors import PayloadTooLargeError, RequestTimeoutError
from core.types import Row

RESPONSE_CHUNK_BYTES = 64 * 1024


def create_body_buffer() -> IO[bytes]:
    return SpooledTemporaryFile(max_size=limits.MAX_JSON_BYTES)


def check_body_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise PayloadTooLargeError(f"body size_bytes={size_bytes} exceeds max_bytes={max_bytes}")


async def receive_body(receive: Any, buffer: IO[bytes], max_bytes: int) -> None:
    loop = asyncio.get_running_loop()
    deadline = loop.time() + limits.BODY_TOTAL_TIMEOUT_SECONDS
    has_more = True
    while has_more:
        idle_deadline = loop.time() + limits.BODY_IDLE_TIMEOUT_SECONDS
        try:
            async with asyncio.timeout_at(min(deadline, idle_deadline)):
                message = await receive()
        except TimeoutError as error:
            raise RequestTimeoutError(f"body timed out after size_bytes={buffer.tell()}") from error
        if message["type"] == "http.disconnect":
            raise RequestTimeoutError("client disconnected before the end of the body")
        check_body_size(buffer.tell() + len(message["body"]), max_bytes)
        buffer.write(message["body"])
        has_more = message.get("more_body", False)


class ResponseBuffer:
    """Collects an ASGI application's response in `body`."""

    def __init__(self, body: IO[bytes]) -> None:
        self.body = body
        self.start_message: Row = {}

    async def collect_message(self, message: Row) -> None:
        if message["type"] == "http.response.start":
            self.start_message = message
        else:
            self.body.write(message.get("body", b""))

    async def send_response(self, send: Any) -> None:
        size_bytes = self.body.tell()
        self.body.seek(0)
        headers = self.start_message["headers"]
        if size_bytes and all(name != b"content-length" for name, _ in headers):
            headers = [*headers, (b"content-length", b"%d" % size_bytes)]
        await send({**self.start_message, "headers": headers})
        while size_bytes - self.body.tell() > RESPONSE_CHUNK_BYTES:
            chunk = self.body.read(RESPONSE_CHUNK_BYTES)
            try:
                async with asyncio.timeout(limits.BODY_IDLE_TIMEOUT_SECONDS):
                    await send({"type": "http.response.body", "body": chunk, "more_body": True})
            except TimeoutError:
                # uvicorn closes a connection whose response is incomplete.
                return
        await send({"type": "http.response.body", "body": self.body.read()})
