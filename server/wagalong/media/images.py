"""Turns an upload into upright sRGB JPEGs without metadata."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, ImageCms, UnidentifiedImageError

from wagalong.errors import ErrorCode, InvalidFieldError, UnsupportedMediaTypeError
from wagalong.media.schemas import PhotoSize

MAX_PIXEL_COUNT = 50_000_000
MAX_SIDE_PX = {PhotoSize.FULL: 1600, PhotoSize.SMALL: 320}
JPEG_QUALITY = 85

TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class ProcessedImage:
    width: int
    height: int
    variants: dict[PhotoSize, bytes]


def process_image(content: bytes) -> ProcessedImage:
    try:
        image = decode_image(content)
    except UnidentifiedImageError as error:
        raise UnsupportedMediaTypeError(
            ErrorCode.INVALID_IMAGE, "file: must be a JPEG or PNG image", fields=["file"]
        ) from error
    except Image.DecompressionBombError as error:
        message = f"must have at most {MAX_PIXEL_COUNT} pixels"
        raise InvalidFieldError("file", message, ErrorCode.INVALID_IMAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "is truncated or corrupt"
        raise InvalidFieldError("file", message, ErrorCode.INVALID_IMAGE) from error
    variants = {size: encode_jpeg(image, size) for size in PhotoSize}
    return ProcessedImage(image.width, image.height, variants)


def decode_image(content: bytes) -> Image.Image:
    image: Image.Image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    # A large JPEG is decoded at a fraction of its size.
    image.draft(None, compute_dimensions(image, PhotoSize.FULL))
    image.load()
    image = apply_orientation(image)
    if image.mode == "I;16":
        # Image.convert clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 257).convert("L")
    alpha = image.convert("RGBA").getchannel("A") if image.has_transparency_data else None
    # A new image inherits no metadata.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(convert_to_srgb(image), mask=alpha)
    return reduce_image(canvas, PhotoSize.FULL)


def apply_orientation(image: Image.Image) -> Image.Image:
    """ImageOps.exif_transpose also rewrites the EXIF data, and raises on any malformed tag."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, ValueError, struct.error):
        return image
    method = TRANSPOSE_BY_ORIENTATION.get(orientation)
    return image if method is None else image.transpose(method)


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.mode not in ("RGB", "CMYK", "L"):
        image = image.convert("RGBA").convert("RGB")
    if icc_profile:
        # Like a browser, treat an image with an unusable profile as sRGB.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def compute_dimensions(image: Image.Image, size: PhotoSize) -> tuple[int, int]:
    """Unlike Image.thumbnail, never round the shorter side down to 0."""
    scale = min(1, MAX_SIDE_PX[size] / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def reduce_image(image: Image.Image, size: PhotoSize) -> Image.Image:
    return image.resize(compute_dimensions(image, size), reducing_gap=2)


def encode_jpeg(image: Image.Image, size: PhotoSize) -> bytes:
    output = BytesIO()
    reduce_image(image, size).save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
