from fastapi import APIRouter

from wagalong.dependencies import CurrentAccount, CurrentDog, RequestContext
from wagalong.geo import Position
from wagalong.users import badges, deletion, service
from wagalong.users.schemas import Badges, HomeArea, Me, MeInput

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(context: RequestContext, account: CurrentAccount) -> Me:
    return service.build_me(context, account)


@router.patch("/me")
async def update_me(context: RequestContext, account: CurrentAccount, body: MeInput) -> Me:
    await service.update_me(context, account, body)
    return service.build_me(context, account)


@router.delete("/me", status_code=204)
async def delete_account(context: RequestContext, account: CurrentAccount) -> None:
    await deletion.delete_account(context, account)


@router.put("/me/home-area")
async def set_home_area(
    context: RequestContext, account: CurrentAccount, dog: CurrentDog, body: HomeArea
) -> Me:
    await service.set_home_area(context, dog, Position(body.lat, body.lng))
    return service.build_me(context, account)


@router.delete("/me/home-area")
async def remove_home_area(context: RequestContext, account: CurrentAccount, dog: CurrentDog) -> Me:
    await service.store_home_cell(context, dog, None)
    return service.build_me(context, account)


@router.get("/me/badges")
async def get_badges(context: RequestContext, dog: CurrentDog) -> Badges:
    return await badges.get_badges(context, dog)
