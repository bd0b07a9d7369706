from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

from wagalong.media.schemas import PhotoSize


def get_file_path(media_directory: Path, media_id: UUID, size: PhotoSize) -> Path:
    return media_directory / media_id.hex[:2] / f"{media_id}-{size}.jpg"


def write_files(media_directory: Path, media_id: UUID, variants: dict[PhotoSize, bytes]) -> None:
    for size, content in variants.items():
        path = get_file_path(media_directory, media_id, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)


def delete_files(media_directory: Path, media_ids: Iterable[UUID]) -> None:
    for media_id in media_ids:
        for size in PhotoSize:
            get_file_path(media_directory, media_id, size).unlink(missing_ok=True)
