"""The access rule. Every use of patient data passes through here, which also logs it.

A role that lacks the permission gets 403. Another practice's or another patient's id gets the
same 404 as an unknown id.
"""

from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet
from django.utils import timezone

from accounts.actors import Actor
from accounts.models import Patient
from accounts.permissions import PatientPermission, Permission
from audit.models import AccessLogEntry
from core.errors import ForbiddenError, NotFoundError
from core.prepared import insert_row, prepare_query
from core.types import Row

ModelT = TypeVar("ModelT", bound=Model)
RowT = TypeVar("RowT")


def require_permission(actor: Actor, permission: Permission) -> None:
    if actor.role not in permission.roles:
        raise ForbiddenError(
            f"role={actor.role} is not in roles={sorted(map(str, permission.roles))}"
        )


def restrict_rows(
    rows: QuerySet[ModelT, RowT], is_staff: bool, practice_id: UUID, patient_ids: list[UUID]
) -> QuerySet[ModelT, RowT]:
    if is_staff:
        return rows.filter(practice_id=practice_id)
    return rows.filter(practice_id=practice_id, patient_id__in=patient_ids)


def filter_accessible(
    rows: QuerySet[ModelT, RowT], actor: Actor, permission: Permission
) -> QuerySet[ModelT, RowT]:
    """Restricts a query on a PatientOwnedModel, for lists that span patients. Logs nothing."""
    require_permission(actor, permission)
    return restrict_rows(rows, actor.is_staff, actor.practice_id, list(actor.patient_ids))


def log_single_match(
    matches: list[RowT], actor: Actor, permission: PatientPermission, object_id: UUID
) -> RowT:
    if not matches:
        raise NotFoundError(f"{permission.subject} id={object_id} does not exist")
    row: Any = matches[0]
    patient_id = row["patient_id"] if isinstance(row, dict) else row.patient_id
    log_access(actor, permission, [patient_id], object_id)
    return matches[0]


def get_accessible(
    rows: QuerySet[ModelT, RowT], actor: Actor, permission: PatientPermission, object_id: UUID
) -> RowT:
    """Returns one PatientOwnedModel instance, or one `values()` row that has `patient_id`."""
    matches = list(filter_accessible(rows, actor, permission).filter(id=object_id))
    return log_single_match(matches, actor, permission, object_id)


def prepare_accessible(rows: QuerySet[Any, Any]) -> Callable[[Actor, PatientPermission, UUID], Row]:
    """Returns `get_accessible` for one constant `values()` query, as a prepared statement."""

    @prepare_query
    def fetch_matches(
        object_id: UUID, is_staff: bool, practice_id: UUID, patient_ids: list[UUID]
    ) -> QuerySet[Any, Any]:
        return restrict_rows(rows, is_staff, practice_id, patient_ids).filter(id=object_id)

    def get_row(actor: Actor, permission: PatientPermission, object_id: UUID) -> Row:
        require_permission(actor, permission)
        patient_ids = list(actor.patient_ids)
        matches = fetch_matches(object_id, actor.is_staff, actor.practice_id, patient_ids)
        return log_single_match(matches, actor, permission, object_id)

    return get_row


@prepare_query
def fetch_practice_patient(patient_id: UUID, practice_id: UUID) -> QuerySet[Patient, Any]:
    return Patient.objects.filter(id=patient_id, practice_id=practice_id).values("id")


def authorize_patient(actor: Actor, permission: PatientPermission, patient_id: UUID) -> None:
    """Guards a call that names a patient."""
    require_permission(actor, permission)
    if actor.is_staff:
        is_accessible = bool(fetch_practice_patient(patient_id, actor.practice_id))
    else:
        is_accessible = patient_id in actor.patient_ids
    if not is_accessible:
        raise NotFoundError(f"Patient id={patient_id} does not exist")
    log_access(actor, permission, [patient_id])


def log_access(
    actor: Actor,
    permission: PatientPermission,
    patient_ids: list[UUID],
    object_id: UUID | None = None,
) -> None:
    """Appends to the access log. Only bulk operations call this from outside this module."""
    values = {
        "practice_id": actor.practice_id,
        "actor_id": actor.user_id,
        "actor_role": actor.role,
        "subject": str(permission.subject),
        "action": str(permission.action),
        "object_id": object_id,
        "created_at": timezone.now(),
    }
    if len(patient_ids) == 1:
        insert_row(AccessLogEntry, values | {"patient_id": patient_ids[0]})
    else:
        entries = [AccessLogEntry(**values, patient_id=patient_id) for patient_id in patient_ids]
        AccessLogEntry.objects.bulk_create(entries)
