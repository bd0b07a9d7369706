from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from wagalong.auth.passwords import hash_password, verify_password
from wagalong.auth.schemas import PasswordInput
from wagalong.auth.sessions import Account, create_session_token, get_account, revoke_sessions
from wagalong.context import Context
from wagalong.errors import ApiError, ConflictError, ErrorCode, ForbiddenError
from wagalong.models.auth import AuthSession, SignInMethod
from wagalong.models.user import User
from wagalong.models.wag import WagStatus
from wagalong.rate_limiter import RateLimit
from wagalong.wag.service import clear_wag_status, emit_wag_changed

FAILED_SIGN_IN_LIMIT = RateLimit("sign_in", "10 per 15 minutes", ErrorCode.TOO_MANY_SIGN_INS)
FRESH_SIGN_IN_DURATION = timedelta(minutes=15)


async def sign_up(context: Context, email: str, password: str) -> str:
    password_hash = await hash_password(password)
    user = await context.session.scalar(
        insert(User)
        .values(auth_id=email, password_hash=password_hash, created_at=context.now)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise ConflictError(ErrorCode.EMAIL_TAKEN, "email: already registered", fields=["email"])
    token = await create_session_token(context, user, SignInMethod.PASSWORD)
    await context.session.commit()
    return token


async def sign_in(context: Context, email: str, password: str) -> str:
    password_hash = await context.session.scalar(
        select(User.password_hash).where(User.auth_id == email)
    )
    # Returns the connection to the pool for the duration of the slow hash.
    await context.session.rollback()
    user = None
    if await check_password_attempt(context, email, password, password_hash):
        # The password may have been revoked in the meantime.
        user = await context.session.scalar(
            select(User)
            .where(User.auth_id == email, User.password_hash == password_hash)
            .with_for_update(key_share=True)
        )
    if user is None:
        raise ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password do not match")
    token = await create_session_token(context, user, SignInMethod.PASSWORD)
    await context.session.commit()
    return token


async def check_password_attempt(
    context: Context, email: str, password: str, password_hash: str | None
) -> bool:
    # Counting before the comparison keeps parallel guesses within the limit.
    await context.runtime.rate_limiter.record_hit(FAILED_SIGN_IN_LIMIT, email)
    is_correct = await verify_password(password, password_hash)
    if is_correct:
        await context.runtime.rate_limiter.clear_hits(FAILED_SIGN_IN_LIMIT, email)
    return is_correct


async def sign_out(context: Context, account: Account) -> None:
    account.user.push_token = None
    socket_ids = await revoke_sessions(context, AuthSession.id == account.auth_session_id)
    stopped_dog_ids = await clear_wag_status(context, account.user.id)
    await context.session.commit()
    await context.runtime.realtime.disconnect_sockets(socket_ids)
    await emit_wag_changed(context, stopped_dog_ids)


async def set_password(context: Context, account: Account, body: PasswordInput) -> None:
    user = account.user
    await confirm_identity(context, account, body.current_password)
    user.password_hash = await hash_password(body.new_password)
    # The flush waits for a concurrent account reset, which may have revoked this session.
    await context.session.flush()
    await get_account(context, account.auth_session_id)
    socket_ids = await revoke_sessions(
        context, AuthSession.user_id == user.id, AuthSession.id != account.auth_session_id
    )
    stopped_dog_ids = await clear_wag_status(
        context, user.id, WagStatus.auth_session_id != account.auth_session_id
    )
    await context.session.commit()
    await context.runtime.realtime.disconnect_sockets(socket_ids)
    await emit_wag_changed(context, stopped_dog_ids)


async def confirm_identity(context: Context, account: Account, password: str | None) -> None:
    """Require the current `password` or, without one, a fresh mail sign-in."""
    user = account.user
    if password is not None:
        if not await check_password_attempt(context, user.auth_id, password, user.password_hash):
            raise ForbiddenError(
                ErrorCode.WRONG_PASSWORD, "current_password: mismatch", fields=["current_password"]
            )
        return
    auth_session = await context.session.get_one(AuthSession, account.auth_session_id)
    is_fresh = context.now - auth_session.created_at < FRESH_SIGN_IN_DURATION
    if auth_session.method != SignInMethod.MAIL or not is_fresh:
        raise ForbiddenError(
            ErrorCode.REAUTHENTICATION_REQUIRED,
            "current_password or a fresh mail sign-in is required",
        )
