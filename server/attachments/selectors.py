from uuid import UUID

from accounts import permissions
from accounts.access import get_accessible
from accounts.actors import Actor
from attachments.models import Attachment
from core.types import Row

ATTACHMENT_FIELDS = ["id", "file_name", "mime_type", "size_bytes", "width", "height"]


def describe_attachment(attachment: Attachment) -> Row:
    return {name: getattr(attachment, name) for name in ATTACHMENT_FIELDS}


def get_attachment(actor: Actor, attachment_id: UUID) -> Attachment:
    attachments = Attachment.objects.all()
    if not actor.is_staff:
        attachments = attachments.filter(is_visible_to_patient=True)
    return get_accessible(attachments, actor, permissions.READ_ATTACHMENTS, attachment_id)
