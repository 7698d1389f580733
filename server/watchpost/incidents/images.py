import struct
from dataclasses import dataclass
from io import BytesIO

from flask_babel import gettext as _
from PIL import Image, ImageOps

from watchpost.core.errors import RuleError, TooLargeError
from watchpost.core.files import MEGABYTE
from watchpost.core.tasks import run_in_thread

MAX_PHOTO_SIZE = 10 * MEGABYTE
_MAX_MEGAPIXELS = 100
_FORMATS = ("JPEG", "PNG", "WEBP")
_PHOTO_EDGE_PX = 2560
_THUMBNAIL_EDGE_PX = 400
_DECODING_ERRORS = (OSError, SyntaxError, ValueError, struct.error)

# `convert_photo` applies a limit of its own, which Pillow's default would undercut with a warning.
Image.MAX_IMAGE_PIXELS = None


@dataclass(frozen=True)
class ConvertedPhoto:
    content: bytes
    thumbnail_content: bytes


def convert_photo(content: bytes) -> ConvertedPhoto:
    """Encodes an upload as upright JPEGs without metadata. Call this outside a transaction."""
    try:
        # This reads only the header.
        image = Image.open(BytesIO(content), formats=_FORMATS)
    except _DECODING_ERRORS as error:
        raise _create_format_error() from error
    if image.width * image.height > _MAX_MEGAPIXELS * 10**6:
        raise TooLargeError(
            "too_large",
            _("A photo can have at most %(limit)s megapixels.", limit=_MAX_MEGAPIXELS),
            f"width={image.width} and height={image.height} exceed {_MAX_MEGAPIXELS} megapixels",
            field="file",
        )
    photo = run_in_thread(lambda: _try_conversion(image))
    if photo is None:
        raise _create_format_error()
    return photo


def _create_format_error() -> RuleError:
    return RuleError(
        "unsupported_file",
        _("This file is not a JPEG, PNG or WebP photo."),
        f"file cannot be decoded as one of {', '.join(_FORMATS)}",
        field="file",
    )


def _try_conversion(image: Image.Image) -> ConvertedPhoto | None:
    try:
        # Shrinking first lets the JPEG decoder skip most of a large photo.
        image.thumbnail((_PHOTO_EDGE_PX, _PHOTO_EDGE_PX), reducing_gap=1)
        photo = _copy_pixels(ImageOps.exif_transpose(image))
    except _DECODING_ERRORS:
        return None
    thumbnail = photo.copy()
    thumbnail.thumbnail((_THUMBNAIL_EDGE_PX, _THUMBNAIL_EDGE_PX))
    return ConvertedPhoto(_encode_jpeg(photo), _encode_jpeg(thumbnail))


def _copy_pixels(image: Image.Image) -> Image.Image:
    """Returns an RGB image that has no metadata, and is white where `image` is transparent."""
    copy = Image.new("RGB", image.size, "white")
    rgba_image = image.convert("RGBA")
    copy.paste(rgba_image, mask=rgba_image)
    return copy


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=85)
    return buffer.getvalue()
