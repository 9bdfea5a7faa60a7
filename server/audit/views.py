from io import BytesIO
from uuid import UUID

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from audit import serializers
from audit.export import export_log_entries
from audit.selectors import list_access_days, list_log_entries
from core.downloads import build_download
from core.pagination import PageQuerySerializer
from core.serializers import validate_input


class PatientAccessLogView(ActorView):
    @extend_schema(
        operation_id="listAccessDays",
        parameters=[PageQuerySerializer],
        responses=serializers.AccessDayPageSerializer,
    )
    def get(self, request: Request, patient_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        return Response(list_access_days(self.actor, patient_id, **query))


class AccessLogView(ActorView):
    @extend_schema(
        operation_id="listAccessLog",
        parameters=[serializers.AccessLogQuerySerializer],
        responses=serializers.AccessLogPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_input(serializers.AccessLogQuerySerializer, request.query_params)
        return Response(list_log_entries(self.actor, **query))


class AccessLogExportView(ActorView):
    @extend_schema(
        operation_id="exportAccessLog",
        parameters=[serializers.AccessLogExportQuerySerializer],
        responses={(200, "text/csv"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request) -> FileResponse:
        query = validate_input(serializers.AccessLogExportQuerySerializer, request.query_params)
        content = BytesIO(export_log_entries(self.actor, **query))
        return build_download(content, "access-log.csv")
