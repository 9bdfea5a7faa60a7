"""One worker's Socket.IO server: handshake, incoming events, delivery and revocation."""

import asyncio
import logging
import time
from collections.abc import Callable, Iterable
from typing import Any
from uuid import UUID

import socketio
from django.conf import settings

from accounts.actors import Actor, authenticate_token, find_session_id, load_actors
from accounts.permissions import CLINICAL_STAFF
from core import limits, rooms
from core.admission import CallRateLimiter, ThreadScheduler
from core.errors import ApiError, NotAuthenticatedError, NotFoundError
from core.events import disconnect_rooms_with_lost_events, rooms_with_lost_events
from core.exception_mapping import to_api_error
from core.types import Row
from realtime.dispatch import build_refusal, dispatch_event
from realtime.frame_limits import get_frame_guard
from realtime.packets import TextPacket
from realtime.subscriber import run_subscriber
from realtime.threads import run_in_thread

logger = logging.getLogger(__name__)
library_logger = logging.getLogger("socketio")
# Its warnings describe the mistakes of clients.
library_logger.setLevel(logging.ERROR)

REVALIDATION_INTERVAL_SECONDS = 15
# Building the actors of every socket at once would hold the GIL and delay events.
REVALIDATION_BATCH_SIZE = 50
LOST_EVENT_CHECK_INTERVAL_SECONDS = 1
RESERVED_EVENT_ERROR = NotFoundError("event name is reserved")


def list_rooms(actor: Actor) -> list[str]:
    names = [rooms.get_session_room(actor.session_id), rooms.get_user_room(actor.user_id)]
    names += map(rooms.get_patient_room, actor.patient_ids)
    if actor.is_staff:
        names.append(rooms.get_staff_room(actor.practice_id))
    if actor.role in CLINICAL_STAFF:
        names.append(rooms.get_clinical_room(actor.practice_id))
    return names


async def recover_lost_events_periodically() -> None:
    while True:
        await asyncio.sleep(LOST_EVENT_CHECK_INTERVAL_SECONDS)
        if rooms_with_lost_events:
            await asyncio.to_thread(disconnect_rooms_with_lost_events)


class RealtimeServer:
    def __init__(self) -> None:
        self.actors_by_socket_id: dict[str, Actor] = {}
        self.background_tasks: list[asyncio.Task[None]] = []
        self.rate_limiter = CallRateLimiter()
        self.scheduler = ThreadScheduler(settings.SOCKET_THREAD_COUNT)
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            serializer=TextPacket,
            # One client's events run in order.
            async_handlers=False,
            # The handshake carries a token and no cookie, so Origin proves nothing.
            cors_allowed_origins=[],
            max_http_buffer_size=limits.MAX_JSON_BYTES,
            # The default loggers have handlers of their own, which print exception messages.
            logger=library_logger,
            engineio_logger=library_logger,
        )
        self.socket_server.on("connect", self.handle_connect)
        self.socket_server.on("disconnect", self.handle_disconnect)
        self.socket_server.on("*", self.handle_event)

    async def start(self) -> None:
        self.background_tasks = [
            asyncio.create_task(run_subscriber(self.disconnect_all, self.deliver_message)),
            asyncio.create_task(self.revalidate_periodically()),
            asyncio.create_task(recover_lost_events_periodically()),
        ]

    async def stop(self) -> None:
        for task in self.background_tasks:
            task.cancel()
        await asyncio.gather(*self.background_tasks, return_exceptions=True)

    async def run_for_session(self, session_id: UUID, function: Callable, *args: Any) -> Any:
        self.rate_limiter.count_call(session_id)
        async with self.scheduler.reserve_thread(session_id):
            return await run_in_thread(function, *args)

    async def authenticate_handshake(self, auth: object) -> Actor:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            session_id = find_session_id(token) if isinstance(token, str) else None
            if session_id is None:
                raise NotAuthenticatedError("token is missing, invalid or expired")
            actor: Actor = await self.run_for_session(session_id, authenticate_token, token)
        except Exception as exception:
            error = to_api_error(exception)
            raise socketio.exceptions.ConnectionRefusedError(error.code, error.to_body()) from None
        return actor

    async def handle_connect(self, socket_id: str, *args: Any) -> Row | None:
        # python-socketio also calls this for a client's event that is named "connect".
        if socket_id in self.actors_by_socket_id:
            return build_refusal(RESERVED_EVENT_ERROR)
        environ, auth = args
        actor = await self.authenticate_handshake(auth)
        await self.disconnect_surplus_sockets(actor.session_id)
        self.actors_by_socket_id[socket_id] = actor
        get_frame_guard(environ).mark_authenticated()
        for room in list_rooms(actor):
            await self.socket_server.enter_room(socket_id, room)
        return None

    async def disconnect_surplus_sockets(self, session_id: UUID) -> None:
        """Makes room for one more. The oldest go, because a phone leaves dead sockets behind."""
        room = rooms.get_session_room(session_id)
        socket_ids = [sid for sid, _ in self.socket_server.manager.get_participants("/", room)]
        await self.disconnect_sockets(socket_ids[: 1 - limits.MAX_SOCKETS_PER_SESSION])

    async def handle_disconnect(self, socket_id: str, *_: Any) -> Row | None:
        # A client's event that is named "disconnect" must not exempt it from revalidation.
        if self.socket_server.manager.is_connected(socket_id, "/"):
            return build_refusal(RESERVED_EVENT_ERROR)
        if self.actors_by_socket_id.pop(socket_id, None):
            get_frame_guard(self.socket_server.get_environ(socket_id)).mark_anonymous()
        return None

    async def handle_event(self, name: str, socket_id: str, payload: Any = None, *_: Any) -> Any:
        session_id = self.actors_by_socket_id[socket_id].session_id
        try:
            return await self.run_for_session(
                session_id, dispatch_event, name, payload, session_id, socket_id
            )
        except ApiError as error:
            return build_refusal(error)

    async def deliver_message(self, message: Row) -> None:
        room_names = message["rooms"]
        # python-socketio treats an empty room list as every socket.
        if not room_names:
            return
        participants = list(self.socket_server.manager.get_participants("/", room_names))
        if message["event"] is None:
            await self.disconnect_sockets(socket_id for socket_id, _ in participants)
        elif participants:
            # emit() would encode the payload even for nobody.
            await self.socket_server.emit(message["event"], message["payload"], to=room_names)

    async def disconnect_sockets(self, socket_ids: Iterable[str]) -> None:
        for socket_id in list(socket_ids):
            await self.socket_server.disconnect(socket_id)

    async def disconnect_all(self) -> None:
        """Makes clients reconnect and refetch, because this worker may have missed events."""
        await self.disconnect_sockets(self.actors_by_socket_id)

    async def revalidate_sockets(self) -> None:
        """Closes sockets whose rights changed without an event, as when a proxy grant expires."""
        connected = list(self.actors_by_socket_id.items())
        for start in range(0, len(connected), REVALIDATION_BATCH_SIZE):
            batch = connected[start : start + REVALIDATION_BATCH_SIZE]
            current = await run_in_thread(load_actors, {actor.session_id for _, actor in batch})
            await self.disconnect_sockets(
                socket_id for socket_id, actor in batch if current.get(actor.session_id) != actor
            )

    async def revalidate_periodically(self) -> None:
        while True:
            # Aligned to the clock, so that a run starts at midnight, when proxy grants expire.
            await asyncio.sleep(-time.time() % REVALIDATION_INTERVAL_SECONDS)
            try:
                await self.revalidate_sockets()
            except Exception as exception:
                logger.warning("Sockets were not revalidated: %s", to_api_error(exception).code)
