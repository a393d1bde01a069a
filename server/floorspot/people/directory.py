from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Row, Select, and_, case, func, select, true, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.errors import NotFoundError
from floorspot.organisations.models import MembershipRow
from floorspot.pagination import CursorInteger, CursorText, Page, decode_cursor, split_page
from floorspot.people.schemas import PeopleFilter, Person
from floorspot.people.shared_desks import is_in_today, load_shared_desks
from floorspot.text_search import contains_query, split_query

_CURSOR_KEY = TypeAdapter(tuple[CursorInteger, CursorText, UUID])


async def search_people(
    session: AsyncSession,
    viewer: Member,
    now: datetime,
    *,
    query: str,
    people_filter: PeopleFilter,
    cursor: str | None,
    limit: int,
) -> Page[Person]:
    """Return the members whose name or team contains every word of `query`, by rank and name."""
    rank = _build_rank(query)
    sort_key = (rank, col(MembershipRow.sort_name), col(MembershipRow.id))
    statement = (
        _select_members(viewer)
        .add_columns(rank.label("rank"), col(MembershipRow.sort_name))
        .where(contains_query(col(MembershipRow.search_text), query))
        .where(_build_filter(people_filter, viewer, now))
        .order_by(*sort_key)
        .limit(limit + 1)
    )
    if cursor:
        statement = statement.where(tuple_(*sort_key) > decode_cursor(cursor, _CURSOR_KEY))
    connection = await session.connection()
    rows = (await connection.execute(statement)).all()
    rows, next_cursor = split_page(rows, limit, lambda row: (row.rank, row.sort_name, row.id))
    return Page(items=await _build_people(session, viewer, now, rows), next_cursor=next_cursor)


async def get_person(
    session: AsyncSession, viewer: Member, now: datetime, membership_id: UUID
) -> Person:
    statement = _select_members(viewer).where(col(MembershipRow.id) == membership_id)
    connection = await session.connection()
    row = (await connection.execute(statement)).first()
    if row is None:
        raise NotFoundError(f"Membership {membership_id} does not exist.")
    [person] = await _build_people(session, viewer, now, [row])
    return person


def _select_members(viewer: Member) -> Select[Any]:
    return select(
        col(MembershipRow.id),
        col(MembershipRow.display_name),
        col(MembershipRow.team),
        col(MembershipRow.phone),
        col(MembershipRow.email),
    ).where(col(MembershipRow.org_id) == viewer.org_id, col(MembershipRow.deleted_at).is_(None))


def _build_rank(query: str) -> ColumnElement[int]:
    """Return 0 where each word of `query` starts a word, else 1: "an" ranks Anna before Alan."""
    padded_text = " " + col(MembershipRow.search_text)
    starts_words = [
        padded_text.contains(f" {word}", autoescape=True) for word in split_query(query)
    ]
    return case((and_(true(), *starts_words), 0), else_=1)


def _build_filter(
    people_filter: PeopleFilter, viewer: Member, now: datetime
) -> ColumnElement[bool]:
    match people_filter:
        case PeopleFilter.EVERYONE:
            return true()
        case PeopleFilter.IN_TODAY:
            return is_in_today(viewer, now)
        case PeopleFilter.MY_TEAM:
            team = col(MembershipRow.team)
            return and_(team != "", func.lower(team) == func.lower(viewer.team))


async def _build_people(
    session: AsyncSession, viewer: Member, now: datetime, rows: Sequence[Row[Any]]
) -> list[Person]:
    desks = await load_shared_desks(session, viewer, now, [row.id for row in rows])
    return [Person(**row._asdict(), desk=desks.get(row.id)) for row in rows]
