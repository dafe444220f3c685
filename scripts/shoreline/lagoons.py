"""Finds the lagoons that are land in OpenStreetMap's polygons and sea in GSHHG.

Neither source lists them as lakes. The IJsselmeer and the Indian River are examples.
"""

import numpy as np
import shapely
from sources import MIN_LAKE_KM2, get_area_km2, get_polygons, read_gshhg_polygons

GSHHG_LAND_LEVEL = 1
# The two coasts differ by up to twice this distance where there is no lagoon.
HALF_WIDTH_DEG = 0.004
CELL_DEG = 1
# Reclaimed land also differs between the sources, but much of its outline is on the sea.
MAX_FRACTION_ON_SEA = 0.1


def find_cores(land, gshhg_land, west, south, east, north):
    """Yields the parts of `land` in a rectangle that are HALF_WIDTH_DEG inside GSHHG's sea."""
    box = shapely.box(west, south, east, north)
    padded_box = box.buffer(2 * HALF_WIDTH_DEG).envelope
    land = get_polygons(shapely.clip_by_rect(land, *padded_box.bounds))
    gshhg_land = get_polygons(shapely.clip_by_rect(gshhg_land, *padded_box.bounds))
    if len(land) == 0 or (shapely.area(gshhg_land) >= padded_box.area).any():
        return
    if east - west > max(north - south, CELL_DEG):
        middle = (west + east) // 2
        yield from find_cores(land, gshhg_land, west, south, middle, north)
        yield from find_cores(land, gshhg_land, middle, south, east, north)
    elif north - south > CELL_DEG:
        middle = (south + north) // 2
        yield from find_cores(land, gshhg_land, west, south, east, middle)
        yield from find_cores(land, gshhg_land, west, middle, east, north)
    else:
        parts = get_polygons(join_polygons(land).difference(join_polygons(gshhg_land)))
        parts = parts[shapely.area(parts) > (2 * HALF_WIDTH_DEG) ** 2]
        yield from shapely.intersection(shapely.buffer(parts, -HALF_WIDTH_DEG, quad_segs=2), box)


def join_polygons(polygons):
    simplified = shapely.simplify(polygons, HALF_WIDTH_DEG / 8, preserve_topology=False)
    return shapely.union_all(get_polygons(shapely.make_valid(simplified)))


def get_fraction_on_sea(lagoon, land_index):
    buffer_ring = lagoon.buffer(HALF_WIDTH_DEG / 2).exterior
    points = shapely.line_interpolate_point(buffer_ring, np.linspace(0, 1, 200), normalized=True)
    land = land_index.geometries[land_index.query(lagoon)]
    return 1 - shapely.contains(land[:, np.newaxis], points).any(axis=0).mean()


def find_lagoons(land, south_deg, north_deg):
    gshhg_land = read_gshhg_polygons(GSHHG_LAND_LEVEL, 1)
    cores = get_polygons(list(find_cores(land, gshhg_land, -180, south_deg, 180, north_deg)))
    candidates = get_polygons(shapely.union_all(shapely.buffer(cores, HALF_WIDTH_DEG, quad_segs=2)))
    land_index = shapely.STRtree(land)
    shapely.prepare(land)
    return [
        lagoon
        for lagoon in candidates[get_area_km2(candidates) >= MIN_LAKE_KM2]
        if get_fraction_on_sea(lagoon, land_index) <= MAX_FRACTION_ON_SEA
    ]
