from io import BytesIO

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(size=(64, 48), color="orange"):
    return encode_image(Image.new("RGB", size, color))


def list_stored_files(settings):
    return list(settings.media_directory.rglob("*.jpg"))
