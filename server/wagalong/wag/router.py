from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from wagalong.alerts.service import send_wag_alerts
from wagalong.dependencies import CurrentAccount, CurrentDog, LargePaging, RequestContext
from wagalong.geo import Position
from wagalong.pagination import Page
from wagalong.wag import pins, service
from wagalong.wag.schemas import LocationInput, Pin, WagStartInput, WagStatusView, WagUpdateInput

router = APIRouter(tags=["wag"])


@router.get("/wag")
async def get_wag_status(
    context: RequestContext, account: CurrentAccount, dog: CurrentDog
) -> WagStatusView:
    status = await service.get_active_status(context, dog)
    return service.build_status_view(status, account.auth_session_id)


@router.put("/wag")
async def start_wag(
    context: RequestContext,
    account: CurrentAccount,
    dog: CurrentDog,
    body: WagStartInput,
    background_tasks: BackgroundTasks,
) -> WagStatusView:
    status = await service.start_wag(context, dog, account.auth_session_id, body)
    background_tasks.add_task(send_wag_alerts, context.runtime, dog, Position(body.lat, body.lng))
    return service.build_status_view(status, account.auth_session_id)


@router.patch("/wag")
async def update_wag(
    context: RequestContext, account: CurrentAccount, dog: CurrentDog, body: WagUpdateInput
) -> WagStatusView:
    status = await service.update_wag(context, dog, body)
    return service.build_status_view(status, account.auth_session_id)


@router.delete("/wag", status_code=204)
async def stop_wag(context: RequestContext, dog: CurrentDog) -> None:
    await service.stop_wag(context, dog)


@router.put("/wag/location")
async def update_wag_location(
    context: RequestContext, account: CurrentAccount, dog: CurrentDog, body: LocationInput
) -> WagStatusView:
    status = await service.update_location(context, dog, account.auth_session_id, body)
    return service.build_status_view(status, account.auth_session_id)


@router.get("/map/pins")
async def list_pins(
    context: RequestContext, dog: CurrentDog, paginator: LargePaging, dog_id: UUID | None = None
) -> Page[Pin]:
    return await pins.list_pins(context, dog, paginator, dog_id)
