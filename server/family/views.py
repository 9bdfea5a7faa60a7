from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from core.serializers import validate_input
from family.selectors import get_family_access
from family.serializers import FamilyAccessSerializer, NewProxyGrantSerializer
from family.services import grant_access, revoke_access


class FamilyAccessView(ActorView):
    @extend_schema(operation_id="getFamilyAccess", responses=FamilyAccessSerializer)
    def get(self, request: Request, patient_id: UUID) -> Response:
        return Response(get_family_access(self.actor, patient_id))

    @extend_schema(
        operation_id="grantAccess", request=NewProxyGrantSerializer, responses={204: None}
    )
    def post(self, request: Request, patient_id: UUID) -> Response:
        grant_access(
            self.actor, patient_id, **validate_input(NewProxyGrantSerializer, request.data)
        )
        return Response(status=204)


class ProxyGrantView(ActorView):
    @extend_schema(operation_id="revokeAccess", responses={204: None})
    def delete(self, request: Request, grant_id: UUID) -> Response:
        revoke_access(self.actor, grant_id)
        return Response(status=204)
