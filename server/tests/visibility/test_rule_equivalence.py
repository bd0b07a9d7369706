"""Compares the SQL predicates with the plain Python rules in scenarios.py."""

from dataclasses import replace
from datetime import timedelta

from hypothesis import HealthCheck, given, seed, settings
from sqlalchemy import delete, update

from tests.visibility.scenarios import Wag, generate_scenarios, is_alert_expected, is_pin_expected
from wagalong.context import open_context
from wagalong.geo import get_cell
from wagalong.models.block import Block
from wagalong.models.dog import Dog
from wagalong.models.pack import PackMembership
from wagalong.models.wag import WagAlert, WagState, WagStatus

# Examples share the fixtures, and store_scenario overwrites all that the previous one left.
hypothesis_settings = settings(
    max_examples=200,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)


def build_status_row(owner, wag, now):
    if wag is None:
        return WagStatus(dog_id=owner.dog_id, state=WagState.NAP, updated_at=now)
    updated_at = now - timedelta(minutes=wag.minutes_since_upload)
    has_end_time = wag.minutes_until_end is not None
    return WagStatus(
        dog_id=owner.dog_id,
        state=WagState.WAG,
        started_at=updated_at,
        updated_at=updated_at,
        ends_at=now + timedelta(minutes=wag.minutes_until_end) if has_end_time else None,
        **wag.position._asdict(),
    )


def build_rows(scenario, scout, viewer, now):
    yield build_status_row(scout, scenario.wag, now)
    yield build_status_row(viewer, scenario.viewer_wag, now)
    if scenario.relation == "pack":
        dog_a, dog_b = sorted([scout.dog_id, viewer.dog_id])
        yield PackMembership(dog_a=dog_a, dog_b=dog_b, since=now)
    if scenario.relation == "blocks_viewer":
        yield Block(blocker_dog=scout.dog_id, blocked_dog=viewer.dog_id, created_at=now)
    if scenario.relation == "blocked_by_viewer":
        yield Block(blocker_dog=viewer.dog_id, blocked_dog=scout.dog_id, created_at=now)
    if scenario.minutes_since_alert is not None:
        sent_at = now - timedelta(minutes=scenario.minutes_since_alert)
        yield WagAlert(dog_id=scout.dog_id, user_id=viewer.user_id, sent_at=sent_at)


async def store_scenario(runtime, scenario, scout, viewer):
    await scout.update_settings(visibility=scenario.visibility)
    await viewer.update_settings(
        alert_scope=scenario.alert_scope, alert_radius_km=scenario.alert_radius_km
    )
    home_cell = get_cell(scenario.viewer_home) if scenario.viewer_home else None
    async with open_context(runtime) as context:
        session = context.session
        await session.execute(update(Dog).filter_by(id=viewer.dog_id).values(home_cell=home_cell))
        for model in (Block, PackMembership, WagAlert, WagStatus):
            await session.execute(delete(model))
        session.add_all(build_rows(scenario, scout, viewer, context.now))
        await session.commit()


@seed(1)
@hypothesis_settings
@given(scenario=generate_scenarios())
async def test_pins_agree_with_the_plain_rule(runtime, scout, viewer, scenario):
    await store_scenario(runtime, scenario, scout, viewer)

    pins = await viewer.list_items("/map/pins")

    assert len(pins) == int(is_pin_expected(scenario))


@seed(2)
@hypothesis_settings
@given(scenario=generate_scenarios())
async def test_alerts_agree_with_the_plain_rule(runtime, push_sender, scout, viewer, scenario):
    await store_scenario(runtime, replace(scenario, wag=None), scout, viewer)
    push_sender.pushes.clear()
    new_wag = Wag(scenario.wag.position, minutes_since_upload=0, minutes_until_end=120)

    await scout.start_wag(new_wag.position)

    assert len(push_sender.pushes) == int(is_alert_expected(replace(scenario, wag=new_wag)))
