from uuid import UUID

from django.utils import timezone

from accounts.access import get_accessible
from accounts.actors import Actor
from accounts.permissions import PatientPermission
from core.events import Resource, publish_resource_update
from core.rooms import list_care_rooms
from prescriptions.models import RepeatRequest
from prescriptions.rules import derive_request_status


def lock_request(actor: Actor, permission: PatientPermission, request_id: UUID) -> RepeatRequest:
    """The request's lock guards the status of its items."""
    requests = RepeatRequest.objects.select_for_update(no_key=True)
    return get_accessible(requests, actor, permission, request_id)


def publish_request_event(request: RepeatRequest) -> None:
    rooms = list_care_rooms(request.practice_id, request.patient_id)
    publish_resource_update(Resource.REPEATS, rooms, request.patient_id)


def save_request_status(request: RepeatRequest) -> None:
    request.status = derive_request_status(set(request.items.values_list("status", flat=True)))
    request.updated_at = timezone.now()
    request.save()
    publish_request_event(request)
