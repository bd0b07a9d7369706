from enum import StrEnum, auto
from typing import ClassVar

from pydantic import BaseModel, Field


class ErrorCode(StrEnum):
    ACCOUNT_SUSPENDED = auto()
    ALREADY_IN_PACK = auto()
    CONFLICT = auto()
    CONVERSATION_READ_ONLY = auto()
    DOG_NOT_FOUND = auto()
    DOG_REQUIRED = auto()
    DUPLICATE_REQUEST = auto()
    EMAIL_TAKEN = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_IMAGE = auto()
    INVALID_INPUT = auto()
    INVALID_TOKEN = auto()
    INVALID_UPLOAD = auto()
    INVITE_EXPIRED = auto()
    INVITE_NOT_FOUND = auto()
    INVITE_USED = auto()
    MAIL_UNAVAILABLE = auto()
    NOT_FOUND = auto()
    NOT_WAGGING = auto()
    OWN_INVITE = auto()
    PAYLOAD_TOO_LARGE = auto()
    REAUTHENTICATION_REQUIRED = auto()
    REQUEST_NOT_FOUND = auto()
    REQUEST_NOT_PENDING = auto()
    SERVICE_UNAVAILABLE = auto()
    TOO_MANY_CONVERSATIONS = auto()
    TOO_MANY_HOME_AREA_CHANGES = auto()
    TOO_MANY_MAILS = auto()
    TOO_MANY_MESSAGES = auto()
    TOO_MANY_NOTES = auto()
    TOO_MANY_REQUESTS = auto()
    TOO_MANY_SIGN_INS = auto()
    WRONG_PASSWORD = auto()


class ErrorResponse(BaseModel):
    code: ErrorCode
    detail: str
    fields: list[str] | None = Field(default=None, description="The names of the invalid fields.")


class ApiError(Exception):
    status_code: ClassVar[int] = 400

    def __init__(
        self,
        code: ErrorCode,
        detail: str,
        *,
        fields: list[str] | None = None,
        retry_after_seconds: int | None = None,
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.detail = detail
        self.fields = fields
        self.retry_after_seconds = retry_after_seconds


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class ConflictError(ApiError):
    status_code = 409


class PayloadTooLargeError(ApiError):
    status_code = 413


class UnsupportedMediaTypeError(ApiError):
    status_code = 415


class UnprocessableError(ApiError):
    status_code = 422


class InvalidFieldError(UnprocessableError):
    def __init__(self, field: str, message: str, code: ErrorCode = ErrorCode.INVALID_INPUT) -> None:
        super().__init__(code, f"{field}: {message}", fields=[field])


class TooManyRequestsError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
