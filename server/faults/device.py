"""A client that behaves as the app does: it retries, reconnects, refetches and refreshes."""

import random
import time
from collections.abc import Callable
from dataclasses import dataclass
from queue import Empty, Queue
from typing import Any

import httpx
import socketio

from core.types import Row
from test.deployment import FORWARDED_HTTPS

# The app's REQUEST_TIMEOUT_MS.
CALL_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.5
MAX_RETRY_SECONDS = 180
RETRYABLE_OUTCOMES = {"network", "service_unavailable"}


@dataclass(frozen=True)
class Attempt:
    """`outcome` is "ok", "network", "timeout" or an error code."""

    outcome: str
    duration_seconds: float


class RefusedError(Exception):
    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


class Device:
    """Picks a server at random for each request and connection, as a load balancer does."""

    def __init__(
        self, urls: list[str], tokens: Row, thread_ids: list[str], attempts: list[Attempt]
    ) -> None:
        self.urls = urls
        self.tokens = tokens
        self.thread_ids = thread_ids
        self.attempts = attempts
        self.message_ids: set[str] = set()
        self.http = httpx.Client(headers=FORWARDED_HTTPS, timeout=CALL_TIMEOUT_SECONDS)
        self.socket = socketio.Client()

    def call_with_retries(self, attempt_call: Callable[[], tuple[str, Any]]) -> Any:
        deadline = time.monotonic() + MAX_RETRY_SECONDS
        while True:
            start_time = time.monotonic()
            outcome, data = attempt_call()
            self.attempts.append(Attempt(outcome, time.monotonic() - start_time))
            if outcome == "ok":
                return data
            if outcome not in RETRYABLE_OUTCOMES or time.monotonic() > deadline:
                raise RefusedError(outcome)
            time.sleep(RETRY_DELAY_SECONDS)

    def send_request(self, method: str, path: str, **options: Any) -> Any:
        def attempt_request() -> tuple[str, Any]:
            url = random.choice(self.urls) + path
            headers = {"Authorization": f"Bearer {self.tokens['access']}"}
            try:
                response = self.http.request(method, url, headers=headers, **options)
            except httpx.TransportError as error:
                return "timeout" if isinstance(error, httpx.TimeoutException) else "network", None
            data = response.json() if response.content else {}
            return "ok" if response.is_success else data["code"], data

        return self.call_with_retries(attempt_request)

    def emit_event(self, name: str, payload: Row) -> Any:
        def attempt_emit() -> tuple[str, Any]:
            socket = self.socket
            acknowledgements: list[Row] = []
            deadline = time.monotonic() + CALL_TIMEOUT_SECONDS
            try:
                socket.emit(name, payload, callback=acknowledgements.append)
            except socketio.exceptions.BadNamespaceError:
                return "network", None
            while not acknowledgements and socket.connected and time.monotonic() < deadline:
                time.sleep(0.01)
            if not acknowledgements:
                return "timeout" if socket.connected else "network", None
            answer = acknowledgements[0]
            return ("ok", answer["data"]) if answer["ok"] else (answer["error"]["code"], None)

        return self.call_with_retries(attempt_emit)

    def refresh_tokens(self) -> None:
        body = {"refresh": self.tokens["refresh"]}
        self.tokens = self.send_request("POST", "/refresh", json=body)

    def refetch_messages(self) -> None:
        for thread_id in self.thread_ids:
            query: Row | None = {}
            while query is not None:
                page = self.send_request("GET", f"/threads/{thread_id}/messages", params=query)
                self.message_ids.update(message["id"] for message in page["results"])
                query = {"cursor": page["next"]} if page["next"] else None

    def attempt_connection(self) -> tuple[str, Any]:
        socket = socketio.Client(reconnection=False, handle_sigint=False)
        # None for a success, otherwise the error.
        answers: Queue[Any] = Queue()
        socket.on("message:new", lambda payload: self.message_ids.add(payload["message"]["id"]))
        socket.on("connect", lambda: answers.put(None))
        socket.on("connect_error", answers.put)
        try:
            auth = {"token": self.tokens["access"]}
            socket.connect(random.choice(self.urls), auth=auth, transports="websocket", wait=False)
            error = answers.get(timeout=CALL_TIMEOUT_SECONDS)
        except socketio.exceptions.ConnectionError:
            return "network", None
        except Empty:
            return "timeout" if socket.eio.state == "connected" else "network", None
        if error is None:
            return "ok", socket
        socket.disconnect()
        return error["message"], None

    def ensure_connection(self) -> None:
        if not self.socket.connected:
            self.socket = self.call_with_retries(self.attempt_connection)
            self.refetch_messages()
