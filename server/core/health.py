"""Probes for load balancers and for the app's connectivity check."""

from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import RedisError
from rest_framework.request import Request
from rest_framework.response import Response

from core.errors import ServiceUnavailableError
from core.redis import get_redis
from core.views import PublicView


class LivenessView(PublicView):
    @extend_schema(operation_id="checkLiveness", responses={200: None})
    def get(self, request: Request) -> Response:
        return Response(status=200)


class ReadinessView(PublicView):
    @extend_schema(operation_id="checkReadiness", responses={200: None})
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        try:
            get_redis().ping()
        except RedisError as error:
            raise ServiceUnavailableError("Redis is unavailable") from error
        return Response(status=200)
