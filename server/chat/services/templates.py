from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet

from accounts import permissions
from accounts.access import filter_accessible
from accounts.actors import Actor
from accounts.locks import lock_practice
from chat.errors import TemplateLimitReachedError
from chat.models import ReplyTemplate
from core.errors import NotFoundError
from core.events import Resource, publish_resource_update
from core.rooms import get_clinical_room
from core.types import Row

MAX_TEMPLATE_COUNT = 100


def filter_templates(actor: Actor) -> QuerySet[ReplyTemplate]:
    return filter_accessible(ReplyTemplate.objects.all(), actor, permissions.USE_INBOX)


def publish_templates_update(actor: Actor) -> None:
    publish_resource_update(Resource.TEMPLATES, [get_clinical_room(actor.practice_id)])


@transaction.atomic
def create_template(actor: Actor, title: str, body: str) -> Row:
    templates = filter_templates(actor)
    # Lock the practice so that concurrent requests cannot exceed MAX_TEMPLATE_COUNT.
    lock_practice(actor.practice_id)
    # An identical template is the result of an earlier attempt whose response was lost.
    template = templates.filter(title=title, body=body).first()
    if template is None:
        if templates.count() >= MAX_TEMPLATE_COUNT:
            raise TemplateLimitReachedError(f"MAX_TEMPLATE_COUNT={MAX_TEMPLATE_COUNT} is reached")
        template = templates.create(practice_id=actor.practice_id, title=title, body=body)
    publish_templates_update(actor)
    return {"id": template.id, "title": title, "body": body}


def update_template(actor: Actor, template_id: UUID, title: str, body: str) -> Row:
    if not filter_templates(actor).filter(id=template_id).update(title=title, body=body):
        raise NotFoundError(f"ReplyTemplate id={template_id} does not exist")
    publish_templates_update(actor)
    return {"id": template_id, "title": title, "body": body}


def delete_template(actor: Actor, template_id: UUID) -> None:
    deleted_count, _ = filter_templates(actor).filter(id=template_id).delete()
    if not deleted_count:
        raise NotFoundError(f"ReplyTemplate id={template_id} does not exist")
    publish_templates_update(actor)
