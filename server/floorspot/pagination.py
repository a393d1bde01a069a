"""Keyset pagination: a cursor holds the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from typing import Annotated, Generic, TypeVar

from fastapi import Query
from pydantic import Field, TypeAdapter
from pydantic_core import to_json

from floorspot.errors import ValidationFailedError
from floorspot.schemas import Schema

DEFAULT_LIMIT = 50
MAX_LIMIT = 200

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT")

Cursor = Annotated[str | None, Query(max_length=4000)]
Limit = Annotated[int, Query(ge=1, le=MAX_LIMIT)]

# Sort key members that PostgreSQL accepts whatever a client puts in a cursor.
CursorText = Annotated[str, Field(pattern=r"^[^\x00]*$")]
CursorInteger = Annotated[int, Field(ge=-(2**31), lt=2**31)]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def encode_cursor(key: object) -> str:
    return urlsafe_b64encode(to_json(key)).decode()


def decode_cursor(cursor: str, key_adapter: TypeAdapter[KeyT]) -> KeyT:
    try:
        return key_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ValidationFailedError(
            "cursor is not a nextCursor value of this route.", fields={"cursor": "invalid"}
        ) from error


def split_page(
    rows: Sequence[ItemT], limit: int, get_key: Callable[[ItemT], object]
) -> tuple[Sequence[ItemT], str | None]:
    """Return the page and the next cursor, given `rows` selected with `LIMIT limit + 1`."""
    if len(rows) <= limit:
        return rows, None
    return rows[:limit], encode_cursor(get_key(rows[limit - 1]))
