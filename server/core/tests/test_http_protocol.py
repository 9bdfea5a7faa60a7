import socket
from urllib.parse import urlsplit

import pytest

from core import limits
from core.http_protocol import HeaderTimeoutProtocol
from test.deployment import TIMEOUT_SECONDS
from test.mock_server import run_mock_server

REQUEST = b"GET / HTTP/1.1\r\nHost: a\r\n\r\n"


@pytest.mark.parametrize("data", [b"", REQUEST[:-2], REQUEST + REQUEST[:-2]])
def test_connection_with_incomplete_headers_is_closed(monkeypatch, data):
    monkeypatch.setattr(limits, "HEADER_TIMEOUT_SECONDS", 0.3)
    with run_mock_server(http=HeaderTimeoutProtocol, timeout_keep_alive=3600) as server:
        server.queue_response(200, {})
        address = ("127.0.0.1", urlsplit(server.url).port)
        with socket.create_connection(address, TIMEOUT_SECONDS) as connection:
            connection.sendall(data)

            # read() returns only once the server closes. On a slow machine the timeout can also
            # precede the complete request.
            assert connection.makefile("rb").read().count(b"200 OK") <= data.count(REQUEST)
