"""Validation and re-encoding of uploaded images, which arrive as base64 in a JSON body."""

import base64
from dataclasses import dataclass
from functools import wraps
from io import BytesIO
from threading import BoundedSemaphore
from typing import Any

import gevent
from flask import request
from marshmallow import ValidationError, fields
from PIL import Image, ImageOps

from montsaya.api import View
from montsaya.errors import ApiError

MAX_IMAGE_BYTES = 10 * 1024 * 1024
# Base64 adds a third; the rest leaves room for the body's other fields.
MAX_IMAGE_BODY_BYTES = 14 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
MAX_IMAGE_EDGE_PX = 1280
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 82

# A decoded 50-megapixel image takes 200 MB, so a process decodes only two images at a time.
decoding_semaphore = BoundedSemaphore(2)


@dataclass(frozen=True)
class EncodedImage:
    data: bytes
    media_type: str
    width: int
    height: int


class Base64(fields.String):
    """A base64 string that loads as bytes."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        try:
            return base64.b64decode(super()._deserialize(value, attr, data), validate=True)
        except ValueError as error:
            raise ValidationError("Not valid base64.") from error


def allow_image_body(view: View) -> View:
    """Raise the body limit to fit one image. Goes between the guard and `arguments`."""

    @wraps(view)
    def upload_view(*args: Any, **kwargs: Any) -> Any:
        request.max_content_length = MAX_IMAGE_BODY_BYTES
        return view(*args, **kwargs)

    return upload_view


def process_image(data: bytes, max_edge_px: int) -> EncodedImage:
    """Return `data` as an upright JPEG without metadata, at most `max_edge_px` on each edge.

    Raises ApiError: 413 `image_too_large` past a limit, 422 `invalid_image` for other content.
    """
    if len(data) > MAX_IMAGE_BYTES:
        raise ApiError(413, "image_too_large", f"The image exceeds {MAX_IMAGE_BYTES} bytes.")
    # Pillow never yields to gevent, so it runs in a native thread while the worker serves others.
    with decoding_semaphore:
        result: EncodedImage | ApiError = gevent.get_hub().threadpool.apply(
            convert_to_jpeg, (data, max_edge_px)
        )
    if isinstance(result, ApiError):
        raise result
    return result


def convert_to_jpeg(data: bytes, max_edge_px: int) -> EncodedImage | ApiError:
    """Return an ApiError, because gevent prints the traceback of anything raised in its pool."""
    too_large_error = ApiError(413, "image_too_large", f"More than {MAX_PIXEL_COUNT} pixels.")
    try:
        with Image.open(BytesIO(data), formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                return too_large_error
            source.thumbnail((max_edge_px, max_edge_px))
            upright_image = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError:
        return too_large_error
    except (OSError, SyntaxError, ValueError):
        return ApiError(422, "invalid_image", "The data is not a complete JPEG, PNG or WebP image.")

    # A new canvas carries no EXIF, and turns transparent pixels white instead of black.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return EncodedImage(output.getvalue(), "image/jpeg", canvas.width, canvas.height)
