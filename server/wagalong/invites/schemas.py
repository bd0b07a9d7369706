from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BaseModel, BeforeValidator, Field

from wagalong.fields import normalize_code

InviteCode = Annotated[
    str, Field(max_length=64), BeforeValidator(normalize_code), AfterValidator(str.upper)
]


class InviteCodeInput(BaseModel):
    code: InviteCode


class InviteLink(BaseModel):
    code: str
    url: str


class Inviter(BaseModel):
    dog_id: UUID
    dog_name: str
