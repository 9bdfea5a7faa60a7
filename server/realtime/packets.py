"""Encodes outgoing Socket.IO packets faster than python-socketio's defaults."""

from typing import Any

import engineio.json
import orjson
from socketio.packet import Packet


class PacketJson:
    # Unlike orjson, the default decoder accepts NaN and lone surrogates, so an event that
    # contains one reaches validation and is acknowledged.
    loads = staticmethod(engineio.json.loads)

    @staticmethod
    def dumps(value: Any, **_: Any) -> str:
        return orjson.dumps(value).decode()


class TextPacket(Packet):
    """The server sends no bytes, so payloads need no recursive search for them."""

    uses_binary_events = False
    json = PacketJson
