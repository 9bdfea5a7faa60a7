"""Real server workers on the test database, and a real Socket.IO client for them."""

from contextlib import contextmanager

import socketio
from django.db import connection

from core.events import get_event_channel
from core.redis import get_redis
from test.deployment import ServerProcess, build_database_url, wait_until


def count_subscribers():
    return get_redis().pubsub_numsub(get_event_channel())[0][1]


@contextmanager
def run_server_worker():
    """Yields the URL of a new server process."""
    environment = {
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": build_database_url(connection.settings_dict["NAME"]),
    }
    subscriber_count = count_subscribers()
    with ServerProcess(environment) as server:
        wait_until(lambda: server.is_ready() and count_subscribers() > subscriber_count)
        yield server.url


class SocketClient(socketio.Client):
    """Keeps the events that it receives as `(name, payload)` pairs."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.received = []
        self.on("*", lambda name, payload: self.received.append((name, payload)))

    def list_payloads(self, event):
        return [payload for name, payload in self.received if name == event]
