"""Positions and zone polygons on a plan, in metres."""

from collections.abc import Iterable
from uuid import UUID

import shapely

from floorspot.floors.errors import InvalidPolygonError, OutsidePlanError
from floorspot.floors.models import FloorRow, ZoneRow

# A position on the plan's edge may lie just outside it once a client has rounded it.
EDGE_TOLERANCE_M = 0.05
MIN_ZONE_AREA_M2 = 0.01


def validate_position(floor: FloorRow, x: float, y: float) -> None:
    is_inside = (
        -EDGE_TOLERANCE_M <= x <= floor.width_m + EDGE_TOLERANCE_M
        and -EDGE_TOLERANCE_M <= y <= floor.height_m + EDGE_TOLERANCE_M
    )
    if not is_inside:
        raise OutsidePlanError(
            f"x={x:g}, y={y:g} is outside the plan of {floor.width_m:g} x {floor.height_m:g} m."
        )


def validate_polygon(floor: FloorRow, corners: list[dict[str, float]]) -> None:
    for corner in corners:
        validate_position(floor, corner["x"], corner["y"])
    polygon = build_polygon(corners)
    if not polygon.is_valid or polygon.area < MIN_ZONE_AREA_M2:
        raise InvalidPolygonError


class ZoneIndex:
    """Finds the zone of a position. Where zones overlap, the smallest one wins."""

    def __init__(self, zones: Iterable[ZoneRow]) -> None:
        polygons = [(zone.id, build_polygon(zone.polygon)) for zone in zones]
        polygons.sort(key=lambda item: (item[1].area, item[0]))
        self._zone_ids = [zone_id for zone_id, _ in polygons]
        self._tree = shapely.STRtree([polygon for _, polygon in polygons])

    def find_zone_id(self, x: float, y: float) -> UUID | None:
        indexes = self._tree.query(shapely.Point(x, y), predicate="intersects")
        return self._zone_ids[int(indexes.min())] if indexes.size else None


def build_polygon(corners: list[dict[str, float]]) -> shapely.Polygon:
    return shapely.Polygon([(corner["x"], corner["y"]) for corner in corners])
