from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from core.serializers import validate_input
from triage import serializers, services
from triage.selectors.question_sets import get_active_question_set_json, get_publication_status
from triage.selectors.sessions import get_session, list_review_sessions


class QuestionSetView(ActorView):
    @extend_schema(
        operation_id="getTriageQuestionSet", responses=serializers.TriageQuestionSetSerializer
    )
    def get(self, request: Request) -> HttpResponse:
        return HttpResponse(get_active_question_set_json(self.actor), "application/json")


class PublicationView(ActorView):
    @extend_schema(
        operation_id="getTriagePublication", responses=serializers.TriagePublicationStatusSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(get_publication_status(self.actor))

    @extend_schema(
        operation_id="publishTriageSet",
        request=serializers.PublishTriageSetSerializer,
        responses=serializers.TriagePublicationStatusSerializer,
    )
    def put(self, request: Request) -> Response:
        data = validate_input(serializers.PublishTriageSetSerializer, request.data)
        services.publish_question_set(self.actor, data["question_set_id"])
        return Response(get_publication_status(self.actor))


class PatientSessionsView(ActorView):
    @extend_schema(
        operation_id="submitTriageSession",
        request=serializers.TriageSubmissionSerializer,
        responses={201: serializers.SavedTriageSessionSerializer},
    )
    def post(self, request: Request, patient_id: UUID) -> Response:
        submission = validate_input(serializers.TriageSubmissionSerializer, request.data)
        session = services.submit_session(self.actor, patient_id, submission)
        return Response({"id": session.id, "outcome": session.outcome}, status=201)


class ReviewListView(ActorView):
    @extend_schema(
        operation_id="listTriageSessions",
        parameters=[serializers.TriageReviewQuerySerializer],
        responses=serializers.TriageReviewPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.TriageReviewQuerySerializer, request.query_params)
        return Response(list_review_sessions(self.actor, query["status"], query.get("cursor")))


class SessionView(ActorView):
    @extend_schema(operation_id="getTriageSession", responses=serializers.TriageSessionSerializer)
    def get(self, request: Request, session_id: UUID) -> Response:
        return Response(get_session(self.actor, session_id))


class SessionReviewView(ActorView):
    @extend_schema(operation_id="reviewTriageSession", request=None, responses={204: None})
    def post(self, request: Request, session_id: UUID) -> Response:
        services.mark_session_reviewed(self.actor, session_id)
        return Response(status=204)
