from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from chat.selectors.inbox import list_inbox, search_inbox
from chat.selectors.recipients import get_recipient
from chat.serializers.inbox import (
    ClaimThreadSerializer,
    CloseThreadSerializer,
    ForwardThreadSerializer,
    InboxPageSerializer,
    InboxQuerySerializer,
    InboxSearchSerializer,
    MessageRecipientSerializer,
    StaffThreadPageSerializer,
    StaffThreadSerializer,
)
from chat.services.assignment import claim_thread, forward_thread, unassign_thread
from chat.services.threads import close_thread
from core.serializers import validate_input


class InboxView(ActorView):
    @extend_schema(
        operation_id="listInbox", parameters=[InboxQuerySerializer], responses=InboxPageSerializer
    )
    def get(self, request: Request) -> Response:
        query = validate_input(InboxQuerySerializer, request.query_params)
        return Response(list_inbox(self.actor, query["filter"], query.get("cursor")))


class InboxSearchView(ActorView):
    # POST, because the search can hold medical words, which stay out of URLs.
    @extend_schema(
        operation_id="searchInbox",
        request=InboxSearchSerializer,
        responses=StaffThreadPageSerializer,
    )
    def post(self, request: Request) -> Response:
        data = validate_input(InboxSearchSerializer, request.data)
        return Response(search_inbox(self.actor, **data))


class RecipientView(ActorView):
    @extend_schema(operation_id="getMessageRecipient", responses=MessageRecipientSerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        return Response(get_recipient(self.actor, patient_id))


class ClaimThreadView(ActorView):
    @extend_schema(
        operation_id="claimThread", request=ClaimThreadSerializer, responses=StaffThreadSerializer
    )
    def post(self, request: Request, thread_id: UUID) -> Response:
        data = validate_input(ClaimThreadSerializer, request.data)
        return Response(claim_thread(self.actor, thread_id, **data))


class UnassignThreadView(ActorView):
    @extend_schema(operation_id="unassignThread", request=None, responses=StaffThreadSerializer)
    def post(self, request: Request, thread_id: UUID) -> Response:
        return Response(unassign_thread(self.actor, thread_id))


class ForwardThreadView(ActorView):
    @extend_schema(
        operation_id="forwardThread",
        request=ForwardThreadSerializer,
        responses=StaffThreadSerializer,
    )
    def post(self, request: Request, thread_id: UUID) -> Response:
        data = validate_input(ForwardThreadSerializer, request.data)
        return Response(forward_thread(self.actor, thread_id, **data))


class CloseThreadView(ActorView):
    @extend_schema(
        operation_id="closeThread", request=CloseThreadSerializer, responses=StaffThreadSerializer
    )
    def post(self, request: Request, thread_id: UUID) -> Response:
        data = validate_input(CloseThreadSerializer, request.data)
        return Response(close_thread(self.actor, thread_id, **data))
