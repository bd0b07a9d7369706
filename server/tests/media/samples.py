"""Generates one picture, with a colour in each quadrant, in the encodings that cameras write."""

import struct

from PIL import ExifTags, Image, ImageCms, TiffTags

from tests.support.images import encode_image

RED, GREEN, BLUE, YELLOW = (200, 40, 40), (40, 160, 60), (40, 60, 200), (240, 200, 40)
# Top left, top right, bottom left, bottom right.
UPRIGHT_COLORS = [RED, GREEN, BLUE, YELLOW]
UPRIGHT_SIZE = (96, 64)

# How the upright picture is stored under each EXIF orientation.
STORED_COLORS = {
    1: [RED, GREEN, BLUE, YELLOW],
    2: [GREEN, RED, YELLOW, BLUE],
    3: [YELLOW, BLUE, GREEN, RED],
    4: [BLUE, YELLOW, RED, GREEN],
    5: [RED, BLUE, GREEN, YELLOW],
    6: [GREEN, YELLOW, RED, BLUE],
    7: [YELLOW, GREEN, BLUE, RED],
    8: [BLUE, RED, YELLOW, GREEN],
}

DISPLAY_P3_PRIMARIES = {
    b"rXYZ": (0.51512, 0.24120, -0.00105),
    b"gXYZ": (0.29198, 0.69225, 0.04189),
    b"bXYZ": (0.15710, 0.06657, 0.78407),
}


def draw_quadrants(colors=UPRIGHT_COLORS, size=UPRIGHT_SIZE):
    image = Image.new("RGB", (2, 2))
    image.putdata(colors)
    return image.resize(size, Image.Resampling.NEAREST)


def encode_with_orientation(orientation, image_format="JPEG"):
    size = UPRIGHT_SIZE if orientation <= 4 else UPRIGHT_SIZE[::-1]
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Camera maker"
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(draw_quadrants(STORED_COLORS[orientation], size), image_format, exif=exif)


def encode_with_mistyped_exif_tag():
    """A sideways JPEG whose XResolution tag holds text instead of a rational."""
    make_entry = struct.pack(">HH", ExifTags.Base.Make, TiffTags.ASCII)
    resolution_entry = struct.pack(">HH", ExifTags.Base.XResolution, TiffTags.ASCII)
    return encode_with_orientation(6).replace(make_entry, resolution_entry, 1)


def encode_with_second_frame(image_format):
    second_frame = Image.new("RGB", UPRIGHT_SIZE, "black")
    return encode_image(draw_quadrants(), image_format, save_all=True, append_images=[second_frame])


def create_display_p3_profile():
    """Display P3 has the transfer curve of sRGB, and other primaries."""
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    for signature, primary in DISPLAY_P3_PRIMARIES.items():
        (tag_offset,) = struct.unpack_from(">I", profile, profile.index(signature) + 4)
        fixed_point_values = [round(value * 65536) for value in primary]
        struct.pack_into(">3i", profile, tag_offset + 8, *fixed_point_values)
    return bytes(profile)
