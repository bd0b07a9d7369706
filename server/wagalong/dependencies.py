from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from wagalong.auth.sessions import Account, authenticate_token, reject_suspended_user, require_dog
from wagalong.context import Context, open_context
from wagalong.error_handlers import translate_storage_errors
from wagalong.models.dog import Dog
from wagalong.pagination import Paginator, create_cursor_cipher
from wagalong.rate_limiter import RateLimit

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
# Loose, because an office or a mobile carrier puts many owners behind one address.
CLIENT_ADDRESS_LIMIT = RateLimit("client_address", "1000 per 15 minutes")

bearer_scheme = HTTPBearer(auto_error=False)


async def provide_context(request: Request) -> AsyncIterator[Context]:
    with translate_storage_errors():
        async with open_context(request.app.state.runtime) as context:
            yield context


# The function scope returns the connection to the pool before the response is sent.
RequestContext = Annotated[Context, Depends(provide_context, scope="function")]


async def get_signed_in_account(
    context: RequestContext,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Account:
    return await authenticate_token(context, authorization.credentials if authorization else "")


PossiblySuspendedAccount = Annotated[Account, Depends(get_signed_in_account)]


async def get_current_account(account: PossiblySuspendedAccount) -> Account:
    reject_suspended_user(account.user)
    return account


CurrentAccount = Annotated[Account, Depends(get_current_account)]


async def get_current_dog(account: CurrentAccount) -> Dog:
    return require_dog(account)


CurrentDog = Annotated[Dog, Depends(get_current_dog)]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


async def create_paginator(
    request: Request, cursor: str | None = None, limit: PageSize = DEFAULT_PAGE_SIZE
) -> Paginator:
    secret = request.app.state.runtime.settings.jwt_secret
    return Paginator(limit, cursor, create_cursor_cipher(secret))


async def create_large_paginator(
    request: Request, cursor: str | None = None, limit: PageSize = MAX_PAGE_SIZE
) -> Paginator:
    return await create_paginator(request, cursor, limit)


Paging = Annotated[Paginator, Depends(create_paginator)]
LargePaging = Annotated[Paginator, Depends(create_large_paginator)]


async def limit_client_address(request: Request, context: RequestContext) -> None:
    address = request.client.host if request.client else "unknown"
    await context.runtime.rate_limiter.record_hit(CLIENT_ADDRESS_LIMIT, address)
