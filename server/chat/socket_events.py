from accounts.actors import Actor
from chat.serializers.messages import (
    NewMessageEventSerializer,
    SendMessageSerializer,
    SentMessageSerializer,
)
from chat.serializers.threads import ThreadSerializer
from chat.services.messages import OutgoingMessage, send_message
from core.socket_registry import ClientEvent, ServerEvent
from core.types import Row


def handle_message_send(actor: Actor, data: Row, socket_id: str) -> Row:
    return send_message(actor, OutgoingMessage(**data))


CLIENT_EVENTS = [
    ClientEvent("message:send", SendMessageSerializer, SentMessageSerializer, handle_message_send)
]
SERVER_EVENTS = [
    ServerEvent("message:new", NewMessageEventSerializer),
    ServerEvent("thread:update", ThreadSerializer),
]
