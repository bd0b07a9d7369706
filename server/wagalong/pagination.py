import base64
import hmac
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, Generic, TypeVar
from uuid import UUID

from cryptography.fernet import Fernet, InvalidToken
from pydantic import BaseModel, SecretStr, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import DateTime, Integer, Select, SQLColumnExpression, Uuid, bindparam, tuple_

from wagalong.errors import InvalidFieldError

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")
RowT = TypeVar("RowT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])

TIME_SORT_KEY = TypeAdapter(tuple[datetime, UUID])
FIRST_TIME_KEY = (datetime(9999, 1, 1, tzinfo=UTC), UUID(int=0))

FETCH_LIMIT = bindparam("fetch_limit", type_=Integer())
LAST_TIME = bindparam("last_time", type_=DateTime(timezone=True))
LAST_ID = bindparam("last_id", type_=Uuid())


class Page(BaseModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Paginator:
    """Keyset paging. A cursor is encrypted, because a sort key can identify a dog's home cell."""

    limit: int
    cursor: str | None
    cipher: Fernet

    @property
    def fetch_limit(self) -> int:
        """The extra row shows whether another page follows."""
        return self.limit + 1

    def decode_cursor(self, key_adapter: TypeAdapter[KeyT]) -> KeyT | None:
        if self.cursor is None:
            return None
        try:
            return key_adapter.validate_json(self.cipher.decrypt(self.cursor), strict=True)
        except (InvalidToken, ValueError) as error:
            raise InvalidFieldError("cursor", "is not a next_cursor of this list") from error

    def build_newest_first_parameters(self) -> dict[str, object]:
        """The parameter values of select_newest_first."""
        last_time, last_id = self.decode_cursor(TIME_SORT_KEY) or FIRST_TIME_KEY
        return {"last_time": last_time, "last_id": last_id, "fetch_limit": self.fetch_limit}

    def build_page(
        self,
        rows: Sequence[RowT],
        get_key: Callable[[RowT], object],
        build_item: Callable[[RowT], ItemT],
    ) -> Page[ItemT]:
        page_rows = rows[: self.limit]
        next_cursor = None
        if len(rows) > self.limit:
            next_cursor = self.cipher.encrypt(to_json(get_key(page_rows[-1]))).decode()
        return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)


def select_newest_first(
    statement: SelectT, time_column: SQLColumnExpression[Any], id_column: SQLColumnExpression[UUID]
) -> SelectT:
    """Restrict `statement` to one page of a list whose sort key is (time, id), descending."""
    return (
        statement.where(tuple_(time_column, id_column) < tuple_(LAST_TIME, LAST_ID))
        .order_by(time_column.desc(), id_column.desc())
        .limit(FETCH_LIMIT)
    )


def create_cursor_cipher(secret: SecretStr) -> Fernet:
    key = hmac.digest(secret.get_secret_value().encode(), b"page-cursor", "sha256")
    return Fernet(base64.urlsafe_b64encode(key))
