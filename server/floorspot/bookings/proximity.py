"""The point from which searches and the panic button measure distance."""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, bindparam, func, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from floorspot.auth.identity import Member
from floorspot.errors import NotFoundError
from floorspot.floors.geometry import build_polygon
from floorspot.floors.models import FloorRow, ZoneRow
from floorspot.resources.models import ResourceRow


class Origin(NamedTuple):
    building_id: UUID
    floor_id: UUID
    level: int
    x: float
    y: float

    def to_parameters(self) -> dict[str, object]:
        """Return the values of the `origin_` parameters in this module's sort keys."""
        return {f"origin_{name}": value for name, value in self._asdict().items()}


IS_OTHER_BUILDING = col(FloorRow.building_id) != bindparam("origin_building_id")
LEVEL_DISTANCE: tuple[ColumnElement[Any], ...] = (
    func.abs(col(FloorRow.level) - bindparam("origin_level")),
    col(FloorRow.id) != bindparam("origin_floor_id"),
)
"""Ascending sort keys. The origin's floor precedes another floor on the same level."""

_OFFSET_X = col(ResourceRow.x) - bindparam("origin_x")
_OFFSET_Y = col(ResourceRow.y) - bindparam("origin_y")
SQUARED_DISTANCE: ColumnElement[float] = _OFFSET_X * _OFFSET_X + _OFFSET_Y * _OFFSET_Y

_SELECT_FLOOR_CENTRES: Select[Any] = select(
    col(FloorRow.building_id),
    col(FloorRow.id).label("floor_id"),
    col(FloorRow.level),
    (col(FloorRow.width_m) / 2).label("x"),
    (col(FloorRow.height_m) / 2).label("y"),
).where(col(FloorRow.org_id) == bindparam("org_id"), col(FloorRow.deleted_at).is_(None))
_SELECT_FLOOR = _SELECT_FLOOR_CENTRES.where(col(FloorRow.id) == bindparam("floor_id"))
_SELECT_LOWEST_FLOOR = _SELECT_FLOOR_CENTRES.order_by(col(FloorRow.level), col(FloorRow.id)).limit(
    1
)
_SELECT_ZONE = (
    _SELECT_FLOOR_CENTRES.add_columns(col(ZoneRow.polygon))
    .join(ZoneRow, col(ZoneRow.floor_id) == col(FloorRow.id))
    .where(col(ZoneRow.id) == bindparam("zone_id"))
)


async def load_floor_origin(
    session: AsyncSession, member: Member, floor_id: UUID | None
) -> Origin | None:
    """Return the centre of `floor_id`, else of the home zone, else of the lowest floor, if any."""
    connection = await session.connection()
    if floor_id is not None:
        parameters = {"org_id": member.org_id, "floor_id": floor_id}
        if row := (await connection.execute(_SELECT_FLOOR, parameters)).first():
            return Origin(*row)
        raise NotFoundError(f"Floor {floor_id} does not exist.")
    if home_origin := await load_home_origin(session, member):
        return home_origin
    row = (await connection.execute(_SELECT_LOWEST_FLOOR, {"org_id": member.org_id})).first()
    return Origin(*row) if row else None


async def load_home_origin(session: AsyncSession, member: Member) -> Origin | None:
    """Return the centre of the member's home zone, if there is one."""
    if member.home_zone_id is None:
        return None
    connection = await session.connection()
    parameters = {"org_id": member.org_id, "zone_id": member.home_zone_id}
    row = (await connection.execute(_SELECT_ZONE, parameters)).first()
    return _build_zone_origin(row) if row else None


def _build_zone_origin(row: Row[Any]) -> Origin:
    centre = build_polygon(row.polygon).centroid
    return Origin(row.building_id, row.floor_id, row.level, centre.x, centre.y)
