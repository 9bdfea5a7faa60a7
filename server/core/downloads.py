"""Responses that the caller saves as a file."""

from typing import IO

from django.http import FileResponse
from drf_spectacular.types import OpenApiTypes

PDF_RESPONSES = {(200, "application/pdf"): OpenApiTypes.BINARY}


def build_download(file: IO[bytes], file_name: str, mime_type: str | None = None) -> FileResponse:
    """`mime_type` defaults to that of the extension of `file_name`."""
    return FileResponse(
        file,
        as_attachment=True,
        filename=file_name,
        content_type=mime_type,
        headers={"Content-Security-Policy": "default-src 'none'; sandbox"},
    )
