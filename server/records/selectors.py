from typing import Any
from uuid import UUID

from django.db.models import Count, F, QuerySet
from django.db.models.functions import Lower
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient, prepare_accessible, require_permission
from accounts.actors import Actor
from accounts.models.patient import PATIENT_NAME
from accounts.selectors import fetch_patient_heading
from core.pagination import prepare_pages
from core.prepared import prepare_query, select_totals
from core.types import Row
from records.lab_values import get_range_status
from records.models import (
    CONTENT_FIELDS,
    EntryKind,
    EntryRevision,
    EntryStatus,
    Medication,
    RecordEntry,
)

# The app loads every page. The ordering is immutable, so an edit cannot move a row between pages.
RECORD_PAGE_SIZE = 500
RECORD_ORDERING = ["created_at", "id"]
MEDICATION_FIELDS = ("id", "name", "dose", "repeatable")
ENTRY_FIELDS = ("id", "kind", "is_corrected", "created_at")
STAFF_FIELDS = ("patient_id", "version", "updated_at")
UPDATED_BY_NAME = F("updated_by__display_name")


def select_content(rows: QuerySet[Any], *fields: str, **expressions: Any) -> QuerySet[Any, Any]:
    return rows.values(
        *CONTENT_FIELDS,
        "published_at",
        *fields,
        attachment_file_name=F("attachment__file_name"),
        published_by_name=F("published_by__display_name"),
        **expressions,
    )


def add_range_status(row: Row) -> Row:
    status = get_range_status(row["lab_value"], row["reference_low"], row["reference_high"])
    return row | {"range_status": status}


def filter_published_entries(patient_id: UUID) -> QuerySet[RecordEntry]:
    return RecordEntry.objects.filter(patient_id=patient_id, status=EntryStatus.PUBLISHED)


def filter_active_medications(patient_id: UUID) -> QuerySet[Medication]:
    medications = Medication.objects.filter(patient_id=patient_id, is_active=True)
    return medications.order_by("-repeatable", Lower("name"), "id")


def select_published_entries(patient_id: UUID) -> QuerySet[RecordEntry, Any]:
    return select_content(filter_published_entries(patient_id), *ENTRY_FIELDS)


def select_staff_entries() -> QuerySet[RecordEntry, Any]:
    fields = (*ENTRY_FIELDS, *STAFF_FIELDS, "status", "retraction_reason")
    return select_content(RecordEntry.objects.all(), *fields, updated_by_name=UPDATED_BY_NAME)


def select_staff_medications() -> QuerySet[Medication, Any]:
    rows: QuerySet[Medication, Any] = Medication.objects.values(
        *MEDICATION_FIELDS, *STAFF_FIELDS, "is_active", updated_by_name=UPDATED_BY_NAME
    )
    return rows


def get_staff_entry_row(entry_id: UUID) -> Row:
    """The caller has checked access."""
    return add_range_status(select_staff_entries().get(id=entry_id))


def add_range_statuses(page: Row) -> Row:
    return page | {"results": [add_range_status(row) for row in page["results"]]}


@prepare_query
def fetch_active_medications(patient_id: UUID) -> QuerySet[Medication, Any]:
    rows: QuerySet[Medication, Any] = filter_active_medications(patient_id).values(
        *MEDICATION_FIELDS
    )
    return rows


fetch_published_page = prepare_pages(RECORD_ORDERING, RECORD_PAGE_SIZE)(select_published_entries)


def get_published_record(actor: Actor, patient_id: UUID, cursor: str | None = None) -> Row:
    authorize_patient(actor, permissions.READ_RECORD, patient_id)
    return add_range_statuses(fetch_published_page(cursor, patient_id)) | {
        "medications": fetch_active_medications(patient_id),
        "retrieved_at": timezone.now(),
    }


@prepare_pages(RECORD_ORDERING, RECORD_PAGE_SIZE)
def fetch_staff_page(patient_id: UUID) -> QuerySet[RecordEntry, Any]:
    return select_staff_entries().filter(patient_id=patient_id)


@prepare_query
def fetch_staff_medications(patient_id: UUID) -> QuerySet[Medication, Any]:
    medications = select_staff_medications().filter(patient_id=patient_id)
    return medications.order_by("-is_active", Lower("name"), "id")


def get_staff_record(actor: Actor, patient_id: UUID, cursor: str | None = None) -> Row:
    authorize_patient(actor, permissions.READ_RECORD_AS_STAFF, patient_id)
    [patient] = fetch_patient_heading(patient_id)
    return add_range_statuses(fetch_staff_page(cursor, patient_id)) | {
        "medications": fetch_staff_medications(patient_id),
        "patient_name": patient["name"],
        "patient_birth_date": patient["birth_date"],
    }


get_accessible_entry = prepare_accessible(RecordEntry.objects.values("patient_id"))


@prepare_pages(["-published_at", "-id"])
def fetch_revision_page(entry_id: UUID) -> QuerySet[EntryRevision, Any]:
    return select_content(EntryRevision.objects.filter(entry_id=entry_id), "id")


def list_entry_revisions(actor: Actor, entry_id: UUID, cursor: str | None = None) -> Row:
    get_accessible_entry(actor, permissions.READ_RECORD_AS_STAFF, entry_id)
    return add_range_statuses(fetch_revision_page(cursor, entry_id))


def filter_drafts(practice_id: UUID) -> QuerySet[RecordEntry]:
    return RecordEntry.objects.filter(practice_id=practice_id, status=EntryStatus.DRAFT)


@prepare_pages(RECORD_ORDERING)
def fetch_draft_page(practice_id: UUID) -> QuerySet[RecordEntry, Any]:
    return filter_drafts(practice_id).values(
        "id",
        "patient_id",
        "kind",
        "title",
        "created_at",
        patient_name=PATIENT_NAME,
        updated_by_name=UPDATED_BY_NAME,
    )


@prepare_query
def fetch_draft_count(practice_id: UUID) -> QuerySet[RecordEntry, Any]:
    return select_totals(filter_drafts(practice_id), total_count=Count("id"))


def list_drafts(actor: Actor, cursor: str | None = None) -> Row:
    """Returns the practice's drafts, oldest first."""
    require_permission(actor, permissions.READ_RECORD_AS_STAFF)
    return fetch_draft_page(cursor, actor.practice_id) | fetch_draft_count(actor.practice_id)[0]


@prepare_query
def fetch_brief_entries(patient_id: UUID) -> QuerySet[RecordEntry, Any]:
    return (
        filter_published_entries(patient_id)
        .filter(kind__in=[EntryKind.ALLERGY, EntryKind.EPISODE])
        .order_by("-date", "-created_at")
        .values("id", "kind", "title", "date")
    )


def get_record_brief(patient_id: UUID) -> Row:
    """Returns published allergies and episodes, newest first, and active medications.

    The caller has checked access.
    """
    entries = fetch_brief_entries(patient_id)
    return {
        "allergies": [entry for entry in entries if entry["kind"] == EntryKind.ALLERGY],
        "episodes": [entry for entry in entries if entry["kind"] == EntryKind.EPISODE],
        "medications": fetch_active_medications(patient_id),
    }
