"""A loopback HTTP server that records requests and returns queued responses."""

import json
import socket
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Thread

import uvicorn

from test.deployment import wait_until


@dataclass
class RecordedRequest:
    http_version: str
    path: str
    headers: dict
    body: bytes


class MockServer:
    def __init__(self):
        self.url = ""
        self.requests = []
        self.responses = []

    def queue_response(self, status, body, headers=None):
        self.responses.append((status, body, headers or {}))

    async def __call__(self, scope, receive, send):
        body, message = b"", {"more_body": True}
        while message.get("more_body"):
            message = await receive()
            body += message["body"]
        headers = {name.decode(): value.decode() for name, value in scope["headers"]}
        self.requests.append(RecordedRequest(scope["http_version"], scope["path"], headers, body))
        status, response_body, response_headers = self.responses.pop(0)
        encoded_headers = [(k.encode(), v.encode()) for k, v in response_headers.items()]
        await send({"type": "http.response.start", "status": status, "headers": encoded_headers})
        await send({"type": "http.response.body", "body": json.dumps(response_body).encode()})


@contextmanager
def run_mock_server(**uvicorn_options):
    mock = MockServer()
    config = uvicorn.Config(mock, **uvicorn_options, lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        mock.url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        thread = Thread(target=server.run, args=[[listener]])
        thread.start()
        wait_until(lambda: server.started)
        try:
            yield mock
        finally:
            server.should_exit = server.force_exit = True
            thread.join()
