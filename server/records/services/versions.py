from typing import TypeVar
from uuid import UUID

from django.utils import timezone

from accounts.access import get_accessible
from accounts.actors import Actor
from accounts.permissions import PatientPermission
from records.errors import RecordConflictError
from records.models import VersionedModel

VersionedT = TypeVar("VersionedT", bound=VersionedModel)


def lock_version(
    model: type[VersionedT],
    actor: Actor,
    permission: PatientPermission,
    object_id: UUID,
    version: int,
) -> VersionedT:
    rows = model._default_manager.select_for_update(no_key=True)
    instance = get_accessible(rows, actor, permission, object_id)
    if instance.version != version:
        raise RecordConflictError(f"version={version} differs from stored={instance.version}")
    return instance


def save_next_version(instance: VersionedModel, actor: Actor) -> None:
    instance.version += 1
    instance.updated_at = timezone.now()
    instance.updated_by_id = actor.user_id
    instance.save()
