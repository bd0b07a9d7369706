from contextlib import suppress

from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from sqlalchemy import delete

from wagalong.auth.sessions import Account, authenticate_token, get_account, reject_suspended_user
from wagalong.context import Context, Runtime, open_context
from wagalong.error_handlers import translate_storage_errors
from wagalong.errors import ApiError
from wagalong.models.auth import SocketConnection


async def handle_connect(
    runtime: Runtime, socket_id: str, environ: object, auth: object = None
) -> None:
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        with translate_storage_errors():
            async with open_context(runtime) as context:
                await register_socket(context, socket_id, token)
    except ApiError as error:
        raise HandshakeRefusedError(error.code.value) from error


async def register_socket(context: Context, socket_id: str, token: str) -> None:
    account = await authenticate_token(context, token)
    reject_suspended_user(account.user)
    context.session.add(SocketConnection(id=socket_id, auth_session_id=account.auth_session_id))
    await context.session.commit()
    realtime = context.runtime.realtime
    await realtime.server.save_session(socket_id, {"auth_session_id": account.auth_session_id})
    await realtime.join_user_room(socket_id, account.user.id)


async def handle_disconnect(runtime: Runtime, socket_id: str, reason: str) -> None:
    # A row that an outage leaves behind is harmless, and is deleted with its session.
    with suppress(ApiError), translate_storage_errors():
        async with runtime.realtime.disconnect_semaphore, open_context(runtime) as context:
            await context.session.execute(
                delete(SocketConnection).where(SocketConnection.id == socket_id)
            )
            await context.session.commit()


async def authenticate_socket(context: Context, socket_id: str) -> Account:
    """Recheck the session, which can be revoked or suspended after the handshake."""
    socket_session = await context.runtime.realtime.server.get_session(socket_id)
    account = await get_account(context, socket_session["auth_session_id"])
    reject_suspended_user(account.user)
    return account
