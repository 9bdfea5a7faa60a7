from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.selectors import list_devices
from accounts.serializers.sessions import (
    CredentialsSerializer,
    DevicePageSerializer,
    EnrolmentSerializer,
    LoginSerializer,
    RefreshSerializer,
    TokenPairSerializer,
)
from accounts.services.sessions import refresh_session, revoke_session, sign_out_device
from accounts.services.sign_in import sign_in, start_enrolment
from accounts.views.base import ActorView
from core.pagination import PageQuerySerializer
from core.serializers import validate_input
from core.source_address import get_source_address
from core.views import PublicView


class LoginView(PublicView):
    @extend_schema(operation_id="login", request=LoginSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_input(LoginSerializer, request.data)
        return Response(sign_in(source_address=get_source_address(request), **fields))


class EnrolmentView(PublicView):
    @extend_schema(
        operation_id="startEnrolment", request=CredentialsSerializer, responses=EnrolmentSerializer
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(CredentialsSerializer, request.data)
        return Response(start_enrolment(source_address=get_source_address(request), **fields))


class RefreshView(PublicView):
    @extend_schema(operation_id="refresh", request=RefreshSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        return Response(refresh_session(validate_input(RefreshSerializer, request.data)["refresh"]))


class LogoutView(ActorView):
    @extend_schema(operation_id="logout", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_session(self.actor.session_id)
        return Response(status=204)


class DeviceListView(ActorView):
    @extend_schema(
        operation_id="listDevices", parameters=[PageQuerySerializer], responses=DevicePageSerializer
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(list_devices(self.actor, **query))


class DeviceView(ActorView):
    @extend_schema(operation_id="signOutDevice", responses={204: None})
    def delete(self, request: Request, session_id: UUID) -> Response:
        sign_out_device(self.actor, session_id)
        return Response(status=204)
