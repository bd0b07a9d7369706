import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from redis import RedisError
from sqlalchemy.exc import DBAPIError, IntegrityError, NoResultFound
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from wagalong.errors import (
    ApiError,
    ConflictError,
    ErrorCode,
    ErrorResponse,
    UnavailableError,
    UnprocessableError,
)

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS = {404: ErrorCode.NOT_FOUND, 413: ErrorCode.PAYLOAD_TOO_LARGE}


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    """Re-raise failures of PostgreSQL, Redis and the file system as an ApiError."""
    try:
        yield
    except (IntegrityError, NoResultFound, StaleDataError) as error:
        logger.warning("Concurrent write conflict", exc_info=True)
        raise ConflictError(ErrorCode.CONFLICT, "A concurrent request changed the data") from error
    except (DBAPIError, PoolTimeoutError, asyncpg.PostgresError, RedisError, OSError) as error:
        logger.exception("Storage operation failed")
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "Storage is unavailable") from error


def build_validation_error(errors: Sequence[ErrorDetails]) -> UnprocessableError:
    """Name each invalid field without echoing its value."""
    messages = {get_field_name(error): error["msg"] for error in errors}
    detail = "; ".join(f"{field}: {message}" for field, message in messages.items())
    return UnprocessableError(ErrorCode.INVALID_INPUT, detail, fields=list(messages))


def get_field_name(error: ErrorDetails) -> str:
    names = [part for part in error["loc"] if isinstance(part, str)]
    return names[-1] if names else "body"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, detail=error.detail, fields=error.fields)
        response = JSONResponse(body.model_dump(exclude_none=True), error.status_code)
        if error.retry_after_seconds is not None:
            response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        return await handle_api_error(request, build_validation_error(error.errors()))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
        body = ErrorResponse(code=code, detail=error.detail)
        return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)
