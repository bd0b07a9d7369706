import asyncio

from tests.chat.helpers import list_texts, send_refused_message
from tests.support.fakes import SentPush
from tests.support.processes import run_server_process
from tests.support.sockets import SocketClient


async def test_receiver_gets_the_acknowledged_message(
    conversation_id, biscuit_socket, scout_socket
):
    ack = await biscuit_socket.send_message(conversation_id)

    assert await scout_socket.wait_for_event("message:new") == ack["message"]


async def test_second_phone_of_the_sender_gets_the_message(
    biscuit, conversation_id, biscuit_socket, connect_socket
):
    second_socket = await connect_socket(biscuit.token)

    ack = await biscuit_socket.send_message(conversation_id)

    assert await second_socket.wait_for_event("message:new") == ack["message"]


async def test_acknowledged_message_is_committed(conversation_id, biscuit_socket, database):
    ack = await biscuit_socket.send_message(conversation_id, client_id="first")

    assert ack["client_id"] == "first"
    assert await database.fetch_rows("SELECT client_id FROM messages") == [{"client_id": "first"}]


async def test_resend_after_a_lost_ack_is_acknowledged_and_stored_once(
    biscuit, conversation_id, biscuit_socket, scout_socket, connect_socket
):
    await biscuit_socket.emit_message(conversation_id, "Park at 5?", client_id="first")
    delivered_message = await scout_socket.wait_for_event("message:new")
    await biscuit_socket.disconnect()

    new_socket = await connect_socket(biscuit.token)
    ack = await new_socket.send_message(conversation_id, "Park at 5?", client_id="first")

    assert ack["message"] == delivered_message
    assert await list_texts(biscuit, conversation_id) == ["Park at 5?"]


async def test_resend_is_not_delivered_again(
    scout, conversation_id, biscuit_socket, scout_socket, push_sender
):
    for text in ("first", "first", "second"):
        await biscuit_socket.send_message(conversation_id, text, client_id=text)

    events = [await scout_socket.wait_for_event("message:new") for _ in range(2)]
    assert [event["text"] for event in events] == ["first", "second"]
    assert [push.body for push in push_sender.list_pushes_to(scout)] == ["first", "second"]


async def test_resend_of_a_photo_is_acknowledged(biscuit, conversation_id, biscuit_socket):
    fields = {"client_id": "photo", "image_url": await biscuit.upload_photo()}

    first_ack = await biscuit_socket.send_message(conversation_id, None, **fields)

    assert await biscuit_socket.send_message(conversation_id, None, **fields) == first_ack


async def test_concurrent_resends_store_one_message(biscuit, conversation_id, connect_socket):
    sockets = [await connect_socket(biscuit.token) for _ in range(3)]

    await asyncio.gather(
        *(socket.send_message(conversation_id, "Hi", client_id="first") for socket in sockets)
    )

    assert await list_texts(biscuit, conversation_id) == ["Hi"]


async def test_resend_after_a_server_restart_is_stored_once(biscuit, conversation_id, settings):
    async def send_on_new_socket(server):
        socket = SocketClient()
        await socket.connect(server.url, biscuit.token)
        ack = await socket.send_message(conversation_id, "Park at 5?", client_id="first")
        await socket.disconnect()
        return ack

    async with run_server_process(settings) as server:
        first_ack = await send_on_new_socket(server)
        await server.kill()
        await server.start()
        second_ack = await send_on_new_socket(server)

    assert second_ack == first_ack
    assert await list_texts(biscuit, conversation_id) == ["Park at 5?"]


async def test_two_senders_may_use_the_same_client_id(
    biscuit, conversation_id, biscuit_socket, scout_socket
):
    await biscuit_socket.send_message(conversation_id, "Park at 5?", client_id="first")
    await scout_socket.send_message(conversation_id, "Yes!", client_id="first")

    assert await list_texts(biscuit, conversation_id) == ["Park at 5?", "Yes!"]


async def test_50_queued_messages_arrive_in_order(
    scout, conversation_id, biscuit_socket, scout_socket
):
    texts = [f"Message {index}" for index in range(50)]

    for text in texts:
        await biscuit_socket.emit_message(conversation_id, text)

    assert [(await scout_socket.wait_for_event("message:new"))["text"] for _ in texts] == texts
    assert await list_texts(scout, conversation_id) == texts


async def test_new_message_does_not_shift_an_older_page(scout, conversation_id, biscuit_socket):
    for text in ("first", "second", "third"):
        await biscuit_socket.send_message(conversation_id, text)
    path = f"/conversations/{conversation_id}/messages"
    first_page = await scout.call_api("GET", path, params={"limit": 2})

    await biscuit_socket.send_message(conversation_id, "fourth")

    assert await list_texts(scout, conversation_id, cursor=first_page["next_cursor"]) == ["first"]


async def test_message_121_of_a_minute_is_refused_with_a_retry_delay(
    conversation_id, biscuit_socket
):
    for _ in range(120):
        await biscuit_socket.send_message(conversation_id)

    error = await send_refused_message(biscuit_socket, conversation_id)

    assert (error["status"], error["code"]) == (429, "too_many_messages")
    assert error["retry_after_seconds"] > 0


async def test_only_the_receiver_is_notified_with_the_route_of_the_thread(
    biscuit, scout, conversation_id, biscuit_socket, push_sender
):
    await biscuit_socket.send_message(conversation_id, "Park at 5?")

    assert push_sender.pushes == [
        SentPush(scout.user_id, "Biscuit", "Park at 5?", f"/chat/{biscuit.dog_id}")
    ]


async def test_notification_describes_a_photo_without_text(
    biscuit, conversation_id, biscuit_socket, push_sender
):
    await biscuit_socket.send_message(conversation_id, None, image_url=await biscuit.upload_photo())

    assert [push.body for push in push_sender.pushes] == ["Sent a photo"]
