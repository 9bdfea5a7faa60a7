from typing import TypeVar
from uuid import UUID

from django.utils import timezone

from accounts.access import get_accessible
from accounts.actors import Actor
from accounts.permissions import PatientPermission
from records.errors import RecordConflictError
from records.models import VersionedModel

VersionedT = TypeVar("VersionedT", bound=VersionedModel)


def lock_instance(
    model: type[VersionedT], actor: Actor, permission: PatientPermission, object_id: UUID
) -> VersionedT:
    rows = model._default_manager.select_for_update(no_key=True)
    return get_accessible(rows, actor, permission, object_id)


def is_retry(instance: VersionedModel, actor: Actor, version: int, **values: object) -> bool:
    """True if the only change since `version` is the actor's own, and it stored `values`."""
    is_own_change = instance.version == version + 1 and instance.updated_by_id == actor.user_id
    return is_own_change and all(getattr(instance, name) == values[name] for name in values)


def require_version(instance: VersionedModel, version: int) -> None:
    if instance.version != version:
        raise RecordConflictError(f"version={version} differs from stored={instance.version}")


def save_next_version(instance: VersionedModel, actor: Actor) -> None:
    instance.version += 1
    instance.updated_at = timezone.now()
    instance.updated_by_id = actor.user_id
    instance.save()
