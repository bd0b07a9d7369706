"""Keeps some demo dogs Wagging and moving while the dev server runs."""

import math
from uuid import UUID

from dev.seed import find_demo_dogs
from dev.town import DemoWalk, Town
from wagalong.context import Context, Runtime, open_context
from wagalong.models.auth import AuthSession, SignInMethod
from wagalong.models.dog import Dog
from wagalong.wag.schemas import WagStartInput, WagUpdateInput
from wagalong.wag.service import get_active_status, start_wag, update_location, update_wag

WALK_RADIUS_KM = 0.08
LAP_SECONDS = 360


async def advance_walks(runtime: Runtime, town: Town) -> None:
    async with open_context(runtime) as context:
        for demo_dog, dog in await find_demo_dogs(context, town):
            if demo_dog.walk:
                await advance_walk(context, town, demo_dog.walk, dog)


async def advance_walk(context: Context, town: Town, walk: DemoWalk, dog: Dog) -> None:
    angle = math.tau * (context.now.timestamp() + dog.id.int % LAP_SECONDS) / LAP_SECONDS
    north_km, east_km = walk.offset_km
    lat, lng = town.get_position(
        (north_km + WALK_RADIUS_KM * math.sin(angle), east_km + WALK_RADIUS_KM * math.cos(angle))
    )
    location = WagStartInput(lat=lat, lng=lng, accuracy_m=10, duration_minutes=None)
    session_id = await get_walk_session_id(context, dog)
    status = await get_active_status(context, dog)
    if status is None:
        await start_wag(context, dog, session_id, location)
        await update_wag(context, dog, WagUpdateInput(note=walk.note))
    elif status.auth_session_id == session_id:
        await update_location(context, dog, session_id, location)


async def get_walk_session_id(context: Context, dog: Dog) -> UUID:
    """The walk has its own session, so it never overwrites a WAG that a developer started."""
    auth_session = await context.session.merge(
        AuthSession(
            id=dog.id, user_id=dog.owner_id, method=SignInMethod.PASSWORD, created_at=dog.created_at
        )
    )
    return auth_session.id
