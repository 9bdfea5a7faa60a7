"""Decides an upload's type from its bytes, and prepares what is stored."""

import unicodedata
from dataclasses import dataclass

from attachments.errors import FileDamagedError
from attachments.images import decode_image, encode_image, encode_thumbnail
from attachments.models import MAX_FILE_NAME_LENGTH, MimeType
from core.errors import UnsupportedMediaTypeError

IMAGE_SIGNATURES = {MimeType.JPEG: b"\xff\xd8\xff", MimeType.PNG: b"\x89PNG\r\n\x1a\n"}
# PDF readers tolerate other bytes before the header and after the end marker.
PDF_HEADER_SEARCH_BYTES = 1024
PDF_END_SEARCH_BYTES = 16 * 1024
EXTENSIONS = {MimeType.JPEG: "jpg", MimeType.PNG: "png", MimeType.PDF: "pdf"}
REPLACED_EXTENSIONS = {"jpg", "jpeg", "jfif", "png", "pdf", "heic", "heif"}
RESERVED_CHARACTERS = '/\\:*?"<>|'


@dataclass(frozen=True)
class PreparedFile:
    mime_type: MimeType
    content: bytes
    thumbnail: bytes | None = None
    width: int | None = None
    height: int | None = None


def prepare_image(content: bytes, mime_type: MimeType) -> PreparedFile:
    image = decode_image(content, mime_type.name)
    return PreparedFile(
        mime_type, encode_image(image, mime_type.name), encode_thumbnail(image), *image.size
    )


def prepare_file(content: bytes) -> PreparedFile:
    for mime_type, signature in IMAGE_SIGNATURES.items():
        if content.startswith(signature):
            return prepare_image(content, mime_type)
    if b"%PDF-" not in content[:PDF_HEADER_SEARCH_BYTES]:
        raise UnsupportedMediaTypeError("content is not JPEG, PNG or PDF")
    if b"%%EOF" not in content.rstrip(b"\0")[-PDF_END_SEARCH_BYTES:]:
        raise FileDamagedError("PDF has no end-of-file marker")
    return PreparedFile(MimeType.PDF, content)


def sanitize_file_name(name: str, mime_type: MimeType) -> str:
    """Returns a name that is valid on any device, with the extension of `mime_type`."""
    printable_name = "".join(
        character if character.isprintable() and character not in RESERVED_CHARACTERS else " "
        for character in unicodedata.normalize("NFC", name)
    )
    stem, _, extension = printable_name.rpartition(".")
    if extension.strip().lower() not in REPLACED_EXTENSIONS:
        stem = printable_name
    suffix = f".{EXTENSIONS[mime_type]}"
    # File systems limit names in bytes.
    encoded_stem = " ".join(stem.split()).encode()[: MAX_FILE_NAME_LENGTH - len(suffix)]
    return (encoded_stem.decode(errors="ignore").strip(" .") or "attachment") + suffix
