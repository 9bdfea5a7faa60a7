from drf_spectacular.openapi import AutoSchema
from rest_framework.request import Request

from accounts.actors import Actor, authenticate_token
from core.views import PublicView


class BearerAuthSchema(AutoSchema):
    def get_auth(self) -> list[dict[str, list[str]]]:
        return [{"bearerAuth": []}]


class ActorView(PublicView):
    """A view for signed-in callers. Handlers pass `self.actor` to selectors and services."""

    actor: Actor
    schema = BearerAuthSchema()

    def perform_authentication(self, request: Request) -> None:
        header = request.META.get("HTTP_AUTHORIZATION", "")
        self.actor = authenticate_token(header.removeprefix("Bearer "))
