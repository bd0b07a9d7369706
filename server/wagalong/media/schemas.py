from enum import StrEnum, auto

from pydantic import BaseModel


class PhotoSize(StrEnum):
    FULL = auto()
    SMALL = auto()


class UploadedMedia(BaseModel):
    url: str
    width: int
    height: int
