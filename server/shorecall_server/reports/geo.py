"""Distances between spot keys, and the grid that indexes reports by position."""

import math
from collections import defaultdict
from collections.abc import Iterable

# The radius that the app's distance library uses, so that both agree on what is in range.
EARTH_RADIUS_KM = 6378.137
CELLS_PER_DEGREE = 10
COLUMN_COUNT = 360 * CELLS_PER_DEGREE
# From latitude 80, a grid row is one cell, which bounds the cell count of a search.
POLAR_ROW = 80 * CELLS_PER_DEGREE
# The grid of the post limit is finer, so that neighbouring beaches are in different areas.
AREAS_PER_DEGREE = 50

# Latitude and longitude in degrees. A NamedTuple would cost more than the arithmetic on it.
Position = tuple[float, float]
Vector = tuple[float, float, float]


def parse_spot_key(spot_key: str) -> Position:
    latitude, longitude = spot_key.split("_")
    return float(latitude), float(longitude)


def compute_cell(position: Position) -> int:
    latitude, longitude = position
    row = math.floor(latitude * CELLS_PER_DEGREE)
    column = 0 if abs(row) >= POLAR_ROW else math.floor(longitude * CELLS_PER_DEGREE)
    return row * COLUMN_COUNT + column % COLUMN_COUNT


def compute_area_key(position: Position) -> str:
    return "_".join(str(math.floor(degrees * AREAS_PER_DEGREE)) for degrees in position)


def list_cells(center: Position, radius_km: float) -> list[int]:
    """Return the cells that intersect the bounding box of a circle, wrapped at longitude 180."""
    latitude, longitude = center
    latitude_margin = math.degrees(radius_km / EARTH_RADIUS_KM)
    longitude_scale = math.cos(math.radians(abs(latitude) + latitude_margin))
    columns = _list_grid_indexes(longitude, latitude_margin / longitude_scale)
    cells = []
    for row in _list_grid_indexes(latitude, latitude_margin):
        for column in (0,) if abs(row) >= POLAR_ROW else columns:
            cells.append(row * COLUMN_COUNT + column % COLUMN_COUNT)
    return cells


class SearchArea:
    """The union of the circles of `radius_km` around `spot_keys`."""

    def __init__(self, spot_keys: Iterable[str], radius_km: float) -> None:
        self.spot_keys = list(spot_keys)
        # Chords of the unit sphere have the order of great-circle distances, and cost less.
        self._max_chord = 2 * math.sin(radius_km / EARTH_RADIUS_KM / 2)
        self._centers_by_cell: dict[int, list[tuple[Position, Vector]]] = defaultdict(list)
        self._centers = [parse_spot_key(spot_key) for spot_key in self.spot_keys]
        for center in self._centers:
            vector = _compute_unit_vector(center)
            for cell in list_cells(center, radius_km):
                self._centers_by_cell[cell].append((center, vector))
        self.cells = list(self._centers_by_cell)

    def compute_center_cells(self) -> set[int]:
        return {compute_cell(center) for center in self._centers}

    def contains(self, spot_key: str) -> bool:
        return self.find_nearest_center(spot_key) is not None

    def find_nearest_center(self, spot_key: str) -> Position | None:
        """Return the center nearest to `spot_key`, or None if none is within the radius."""
        position = parse_spot_key(spot_key)
        vector = _compute_unit_vector(position)
        nearest_center, nearest_chord = None, self._max_chord
        for center, center_vector in self._centers_by_cell.get(compute_cell(position), ()):
            if (chord := math.dist(center_vector, vector)) <= nearest_chord:
                nearest_center, nearest_chord = center, chord
        return nearest_center


def _compute_unit_vector(position: Position) -> Vector:
    latitude, longitude = math.radians(position[0]), math.radians(position[1])
    scale = math.cos(latitude)
    return scale * math.cos(longitude), scale * math.sin(longitude), math.sin(latitude)


def _list_grid_indexes(degrees: float, margin: float) -> range:
    first_index = math.floor((degrees - margin) * CELLS_PER_DEGREE)
    last_index = math.floor((degrees + margin) * CELLS_PER_DEGREE)
    return range(first_index, last_index + 1)
