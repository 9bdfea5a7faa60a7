from uuid import UUID

from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from accounts.locks import lock_patient
from accounts.permissions import PatientPermission
from attachments.models import MimeType
from attachments.services import claim_attachments, release_attachment, set_attachment_visibility
from core.errors import InvalidInputError
from core.events import Resource, publish_resource_update
from core.rooms import get_clinical_room, get_patient_room
from core.types import Row
from notifications.models import NotificationKind
from notifications.services import notify_patient
from records.errors import EntryStatusError
from records.models import (
    CONTENT_FIELDS,
    LAB_FIELDS,
    EntryKind,
    EntryRevision,
    EntryStatus,
    RecordEntry,
)
from records.selectors import get_staff_entry_row
from records.services.versions import is_retry, lock_instance, require_version, save_next_version


def get_write_permission(should_publish: bool) -> PatientPermission:
    return permissions.PUBLISH_RECORD if should_publish else permissions.DRAFT_RECORD


def require_state(entry: RecordEntry, version: int, status: EntryStatus) -> None:
    require_version(entry, version)
    if entry.status != status:
        raise EntryStatusError(f"status={entry.status} is not the required status={status}")


def validate_content(actor: Actor, kind: str, content: Row) -> None:
    errors = {}
    if kind != EntryKind.LAB:
        errors = {name: ["not_allowed"] for name in LAB_FIELDS if content[name]}
    if content["attachment_id"] and kind != EntryKind.LETTER:
        errors["attachment_id"] = ["not_allowed"]
    if content["date"] > actor.get_local_date():
        errors["date"] = ["future"]
    if errors:
        raise InvalidInputError(f"invalid fields for kind={kind}: {errors}", errors)


def claim_letter_file(actor: Actor, patient_id: UUID, attachment_id: UUID) -> None:
    [file] = claim_attachments(actor, patient_id, [attachment_id], is_visible_to_patient=False)
    if file["mime_type"] != MimeType.PDF:
        raise InvalidInputError(
            f"mime_type={file['mime_type']} is not a PDF", {"attachment_id": ["not_pdf"]}
        )


def apply_content(actor: Actor, entry: RecordEntry, content: Row) -> None:
    validate_content(actor, entry.kind, content)
    if content["attachment_id"] != entry.attachment_id:
        if content["attachment_id"]:
            claim_letter_file(actor, entry.patient_id, content["attachment_id"])
        if entry.attachment_id and entry.status == EntryStatus.DRAFT:
            release_attachment(entry.attachment_id)
        elif entry.attachment_id:
            # The revision still refers to the replaced file.
            set_attachment_visibility(entry.attachment_id, is_visible_to_patient=False)
    for name in CONTENT_FIELDS:
        setattr(entry, name, content[name])


def apply_publication(actor: Actor, entry: RecordEntry) -> None:
    entry.status = EntryStatus.PUBLISHED
    entry.published_by_id = actor.user_id
    entry.published_at = timezone.now()
    if entry.attachment_id:
        set_attachment_visibility(entry.attachment_id, is_visible_to_patient=True)
    notify_patient(entry.patient_id, NotificationKind.RECORD_UPDATED, entry.id)


def publish_entry_event(entry: RecordEntry) -> None:
    """The patient's devices do not learn that a draft exists."""
    rooms = [get_clinical_room(entry.practice_id)]
    if entry.status != EntryStatus.DRAFT:
        rooms.append(get_patient_room(entry.patient_id))
    publish_resource_update(Resource.RECORD, rooms, entry.patient_id)
    if entry.kind == EntryKind.ALLERGY and entry.status != EntryStatus.DRAFT:
        # The review of a repeat request shows allergies.
        clinical_rooms = [get_clinical_room(entry.practice_id)]
        publish_resource_update(Resource.REPEATS, clinical_rooms, entry.patient_id)


def save_entry(actor: Actor, entry: RecordEntry) -> Row:
    save_next_version(entry, actor)
    publish_entry_event(entry)
    return get_staff_entry_row(entry.id)


