import math

from shorecall_server.reports.geo import EARTH_RADIUS_KM, Position


def compute_distance_km(start: Position, end: Position) -> float:
    """Return the great-circle distance, by the haversine formula."""
    start_latitude, end_latitude = math.radians(start[0]), math.radians(end[0])
    latitude_term = math.sin((end_latitude - start_latitude) / 2) ** 2
    longitude_term = math.sin(math.radians(end[1] - start[1]) / 2) ** 2
    haversine = latitude_term + math.cos(start_latitude) * math.cos(end_latitude) * longitude_term
    return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))
