from sqlalchemy import update

from wagalong.auth.sessions import Account
from wagalong.context import Context
from wagalong.dogs.views import build_dog_details
from wagalong.errors import ErrorCode
from wagalong.geo import Position, get_cell, get_cell_center
from wagalong.locks import lock_dogs
from wagalong.models.dog import Dog, DogNameWord
from wagalong.models.post import Post, TaggedPost
from wagalong.rate_limiter import RateLimit
from wagalong.users.schemas import AlertRadiusKm, HomeArea, Me, MeInput
from wagalong.wag.service import emit_wag_changed

HOME_AREA_LIMIT = RateLimit("home_area", "20 per day", ErrorCode.TOO_MANY_HOME_AREA_CHANGES)


def build_me(context: Context, account: Account) -> Me:
    user, dog = account.user, account.dog
    return Me(
        id=user.id,
        email=user.auth_id,
        has_password=user.password_hash is not None,
        visibility=user.visibility,
        alert_scope=user.alert_scope,
        alert_radius_km=AlertRadiusKm(user.alert_radius_km),
        home_area=build_home_area(dog) if dog else None,
        dog=build_dog_details(dog, context.now) if dog else None,
    )


def build_home_area(dog: Dog) -> HomeArea | None:
    if dog.home_cell is None:
        return None
    center = get_cell_center(dog.home_cell)
    return HomeArea(lat=center.lat, lng=center.lng)


async def update_me(context: Context, account: Account, body: MeInput) -> None:
    for field, value in body.model_dump(exclude_none=True).items():
        setattr(account.user, field, value)
    await context.session.commit()
    if body.visibility is not None and account.dog is not None:
        await emit_wag_changed(context, [account.dog.id])


async def set_home_area(context: Context, dog: Dog, position: Position) -> None:
    cell = get_cell(position)
    if cell != dog.home_cell:
        await context.runtime.rate_limiter.record_hit(HOME_AREA_LIMIT, dog.id)
        await store_home_cell(context, dog, cell)


async def store_home_cell(context: Context, dog: Dog, cell: int | None) -> None:
    await lock_dogs(context, dog.id)
    dog.home_cell = cell
    for model in (DogNameWord, Post, TaggedPost):
        await context.session.execute(update(model).filter_by(dog_id=dog.id).values(home_cell=cell))
    await context.session.commit()
