from datetime import date, datetime, time
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import F, Max, Q, QuerySet
from django.db.models.functions import TruncDate

from accounts import permissions
from accounts.access import authorize_patient, filter_accessible
from accounts.actors import Actor
from accounts.models.patient import PATIENT_NAME
from audit.models import AccessLogEntry, Action
from core.pagination import paginate_rows
from core.types import Row

NEWEST_FIRST = ["-created_at", "-id"]


def aggregate_subjects(action: Action) -> ArrayAgg:
    return ArrayAgg("subject", filter=Q(action=action), distinct=True, default=[])


def list_access_days(actor: Actor, patient_id: UUID, cursor: str | None = None) -> Row:
    """Returns one row for each other person and day, because every request logs an entry."""
    authorize_patient(actor, permissions.READ_OWN_ACCESS_LOG, patient_id)
    rows = (
        AccessLogEntry.objects.filter(patient_id=patient_id)
        .exclude(actor_id=actor.user_id)
        .exclude(actor__patient=patient_id)
        .values(
            "actor_id",
            "actor_role",
            actor_name=F("actor__display_name"),
            date=TruncDate("created_at", tzinfo=actor.zone),
        )
        .annotate(
            last_access_at=Max("created_at"),
            opened=aggregate_subjects(Action.OPENED),
            changed=aggregate_subjects(Action.CHANGED),
        )
    )
    return paginate_rows(rows, ["-last_access_at", "actor_id"], cursor)


def filter_log_entries(
    actor: Actor,
    *,
    from_date: date | None = None,
    to_date: date | None = None,
    **exact_filters: object,
) -> QuerySet[AccessLogEntry, Any]:
    """Both dates are inclusive, in the practice's timezone."""
    entries = filter_accessible(
        AccessLogEntry.objects.filter(**exact_filters), actor, permissions.READ_ACCESS_LOG
    )
    zone = actor.zone
    if from_date:
        entries = entries.filter(created_at__gte=datetime.combine(from_date, time.min, zone))
    if to_date:
        entries = entries.filter(created_at__lte=datetime.combine(to_date, time.max, zone))
    return entries.values(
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


def list_log_entries(actor: Actor, cursor: str | None = None, **filters: Any) -> Row:
    return paginate_rows(filter_log_entries(actor, **filters), NEWEST_FIRST, cursor)
