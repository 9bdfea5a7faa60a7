from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from chat.selectors.threads import get_thread, list_messages, list_threads
from chat.serializers.messages import MessagePageSerializer
from chat.serializers.threads import ReadThreadSerializer, ThreadPageSerializer, ThreadSerializer
from chat.services.threads import mark_thread_read
from core.pagination import PageQuerySerializer
from core.serializers import validate_input


class ThreadListView(ActorView):
    @extend_schema(
        operation_id="listThreads", parameters=[PageQuerySerializer], responses=ThreadPageSerializer
    )
    def get(self, request: Request, patient_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(list_threads(self.actor, patient_id, **query))


class ThreadView(ActorView):
    @extend_schema(operation_id="getThread", responses=ThreadSerializer)
    def get(self, request: Request, thread_id: UUID) -> Response:
        return Response(get_thread(self.actor, thread_id))


class MessageListView(ActorView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[PageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: Request, thread_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(list_messages(self.actor, thread_id, **query))


class ReadThreadView(ActorView):
    @extend_schema(
        operation_id="markThreadRead", request=ReadThreadSerializer, responses=ThreadSerializer
    )
    def post(self, request: Request, thread_id: UUID) -> Response:
        data = validate_input(ReadThreadSerializer, request.data)
        return Response(mark_thread_read(self.actor, thread_id, **data))
