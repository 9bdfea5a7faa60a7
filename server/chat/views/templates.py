from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from chat.selectors.templates import list_templates
from chat.serializers.templates import (
    ReplyTemplateFieldsSerializer,
    ReplyTemplateListSerializer,
    ReplyTemplateSerializer,
)
from chat.services.templates import create_template, delete_template, update_template
from core.serializers import validate_input


class TemplateListView(ActorView):
    @extend_schema(operation_id="listReplyTemplates", responses=ReplyTemplateListSerializer)
    def get(self, request: Request) -> Response:
        return Response(list_templates(self.actor))

    @extend_schema(
        operation_id="createReplyTemplate",
        request=ReplyTemplateFieldsSerializer,
        responses={201: ReplyTemplateSerializer},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(ReplyTemplateFieldsSerializer, request.data)
        return Response(create_template(self.actor, **data), status=201)


class TemplateView(ActorView):
    @extend_schema(
        operation_id="updateReplyTemplate",
        request=ReplyTemplateFieldsSerializer,
        responses=ReplyTemplateSerializer,
    )
    def put(self, request: Request, template_id: UUID) -> Response:
        data = validate_input(ReplyTemplateFieldsSerializer, request.data)
        return Response(update_template(self.actor, template_id, **data))

    @extend_schema(operation_id="deleteReplyTemplate", responses={204: None})
    def delete(self, request: Request, template_id: UUID) -> Response:
        delete_template(self.actor, template_id)
        return Response(status=204)
