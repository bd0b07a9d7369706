"""Input types that several domains share."""

import unicodedata
from typing import Annotated
from uuid import uuid4

from pydantic import BaseModel, BeforeValidator, Field

# The characters that JavaScript's String.prototype.trim removes, so the app counts alike.
WHITESPACE = (
    " \t\n\v\f\r\u00a0\u1680\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a"
    "\u2028\u2029\u202f\u205f\u3000\ufeff"
)


def reject_nul(value: object) -> object:
    if isinstance(value, str) and "\0" in value:
        raise ValueError("must not contain NUL characters")
    return value


def trim_text(value: object) -> object:
    return reject_nul(value.strip(WHITESPACE)) if isinstance(value, str) else value


def normalize_code(value: object) -> object:
    """Accept a code that is pasted with spaces or hyphens, or typed in full-width digits."""
    if not isinstance(value, str):
        return value
    return reject_nul("".join(unicodedata.normalize("NFKC", value).replace("-", " ").split()))


Trimmed = BeforeValidator(trim_text)

ClientId = Annotated[str, Field(min_length=1, max_length=64), Trimmed]
Latitude = Annotated[float, Field(ge=-90, le=90, strict=True)]
Longitude = Annotated[float, Field(ge=-180, le=180, strict=True)]
MediaUrl = Annotated[str, Field(pattern=r"^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]


class IdempotentInput(BaseModel):
    client_id: ClientId = Field(
        default_factory=lambda: str(uuid4()),
        description="A request that repeats it returns the row that the first one stored.",
    )
