"""Importing this package registers every table in Base.metadata."""

from wagalong.models import (
    auth,
    block,
    chat,
    deck,
    dog,
    feedback,
    invite,
    media,
    pack,
    post,
    user,
    wag,
)

__all__ = [
    "auth",
    "block",
    "chat",
    "deck",
    "dog",
    "feedback",
    "invite",
    "media",
    "pack",
    "post",
    "user",
    "wag",
]
