"""One worker's Socket.IO server: handshake, incoming events, delivery and revocation."""

import asyncio
import logging
import time
from collections.abc import Iterable
from typing import Any

import socketio
from django.db import Error as DatabaseError

from accounts.actors import Actor, authenticate_token, load_actors
from accounts.permissions import CLINICAL_STAFF
from core import rooms
from core.exception_mapping import to_api_error
from core.limits import MAX_JSON_BYTES
from core.types import Row
from realtime.dispatch import dispatch_event
from realtime.subscriber import run_subscriber
from realtime.threads import run_in_thread

logger = logging.getLogger(__name__)

REVALIDATION_INTERVAL_SECONDS = 15


def list_rooms(actor: Actor) -> list[str]:
    names = [rooms.get_session_room(actor.session_id), rooms.get_user_room(actor.user_id)]
    names += map(rooms.get_patient_room, actor.patient_ids)
    if actor.is_staff:
        names.append(rooms.get_staff_room(actor.practice_id))
    if actor.role in CLINICAL_STAFF:
        names.append(rooms.get_clinical_room(actor.practice_id))
    return names


def authenticate_handshake(auth: object) -> Actor:
    try:
        return authenticate_token(auth.get("token") if isinstance(auth, dict) else None)
    except Exception as exception:
        error = to_api_error(exception)
        raise socketio.exceptions.ConnectionRefusedError(error.code, error.to_body()) from exception


class RealtimeServer:
    def __init__(self) -> None:
        self.actors_by_socket_id: dict[str, Actor] = {}
        self.background_tasks: list[asyncio.Task[None]] = []
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            # One client's events run in order.
            async_handlers=False,
            # The handshake carries a token and no cookie, so Origin proves nothing.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_JSON_BYTES,
        )
        self.socket_server.on("connect", self.handle_connect)
        self.socket_server.on("disconnect", self.handle_disconnect)
        self.socket_server.on("*", self.handle_event)

    async def start(self) -> None:
        self.background_tasks = [
            asyncio.create_task(run_subscriber(self.disconnect_all, self.deliver_message)),
            asyncio.create_task(self.revalidate_periodically()),
        ]

    async def stop(self) -> None:
        for task in self.background_tasks:
            task.cancel()
        await asyncio.gather(*self.background_tasks, return_exceptions=True)

    async def handle_connect(self, socket_id: str, environ: Row, auth: object = None) -> None:
        actor = await run_in_thread(authenticate_handshake, auth)
        self.actors_by_socket_id[socket_id] = actor
        for room in list_rooms(actor):
            await self.socket_server.enter_room(socket_id, room)

    async def handle_disconnect(self, socket_id: str, reason: str) -> None:
        self.actors_by_socket_id.pop(socket_id, None)

    async def handle_event(self, name: str, socket_id: str, payload: Any = None, *_: Any) -> Row:
        session_id = self.actors_by_socket_id[socket_id].session_id
        return await run_in_thread(dispatch_event, name, payload, session_id, socket_id)

    async def deliver_message(self, message: Row) -> None:
        room_names = message["rooms"]
        # python-socketio treats an empty room list as every socket.
        if not room_names:
            return
        if message["event"] is None:
            participants = self.socket_server.manager.get_participants("/", room_names)
            await self.disconnect_sockets(socket_id for socket_id, _ in participants)
        else:
            await self.socket_server.emit(message["event"], message["payload"], to=room_names)

    async def disconnect_sockets(self, socket_ids: Iterable[str]) -> None:
        for socket_id in list(socket_ids):
            await self.socket_server.disconnect(socket_id)

    async def disconnect_all(self) -> None:
        """Makes clients reconnect and refetch, because this worker may have missed events."""
        await self.disconnect_sockets(self.actors_by_socket_id)

    async def revalidate_sockets(self) -> None:
        """Closes sockets whose rights changed without an event, as when a proxy grant expires."""
        connected = dict(self.actors_by_socket_id)
        current = await run_in_thread(
            load_actors, {actor.session_id for actor in connected.values()}
        )
        await self.disconnect_sockets(
            socket_id
            for socket_id, actor in connected.items()
            if current.get(actor.session_id) != actor
        )

    async def revalidate_periodically(self) -> None:
        while True:
            # Aligned to the clock, so that a run starts at midnight, when proxy grants expire.
            await asyncio.sleep(-time.time() % REVALIDATION_INTERVAL_SECONDS)
            try:
                await self.revalidate_sockets()
            except DatabaseError as error:
                logger.warning("Sockets were not revalidated: %s", error)
