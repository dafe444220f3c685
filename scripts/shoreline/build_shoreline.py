"""Builds mobile/assets/data/shoreline.db. docs/spots.md has the command and the format."""

import struct
from collections import defaultdict
from pathlib import Path

import numpy as np
import shapely
from google.protobuf import descriptor_pb2, message_factory
from google.protobuf.text_format import Parse
from lagoons import find_lagoons
from sources import DEGREE_KM, get_polygons, read_lakes, read_land_and_islets

OUTPUT_PATH = Path(__file__).parents[2] / "mobile/assets/data/shoreline.db"

# mobile/src/domain/shore/shoreline-format.ts has the same values.
SOUTH_DEG, NORTH_DEG = -56, 72
TILES_PER_DEGREE = 4
TILE_UNITS = 1250

LAND_TOLERANCE_KM = 0.044
ROUGH_TOLERANCE_KM = 0.07

SCHEMA = """
name: "shoreline.proto" syntax: "proto3"
message_type {
  name: "Ring"
  field { name: "deltas" number: 1 label: LABEL_REPEATED type: TYPE_SINT32 }
}
message_type {
  name: "Tile"
  field { name: "land" number: 1 label: LABEL_REPEATED type_name: "Ring" }
  field { name: "lakes" number: 2 label: LABEL_REPEATED type_name: "Ring" }
  field { name: "islets" number: 3 label: LABEL_REPEATED type_name: "Ring" }
}
message_type {
  name: "Block"
  field { name: "tiles" number: 1 label: LABEL_REPEATED type_name: "Tile" }
}
"""
Block = message_factory.GetMessages([Parse(SCHEMA, descriptor_pb2.FileDescriptorProto())])["Block"]


def simplify_polygon(polygon, tolerance_km):
    """Simplifies `polygon` before it is clipped, so that adjacent tiles agree at their edge."""
    _, south, _, north = polygon.bounds
    scale = np.array([np.cos(np.radians(max(south, -north, 0))), 1]) * DEGREE_KM
    simplified = shapely.transform(polygon, lambda points: points * scale).simplify(tolerance_km)
    return shapely.transform(simplified, lambda points: points / scale)


def convert_to_units(polygons):
    """Moves the origin to the south-west corner of the data."""
    units_per_degree = TILES_PER_DEGREE * TILE_UNITS
    return shapely.transform(
        polygons, lambda points: np.round((points - [-180, SOUTH_DEG]) * units_per_degree, 3)
    )


def split_into_tiles(polygons, west, south, east, north):
    """Yields the column, row and polygons of each non-empty tile, with None for a full tile."""
    box = shapely.box(*np.multiply([west, south, east, north], TILE_UNITS))
    polygons = polygons[shapely.intersects(shapely.envelope(polygons), box)]
    is_inside = shapely.covers(box, shapely.envelope(polygons))
    clipped = get_polygons(shapely.intersection(polygons[~is_inside], box))
    polygons = np.concatenate([polygons[is_inside], clipped])
    if len(polygons) == 0:
        return
    if len(polygons) == 1 and polygons[0].area == box.area:
        for column in range(west, east):
            for row in range(south, north):
                yield column, row, None
    elif east - west == north - south == 1:
        yield west, south, polygons
    elif east - west > north - south:
        middle = (west + east) // 2
        yield from split_into_tiles(polygons, west, south, middle, north)
        yield from split_into_tiles(polygons, middle, south, east, north)
    else:
        middle = (south + north) // 2
        yield from split_into_tiles(polygons, west, south, east, middle)
        yield from split_into_tiles(polygons, west, middle, east, north)


def encode_rings(polygons, column, row, is_water):
    """Returns the deltas of each ring, with land on its left. An empty ring is the whole tile."""
    if polygons is None:
        return [[]]
    snapped = get_polygons(shapely.set_precision(polygons, 1))
    rings = shapely.get_rings(shapely.orient_polygons(snapped, exterior_cw=is_water))
    origin = [[column * TILE_UNITS, row * TILE_UNITS]]
    return [
        np.diff(shapely.get_coordinates(ring)[:-1], axis=0, prepend=origin).astype(int).ravel()
        for ring in rings
    ]


def create_block():
    return Block(tiles=[{}] * TILES_PER_DEGREE**2)


def add_layer(blocks, layer_name, polygons, tolerance_km):
    simplified = [simplify_polygon(polygon, tolerance_km) for polygon in polygons]
    valid = get_polygons(shapely.make_valid(convert_to_units(simplified)))
    tile_range = 0, 0, 360 * TILES_PER_DEGREE, (NORTH_DEG - SOUTH_DEG) * TILES_PER_DEGREE
    for column, row, tile_polygons in split_into_tiles(valid, *tile_range):
        block = blocks[row // TILES_PER_DEGREE * 360 + column // TILES_PER_DEGREE]
        tile = block.tiles[row % TILES_PER_DEGREE * TILES_PER_DEGREE + column % TILES_PER_DEGREE]
        for deltas in encode_rings(tile_polygons, column, row, is_water=layer_name == "lakes"):
            getattr(tile, layer_name).add(deltas=deltas)


def serialize_blocks(blocks):
    """Returns the index followed by the blocks. Equal blocks are stored once."""
    block_count = 360 * (NORTH_DEG - SOUTH_DEG)
    index_entry = struct.Struct("<II")
    index, body, offsets = bytearray(), bytearray(), {}
    for block_index in range(block_count):
        data = blocks[block_index].SerializeToString(deterministic=True)
        if data not in offsets:
            offsets[data] = block_count * index_entry.size + len(body)
            body += data
        index += index_entry.pack(offsets[data], len(data))
    return index + body


def main():
    land, islets = read_land_and_islets()
    lakes = read_lakes(land, find_lagoons(land, SOUTH_DEG, NORTH_DEG))
    blocks = defaultdict(create_block)
    add_layer(blocks, "land", land, LAND_TOLERANCE_KM)
    add_layer(blocks, "lakes", lakes, ROUGH_TOLERANCE_KM)
    add_layer(blocks, "islets", islets, ROUGH_TOLERANCE_KM)
    print(f"Wrote {OUTPUT_PATH.write_bytes(serialize_blocks(blocks))} bytes to {OUTPUT_PATH}")


if __name__ == "__main__":
    main()
