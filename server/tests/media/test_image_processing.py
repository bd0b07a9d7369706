from io import BytesIO

import pytest
from PIL import ExifTags, Image, PngImagePlugin

from tests.media.samples import (
    RED,
    UPRIGHT_COLORS,
    UPRIGHT_SIZE,
    create_display_p3_profile,
    draw_quadrants,
    encode_with_mistyped_exif_tag,
    encode_with_orientation,
    encode_with_second_frame,
)
from tests.support.images import create_jpeg, encode_image

ADDRESS = "12 Kennel Road"
# JPEG compression changes a sample by up to this much.
COLOR_TOLERANCE = 6

ENCODINGS = {
    "baseline JPEG": encode_image(draw_quadrants()),
    "progressive JPEG": encode_image(draw_quadrants(), progressive=True),
    "CMYK JPEG": encode_image(draw_quadrants().convert("CMYK")),
    "MPO": encode_with_second_frame("MPO"),
    "JPEG with an appended video": encode_image(draw_quadrants()) + b"\0\0\0\x18ftypmp42",
    "JPEG with unreadable EXIF": encode_image(
        draw_quadrants(), exif=b"Exif\0\0not a TIFF header", dpi=(72, 72)
    ),
    "JPEG with truncated EXIF": encode_image(
        draw_quadrants(), exif=b"Exif\0\0MM\0*\0", dpi=(72, 72)
    ),
    "JPEG with a mistyped EXIF tag": encode_with_mistyped_exif_tag(),
    "RGB PNG": encode_image(draw_quadrants(), "PNG"),
    "RGBA PNG": encode_image(draw_quadrants().convert("RGBA"), "PNG"),
    "palette PNG": encode_image(draw_quadrants().quantize(4), "PNG"),
    "animated PNG": encode_with_second_frame("PNG"),
    "PNG with an orientation": encode_with_orientation(6, "PNG"),
    "PNG with unreadable EXIF": encode_image(draw_quadrants(), "PNG", exif=b"not a TIFF header"),
}


@pytest.fixture
def store_photo(biscuit):
    async def upload_and_download(content, size="full"):
        upload = await biscuit.call_api("POST", "/media", files={"file": content})
        response = await biscuit.client.get(upload["url"], params={"size": size})
        return Image.open(BytesIO(response.content))

    return upload_and_download


def read_quadrant_colors(image):
    quadrants = image.resize((2, 2), Image.Resampling.NEAREST)
    return [quadrants.getpixel((x, y)) for y in (0, 1) for x in (0, 1)]


def match_color(color):
    return pytest.approx(color, abs=COLOR_TOLERANCE)


def list_segment_markers(image):
    """APP0 is the JFIF header. EXIF, XMP, IPTC, profiles and comments each have another marker."""
    return [marker for marker, _ in image.applist]


@pytest.mark.parametrize("orientation", range(1, 9))
async def test_orientation_is_applied(store_photo, orientation):
    image = await store_photo(encode_with_orientation(orientation))

    assert image.size == UPRIGHT_SIZE
    assert read_quadrant_colors(image) == [match_color(color) for color in UPRIGHT_COLORS]


async def test_reported_size_is_the_upright_one(biscuit):
    upload = await biscuit.call_api("POST", "/media", files={"file": encode_with_orientation(6)})

    assert (upload["width"], upload["height"]) == UPRIGHT_SIZE


@pytest.mark.parametrize("encoding", ENCODINGS)
async def test_ordinary_encoding_keeps_the_picture(store_photo, encoding):
    image = await store_photo(ENCODINGS[encoding])

    assert read_quadrant_colors(image) == [match_color(color) for color in UPRIGHT_COLORS]


@pytest.mark.parametrize(
    ("mode", "image_format", "sample", "expected"),
    [
        ("L", "JPEG", 100, 100),
        ("L", "PNG", 100, 100),
        ("LA", "PNG", (100, 255), 100),
        ("I;16", "PNG", 100 * 257, 100),
        ("1", "PNG", 1, 255),
    ],
)
async def test_grey_keeps_its_brightness(store_photo, mode, image_format, sample, expected):
    image = await store_photo(encode_image(Image.new(mode, (8, 8), sample), image_format))

    assert image.getpixel((0, 0)) == match_color((expected, expected, expected))


@pytest.mark.parametrize(
    ("source", "options", "expected"),
    [
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), {}, (255, 255, 255)),
        (Image.new("RGBA", (8, 8), (255, 0, 0, 128)), {}, (255, 127, 127)),
        (Image.new("LA", (8, 8), (0, 0)), {}, (255, 255, 255)),
        (Image.new("P", (8, 8), RED), {"transparency": 0}, (255, 255, 255)),
    ],
    ids=["transparent", "translucent", "grey", "palette"],
)
async def test_transparency_is_composited_on_white(store_photo, source, options, expected):
    image = await store_photo(encode_image(source, "PNG", **options))

    assert image.getpixel((0, 0)) == match_color(expected)


@pytest.mark.parametrize(("mode", "image_format"), [("RGB", "JPEG"), ("RGBA", "PNG")])
async def test_display_p3_is_converted_to_srgb(store_photo, mode, image_format):
    source = Image.new(mode, (8, 8), (200, 100, 60))

    image = await store_photo(
        encode_image(source, image_format, icc_profile=create_display_p3_profile())
    )

    assert image.getpixel((0, 0)) == match_color((215, 93, 46))


async def test_unusable_colour_profile_is_ignored(store_photo):
    image = await store_photo(encode_image(Image.new("RGB", (8, 8), RED), icc_profile=b"corrupt"))

    assert image.getpixel((0, 0)) == match_color(RED)


@pytest.mark.parametrize("size", ["full", "small"])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
async def test_all_metadata_is_removed(store_photo, image_format, size):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 32.0, 10.0)}
    png_text = PngImagePlugin.PngInfo()
    png_text.add_text("Comment", ADDRESS)
    content = encode_image(
        draw_quadrants(),
        image_format,
        exif=exif,
        xmp=ADDRESS.encode(),
        comment=ADDRESS,
        pnginfo=png_text,
        icc_profile=create_display_p3_profile(),
    )

    assert list_segment_markers(await store_photo(content, size)) == ["APP0"]


@pytest.mark.parametrize(
    ("source_size", "size", "expected"),
    [
        ((4000, 3000), "full", (1600, 1200)),
        ((1500, 2000), "full", (1200, 1600)),
        ((4000, 1), "full", (1600, 1)),
        ((1600, 1200), "small", (320, 240)),
    ],
)
async def test_large_photo_is_reduced(store_photo, source_size, size, expected):
    assert (await store_photo(create_jpeg(source_size), size)).size == expected


async def test_small_photo_is_not_enlarged(store_photo):
    assert (await store_photo(create_jpeg((1, 1)))).size == (1, 1)
