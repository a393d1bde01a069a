"""Reads faults as one member may see them."""

from collections.abc import Sequence
from dataclasses import dataclass
from operator import itemgetter
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, case, desc, func, select, tuple_
from sqlalchemy.orm import class_mapper
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.database import fetch_dicts
from floorspot.errors import NotFoundError
from floorspot.faults.models import UNRESOLVED_STATUSES, FaultChangeRow, FaultRow, FaultStatus
from floorspot.faults.schemas import Fault, FaultChange, FaultCounts, FaultDetail
from floorspot.files.urls import format_file_url
from floorspot.organisations.models import MEMBER_NAME, MembershipRow
from floorspot.pagination import CursorInteger, Page, decode_cursor, split_page
from floorspot.resources.located import load_located_resources
from floorspot.schemas import Instant

# Lists sort in descending order, so the highest rank comes first.
_STATUS_RANK = case(
    *((col(FaultRow.status) == status, -index) for index, status in enumerate(FaultStatus))
).label("status_rank")

_SELECT_FAULTS: Select[Any] = select(
    *class_mapper(FaultRow).columns,
    col(MembershipRow.user_id).label("reporter_user_id"),
    MEMBER_NAME.label("reporter_label"),
    _STATUS_RANK,
).join(MembershipRow, col(MembershipRow.id) == FaultRow.reporter_membership_id)

_CURSOR_ADAPTER = TypeAdapter(tuple[CursorInteger, Instant, UUID])


@dataclass(frozen=True)
class FaultFilter:
    statuses: Sequence[FaultStatus] = ()
    floor_id: UUID | None = None
    resource_id: UUID | None = None
    is_mine: bool = False


async def list_faults(
    session: AsyncSession, viewer: Member, fault_filter: FaultFilter, cursor: str | None, limit: int
) -> Page[Fault]:
    """Return a page, newest first. A filter on several statuses groups by status first."""
    sort_key = (_STATUS_RANK, col(FaultRow.created_at), col(FaultRow.id))
    # Without the rank, an index supplies the order, however long the history is.
    key_start = 0 if len(fault_filter.statuses) > 1 else 1
    statement = (
        _SELECT_FAULTS.where(*_build_conditions(viewer, fault_filter))
        .order_by(*(desc(column) for column in sort_key[key_start:]))
        .limit(limit + 1)
    )
    if cursor:
        previous_key = decode_cursor(cursor, _CURSOR_ADAPTER)
        statement = statement.where(tuple_(*sort_key[key_start:]) < previous_key[key_start:])

    rows, next_cursor = split_page(
        await fetch_dicts(session, statement),
        limit,
        itemgetter("status_rank", "created_at", "id"),
    )
    return Page[Fault](items=await _build_faults(session, viewer, rows), next_cursor=next_cursor)


async def count_faults(
    session: AsyncSession, viewer: Member, fault_filter: FaultFilter
) -> FaultCounts:
    statement = (
        select(col(FaultRow.status), func.count().label("count"))
        .where(*_build_conditions(viewer, fault_filter))
        .group_by(col(FaultRow.status))
    )
    rows = await fetch_dicts(session, statement)
    return FaultCounts.model_validate({row["status"].value: row["count"] for row in rows})


async def get_fault_detail(session: AsyncSession, viewer: Member, fault_id: UUID) -> FaultDetail:
    rows = await fetch_dicts(
        session,
        _SELECT_FAULTS.where(col(FaultRow.id) == fault_id, col(FaultRow.org_id) == viewer.org_id),
    )
    if not rows:
        raise NotFoundError(f"Fault {fault_id} does not exist.")
    [fault] = await _build_faults(session, viewer, rows)
    counts = await count_faults(
        session, viewer, FaultFilter(UNRESOLVED_STATUSES, resource_id=fault.resource_id)
    )
    return FaultDetail(
        **dict(fault),
        history=await _list_changes(session, fault_id),
        unresolved_count=counts.open + counts.in_progress,
    )


def _build_conditions(viewer: Member, fault_filter: FaultFilter) -> list[ColumnElement[bool]]:
    conditions = [col(FaultRow.org_id) == viewer.org_id]
    if fault_filter.statuses:
        conditions.append(col(FaultRow.status).in_(fault_filter.statuses))
    if fault_filter.floor_id:
        conditions.append(col(FaultRow.floor_id) == fault_filter.floor_id)
    if fault_filter.resource_id:
        conditions.append(col(FaultRow.resource_id) == fault_filter.resource_id)
    if fault_filter.is_mine:
        conditions.append(col(FaultRow.reporter_membership_id) == viewer.id)
    return conditions


async def _list_changes(session: AsyncSession, fault_id: UUID) -> list[FaultChange]:
    statement = (
        select(*class_mapper(FaultChangeRow).columns, MEMBER_NAME.label("actor_name"))
        .outerjoin(MembershipRow, col(MembershipRow.id) == FaultChangeRow.actor_membership_id)
        .where(col(FaultChangeRow.fault_id) == fault_id)
        .order_by(col(FaultChangeRow.id))
    )
    return [FaultChange.model_validate(row) for row in await fetch_dicts(session, statement)]


async def _build_faults(
    session: AsyncSession, viewer: Member, rows: Sequence[dict[str, Any]]
) -> list[Fault]:
    resource_ids = {row["resource_id"] for row in rows}
    resources = await load_located_resources(session, viewer.org_id, resource_ids)

    def build_fault(row: dict[str, Any]) -> Fault:
        is_mine = row["reporter_membership_id"] == viewer.id
        is_reporter_visible = is_mine or viewer.is_staff
        return Fault(
            **row,
            resource=resources[row["resource_id"]],
            reporter_id=row["reporter_user_id"] if is_reporter_visible else None,
            reporter_name=row["reporter_label"] if is_reporter_visible else None,
            is_mine=is_mine,
            photo_url=format_file_url(row["photo_file_id"]) if row["photo_file_id"] else None,
        )

    return [build_fault(row) for row in rows]
