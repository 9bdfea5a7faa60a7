from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from django.core.files.base import ContentFile, File
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from accounts import permissions
from accounts.access import authorize_patient
from accounts.actors import Actor
from attachments.content import PreparedFile, prepare_file, sanitize_file_name
from attachments.errors import AttachmentUnavailableError
from attachments.models import Attachment
from attachments.selectors import describe_attachment
from core.errors import PayloadTooLargeError
from core.limits import MAX_FILE_BYTES
from core.rate_limits import RateLimit, enforce_rate_limit
from core.types import Row

UPLOAD_RATE_LIMIT = RateLimit("upload", max_count=40, window_seconds=10 * 60)
UNUSED_RETENTION = timedelta(days=3)


def store_attachment(attachment: Attachment, prepared: PreparedFile, file_name: str) -> Attachment:
    """Writes the files and saves `attachment`, which has its owner and visibility set."""
    path = f"attachments/{attachment.practice_id}/{attachment.id}"
    attachment.storage_path = default_storage.save(path, ContentFile(prepared.content))
    if prepared.thumbnail:
        thumbnail = ContentFile(prepared.thumbnail)
        attachment.thumbnail_path = default_storage.save(f"{path}-thumbnail", thumbnail)
    attachment.file_name = sanitize_file_name(file_name, prepared.mime_type)
    attachment.mime_type = prepared.mime_type
    attachment.size_bytes = len(prepared.content)
    attachment.width = prepared.width
    attachment.height = prepared.height
    attachment.save(force_insert=True)
    return attachment


def upload_attachment(actor: Actor, patient_id: UUID, file: File, file_name: str = "") -> Row:
    enforce_rate_limit(UPLOAD_RATE_LIMIT, actor.user_id)
    # Not in a transaction, which would stay open while the image is decoded.
    authorize_patient(actor, permissions.UPLOAD_ATTACHMENTS, patient_id)
    if file.size > MAX_FILE_BYTES:
        raise PayloadTooLargeError(
            f"size_bytes={file.size} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}"
        )
    attachment = Attachment(
        practice_id=actor.practice_id,
        patient_id=patient_id,
        uploaded_by_id=actor.user_id,
        is_visible_to_patient=not actor.is_staff,
    )
    store_attachment(attachment, prepare_file(file.read()), file_name or file.name or "")
    return describe_attachment(attachment)


def claim_attachments(
    actor: Actor, patient_id: UUID, attachment_ids: Sequence[UUID], *, is_visible_to_patient: bool
) -> list[Row]:
    """Marks the actor's unused uploads for `patient_id` as in use, and describes them in order.

    Call it inside the transaction that stores the reference, after authorizing the actor.
    """
    if not attachment_ids:
        return []
    uploads = Attachment.objects.filter(
        id__in=attachment_ids, patient_id=patient_id, uploaded_by_id=actor.user_id, is_in_use=False
    )
    uploads_by_id = {upload.id: upload for upload in uploads.select_for_update()}
    if len(uploads_by_id) != len(attachment_ids):
        raise AttachmentUnavailableError(
            f"{len(uploads_by_id)} of {len(attachment_ids)} attachment_ids are unused uploads"
        )
    uploads.update(is_in_use=True, is_visible_to_patient=is_visible_to_patient)
    return [describe_attachment(uploads_by_id[attachment_id]) for attachment_id in attachment_ids]


def set_attachment_visibility(attachment_id: UUID, *, is_visible_to_patient: bool) -> None:
    Attachment.objects.filter(id=attachment_id).update(is_visible_to_patient=is_visible_to_patient)


def release_attachment(attachment_id: UUID) -> None:
    """Hides a file to which nothing refers any more, and leaves it to the periodic deletion."""
    Attachment.objects.filter(id=attachment_id).update(is_in_use=False, is_visible_to_patient=False)


def delete_unused_attachments() -> None:
    expired = Attachment.objects.filter(
        is_in_use=False, created_at__lt=timezone.now() - UNUSED_RETENTION
    )
    for attachment_id in expired.values_list("id", flat=True):
        with transaction.atomic():
            # The lock excludes a concurrent claim_attachments.
            attachment = expired.select_for_update().filter(id=attachment_id).first()
            if attachment is None:
                continue
            paths = [attachment.storage_path, attachment.thumbnail_path]
            attachment.delete()
        for path in filter(None, paths):
            default_storage.delete(path)
