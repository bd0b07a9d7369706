import math

from wagalong.geo import EARTH_RADIUS_KM, Position

# The centre of a home-area cell.
TOWN_CENTER = Position(51.5, -0.1)


def move_north(position, distance_km):
    return Position(position.lat + math.degrees(distance_km / EARTH_RADIUS_KM), position.lng)
