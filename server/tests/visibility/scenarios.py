"""Generated pairs of dogs, and the visibility and alert rules in plain Python."""

import math
from dataclasses import dataclass

from hypothesis import strategies

from wagalong.geo import Position, calculate_distance_km

KILOMETERS_PER_DEGREE = 111
# Two positions within this offset of one centre are over 10 km apart in about a third of cases.
MAX_OFFSET_M = 8000
CENTERS = [Position(51.5, -0.1), Position(0, 0), Position(-16.8, 180), Position(84, -179.9)]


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


@strategies.composite
def generate_positions(draw, center):
    offsets = strategies.integers(-MAX_OFFSET_M, MAX_OFFSET_M)
    north, east = (draw(offsets) / 1000 / KILOMETERS_PER_DEGREE for _ in range(2))
    lng = center.lng + east / math.cos(math.radians(center.lat))
    return Position(center.lat + north, (lng + 180) % 360 - 180)


def round_to_home_area(position):
    return Position(round(position.lat, 2), round(position.lng, 2))


@strategies.composite
def generate_scenarios(draw):
    positions = generate_positions(draw(strategies.sampled_from(CENTERS)))
    wags = strategies.builds(
        Wag,
        position=positions,
        minutes_since_upload=strategies.sampled_from([0, 1, 29, 30]),
        minutes_until_end=strategies.sampled_from([None, 120, 1, 0]),
    )
    relations = 3 * ["stranger", "pack"] + ["blocks_viewer", "blocked_by_viewer"]
    return Scenario(
        wag=draw(wags),
        visibility=draw(strategies.sampled_from(["all", "pack"])),
        relation=draw(strategies.sampled_from(relations)),
        viewer_wag=draw(wags | strategies.none()),
        viewer_home=draw(positions.map(round_to_home_area) | strategies.none()),
        alert_scope=draw(strategies.sampled_from(["all", "pack", "off"])),
        alert_radius_km=draw(strategies.sampled_from([10, 5, 3, 1])),
        minutes_since_alert=draw(strategies.sampled_from([None, 121, 120, 119])),
    )
