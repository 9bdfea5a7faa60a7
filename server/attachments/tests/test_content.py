import struct
import zlib
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms, ImageOps, PngImagePlugin

from attachments import images
from attachments.content import prepare_file, sanitize_file_name
from attachments.errors import FileDamagedError, ImageTooLargeError
from attachments.models import MAX_FILE_NAME_LENGTH, MimeType
from attachments.tests.factories import PDF_CONTENT, encode_test_image
from core.errors import ApiError, UnsupportedMediaTypeError

GRADIENT = Image.linear_gradient("L").convert("RGB")


def open_stored_image(content):
    return Image.open(BytesIO(prepare_file(content).content))


def build_png_header(width, height):
    """Returns a PNG that declares its size and holds no pixels, so it cannot be decoded."""

    def build_chunk(body):
        return struct.pack(">I", len(body) - 4) + body + struct.pack(">I", zlib.crc32(body))

    header = b"IHDR" + struct.pack(">IIBBBBB", width, height, 8, 2, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + build_chunk(header) + build_chunk(b"IDAT")


def test_mpo_is_stored_as_a_single_jpeg():
    content = encode_test_image(GRADIENT, "MPO", save_all=True, append_images=[GRADIENT])
    assert Image.open(BytesIO(content)).format == "MPO"

    assert open_stored_image(content).format == "JPEG"


@pytest.mark.parametrize("orientation", range(1, 9))
def test_image_is_stored_upright(orientation):
    source = Image.frombytes("L", (3, 2), bytes([0, 50, 100, 150, 200, 250]))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_test_image(source, "PNG", exif=exif)
    expected = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    prepared = prepare_file(content)

    assert Image.open(BytesIO(prepared.content)).tobytes() == expected.tobytes()
    assert (prepared.width, prepared.height) == expected.size


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_metadata_is_removed(image_format):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    text = PngImagePlugin.PngInfo()
    text.add_text("Author", "private")
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    metadata = {"exif": exif, "comment": "private", "xmp": b"private", "pnginfo": text}
    content = encode_test_image(None, image_format, icc_profile=profile, **metadata)

    prepared = prepare_file(content + b"private")

    assert b"private" not in prepared.content + prepared.thumbnail
    assert "icc_profile" not in Image.open(BytesIO(prepared.content)).info


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@pytest.mark.parametrize(
    "metadata", [{"exif": b"Exif\0\0broken"}, {"exif": b"Exif\0\0II*\0"}, {"icc_profile": b"x"}]
)
def test_malformed_metadata_is_ignored(metadata, image_format):
    assert open_stored_image(encode_test_image(None, image_format, **metadata)).size == (40, 20)


@pytest.mark.parametrize(
    ("source", "image_format", "expected"),
    [
        (Image.new("I;16", (8, 8), 32896), "PNG", (128, 128, 128)),
        (Image.new("RGB", (8, 8), "blue").convert("P"), "PNG", (0, 0, 255)),
        (Image.new("1", (8, 8), 1), "PNG", (255, 255, 255)),
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("LA", (8, 8), (60, 255)), "PNG", (60, 60, 60)),
        (Image.new("CMYK", (8, 8), (255, 0, 0, 0)), "JPEG", (0, 255, 255)),
        (Image.new("L", (8, 8), 90), "JPEG", (90, 90, 90)),
    ],
    ids=lambda value: getattr(value, "mode", None),
)
def test_each_pixel_format_keeps_its_colour(source, image_format, expected):
    prepared = prepare_file(encode_test_image(source, image_format))

    for content in (prepared.content, prepared.thumbnail):
        pixel = Image.open(BytesIO(content)).convert("RGB").getpixel((4, 4))
        assert pixel == pytest.approx(expected, abs=3)


def test_thumbnail_keeps_the_aspect_ratio():
    prepared = prepare_file(encode_test_image(Image.new("RGB", (1600, 800))))

    assert Image.open(BytesIO(prepared.thumbnail)).size == (640, 320)
    assert (prepared.width, prepared.height) == (1600, 800)


def test_image_above_the_stored_pixel_count_is_scaled_down(monkeypatch):
    monkeypatch.setattr(images, "MAX_STORED_PIXEL_COUNT", 200)

    assert open_stored_image(encode_test_image()).size == (20, 10)


@pytest.mark.parametrize("size", [(7000, 7000), (1, 20_001), (100_000, 100_000)])
def test_dimensions_are_refused_before_decoding(size):
    with pytest.raises(ImageTooLargeError):
        prepare_file(build_png_header(*size))


@pytest.mark.parametrize(
    "content",
    [encode_test_image(GRADIENT), encode_test_image(GRADIENT, "PNG"), PDF_CONTENT],
    ids=["jpeg", "png", "pdf"],
)
def test_truncated_file_is_refused(content):
    with pytest.raises(FileDamagedError):
        prepare_file(content[: len(content) * 3 // 4])


@pytest.mark.parametrize(
    "content",
    [b"", b"\0\0\0\x18ftypheic" + bytes(64), b"<svg/>", encode_test_image(None, "GIF")],
    ids=["empty", "heic", "svg", "gif"],
)
def test_other_types_are_refused(content):
    with pytest.raises(UnsupportedMediaTypeError):
        prepare_file(content)


def test_pdf_with_leading_and_trailing_bytes_is_stored_unchanged():
    content = b"\xef\xbb\xbf\r\n" + PDF_CONTENT + b"<html></html>" + bytes(20_000)

    prepared = prepare_file(content)

    assert (prepared.mime_type, prepared.content) == (MimeType.PDF, content)


@given(st.sampled_from(["JPEG", "PNG"]), st.integers(0, 400), st.binary(min_size=1, max_size=4))
def test_corrupted_image_is_either_stored_or_refused(image_format, offset, replacement):
    content = bytearray(encode_test_image(GRADIENT, image_format))
    content[offset : offset + len(replacement)] = replacement

    try:
        stored = open_stored_image(bytes(content))
    except ApiError:
        return
    assert stored.format == image_format


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Brief dr. Çelik.PDF", "Brief dr. Çelik.pdf"),
        ("scan 01.03.2027", "scan 01.03.2027.pdf"),
        ("foto.jpg", "foto.pdf"),
        ("page.html", "page.html.pdf"),
        ("../../letter\r\n.pdf", "letter.pdf"),
        ("..", "attachment.pdf"),
    ],
)
def test_file_name_gets_the_extension_of_its_content(name, expected):
    assert sanitize_file_name(name, MimeType.PDF) == expected


@given(st.text(max_size=300))
def test_any_file_name_becomes_a_short_printable_name(name):
    sanitized = sanitize_file_name(name, MimeType.PNG)

    assert sanitized.isprintable()
    assert len(sanitized.encode()) <= MAX_FILE_NAME_LENGTH
    assert not {"/", "\\"} & set(sanitized)
