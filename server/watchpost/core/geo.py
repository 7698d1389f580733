from math import asin, cos, radians, sin, sqrt

_EARTH_RADIUS_M = 6_371_000


def compute_distance_m(lat: float, lng: float, other_lat: float, other_lng: float) -> float:
    """Returns the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(other_lat - lat) / 2) ** 2
        + cos(radians(lat)) * cos(radians(other_lat)) * sin(radians(other_lng - lng) / 2) ** 2
    )
    return 2 * _EARTH_RADIUS_M * asin(min(1, sqrt(haversine)))
