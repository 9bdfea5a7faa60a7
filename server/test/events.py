import orjson

from core.json import encode_json
from test.contract import assert_event_matches_schema


class EventRecorder:
    """Records what `core.events` publishes, in wire format."""

    def __init__(self):
        self.messages = []

    def record_message(self, message):
        self.messages.append(orjson.loads(encode_json(message)))

    def list_payloads(self, event, room):
        payloads = [
            m["payload"] for m in self.messages if m["event"] == event and room in m["rooms"]
        ]
        for payload in payloads:
            assert_event_matches_schema(event, payload)
        return payloads

    def list_disconnected_rooms(self):
        return [room for m in self.messages if m["event"] is None for room in m["rooms"]]