@transaction.atomic
def create_entry(
    actor: Actor,
    patient_id: UUID,
    *,
    client_id: UUID,
    kind: str,
    content: Row,
    should_publish: bool,
) -> Row:
    authorize_patient(actor, get_write_permission(should_publish), patient_id)
    # The lock keeps the look-up by `client_id` from missing a concurrent retry.
    lock_patient(patient_id)
    if existing := RecordEntry.objects.filter(patient_id=patient_id, client_id=client_id).first():
        return get_staff_entry_row(existing.id)
    entry = RecordEntry(
        practice_id=actor.practice_id,
        patient_id=patient_id,
        client_id=client_id,
        kind=kind,
        version=0,
    )
    apply_content(actor, entry, content)
    if should_publish:
        apply_publication(actor, entry)
    return save_entry(actor, entry)


@transaction.atomic
def update_draft(
    actor: Actor, entry_id: UUID, *, version: int, content: Row, should_publish: bool
) -> Row:
    entry = lock_instance(RecordEntry, actor, get_write_permission(should_publish), entry_id)
    next_status = EntryStatus.PUBLISHED if should_publish else EntryStatus.DRAFT
    if is_retry(entry, actor, version, status=next_status, **content):
        return get_staff_entry_row(entry_id)
    require_state(entry, version, EntryStatus.DRAFT)
    apply_content(actor, entry, content)
    if should_publish:
        apply_publication(actor, entry)
    return save_entry(actor, entry)


@transaction.atomic
def discard_draft(actor: Actor, entry_id: UUID, *, version: int) -> None:
    entry = lock_instance(RecordEntry, actor, permissions.DRAFT_RECORD, entry_id)
    require_state(entry, version, EntryStatus.DRAFT)
    if entry.attachment_id:
        release_attachment(entry.attachment_id)
    publish_entry_event(entry)
    entry.delete()


@transaction.atomic
def publish_draft(actor: Actor, entry_id: UUID, *, version: int) -> Row:
    entry = lock_instance(RecordEntry, actor, permissions.PUBLISH_RECORD, entry_id)
    if is_retry(entry, actor, version, status=EntryStatus.PUBLISHED):
        return get_staff_entry_row(entry_id)
    require_state(entry, version, EntryStatus.DRAFT)
    apply_publication(actor, entry)
    return save_entry(actor, entry)


@transaction.atomic
def correct_entry(actor: Actor, entry_id: UUID, *, version: int, content: Row) -> Row:
    entry = lock_instance(RecordEntry, actor, permissions.PUBLISH_RECORD, entry_id)
    if is_retry(entry, actor, version, status=EntryStatus.PUBLISHED, **content):
        return get_staff_entry_row(entry_id)
    require_state(entry, version, EntryStatus.PUBLISHED)
    previous_content = {name: getattr(entry, name) for name in CONTENT_FIELDS}
    if content == previous_content:
        return get_staff_entry_row(entry.id)
    EntryRevision.objects.create(
        entry=entry,
        published_by_id=entry.published_by_id,
        published_at=entry.published_at,
        **previous_content,
    )
    apply_content(actor, entry, content)
    entry.is_corrected = True
    apply_publication(actor, entry)
    return save_entry(actor, entry)


@transaction.atomic
def retract_entry(actor: Actor, entry_id: UUID, *, version: int, reason: str) -> Row:
    entry = lock_instance(RecordEntry, actor, permissions.PUBLISH_RECORD, entry_id)
    if is_retry(entry, actor, version, status=EntryStatus.RETRACTED, retraction_reason=reason):
        return get_staff_entry_row(entry_id)
    require_state(entry, version, EntryStatus.PUBLISHED)
    entry.status = EntryStatus.RETRACTED
    entry.retraction_reason = reason
    if entry.attachment_id:
        set_attachment_visibility(entry.attachment_id, is_visible_to_patient=False)
    return save_entry(actor, entry)
