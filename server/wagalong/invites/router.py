from fastapi import APIRouter, Depends
from fastapi.responses import HTMLResponse

from wagalong.dependencies import CurrentDog, RequestContext, limit_client_address
from wagalong.errors import ConflictError, NotFoundError
from wagalong.invites import service
from wagalong.invites.schemas import InviteCode, InviteCodeInput, InviteLink, Inviter
from wagalong.pack.schemas import PackRequestView
from wagalong.rendering import build_app_link, render_page

public_router = APIRouter(tags=["invites"], dependencies=[Depends(limit_client_address)])
router = APIRouter(tags=["invites"])


@router.post("/invites", status_code=201)
async def create_invite(context: RequestContext, dog: CurrentDog) -> InviteLink:
    return await service.create_invite(context, dog)


@router.post("/invites/redeem")
async def redeem_invite(
    context: RequestContext, dog: CurrentDog, body: InviteCodeInput
) -> PackRequestView:
    return await service.redeem_invite(context, dog, body.code)


@public_router.get("/invites/inviter")
async def get_inviter(context: RequestContext, code: InviteCode) -> Inviter:
    inviter = await service.get_inviter(context, code)
    return Inviter(dog_id=inviter.id, dog_name=inviter.name)


@public_router.get("/invite", include_in_schema=False)
async def show_invite_page(context: RequestContext, code: InviteCode = "") -> HTMLResponse:
    store_links = context.runtime.settings.model_dump(include={"app_store_url", "play_store_url"})
    try:
        inviter = await service.get_inviter(context, code)
    except (ConflictError, NotFoundError) as error:
        return render_page(
            "invite_page.html",
            error.status_code,
            dog_name=None,
            error_code=error.code,
            app_link=build_app_link("sign-up"),
            **store_links,
        )
    return render_page(
        "invite_page.html",
        dog_name=inviter.name,
        code=code,
        app_link=build_app_link(f"invite/{code}"),
        **store_links,
    )
