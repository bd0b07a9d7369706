from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Depends, Query
from fastapi.responses import HTMLResponse

from wagalong.auth import magic_link, service
from wagalong.auth.schemas import (
    MagicLinkInput,
    MailSessionToken,
    PasswordInput,
    SessionToken,
    SignInCodeInput,
    SignInInput,
    SignUpInput,
)
from wagalong.dependencies import (
    CurrentAccount,
    PossiblySuspendedAccount,
    RequestContext,
    limit_client_address,
)
from wagalong.rendering import build_app_link, render_page

public_router = APIRouter(tags=["auth"], dependencies=[Depends(limit_client_address)])
router = APIRouter(tags=["auth"])


@public_router.post("/auth/signup", status_code=201)
async def sign_up(context: RequestContext, body: SignUpInput) -> SessionToken:
    return SessionToken(token=await service.sign_up(context, body.email, body.password))


@public_router.post("/auth/login")
async def sign_in(context: RequestContext, body: SignInInput) -> SessionToken:
    return SessionToken(token=await service.sign_in(context, body.email, body.password))


@public_router.post("/auth/magic", status_code=204)
async def send_magic_link(context: RequestContext, body: MagicLinkInput) -> None:
    await magic_link.send_magic_link(context, body.email)


@public_router.post("/auth/magic/verify")
async def verify_sign_in_code(context: RequestContext, body: SignInCodeInput) -> MailSessionToken:
    return await magic_link.verify_sign_in_code(context, body.email, body.code)


@public_router.get("/sign-in", include_in_schema=False)
async def show_sign_in_page(query: Annotated[SignInCodeInput, Query()]) -> HTMLResponse:
    """Mail scanners open links, so this page neither checks nor consumes the code."""
    app_link = build_app_link(f"sign-in-code?{urlencode(query.model_dump())}")
    return render_page("sign_in_page.html", code=query.code, app_link=app_link)


@router.post("/auth/logout", status_code=204)
async def sign_out(context: RequestContext, account: PossiblySuspendedAccount) -> None:
    await service.sign_out(context, account)


@router.put("/me/password", status_code=204)
async def set_password(
    context: RequestContext, account: CurrentAccount, body: PasswordInput
) -> None:
    await service.set_password(context, account, body)
