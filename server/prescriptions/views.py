from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from core.pagination import PageQuerySerializer
from core.serializers import validate_input
from prescriptions import serializers
from prescriptions.selectors.queue import list_repeat_queue
from prescriptions.selectors.requests import list_patient_repeats
from prescriptions.selectors.review import get_repeat_review
from prescriptions.services.requests import submit_request, withdraw_request
from prescriptions.services.review import decide_items, mark_items_ready, update_staff_note


class PatientRepeatsView(ActorView):
    @extend_schema(
        operation_id="listPatientRepeats",
        parameters=[PageQuerySerializer],
        responses=serializers.PatientRepeatsPageSerializer,
    )
    def get(self, request: Request, patient_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(list_patient_repeats(self.actor, patient_id, **query))

    @extend_schema(
        operation_id="submitRepeatRequest",
        request=serializers.RepeatSubmissionSerializer,
        responses={201: serializers.RepeatRequestSerializer},
    )
    def post(self, request: Request, patient_id: UUID) -> Response:
        data = validate_input(serializers.RepeatSubmissionSerializer, request.data)
        return Response(submit_request(self.actor, patient_id, **data), status=201)


class WithdrawalView(ActorView):
    @extend_schema(
        operation_id="withdrawRepeatRequest",
        request=None,
        responses=serializers.RepeatRequestSerializer,
    )
    def post(self, request: Request, request_id: UUID) -> Response:
        return Response(withdraw_request(self.actor, request_id))


class QueueView(ActorView):
    @extend_schema(
        operation_id="listRepeatQueue",
        parameters=[serializers.RepeatQueueQuerySerializer],
        responses=serializers.RepeatQueuePageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.RepeatQueueQuerySerializer, request.query_params)
        return Response(list_repeat_queue(self.actor, **query))


class ReviewView(ActorView):
    @extend_schema(operation_id="getRepeatReview", responses=serializers.RepeatReviewSerializer)
    def get(self, request: Request, request_id: UUID) -> Response:
        return Response(get_repeat_review(self.actor, request_id))


class DecisionsView(ActorView):
    @extend_schema(
        operation_id="decideRepeatItems",
        request=serializers.RepeatDecisionsSerializer,
        responses=serializers.RepeatReviewSerializer,
    )
    def post(self, request: Request, request_id: UUID) -> Response:
        data = validate_input(serializers.RepeatDecisionsSerializer, request.data)
        return Response(decide_items(self.actor, request_id, **data))


class ReadyView(ActorView):
    @extend_schema(
        operation_id="markRepeatItemsReady",
        request=serializers.RepeatReadySerializer,
        responses=serializers.RepeatReviewSerializer,
    )
    def post(self, request: Request, request_id: UUID) -> Response:
        data = validate_input(serializers.RepeatReadySerializer, request.data)
        return Response(mark_items_ready(self.actor, request_id, **data))


class StaffNoteView(ActorView):
    @extend_schema(
        operation_id="updateRepeatStaffNote",
        request=serializers.RepeatStaffNoteSerializer,
        responses=serializers.RepeatReviewSerializer,
    )
    def put(self, request: Request, request_id: UUID) -> Response:
        data = validate_input(serializers.RepeatStaffNoteSerializer, request.data)
        return Response(update_staff_note(self.actor, request_id, **data))
