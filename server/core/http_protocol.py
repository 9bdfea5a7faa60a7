"""uvicorn's httptools protocol with a deadline for the request head, which uvicorn lacks."""

import asyncio

from uvicorn.protocols.http.httptools_impl import HttpToolsProtocol

from core import limits


class HeaderTimeoutProtocol(HttpToolsProtocol):
    header_timer: asyncio.TimerHandle | None = None

    def start_header_timer(self) -> None:
        self.header_timer = self.header_timer or asyncio.get_running_loop().call_later(
            limits.HEADER_TIMEOUT_SECONDS, self.transport.close
        )

    def stop_header_timer(self) -> None:
        if self.header_timer:
            self.header_timer.cancel()
            self.header_timer = None

    def connection_made(self, transport: asyncio.Transport) -> None:  # type: ignore[override]
        super().connection_made(transport)
        self.start_header_timer()

    def connection_lost(self, exc: Exception | None) -> None:
        self.stop_header_timer()
        super().connection_lost(exc)

    def on_message_begin(self) -> None:
        self.start_header_timer()
        super().on_message_begin()

    def on_headers_complete(self) -> None:
        self.stop_header_timer()
        super().on_headers_complete()
