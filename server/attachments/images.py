"""Decodes an uploaded image and encodes it again: upright, in sRGB and without metadata."""

import math
import struct
from contextlib import suppress
from io import BytesIO

from PIL import ExifTags, Image, ImageCms

from attachments.errors import FileDamagedError, ImageTooLargeError

# JPEG admits a 64-megapixel camera, and PNG an A4 page scanned at 600 dpi.
MAX_PIXEL_COUNTS = {"JPEG": 70_000_000, "PNG": 40_000_000}
MAX_SIDE_PIXELS = 20_000
MAX_STORED_PIXEL_COUNT = 16_000_000
THUMBNAIL_SIZE = (640, 640)

# ImageOps.exif_transpose also rewrites the EXIF block, which raises on tags of the wrong type.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def check_dimensions(image: Image.Image, image_format: str) -> None:
    max_pixel_count = MAX_PIXEL_COUNTS[image_format]
    if image.width * image.height > max_pixel_count or max(image.size) > MAX_SIDE_PIXELS:
        raise ImageTooLargeError(
            f"size={image.size} exceeds max_pixel_count={max_pixel_count} "
            f"or MAX_SIDE_PIXELS={MAX_SIDE_PIXELS}"
        )


def get_stored_size(image: Image.Image) -> tuple[int, int]:
    scale = min(1, math.sqrt(MAX_STORED_PIXEL_COUNT / (image.width * image.height)))
    return int(image.width * scale), int(image.height * scale)


def read_transposition(image: Image.Image) -> Image.Transpose | None:
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, ValueError, struct.error):
        # The EXIF block is malformed; the pixels are still usable.
        return None
    return TRANSPOSITIONS_BY_ORIENTATION.get(orientation)


def convert_to_opaque(image: Image.Image) -> Image.Image:
    """Returns an opaque image with 8 bits a channel and no palette."""
    if image.mode == "I;16":
        # A plain conversion clips every value above 255 to white.
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        foreground = image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    if image.mode in ("1", "P"):
        return image.convert("L" if image.mode == "1" else "RGB")
    return image


def convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    """Applies the colour profile before it is discarded, so that skin keeps its colour."""
    if image.mode == "L":
        return image
    if icc_profile:
        with suppress(ImageCms.PyCMSError):
            srgb = ImageCms.createProfile("sRGB")
            converted = ImageCms.profileToProfile(
                image, BytesIO(icc_profile), srgb, outputMode="RGB"
            )
            image = converted or image
    return image.convert("RGB")


def decode_image(content: bytes, image_format: str) -> Image.Image:
    try:
        source = Image.open(BytesIO(content), formats=[image_format])
        check_dimensions(source, image_format)
        stored_size = get_stored_size(source)
        source.draft(None, stored_size)
        source.load()
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error)) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise FileDamagedError(f"format={image_format} cannot be decoded") from error
    image = convert_to_opaque(source).resize(stored_size, Image.Resampling.BICUBIC)
    image = convert_to_srgb(image, source.info.get("icc_profile"))
    transposition = read_transposition(source)
    if transposition is not None:
        image = image.transpose(transposition)
    # Pillow's encoders copy comments and profiles from `info`.
    image.info = {}
    return image


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = BytesIO()
    image.save(output, image_format, quality=88)
    return output.getvalue()


def encode_thumbnail(image: Image.Image) -> bytes:
    thumbnail = image.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return encode_image(thumbnail, "JPEG")
