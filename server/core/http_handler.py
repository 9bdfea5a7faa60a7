"""Runs each HTTP request through Django in one call on a bounded thread pool.

Django's ASGI handler starts a thread for each request, and a WSGI adapter returns to the event
loop for each part of the response. Both cost more than most of the views do.
"""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import Any

from django.core import signals
from django.core.handlers.asgi import ASGIRequest
from django.core.handlers.base import BaseHandler

from core.errors import InvalidInputError
from core.types import Row


class ThreadedHandler(BaseHandler):
    """An ASGI application for use behind HttpLimitMiddleware, which buffers both bodies."""

    def __init__(self, thread_count: int) -> None:
        self.executor = ThreadPoolExecutor(thread_count, thread_name_prefix="http")
        self.load_middleware()

    def handle_request(self, scope: Row, body: bytes) -> tuple[Row, bytes]:
        try:
            request = ASGIRequest(scope, BytesIO(body))
        except ValueError as error:
            raise InvalidInputError("query string or Content-Type is malformed") from error
        signals.request_started.send(sender=type(self), scope=scope)
        response: Any = self.get_response(request)
        try:
            headers = [
                (name.lower().encode("ascii"), value.encode("latin-1"))
                for name, value in response.items()
            ]
            return {"status": response.status_code, "headers": headers}, response.getvalue()
        finally:
            # Sends request_finished, which returns this thread's connection to the pool.
            response.close()

    async def __call__(self, scope: Row, receive: Any, send: Any) -> None:
        request_body = (await receive())["body"]
        start_message, body = await asyncio.get_running_loop().run_in_executor(
            self.executor, self.handle_request, scope, request_body
        )
        await send({"type": "http.response.start", **start_message})
        await send({"type": "http.response.body", "body": body})
