from collections.abc import Iterable
from uuid import UUID

from core.events import Resource, publish_resource_update
from core.rooms import get_staff_room, list_care_rooms


def publish_schedule_change(practice_id: UUID, patient_ids: Iterable[UUID] = ()) -> None:
    """`patient_ids` names the patients whose appointments changed along with the slots."""
    publish_resource_update(Resource.SLOTS, [get_staff_room(practice_id)])
    for patient_id in patient_ids:
        rooms = list_care_rooms(practice_id, patient_id)
        publish_resource_update(Resource.APPOINTMENTS, rooms, patient_id)
