"""The access rule. Every use of patient data passes through here, which also logs it.

A role that lacks the permission gets 403. Another practice's or another patient's id gets the
same 404 as an unknown id.
"""

from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet

from accounts.actors import Actor
from accounts.models import Patient
from accounts.permissions import PatientPermission, Permission
from audit.models import AccessLogEntry
from core.errors import ForbiddenError, NotFoundError

ModelT = TypeVar("ModelT", bound=Model)
RowT = TypeVar("RowT")


def require_permission(actor: Actor, permission: Permission) -> None:
    if actor.role not in permission.roles:
        raise ForbiddenError(
            f"role={actor.role} is not in roles={sorted(map(str, permission.roles))}"
        )


def filter_accessible(
    rows: QuerySet[ModelT, RowT], actor: Actor, permission: Permission
) -> QuerySet[ModelT, RowT]:
    """Restricts a query on a PatientOwnedModel, for lists that span patients. Logs nothing."""
    require_permission(actor, permission)
    if actor.is_staff:
        return rows.filter(practice_id=actor.practice_id)
    return rows.filter(practice_id=actor.practice_id, patient_id__in=actor.patient_ids)


def get_accessible(
    rows: QuerySet[ModelT, RowT], actor: Actor, permission: PatientPermission, object_id: UUID
) -> RowT:
    """Returns one PatientOwnedModel instance, or one `values()` row that has `patient_id`."""
    matches: list[Any] = list(filter_accessible(rows, actor, permission).filter(id=object_id))
    if not matches:
        raise NotFoundError(f"{rows.model.__name__} id={object_id} does not exist")
    row = matches[0]
    patient_id = row["patient_id"] if isinstance(row, dict) else row.patient_id
    log_access(actor, permission, [patient_id], object_id)
    return row  # type: ignore[no-any-return]


def authorize_patient(actor: Actor, permission: PatientPermission, patient_id: UUID) -> None:
    """Guards a call that names a patient."""
    require_permission(actor, permission)
    if actor.is_staff:
        is_accessible = Patient.objects.filter(
            id=patient_id, practice_id=actor.practice_id
        ).exists()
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
    AccessLogEntry.objects.bulk_create(
        AccessLogEntry(
            practice_id=actor.practice_id,
            patient_id=patient_id,
            actor_id=actor.user_id,
            actor_role=actor.role,
            subject=permission.subject,
            action=permission.action,
            object_id=object_id,
        )
        for patient_id in patient_ids
    )
