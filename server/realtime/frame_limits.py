"""Closes a WebSocket that floods the worker with frames, or stays without a session."""

import time
from typing import Any

from core import limits
from core.admission import TokenBucket
from core.types import Row

SCOPE_KEY = "nabij.frame_guard"
POLICY_VIOLATION_CODE = 1008


class FrameGuard:
    """Needs no timer: Engine.IO closes a connection that sends no heartbeat frames."""

    def __init__(self, receive: Any) -> None:
        self.receive = receive
        self.bucket = TokenBucket(limits.FRAMES_PER_SECOND, limits.FRAME_BURST_COUNT)
        self.mark_anonymous()

    def mark_anonymous(self) -> None:
        self.deadline = time.monotonic() + limits.HANDSHAKE_TIMEOUT_SECONDS

    def mark_authenticated(self) -> None:
        self.deadline = float("inf")

    async def receive_frame(self) -> Row:
        message: Row = await self.receive()
        if time.monotonic() > self.deadline or not self.bucket.take_token():
            return {"type": "websocket.disconnect", "code": POLICY_VIOLATION_CODE}
        return message


def get_frame_guard(environ: Row) -> FrameGuard:
    guard: FrameGuard = environ["asgi.scope"][SCOPE_KEY]
    return guard


class FrameLimitMiddleware:
    def __init__(self, application: Any) -> None:
        self.application = application

    async def __call__(self, scope: Row, receive: Any, send: Any) -> None:
        if scope["type"] == "websocket":
            scope[SCOPE_KEY] = guard = FrameGuard(receive)
            receive = guard.receive_frame
        await self.application(scope, receive, send)
