from operator import itemgetter
from typing import Any
from uuid import UUID

from cachetools import LRUCache
from pydantic import TypeAdapter
from sqlalchemy import Integer, Select, bindparam, cast, func, select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.database import fetch_dicts
from floorspot.errors import NotFoundError
from floorspot.floors.models import FloorRow
from floorspot.pagination import CursorInteger, CursorText, Page, decode_cursor, split_page
from floorspot.resources.located import RESOURCE_COLUMNS, SELECT_LOCATED_RESOURCES
from floorspot.resources.models import ResourceRow
from floorspot.resources.schemas import LocatedResource, Resource
from floorspot.text_search import contains_query

LAYOUT_CACHE_BYTES = 16 * 1024 * 1024

# Every change increments the version in the key, so no worker needs to invalidate an entry.
_layout_cache: LRUCache[tuple[UUID, int], bytes] = LRUCache(LAYOUT_CACHE_BYTES, getsizeof=len)

_SORT_KEY = (col(ResourceRow.search_name), col(ResourceRow.id))
_CURSOR_ADAPTER = TypeAdapter(tuple[CursorInteger, CursorText, UUID])
_RESOURCE_LIST_ADAPTER = TypeAdapter(list[Resource])

_SELECT_LAYOUT_VERSION = select(col(FloorRow.layout_version)).where(
    col(FloorRow.id) == bindparam("floor_id"),
    col(FloorRow.org_id) == bindparam("org_id"),
    col(FloorRow.deleted_at).is_(None),
)
_SELECT_FLOOR_RESOURCES: Select[Any] = (
    select(*RESOURCE_COLUMNS)
    .where(
        col(ResourceRow.floor_id) == bindparam("floor_id"), col(ResourceRow.deleted_at).is_(None)
    )
    .order_by(*_SORT_KEY)
)


async def get_layout_version(session: AsyncSession, org_id: UUID, floor_id: UUID) -> int:
    connection = await session.connection()
    version: int | None = await connection.scalar(
        _SELECT_LAYOUT_VERSION, {"org_id": org_id, "floor_id": floor_id}
    )
    if version is None:
        raise NotFoundError(f"Floor {floor_id} does not exist.")
    return version


async def load_layout_json(session: AsyncSession, floor_id: UUID, layout_version: int) -> bytes:
    """Return the floor's resources as JSON, given the version that the caller has just read."""
    content = _layout_cache.get((floor_id, layout_version))
    if content is None:
        rows = await fetch_dicts(session, _SELECT_FLOOR_RESOURCES, {"floor_id": floor_id})
        content = _RESOURCE_LIST_ADAPTER.dump_json(_RESOURCE_LIST_ADAPTER.validate_python(rows))
        if len(content) <= LAYOUT_CACHE_BYTES:
            _layout_cache[floor_id, layout_version] = content
    return content


async def search_resources_by_name(
    session: AsyncSession, org_id: UUID, query: str, cursor: str | None, limit: int
) -> Page[LocatedResource]:
    """List matches shortest first, so that "Desk 2" precedes "Desk 12"; all by name otherwise."""
    name_length = func.length(col(ResourceRow.search_name)) if query else cast(0, Integer)
    sort_key = (name_length.label("name_length"), *_SORT_KEY)
    statement = SELECT_LOCATED_RESOURCES.add_columns(*sort_key[:2]).where(
        col(ResourceRow.org_id) == org_id,
        col(ResourceRow.deleted_at).is_(None),
        contains_query(col(ResourceRow.search_name), query),
    )
    if cursor:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(cursor, _CURSOR_ADAPTER))
    rows = await fetch_dicts(session, statement.order_by(*sort_key).limit(limit + 1))
    items, next_cursor = split_page(rows, limit, itemgetter("name_length", "search_name", "id"))
    return Page[LocatedResource].model_validate({"items": items, "next_cursor": next_cursor})
