import secrets
from datetime import timedelta

from sqlalchemy import select, update

from wagalong.context import Context
from wagalong.errors import ConflictError, ErrorCode, NotFoundError
from wagalong.invites.schemas import InviteLink
from wagalong.models.dog import Dog
from wagalong.models.invite import Invite
from wagalong.pack.requests import send_request
from wagalong.pack.schemas import PackRequestView
from wagalong.rate_limiter import RateLimit
from wagalong.visibility import is_suspended

# Omits 0, 1, I, L and O, which are easily mistyped.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8
INVITE_LIFETIME = timedelta(days=30)
INVITE_LIMIT = RateLimit("invite", "100 per day")


async def create_invite(context: Context, dog: Dog) -> InviteLink:
    await context.runtime.rate_limiter.record_hit(INVITE_LIMIT, dog.id)
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    context.session.add(Invite(from_dog=dog.id, code=code, created_at=context.now))
    await context.session.commit()
    # The code is in the query string, which the access log omits.
    url = context.runtime.settings.build_public_url(f"/invite?code={code}")
    return InviteLink(code=code, url=url)


async def get_inviter(context: Context, code: str) -> Dog:
    """Raises unless `code` can still be redeemed."""
    result = await context.session.execute(
        select(Invite, Dog)
        .join(Dog, Dog.id == Invite.from_dog)
        .where(Invite.code == code, ~is_suspended())
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(ErrorCode.INVITE_NOT_FOUND, "code: unknown", fields=["code"])
    invite, inviter = row
    if invite.redeemed_at is not None:
        raise ConflictError(ErrorCode.INVITE_USED, "code: already redeemed", fields=["code"])
    if invite.created_at + INVITE_LIFETIME <= context.now:
        raise ConflictError(ErrorCode.INVITE_EXPIRED, "code: expired", fields=["code"])
    return inviter


async def redeem_invite(context: Context, dog: Dog, code: str) -> PackRequestView:
    """Sends a request, because a forwarded link must not add a stranger to the Pack."""
    await context.session.execute(select(Invite.id).where(Invite.code == code).with_for_update())
    inviter = await get_inviter(context, code)
    if inviter.id == dog.id:
        raise ConflictError(ErrorCode.OWN_INVITE, "code: created by this dog", fields=["code"])
    # send_request commits this, so a refused request leaves the code unused.
    await context.session.execute(
        update(Invite)
        .where(Invite.code == code)
        .values(redeemed_by=dog.id, redeemed_at=context.now)
    )
    return await send_request(context, dog, inviter.id)
