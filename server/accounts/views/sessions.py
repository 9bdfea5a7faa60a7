from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.serializers.sessions import LoginSerializer, RefreshSerializer, TokenPairSerializer
from accounts.services.sessions import refresh_session, revoke_session
from accounts.services.sign_in import sign_in
from accounts.views.base import ActorView
from core.serializers import validate_input
from core.views import PublicView


class LoginView(PublicView):
    @extend_schema(operation_id="login", request=LoginSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        return Response(sign_in(**validate_input(LoginSerializer, request.data)))


class RefreshView(PublicView):
    @extend_schema(operation_id="refresh", request=RefreshSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        return Response(refresh_session(validate_input(RefreshSerializer, request.data)["refresh"]))


class LogoutView(ActorView):
    @extend_schema(operation_id="logout", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_session(self.actor.session_id)
        return Response(status=204)
