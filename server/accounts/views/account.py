from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.selectors import get_account
from accounts.serializers.account import AccountSerializer, PreferencesSerializer
from accounts.serializers.passwords import PasswordChangeSerializer
from accounts.services.passwords import change_password
from accounts.services.preferences import update_preferences
from accounts.views.base import ActorView
from core.serializers import validate_input


class AccountView(ActorView):
    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(get_account(self.actor))

    @extend_schema(
        operation_id="updatePreferences", request=PreferencesSerializer, responses=AccountSerializer
    )
    def patch(self, request: Request) -> Response:
        update_preferences(self.actor, validate_input(PreferencesSerializer, request.data))
        return Response(get_account(self.actor))


class PasswordView(ActorView):
    @extend_schema(
        operation_id="changePassword", request=PasswordChangeSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        change_password(self.actor, **validate_input(PasswordChangeSerializer, request.data))
        return Response(status=204)
