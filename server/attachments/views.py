from uuid import UUID

from django.core.files.storage import default_storage
from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.views import ActorView
from attachments.models import MimeType
from attachments.selectors import get_attachment
from attachments.serializers import AttachmentSerializer, AttachmentUploadSerializer
from attachments.services import upload_attachment
from core.downloads import build_download
from core.errors import NotFoundError
from core.serializers import validate_input


def build_stored_download(storage_path: str, mime_type: str, file_name: str) -> FileResponse:
    return build_download(default_storage.open(storage_path), file_name, mime_type)


class AttachmentListView(ActorView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadAttachment",
        request=AttachmentUploadSerializer,
        responses={201: AttachmentSerializer},
    )
    def post(self, request: Request) -> Response:
        data = validate_input(AttachmentUploadSerializer, request.data)
        return Response(upload_attachment(self.actor, **data), status=201)


class AttachmentView(ActorView):
    @extend_schema(
        operation_id="downloadAttachment",
        responses={(200, mime_type): OpenApiTypes.BINARY for mime_type in MimeType.values},
    )
    def get(self, request: Request, attachment_id: UUID) -> FileResponse:
        attachment = get_attachment(self.actor, attachment_id)
        return build_stored_download(
            attachment.storage_path, attachment.mime_type, attachment.file_name
        )


class ThumbnailView(ActorView):
    @extend_schema(
        operation_id="downloadThumbnail",
        responses={(200, MimeType.JPEG.value): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, attachment_id: UUID) -> FileResponse:
        attachment = get_attachment(self.actor, attachment_id)
        if not attachment.thumbnail_path:
            raise NotFoundError(f"mime_type={attachment.mime_type} has no thumbnail")
        return build_stored_download(
            attachment.thumbnail_path, MimeType.JPEG.value, "thumbnail.jpg"
        )
