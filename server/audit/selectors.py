from datetime import date, datetime, time
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import DateField, F, Func, Max, Q, QuerySet, Subquery
from django.db.models.functions import Cast

from accounts import permissions
from accounts.access import authorize_patient, filter_accessible, require_permission
from accounts.actors import Actor
from accounts.models import Patient
from accounts.models.patient import PATIENT_NAME
from audit.models import AccessLogEntry, Action
from core.pagination import paginate_rows, prepare_pages
from core.types import Row

NEWEST_FIRST = ["-created_at", "-id"]
ENTRY_ROWS: QuerySet[AccessLogEntry, Any] = AccessLogEntry.objects.values(
    "id",
    "created_at",
    "actor_id",
    "actor_role",
    "subject",
    "action",
    "object_id",
    "patient_id",
    actor_name=F("actor__display_name"),
    patient_name=PATIENT_NAME,
    patient_birth_date=F("patient__birth_date"),
)


def aggregate_subjects(action: Action) -> ArrayAgg:
    return ArrayAgg("subject", filter=Q(action=action), distinct=True, default=[])


@prepare_pages(["-last_access_at", "actor_id"])
def fetch_access_day_page(patient_id: UUID, reader_id: UUID) -> QuerySet[AccessLogEntry, Any]:
    patient = Patient.objects.filter(id=patient_id)
    zone_name = Subquery(patient.values("practice__timezone"))
    local_date = Cast(Func(zone_name, "created_at", function="TIMEZONE"), DateField())
    return (
        AccessLogEntry.objects.filter(patient_id=patient_id)
        .exclude(actor_id=reader_id)
        .exclude(actor_id__in=patient.exclude(user=None).values("user_id"))
        .values("actor_id", "actor_role", actor_name=F("actor__display_name"), date=local_date)
        .annotate(
            last_access_at=Max("created_at"),
            opened=aggregate_subjects(Action.OPENED),
            changed=aggregate_subjects(Action.CHANGED),
        )
    )


def list_access_days(actor: Actor, patient_id: UUID, cursor: str | None = None) -> Row:
    """Returns one row for each other person and day, because every request logs an entry."""
    authorize_patient(actor, permissions.READ_OWN_ACCESS_LOG, patient_id)
    return fetch_access_day_page(cursor, patient_id, actor.user_id)


def filter_log_entries(
    actor: Actor,
    *,
    from_date: date | None = None,
    to_date: date | None = None,
    **exact_filters: object,
) -> QuerySet[AccessLogEntry, Any]:
    """Both dates are inclusive, in the practice's timezone."""
    entries = filter_accessible(
        ENTRY_ROWS.filter(**exact_filters), actor, permissions.READ_ACCESS_LOG
    )
    zone = actor.zone
    if from_date:
        entries = entries.filter(created_at__gte=datetime.combine(from_date, time.min, zone))
    if to_date:
        entries = entries.filter(created_at__lte=datetime.combine(to_date, time.max, zone))
    return entries


@prepare_pages(NEWEST_FIRST)
def fetch_entry_page(practice_id: UUID) -> QuerySet[AccessLogEntry, Any]:
    return ENTRY_ROWS.filter(practice_id=practice_id)


def list_log_entries(actor: Actor, cursor: str | None = None, **filters: Any) -> Row:
    if filters:
        return paginate_rows(filter_log_entries(actor, **filters), NEWEST_FIRST, cursor)
    require_permission(actor, permissions.READ_ACCESS_LOG)
    return fetch_entry_page(cursor, actor.practice_id)
