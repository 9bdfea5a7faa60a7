"""Real server workers on the test database, and a real Socket.IO client for them."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from urllib.parse import urlsplit

import httpx
import socketio
from django.conf import settings
from django.db import connection

from core.events import get_event_channel
from core.redis import get_redis

TIMEOUT_SECONDS = 60


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} seconds"
        time.sleep(0.02)


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def is_answering(url):
    try:
        return httpx.get(f"{url}/health/live").is_success
    except httpx.TransportError:
        return False


def count_subscribers():
    return get_redis().pubsub_numsub(get_event_channel())[0][1]


@contextmanager
def run_server_worker():
    """Yields the URL of a new server process."""
    port = find_free_port()
    database_url = urlsplit(os.environ["DATABASE_URL"])._replace(
        path=f"/{connection.settings_dict['NAME']}"
    )
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": database_url.geturl(),
        "PORT": str(port),
    }
    subscriber_count = count_subscribers()
    command = [sys.executable, "-m", "config.serve"]
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment) as process:
        try:
            url = f"http://127.0.0.1:{port}"
            wait_until(lambda: is_answering(url) and count_subscribers() > subscriber_count)
            yield url
        finally:
            process.terminate()


class SocketClient(socketio.Client):
    """Keeps the events that it receives as `(name, payload)` pairs."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.received = []
        self.on("*", lambda name, payload: self.received.append((name, payload)))

    def list_payloads(self, event):
        return [payload for name, payload in self.received if name == event]
