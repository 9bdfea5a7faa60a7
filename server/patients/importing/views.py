from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from core.serializers import validate_input
from patients.importing.serializers import (
    ImportCountsSerializer,
    ImportPreviewSerializer,
    ImportUploadSerializer,
)
from patients.importing.services import import_patients, preview_import


class ImportPreviewView(ActorView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="previewPatientImport",
        request=ImportUploadSerializer,
        responses=ImportPreviewSerializer,
    )
    def post(self, request: Request) -> Response:
        upload = validate_input(ImportUploadSerializer, request.data)
        return Response(preview_import(self.actor, **upload))


class ImportView(ActorView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="importPatients",
        request=ImportUploadSerializer,
        responses=ImportCountsSerializer,
    )
    def post(self, request: Request) -> Response:
        upload = validate_input(ImportUploadSerializer, request.data)
        return Response(import_patients(self.actor, **upload))
