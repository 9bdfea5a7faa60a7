"""A loopback TCP proxy that cuts and restores the connections through it."""

import select
import socket
import struct
import time
from contextlib import suppress
from enum import Enum, auto
from threading import Thread
from urllib.parse import urlsplit

DEFAULT_PORTS = {"postgres": 5432, "postgresql": 5432, "redis": 6379}
POLL_INTERVAL_SECONDS = 0.05
CHUNK_BYTES = 64 * 1024
LINGER_WITHOUT_DELAY = struct.pack("ii", 1, 0)


class ProxyMode(Enum):
    FORWARD = auto()
    # Both ends get a TCP reset, as when the service crashes.
    RESET = auto()
    # Neither end gets data or a close ever again, as when a firewall loses its state.
    DROP = auto()


class TcpProxy:
    """`url` is `target_url` with the proxy's address. Its threads end with the process."""

    def __init__(self, target_url: str) -> None:
        target = urlsplit(target_url)
        self.target_address = (target.hostname, target.port or DEFAULT_PORTS[target.scheme])
        self.mode = ProxyMode.FORWARD
        self.listener = socket.create_server(("127.0.0.1", 0))
        credentials, separator, _ = target.netloc.rpartition("@")
        address = f"127.0.0.1:{self.listener.getsockname()[1]}"
        self.url = target._replace(netloc=f"{credentials}{separator}{address}").geturl()
        Thread(target=self.accept_connections, daemon=True).start()

    def accept_connections(self) -> None:
        while True:
            client, _ = self.listener.accept()
            Thread(target=self.handle_connection, args=[client], daemon=True).start()

    def handle_connection(self, client: socket.socket) -> None:
        with client, socket.socket() as upstream, suppress(OSError):
            for end in (client, upstream):
                end.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
            if self.mode is ProxyMode.FORWARD:
                upstream.connect(self.target_address)
                self.forward_data({client: upstream, upstream: client})
            if self.mode is ProxyMode.DROP:
                self.wait_for_reset()
            if self.mode is ProxyMode.RESET:
                for end in (client, upstream):
                    end.setsockopt(socket.SOL_SOCKET, socket.SO_LINGER, LINGER_WITHOUT_DELAY)

    def forward_data(self, peers: dict[socket.socket, socket.socket]) -> None:
        """Returns when either end closes or the mode changes."""
        while self.mode is ProxyMode.FORWARD:
            readable, _, _ = select.select(list(peers), [], [], POLL_INTERVAL_SECONDS)
            for source in readable:
                data = source.recv(CHUNK_BYTES)
                if not data:
                    return
                peers[source].sendall(data)

    def wait_for_reset(self) -> None:
        while self.mode is not ProxyMode.RESET:
            time.sleep(POLL_INTERVAL_SECONDS)
