from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from core.serializers import validate_input
from notifications.serializers import PushTokenSerializer
from notifications.services import register_push_token, remove_push_token


class PushTokenView(ActorView):
    @extend_schema(
        operation_id="registerPushToken", request=PushTokenSerializer, responses={204: None}
    )
    def put(self, request: Request) -> Response:
        register_push_token(self.actor, **validate_input(PushTokenSerializer, request.data))
        return Response(status=204)

    @extend_schema(operation_id="removePushToken", responses={204: None})
    def delete(self, request: Request) -> Response:
        remove_push_token(self.actor)
        return Response(status=204)
