"""Keeps tokens, codes, message text and coordinates out of every logger's output."""

import logging
import traceback

import asyncpg
from sqlalchemy.exc import StatementError


class RedactingFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        remove_query_strings(record)
        remove_database_error_message(record)
        return True


def remove_query_strings(record: logging.LogRecord) -> None:
    """Query strings carry sign-in codes, invite codes and search terms."""
    if record.name.startswith("uvicorn") and isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )


def remove_database_error_message(record: logging.LogRecord) -> None:
    """PostgreSQL quotes row values in its messages, so only the SQLSTATE and stack are kept."""
    error = record.exc_info[1] if record.exc_info else None
    if not isinstance(error, StatementError | asyncpg.PostgresError):
        return
    driver_error = error.orig if isinstance(error, StatementError) else error
    sqlstate = getattr(driver_error, "sqlstate", None)
    stack = "".join(traceback.format_tb(error.__traceback__))
    record.exc_info = None
    record.exc_text = f"{stack}{type(error).__name__}: SQLSTATE {sqlstate}"


def configure_logging() -> None:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    for logger_name in ("root", "uvicorn", "uvicorn.access"):
        for handler in logging.getLogger(logger_name).handlers:
            handler.addFilter(RedactingFilter())
