"""The parent's grant for the child, and a week of access log entries."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from accounts.models import ProxyGrant
from audit.models import AccessLogEntry, Action, Subject
from dev.demo.practice import DemoPractice
from family.services import get_expiry_time
from family.terms import get_grant_terms

# Staff persona, patient persona, age in hours, action, subject.
ACCESSES = [
    ("assistant", "patient", 2, Action.OPENED, Subject.THREAD),
    ("assistant", "patient", 2, Action.OPENED, Subject.RECORD),
    ("gp", "senior", 5, Action.OPENED, Subject.RECORD),
    ("gp", "patient", 26, Action.OPENED, Subject.ATTACHMENT),
    ("gp", "patient", 26, Action.CHANGED, Subject.THREAD),
    ("locum", "child", 50, Action.OPENED, Subject.RECORD),
    ("gp", "patient", 98, Action.CHANGED, Subject.RECORD),
    ("colleague", "patient", 146, Action.CHANGED, Subject.APPOINTMENT),
]


def seed_parent_grant(demo: DemoPractice) -> None:
    child = demo.patients["child"]
    terms = get_grant_terms(child.birth_date, timezone.localdate())
    parent = demo.patients["parent"].user
    assert parent is not None
    ProxyGrant.objects.create(
        practice=demo.practice,
        patient=child,
        user=parent,
        relationship=ProxyGrant.Relationship.PARENT,
        granted_by=demo.staff["assistant"],
        created_at=timezone.now() - timedelta(days=200),
        expires_at=get_expiry_time(terms, ZoneInfo(demo.practice.timezone)),
    )


def seed_access_log(demo: DemoPractice) -> None:
    AccessLogEntry.objects.bulk_create(
        AccessLogEntry(
            practice=demo.practice,
            patient=demo.patients[patient_persona],
            actor=demo.staff[staff_persona],
            actor_role=demo.staff[staff_persona].role,
            action=action,
            subject=subject,
            created_at=timezone.now() - timedelta(hours=age_hours),
        )
        for staff_persona, patient_persona, age_hours, action, subject in ACCESSES
    )
