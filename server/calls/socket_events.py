from accounts.actors import Actor
from calls.serializers import (
    CallRecipientSerializer,
    CallRoomSerializer,
    CallSignalSerializer,
    RelayedSignalSerializer,
)
from calls.services import Signal, handle_signal
from core.socket_registry import ClientEvent, ServerEvent
from core.types import Row


def handle_call_signal(actor: Actor, data: Row, socket_id: str) -> Row:
    return handle_signal(Signal(actor, socket_id, **data))


CLIENT_EVENTS = [
    ClientEvent("call:signal", CallSignalSerializer, CallRoomSerializer, handle_call_signal)
]
SERVER_EVENTS = [
    ServerEvent("call:signal", RelayedSignalSerializer),
    ServerEvent("call:room", CallRoomSerializer),
    ServerEvent("call:replaced", CallRecipientSerializer),
]
