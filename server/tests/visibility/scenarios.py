"""Generated pairs of dogs, and the visibility and alert rules in plain Python."""

import math
import operator
from dataclasses import dataclass

from hypothesis import strategies

from wagalong.geo import EARTH_RADIUS_KM, Position, calculate_distance_km

HOME_AREAS = [Position(51.5, -0.1), Position(0, 0), Position(-16.8, 179.99), Position(84, -179.9)]
RADII_KM = [10, 5, 3, 1]


@dataclass(frozen=True)
class Wag:
    position: Position
    minutes_since_upload: int
    minutes_until_end: int | None

    def is_active(self):
        has_ended = self.minutes_until_end is not None and self.minutes_until_end <= 0
        return self.minutes_since_upload < 30 and not has_ended


@dataclass(frozen=True)
class Scenario:
    wag: Wag | None
    visibility: str
    relation: str
    viewer_wag: Wag | None
    viewer_home: Position | None
    alert_scope: str
    alert_radius_km: int
    minutes_since_alert: int | None


def calculate_viewer_distance_km(scenario):
    if scenario.viewer_wag and scenario.viewer_wag.is_active():
        return calculate_distance_km(scenario.viewer_wag.position, scenario.wag.position)
    if scenario.viewer_home:
        return calculate_distance_km(scenario.viewer_home, scenario.wag.position)
    return None


def is_pin_expected(scenario):
    if scenario.wag is None or not scenario.wag.is_active():
        return False
    if scenario.relation in ("blocks_viewer", "blocked_by_viewer"):
        return False
    if scenario.visibility == "pack":
        return scenario.relation == "pack"
    distance_km = calculate_viewer_distance_km(scenario)
    return distance_km is not None and distance_km <= 10


def is_alert_expected(scenario):
    if not is_pin_expected(scenario) or scenario.alert_scope == "off":
        return False
    if scenario.alert_scope == "pack" and scenario.relation != "pack":
        return False
    distance_km = calculate_viewer_distance_km(scenario)
    if distance_km is not None and distance_km > scenario.alert_radius_km:
        return False
    return scenario.minutes_since_alert is None or scenario.minutes_since_alert >= 120


def move_position(start, distance_km, bearing_degrees):
    """The destination along a great circle."""
    lat, bearing = math.radians(start.lat), math.radians(bearing_degrees)
    angle = distance_km / EARTH_RADIUS_KM
    end_lat = math.asin(
        math.sin(lat) * math.cos(angle) + math.cos(lat) * math.sin(angle) * math.cos(bearing)
    )
    lng_offset = math.atan2(
        math.sin(bearing) * math.sin(angle) * math.cos(lat),
        math.cos(angle) - math.sin(lat) * math.sin(end_lat),
    )
    return Position(math.degrees(end_lat), (start.lng + math.degrees(lng_offset) + 180) % 360 - 180)


def generate_wags_around(origin):
    """Each position is 2 m or 400 m to either side of a radius that a rule uses."""
    distances_km = strategies.builds(
        operator.add,
        strategies.sampled_from(RADII_KM),
        strategies.sampled_from([-0.002, 0.002, -0.4, 0.4]),
    )
    return strategies.builds(
        Wag,
        position=strategies.builds(
            move_position, strategies.just(origin), distances_km, strategies.integers(0, 359)
        ),
        minutes_since_upload=strategies.sampled_from([0, 1, 29, 30]),
        minutes_until_end=strategies.sampled_from([None, 120, 1, 0]),
    )


@strategies.composite
def generate_scenarios(draw):
    home = draw(strategies.sampled_from(HOME_AREAS))
    viewer_wag = draw(generate_wags_around(home) | strategies.none())
    origins = [home, viewer_wag.position] if viewer_wag else [home]
    # A block decides the outcome alone, so it is drawn less often.
    relations = 3 * ["stranger", "pack"] + ["blocks_viewer", "blocked_by_viewer"]
    return Scenario(
        wag=draw(strategies.sampled_from(origins).flatmap(generate_wags_around)),
        visibility=draw(strategies.sampled_from(["all", "pack"])),
        relation=draw(strategies.sampled_from(relations)),
        viewer_wag=viewer_wag,
        viewer_home=draw(strategies.sampled_from([home, home, None])),
        alert_scope=draw(strategies.sampled_from(["all", "pack", "off"])),
        alert_radius_km=draw(strategies.sampled_from(RADII_KM)),
        minutes_since_alert=draw(strategies.sampled_from([None, 121, 120, 119])),
    )
