import pytest

from tests.chat.helpers import list_texts, send_refused_message


@pytest.mark.parametrize(
    "payload", [None, "Park at 5?", 5, [], {}, {"client_id": 5}, {"client_id": "x" * 65}]
)
async def test_payload_without_a_valid_client_id_is_refused(biscuit_socket, payload):
    await biscuit_socket.client.emit("message:send", payload)

    error = await biscuit_socket.wait_for_event("message:error")
    assert (error["client_id"], error["code"]) == (None, "invalid_input")


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"conversation_id": "park"}, id="malformed conversation_id"),
        pytest.param({"text": None}, id="no content"),
        pytest.param({"text": " \n "}, id="blank text"),
        pytest.param({"text": ["Hi"]}, id="text of the wrong type"),
        pytest.param({"text": "x" * 2001}, id="2001 characters"),
        pytest.param({"text": "a\0b"}, id="NUL"),
        pytest.param({"text": "\ud83d"}, id="lone surrogate"),
        pytest.param({"image_url": "photo.jpg"}, id="image_url outside /media"),
    ],
)
async def test_error_for_an_invalid_field_names_the_client_id(
    conversation_id, biscuit_socket, fields
):
    payload = {"client_id": "first", "conversation_id": conversation_id} | fields

    error = await send_refused_message(biscuit_socket, **payload)

    assert (error["client_id"], error["code"]) == ("first", "invalid_input")


async def test_socket_works_after_a_malformed_payload(scout, conversation_id, biscuit_socket):
    await biscuit_socket.client.emit("message:send", "not an object")

    await biscuit_socket.send_message(conversation_id, "Park at 5?")

    assert await list_texts(scout, conversation_id) == ["Park at 5?"]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("🐶" * 2000, id="2000 code points"),
        pytest.param("<b>Zoë</b> & 'Rex'\nat 5", id="markup and a line break"),
    ],
)
async def test_text_is_trimmed_and_otherwise_unchanged(
    scout, conversation_id, biscuit_socket, text
):
    await biscuit_socket.send_message(conversation_id, f"  {text}\n")

    assert await list_texts(scout, conversation_id) == [text]
