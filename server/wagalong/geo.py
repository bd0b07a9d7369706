"""Distances, bounding boxes and the fixed 0.01° grid of home areas."""

import math
from functools import lru_cache
from typing import Any, NamedTuple

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Integer,
    SQLColumnExpression,
    TableValuedAlias,
    and_,
    bindparam,
    cast,
    func,
)

EARTH_RADIUS_KM = 6371.0
NEARBY_RADIUS_KM = 10
NEARBY_RADIUS_DEGREES = math.degrees(NEARBY_RADIUS_KM / EARTH_RADIUS_KM)

CELLS_PER_DEGREE = 100
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
EQUATOR_ROW = 90 * CELLS_PER_DEGREE
PRIME_MERIDIAN_COLUMN = 180 * CELLS_PER_DEGREE
# Cells narrow toward the poles; beyond this latitude 10 km would span too many of them.
MAX_HOME_LATITUDE = 85


class Position(NamedTuple):
    lat: float
    lng: float


class SqlPosition(NamedTuple):
    lat: SQLColumnExpression[Any]
    lng: SQLColumnExpression[Any]


# Statement parameters. build_center_parameters and list_nearby_cells give their values.
CENTER = SqlPosition(bindparam("center_lat", type_=Double), bindparam("center_lng", type_=Double))
LNG_RADIUS = bindparam("lng_radius", type_=Double[float]())
NEARBY_CELLS = bindparam("nearby_cells", type_=ARRAY(Integer, dimensions=1))


def calculate_distance_km(start: Position, end: Position) -> float:
    lat_term = math.sin(math.radians(end.lat - start.lat) / 2) ** 2
    lng_term = math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    lng_scale = math.cos(math.radians(start.lat)) * math.cos(math.radians(end.lat))
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(lat_term + lng_scale * lng_term)))


def build_distance_km(start: SqlPosition, end: SqlPosition) -> ColumnElement[float]:
    """The haversine distance in SQL. It is NULL when either position is NULL."""
    lat_term = func.power(func.sind((end.lat - start.lat) * 0.5), 2)
    lng_term = func.power(func.sind((end.lng - start.lng) * 0.5), 2)
    haversine = lat_term + func.cosd(start.lat) * func.cosd(end.lat) * lng_term
    # At antipodes rounding can exceed 1, which asin rejects and atan2 accepts.
    angle = func.atan2(func.sqrt(haversine), func.sqrt(func.abs(1 - haversine)), type_=Double)
    return angle * (2 * EARTH_RADIUS_KM)


def calculate_longitude_radius(lat: float) -> float:
    """An upper bound of the degrees of longitude that the nearby radius spans around `lat`."""
    poleward_lat = min(90, abs(lat) + NEARBY_RADIUS_DEGREES)
    return min(180, NEARBY_RADIUS_DEGREES / math.cos(math.radians(poleward_lat)))


def build_center_parameters(center: Position | None) -> dict[str, float | None]:
    if center is None:
        return {"center_lat": None, "center_lng": None, "lng_radius": None}
    lng_radius = calculate_longitude_radius(center.lat)
    # A box across the antimeridian bounds latitude only.
    if abs(center.lng) + lng_radius >= 180:
        lng_radius = 360
    return {"center_lat": center.lat, "center_lng": center.lng, "lng_radius": lng_radius}


def is_in_nearby_box(position: SqlPosition) -> ColumnElement[bool]:
    """An indexable superset of the nearby circle around CENTER."""
    return and_(
        position.lat.between(
            CENTER.lat - NEARBY_RADIUS_DEGREES, CENTER.lat + NEARBY_RADIUS_DEGREES
        ),
        position.lng.between(CENTER.lng - LNG_RADIUS, CENTER.lng + LNG_RADIUS),
    )


def get_cell(position: Position) -> int:
    row = round(position.lat * CELLS_PER_DEGREE) + EQUATOR_ROW
    column = (round(position.lng * CELLS_PER_DEGREE) + PRIME_MERIDIAN_COLUMN) % COLUMN_COUNT
    return row * COLUMN_COUNT + column


def get_cell_center(cell: int) -> Position:
    row, column = divmod(cell, COLUMN_COUNT)
    return Position(
        (row - EQUATOR_ROW) / CELLS_PER_DEGREE, (column - PRIME_MERIDIAN_COLUMN) / CELLS_PER_DEGREE
    )


def build_cell_center(cell: SQLColumnExpression[Any]) -> SqlPosition:
    return SqlPosition(
        cast(cell // COLUMN_COUNT - EQUATOR_ROW, Double) / CELLS_PER_DEGREE,
        cast(cell % COLUMN_COUNT - PRIME_MERIDIAN_COLUMN, Double) / CELLS_PER_DEGREE,
    )


def list_grid_coordinates(center: float, radius: float) -> list[float]:
    first_index = math.floor((center - radius) * CELLS_PER_DEGREE)
    last_index = math.ceil((center + radius) * CELLS_PER_DEGREE)
    return [index / CELLS_PER_DEGREE for index in range(first_index, last_index + 1)]


def list_cells_near_position(center: Position) -> list[int]:
    """The cells whose centre lies within the nearby radius of `center`, nearest first."""
    grid_points = [
        Position(lat, lng)
        for lat in list_grid_coordinates(center.lat, NEARBY_RADIUS_DEGREES)
        if abs(lat) <= MAX_HOME_LATITUDE
        for lng in list_grid_coordinates(center.lng, calculate_longitude_radius(center.lat))
    ]
    distances = sorted((calculate_distance_km(center, point), point) for point in grid_points)
    return [get_cell(point) for distance, point in distances if distance <= NEARBY_RADIUS_KM]


@lru_cache(maxsize=2048)
def list_cells_near_row_start(row: int) -> tuple[int, ...]:
    return tuple(list_cells_near_position(get_cell_center(row * COLUMN_COUNT)))


def shift_cell_east(cell: int, column_offset: int) -> int:
    row, column = divmod(cell, COLUMN_COUNT)
    return row * COLUMN_COUNT + (column + column_offset) % COLUMN_COUNT


def list_nearby_cells(home_cell: int | None) -> tuple[int, ...]:
    """Nearest first. All cells of a row have the same pattern of neighbours, so it is cached."""
    if home_cell is None:
        return ()
    row, column = divmod(home_cell, COLUMN_COUNT)
    return tuple(shift_cell_east(cell, column) for cell in list_cells_near_row_start(row))


def build_nearby_cell_table() -> TableValuedAlias:
    """NEARBY_CELLS as rows of (cell, rank). Rank 1 is the nearest."""
    return func.unnest(NEARBY_CELLS).table_valued("cell", with_ordinality="rank").render_derived()


def calculate_rough_distance_km(cell: int | None, other_cell: int | None) -> int | None:
    """All that one owner learns of another's home area: whole kilometres, and only when nearby."""
    if cell is None or other_cell is None:
        return None
    distance_km = calculate_distance_km(get_cell_center(cell), get_cell_center(other_cell))
    if distance_km > NEARBY_RADIUS_KM:
        return None
    return 1 if distance_km < 2 else round(distance_km)
