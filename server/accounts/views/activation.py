from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.serializers.activation import (
    ActivationPasswordSerializer,
    ActivationSerializer,
    PendingAccountSerializer,
)
from accounts.services.activation import check_activation, complete_activation
from core.serializers import validate_input
from core.source_address import get_source_address
from core.views import PublicView


class ActivationView(PublicView):
    @extend_schema(
        operation_id="activate", request=ActivationSerializer, responses=PendingAccountSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(ActivationSerializer, request.data)
        return Response(check_activation(source_address=get_source_address(request), **fields))


class ActivationPasswordView(PublicView):
    @extend_schema(
        operation_id="completeActivation",
        request=ActivationPasswordSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(ActivationPasswordSerializer, request.data)
        complete_activation(source_address=get_source_address(request), **fields)
        return Response(status=204)
