from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from accounts.actors import load_actors
from calls.admission import is_call_party
from calls.models import CallParticipant, CallRoom, CallSide
from calls.turn import build_rtc_configuration
from core.events import Resource, publish_event, publish_resource_update
from core.rooms import get_clinical_room
from core.types import Row
from scheduling.deadlines import get_video_window
from scheduling.models import Appointment


@dataclass
class LockedRoom:
    """A room and its participants by side, for the duration of one transaction."""

    appointment: Appointment
    record: CallRoom
    participants: dict[str, CallParticipant]
    now: datetime

    def find_peer(self, side: str) -> CallParticipant | None:
        return next((peer for peer in self.participants.values() if peer.side != side), None)

    def is_patient_waiting(self) -> bool:
        patient = self.participants.get(CallSide.PATIENT)
        return bool(patient and patient.is_present(self.now) and not self.record.started_at)

    def remove_participant(self, side: str) -> None:
        self.participants.pop(side).delete()
        self.record.started_at = None

    def remove_unauthorized_participants(self) -> None:
        """Ends the call of a revoked session or an ended grant without that device's help."""
        actors = load_actors([participant.session_id for participant in self.participants.values()])
        for participant in list(self.participants.values()):
            actor = actors.get(participant.session_id)
            if actor is None or not is_call_party(actor, self.appointment):
                self.remove_participant(participant.side)

    def describe_participant(self, participant: CallParticipant) -> Row:
        return {
            "client_id": participant.client_id,
            "name": participant.user.display_name,
            "is_proxy": participant.is_proxy,
            "is_present": participant.is_present(self.now),
            "is_microphone_on": participant.is_microphone_on,
            "is_camera_on": participant.is_camera_on,
            "joined_at": participant.joined_at,
        }

    def describe_shared_state(self) -> Row:
        participants = {
            side: self.describe_participant(participant)
            for side, participant in self.participants.items()
        }
        return {"started_at": self.record.started_at, "participants": participants}

    def describe_for(self, side: str, client_id: UUID) -> Row:
        _, closes_at = get_video_window(self.appointment.start)
        peer = self.find_peer(side)
        return {
            "recipient_id": client_id,
            "version": self.record.version,
            "started_at": self.record.started_at,
            "closes_at": closes_at,
            "peer": self.describe_participant(peer) if peer else None,
            "rtc_configuration": build_rtc_configuration(self.appointment.id, closes_at),
        }

    def publish_change(self) -> None:
        self.record.version += 1
        self.record.save()
        for side, participant in self.participants.items():
            state = self.describe_for(side, participant.client_id)
            publish_event("call:room", state, [participant.socket_id])

    def publish_waiting_list_change(self) -> None:
        """The schedule and the appointment both show who is waiting."""
        rooms = [get_clinical_room(self.appointment.practice_id)]
        publish_resource_update(Resource.SLOTS, rooms)
        publish_resource_update(Resource.APPOINTMENTS, rooms, self.appointment.patient_id)


def lock_room(appointment: Appointment, now: datetime) -> LockedRoom:
    record, _ = CallRoom.objects.select_for_update().get_or_create(appointment=appointment)
    participants = record.participants.select_related("user")
    return LockedRoom(
        appointment, record, {participant.side: participant for participant in participants}, now
    )
