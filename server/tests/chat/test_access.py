import pytest
from socketio.exceptions import ConnectionError as HandshakeError

from tests.chat.helpers import list_texts, post_conversation, send_refused_message
from tests.support.sockets import SocketClient


@pytest.fixture
async def photo_url(biscuit, conversation_id, biscuit_socket):
    url = await biscuit.upload_photo()
    await biscuit_socket.send_message(conversation_id, "Look!", image_url=url)
    return url


async def test_non_member_cannot_send(luna, conversation_id, connect_socket, database):
    error = await send_refused_message(await connect_socket(luna.token), conversation_id)

    assert error["code"] == "not_found"
    assert await database.count_rows("messages") == 0


@pytest.mark.parametrize(("method", "resource"), [("GET", "messages"), ("POST", "read")])
async def test_non_member_cannot_access_the_thread(luna, conversation_id, method, resource):
    response = await luna.client.request(method, f"/conversations/{conversation_id}/{resource}")

    assert response.status_code == 404


async def test_non_member_gets_no_event(
    biscuit, luna, conversation_id, biscuit_socket, connect_socket
):
    luna_socket = await connect_socket(luna.token)
    luna_conversation = await biscuit.open_conversation(luna)

    await biscuit_socket.send_message(conversation_id, "For Scout")
    await biscuit_socket.send_message(luna_conversation["id"], "For Luna")

    assert (await luna_socket.wait_for_event("message:new"))["text"] == "For Luna"


async def test_only_the_members_can_read_a_photo(biscuit, scout, luna, photo_url):
    responses = [await owner.client.get(photo_url) for owner in (biscuit, scout, luna)]

    assert [response.status_code for response in responses] == [200, 200, 404]


async def test_upload_of_another_user_cannot_be_sent(luna, conversation_id, biscuit_socket):
    image_url = await luna.upload_photo()

    error = await send_refused_message(biscuit_socket, conversation_id, image_url=image_url)

    assert error["code"] == "invalid_upload"


async def test_neither_dog_of_a_blocked_pair_can_send(
    biscuit, scout, conversation_id, biscuit_socket, scout_socket
):
    await biscuit.block_dog(scout)

    for socket in (biscuit_socket, scout_socket):
        error = await send_refused_message(socket, conversation_id)
        assert (error["status"], error["code"]) == (403, "conversation_read_only")
    assert await list_texts(biscuit, conversation_id) == []


async def test_blocked_pair_can_still_read_the_thread(biscuit, scout, conversation_id, photo_url):
    await biscuit.block_dog(scout)

    for owner in (biscuit, scout):
        assert await list_texts(owner, conversation_id) == ["Look!"]
        assert (await owner.client.get(photo_url)).status_code == 200


async def test_resend_of_a_message_from_before_the_block_is_acknowledged(
    biscuit, scout, conversation_id, biscuit_socket
):
    first_ack = await biscuit_socket.send_message(conversation_id, client_id="first")
    await scout.block_dog(biscuit)

    assert await biscuit_socket.send_message(conversation_id, client_id="first") == first_ack


async def test_unblocking_allows_messages_again(biscuit, scout, conversation_id, scout_socket):
    await biscuit.block_dog(scout)
    await biscuit.call_api("DELETE", f"/blocks/{scout.dog_id}")

    await scout_socket.send_message(conversation_id, "Friends again?")

    assert await list_texts(biscuit, conversation_id) == ["Friends again?"]


async def test_blocked_dog_cannot_start_a_conversation(biscuit, scout):
    await biscuit.block_dog(scout)

    response = await post_conversation(scout, biscuit.dog_id)

    assert response.json()["code"] == "dog_not_found"


async def test_handshake_with_a_revoked_token_is_refused(biscuit, server_url):
    await biscuit.call_api("POST", "/auth/logout")
    socket = SocketClient()

    with pytest.raises(HandshakeError):
        await socket.connect(server_url, biscuit.token)

    assert await socket.wait_for_event("connect_error") == {"message": "invalid_token"}


async def test_token_revoked_after_the_handshake_cannot_send(
    conversation_id, biscuit_socket, database
):
    await database.execute_sql("DELETE FROM auth_sessions")

    error = await send_refused_message(biscuit_socket, conversation_id)

    assert (error["status"], error["code"]) == (401, "invalid_token")
    assert await database.count_rows("messages") == 0


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me")])
async def test_ending_the_session_closes_its_socket(biscuit, biscuit_socket, method, path):
    await biscuit.call_api(method, path)

    assert await biscuit_socket.wait_for_event("disconnect") == "server disconnect"
