from operator import itemgetter
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.database import fetch_dicts
from floorspot.errors import NotFoundError
from floorspot.organisations.models import MembershipRow
from floorspot.organisations.schemas import AdminMember, AdminMemberPage
from floorspot.pagination import CursorText, decode_cursor, split_page
from floorspot.text_search import contains_query

_SORT_KEY = (col(MembershipRow.sort_name), col(MembershipRow.id))
_CURSOR_ADAPTER = TypeAdapter(tuple[CursorText, UUID])
_FOLDED_EMAIL = func.replace(MembershipRow.email, "'", "")
_SEARCHABLE_TEXT = col(MembershipRow.search_text) + " " + _FOLDED_EMAIL

_SELECT_MEMBERS: Select[Any] = select(
    *_SORT_KEY,
    col(MembershipRow.org_id),
    col(MembershipRow.user_id),
    col(MembershipRow.email),
    col(MembershipRow.role),
    col(MembershipRow.display_name),
    col(MembershipRow.team),
    col(MembershipRow.phone),
    col(MembershipRow.has_signed_in),
).where(col(MembershipRow.deleted_at).is_(None))
_COUNT_MEMBERS = select(func.count()).where(col(MembershipRow.deleted_at).is_(None))


async def list_members(
    session: AsyncSession, org_id: UUID, query: str, cursor: str | None, limit: int
) -> AdminMemberPage:
    is_match = (col(MembershipRow.org_id) == org_id) & contains_query(_SEARCHABLE_TEXT, query)
    total_count = await session.scalar(_COUNT_MEMBERS.where(is_match))
    statement = _SELECT_MEMBERS.where(is_match)
    if cursor:
        statement = statement.where(tuple_(*_SORT_KEY) > decode_cursor(cursor, _CURSOR_ADAPTER))
    rows = await fetch_dicts(session, statement.order_by(*_SORT_KEY).limit(limit + 1))
    items, next_cursor = split_page(rows, limit, itemgetter("sort_name", "id"))
    return AdminMemberPage.model_validate(
        {"items": items, "next_cursor": next_cursor, "total_count": total_count}
    )


async def get_member(session: AsyncSession, org_id: UUID, membership_id: UUID) -> AdminMember:
    await session.flush()
    connection = await session.connection()
    result = await connection.execute(
        _SELECT_MEMBERS.where(
            col(MembershipRow.id) == membership_id, col(MembershipRow.org_id) == org_id
        )
    )
    row = result.first()
    if row is None:
        raise NotFoundError(f"Membership {membership_id} does not exist.")
    return AdminMember.model_validate(row)
