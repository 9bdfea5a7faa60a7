from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.selectors import get_practice
from accounts.serializers.account import PracticeSerializer
from accounts.serializers.activation import IssuedCodeSerializer
from accounts.views import ActorView
from core.pagination import PageQuerySerializer
from core.serializers import validate_input
from practices import selectors, serializers
from practices.services import staff
from practices.services.practice import update_practice


class StaffListView(ActorView):
    @extend_schema(
        operation_id="listColleagues",
        parameters=[PageQuerySerializer],
        responses=serializers.ColleaguePageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(selectors.list_colleagues(self.actor, **query))

    @extend_schema(
        operation_id="addStaff",
        request=serializers.NewStaffSerializer,
        responses={201: serializers.AddedStaffSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_input(serializers.NewStaffSerializer, request.data)
        return Response(staff.add_staff(self.actor, **fields), status=201)


class StaffAccountListView(ActorView):
    @extend_schema(
        operation_id="listStaffAccounts",
        parameters=[PageQuerySerializer],
        responses=serializers.StaffAccountPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(selectors.list_staff_accounts(self.actor, **query))


class StaffView(ActorView):
    @extend_schema(
        operation_id="updateStaff",
        request=serializers.StaffChangeSerializer,
        responses=serializers.StaffAccountSerializer,
    )
    def patch(self, request: Request, user_id: UUID) -> Response:
        changes = validate_input(serializers.StaffChangeSerializer, request.data)
        return Response(staff.update_staff(self.actor, user_id, changes))


class StaffCodeView(ActorView):
    @extend_schema(
        operation_id="issueStaffCode", request=None, responses={201: IssuedCodeSerializer}
    )
    def post(self, request: Request, user_id: UUID) -> Response:
        return Response(staff.reissue_staff_code(self.actor, user_id), status=201)


class StaffSecondFactorView(ActorView):
    @extend_schema(operation_id="resetStaffSecondFactor", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        staff.reset_staff_second_factor(self.actor, user_id)
        return Response(status=204)


class PracticeView(ActorView):
    @extend_schema(
        operation_id="updatePractice",
        request=serializers.PracticeChangeSerializer,
        responses=PracticeSerializer,
    )
    def patch(self, request: Request) -> Response:
        changes = validate_input(serializers.PracticeChangeSerializer, request.data)
        update_practice(self.actor, changes)
        return Response(get_practice(self.actor))
