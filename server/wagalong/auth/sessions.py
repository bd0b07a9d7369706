"""Session rows and the tokens that name them."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, Select, bindparam, delete, select

from wagalong.context import Context
from wagalong.errors import ErrorCode, ForbiddenError, UnauthorizedError
from wagalong.models.auth import AuthSession, SignInMethod, SocketConnection
from wagalong.models.dog import Dog
from wagalong.models.user import User

JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Account:
    auth_session_id: UUID
    user: User
    dog: Dog | None


def load_signing_key(context: Context) -> jwt.Key:
    return jwt.Key.load(context.runtime.settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


async def create_session_token(context: Context, user: User, method: SignInMethod) -> str:
    reject_suspended_user(user)
    auth_session = AuthSession(user_id=user.id, method=method, created_at=context.now)
    context.session.add(auth_session)
    await context.session.flush()
    return jwt.encode({"sid": str(auth_session.id)}, load_signing_key(context))


async def authenticate_token(context: Context, token: str) -> Account:
    try:
        claims = jwt.decode(token, load_signing_key(context), options={"require": ["sid"]})
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "Token is missing or invalid") from error
    return await get_account(context, UUID(claims["sid"]))


@cache
def select_account() -> Select[User, Dog]:
    return (
        select(User, Dog)
        .join_from(AuthSession, User)
        .outerjoin(Dog)
        .where(AuthSession.id == bindparam("auth_session_id"))
    )


async def get_account(context: Context, auth_session_id: UUID) -> Account:
    result = await context.session.execute(select_account(), {"auth_session_id": auth_session_id})
    row = result.one_or_none()
    if row is None:
        raise UnauthorizedError(ErrorCode.INVALID_TOKEN, "The token's session has been revoked")
    return Account(auth_session_id, row.User, row.Dog)


def reject_suspended_user(user: User) -> None:
    if user.suspended_at is not None:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, "The account is suspended")


def require_dog(account: Account) -> Dog:
    if account.dog is None:
        raise ForbiddenError(ErrorCode.DOG_REQUIRED, "Create a dog with PUT /me/dog first")
    return account.dog


async def revoke_sessions(context: Context, *conditions: ColumnElement[bool]) -> Sequence[str]:
    """Delete the matching sessions. Return the socket ids to disconnect after the commit."""
    # The lock keeps a concurrent handshake from adding a socket that the next query would miss.
    await context.session.execute(select(AuthSession.id).where(*conditions).with_for_update())
    socket_ids = await context.session.scalars(
        select(SocketConnection.id).join(AuthSession).where(*conditions)
    )
    await context.session.execute(delete(AuthSession).where(*conditions))
    return socket_ids.all()
