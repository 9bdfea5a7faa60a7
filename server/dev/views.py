"""Endpoints for the preview and the browser tests."""

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from core.serializers import InputSerializer, validate_input
from core.views import PublicView
from dev.demo.activation import issue_newcomer_code
from dev.demo.seeding import create_scratch_practice


class ScratchPracticeSerializer(InputSerializer):
    has_history = serializers.BooleanField(default=False)


class ScratchPracticeView(PublicView):
    def post(self, request: Request) -> Response:
        options = validate_input(ScratchPracticeSerializer, request.data)
        return Response(create_scratch_practice(**options), status=201)


class ActivationCodeView(PublicView):
    def post(self, request: Request) -> Response:
        return Response(issue_newcomer_code(), status=201)
