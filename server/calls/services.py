"""The handling of `call:signal`. Session descriptions and candidates are relayed, never stored."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from django.db import models, transaction
from django.utils import timezone

from accounts.actors import Actor
from calls.admission import get_call_appointment
from calls.errors import (
    CallNotStartedError,
    CallOccupiedError,
    CallReplacedError,
    PatientAbsentError,
)
from calls.models import CallParticipant, CallSide
from calls.rooms import LockedRoom, lock_room
from core.errors import ForbiddenError
from core.events import publish_event
from core.rate_limits import RateLimit, enforce_rate_limit
from core.types import Row
from notifications.models import NotificationKind
from notifications.services import notify_patient

SIGNAL_RATE_LIMIT = RateLimit("call_signal", max_count=600, window_seconds=60)


class SignalType(models.TextChoices):
    JOIN = "join"
    UPDATE = "update"
    START = "start"
    LEAVE = "leave"
    OFFER = "offer"
    ANSWER = "answer"
    ICE = "ice"


@dataclass(frozen=True)
class Signal:
    actor: Actor
    socket_id: str
    appointment_id: UUID
    client_id: UUID
    type: str
    is_microphone_on: bool = True
    is_camera_on: bool = True
    recipient_id: UUID | None = None
    negotiation_id: int | None = None
    sdp: str | None = None
    candidate: Row | None = None

    @property
    def side(self) -> CallSide:
        return CallSide.CLINICIAN if self.actor.is_staff else CallSide.PATIENT


def get_sender(room: LockedRoom, signal: Signal) -> CallParticipant:
    sender = room.participants.get(signal.side)
    identity = (signal.client_id, signal.actor.session_id)
    if sender is None or (sender.client_id, sender.session_id) != identity:
        raise CallReplacedError(f"client_id={signal.client_id} does not hold side={signal.side}")
    return sender


def join_room(room: LockedRoom, signal: Signal) -> None:
    """Idempotent. A present user's second device takes over, and a started call continues on it."""
    actor = signal.actor
    previous = room.participants.get(signal.side)
    is_takeover = False
    if previous and previous.is_present(room.now):
        if previous.user_id != actor.user_id:
            raise CallOccupiedError(f"another user is present on side={signal.side}")
        is_takeover = True
    if previous and previous.client_id != signal.client_id:
        publish_event("call:replaced", {"recipient_id": previous.client_id}, [previous.socket_id])

    participant = previous or CallParticipant(room=room.record, side=signal.side)
    participant.client_id = signal.client_id
    participant.user_id = actor.user_id
    participant.session_id = actor.session_id
    participant.is_proxy = actor.is_proxy_for(room.appointment.patient_id)
    if not is_takeover:
        participant.joined_at = room.now
        room.record.started_at = None
        if actor.is_staff:
            notify_patient(
                room.appointment.patient_id, NotificationKind.CALL_READY, room.appointment.id
            )
    room.participants[signal.side] = participant
    update_participant(room, signal)


def update_participant(room: LockedRoom, signal: Signal) -> None:
    """Renews the sender's presence, and follows it to a new socket."""
    sender = get_sender(room, signal)
    sender.socket_id = signal.socket_id
    sender.seen_at = room.now
    sender.is_microphone_on = signal.is_microphone_on
    sender.is_camera_on = signal.is_camera_on
    sender.save()


def start_call(room: LockedRoom, signal: Signal) -> None:
    if get_sender(room, signal).side != CallSide.CLINICIAN:
        raise ForbiddenError(f"side={signal.side} cannot start the call")
    if room.record.started_at is None:
        if not room.is_patient_waiting():
            raise PatientAbsentError("no participant is present on side=patient")
        room.record.started_at = room.now


def leave_room(room: LockedRoom, signal: Signal) -> None:
    room.remove_participant(get_sender(room, signal).side)


def relay_signal(room: LockedRoom, signal: Signal) -> None:
    peer = room.find_peer(get_sender(room, signal).side)
    if peer is None or room.record.started_at is None:
        raise CallNotStartedError(f"type={signal.type} needs a started call")
    # A signal for a device that has since been replaced is dropped.
    if peer.client_id == signal.recipient_id:
        payload = {
            "recipient_id": peer.client_id,
            "sender_id": signal.client_id,
            "type": signal.type,
            "negotiation_id": signal.negotiation_id,
            "sdp": signal.sdp,
            "candidate": signal.candidate,
        }
        publish_event("call:signal", payload, [peer.socket_id])


SIGNAL_HANDLERS: dict[str, Callable[[LockedRoom, Signal], None]] = {
    SignalType.JOIN: join_room,
    SignalType.UPDATE: update_participant,
    SignalType.START: start_call,
    SignalType.LEAVE: leave_room,
    SignalType.OFFER: relay_signal,
    SignalType.ANSWER: relay_signal,
    SignalType.ICE: relay_signal,
}


@transaction.atomic
def handle_signal(signal: Signal) -> Row:
    """Returns the sender's view of the room. Access is checked on every signal; a join logs it."""
    enforce_rate_limit(SIGNAL_RATE_LIMIT, signal.actor.user_id)
    now = timezone.now()
    appointment = get_call_appointment(
        signal.actor, signal.appointment_id, now, is_logged=signal.type == SignalType.JOIN
    )
    room = lock_room(appointment, now)
    previous_state, was_patient_waiting = room.describe_shared_state(), room.is_patient_waiting()
    room.remove_unauthorized_participants()
    SIGNAL_HANDLERS[signal.type](room, signal)
    if room.describe_shared_state() != previous_state:
        room.publish_change()
    if room.is_patient_waiting() != was_patient_waiting:
        room.publish_waiting_list_change()
    return room.describe_for(signal.side, signal.client_id)
