from uuid import UUID

from fastapi import APIRouter

from wagalong.dependencies import CurrentDog, LargePaging, Paging, RequestContext
from wagalong.pack import members, requests
from wagalong.pack.schemas import PackMember, PackRequestInput, PackRequestView, RequestDirection
from wagalong.pagination import Page

router = APIRouter(tags=["pack"])


@router.get("/pack")
async def list_pack_members(
    context: RequestContext, dog: CurrentDog, paginator: LargePaging
) -> Page[PackMember]:
    return await members.list_members(context, dog, paginator)


@router.delete("/pack/{dog_id}", status_code=204)
async def remove_pack_member(context: RequestContext, dog: CurrentDog, dog_id: UUID) -> None:
    await members.remove_member(context, dog, dog_id)


@router.get("/pack-requests")
async def list_pack_requests(
    context: RequestContext,
    dog: CurrentDog,
    paginator: Paging,
    direction: RequestDirection = RequestDirection.INCOMING,
) -> Page[PackRequestView]:
    return await requests.list_requests(context, dog, direction, paginator)


@router.post("/pack-requests", status_code=201)
async def send_pack_request(
    context: RequestContext, dog: CurrentDog, body: PackRequestInput
) -> PackRequestView:
    """The status is `accepted` when the other dog had already sent a request."""
    return await requests.send_request(context, dog, body.to_dog)


@router.post("/pack-requests/{request_id}/accept", status_code=204)
async def accept_pack_request(context: RequestContext, dog: CurrentDog, request_id: UUID) -> None:
    await requests.accept_request(context, dog, request_id)


@router.post("/pack-requests/{request_id}/decline", status_code=204)
async def decline_pack_request(context: RequestContext, dog: CurrentDog, request_id: UUID) -> None:
    await requests.decline_request(context, dog, request_id)


@router.post("/pack-requests/{request_id}/cancel", status_code=204)
async def cancel_pack_request(context: RequestContext, dog: CurrentDog, request_id: UUID) -> None:
    await requests.cancel_request(context, dog, request_id)
