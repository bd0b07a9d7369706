"""Turns an upload into upright sRGB JPEGs without metadata."""

from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from wagalong.errors import ErrorCode, InvalidFieldError, UnsupportedMediaTypeError
from wagalong.media.schemas import PhotoSize

MAX_PIXEL_COUNT = 50_000_000
MAX_DIMENSIONS = {PhotoSize.FULL: (1600, 1600), PhotoSize.SMALL: (320, 320)}
JPEG_QUALITY = 85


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
    image.draft(None, MAX_DIMENSIONS[PhotoSize.FULL])
    image = ImageOps.exif_transpose(image)
    if image.mode == "I;16":
        # Image.convert clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 257).convert("L")
    alpha = image.convert("RGBA").getchannel("A") if image.has_transparency_data else None
    # A new image inherits no metadata.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(convert_to_srgb(image), mask=alpha)
    canvas.thumbnail(MAX_DIMENSIONS[PhotoSize.FULL])
    return canvas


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


def encode_jpeg(image: Image.Image, size: PhotoSize) -> bytes:
    variant = image.copy()
    variant.thumbnail(MAX_DIMENSIONS[size])
    output = BytesIO()
    variant.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
