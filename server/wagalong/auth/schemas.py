from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, EmailStr, Field

from wagalong.fields import Trimmed, normalize_code, reject_nul

SIGN_IN_CODE_LENGTH = 8


Email = Annotated[EmailStr, Trimmed, AfterValidator(str.lower)]
EnteredPassword = Annotated[str, Field(min_length=1, max_length=128), BeforeValidator(reject_nul)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128), BeforeValidator(reject_nul)]
EnteredCode = Annotated[
    str,
    Field(min_length=SIGN_IN_CODE_LENGTH, max_length=SIGN_IN_CODE_LENGTH, pattern=r"^[0-9]+$"),
    BeforeValidator(normalize_code),
]


class SignUpInput(BaseModel):
    email: Email
    password: NewPassword


class SignInInput(BaseModel):
    email: Email
    password: EnteredPassword


class MagicLinkInput(BaseModel):
    email: Email


class SignInCodeInput(BaseModel):
    email: Email
    code: EnteredCode


class PasswordInput(BaseModel):
    new_password: NewPassword
    current_password: EnteredPassword | None = Field(
        default=None, description="Not needed within 15 minutes of a mail sign-in."
    )


class SessionToken(BaseModel):
    token: str


class MailSessionToken(SessionToken):
    was_account_reset: bool = Field(
        description="This first mail sign-in revoked the account's password and other sessions."
    )
