"""A member's stored notifications."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement
from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.notifications.models import NotificationRow
from floorspot.notifications.schemas import Notification, NotificationPage
from floorspot.pagination import decode_cursor, split_page

_SEQUENCE_ADAPTER: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)])
_IS_UNREAD = col(NotificationRow.read_at).is_(None)


async def list_notifications(
    session: AsyncSession, member: Member, cursor: str | None, limit: int
) -> NotificationPage:
    sequence = col(NotificationRow.sequence)
    query = select(NotificationRow).where(_is_recipient(member)).order_by(sequence.desc())
    if cursor is not None:
        query = query.where(sequence < decode_cursor(cursor, _SEQUENCE_ADAPTER))
    result = await session.exec(query.limit(limit + 1))
    rows, next_cursor = split_page(result.all(), limit, lambda row: row.sequence)
    unread_count = await session.exec(select(func.count()).where(_is_recipient(member), _IS_UNREAD))
    return NotificationPage(
        items=[Notification.model_validate(row) for row in rows],
        next_cursor=next_cursor,
        unread_count=unread_count.one(),
    )


async def mark_as_read(
    session: AsyncSession, member: Member, ids: list[UUID] | None, now: datetime
) -> None:
    statement = update(NotificationRow).where(_is_recipient(member), _IS_UNREAD).values(read_at=now)
    if ids is not None:
        statement = statement.where(col(NotificationRow.id).in_(ids))
    await session.exec(statement)


def _is_recipient(member: Member) -> ColumnElement[bool]:
    return (col(NotificationRow.user_id) == member.user_id) & (
        col(NotificationRow.org_id) == member.org_id
    )
