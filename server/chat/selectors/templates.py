from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from accounts import permissions
from accounts.access import require_permission
from accounts.actors import Actor
from chat.models import ReplyTemplate
from core.prepared import prepare_query
from core.types import Row


@prepare_query
def fetch_templates(practice_id: UUID) -> QuerySet[ReplyTemplate, Any]:
    templates = ReplyTemplate.objects.filter(practice_id=practice_id)
    return templates.order_by("title", "id").values("id", "title", "body")


def list_templates(actor: Actor) -> Row:
    require_permission(actor, permissions.USE_INBOX)
    return {"results": fetch_templates(actor.practice_id)}
