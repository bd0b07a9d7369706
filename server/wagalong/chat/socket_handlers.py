from pydantic import ValidationError

from wagalong.auth.sessions import require_dog
from wagalong.auth.socket_handlers import authenticate_socket
from wagalong.chat.messages import send_message
from wagalong.chat.schemas import MessageAck, MessageEnvelope, MessageError, MessageInput
from wagalong.context import Runtime, open_context
from wagalong.error_handlers import build_validation_error, translate_storage_errors
from wagalong.errors import ApiError
from wagalong.realtime import Event


async def handle_message_send(runtime: Runtime, socket_id: str, *arguments: object) -> None:
    payload = arguments[0] if arguments else None
    client_id = None
    try:
        # Read first, so that an error in any other field still names its message.
        client_id = MessageEnvelope.model_validate(payload).client_id
        body = MessageInput.model_validate(payload)
        with translate_storage_errors():
            async with open_context(runtime) as context:
                account = await authenticate_socket(context, socket_id)
                message = await send_message(context, require_dog(account), body)
    except ValidationError as error:
        await emit_error(runtime, socket_id, client_id, build_validation_error(error.errors()))
    except ApiError as error:
        await emit_error(runtime, socket_id, client_id, error)
    else:
        ack = MessageAck(client_id=client_id, message=message)
        await runtime.realtime.emit_to_socket(socket_id, Event.MESSAGE_ACK, ack)


async def emit_error(
    runtime: Runtime, socket_id: str, client_id: str | None, error: ApiError
) -> None:
    payload = MessageError(
        client_id=client_id,
        status=error.status_code,
        code=error.code,
        detail=error.detail,
        retry_after_seconds=error.retry_after_seconds,
    )
    await runtime.realtime.emit_to_socket(socket_id, Event.MESSAGE_ERROR, payload)
