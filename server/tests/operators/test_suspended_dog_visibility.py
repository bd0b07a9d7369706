import pytest

EMPTY_PAGE = {"items": [], "next_cursor": None}


@pytest.fixture
def assert_hidden_by_suspension(run_script, owner, neighbour):
    """Asserts that `path` shows the owner's dog to the neighbour only until the suspension."""

    async def assert_hidden(path):
        assert owner.dog_id in str(await neighbour.call_api("GET", path))

        run_script("suspend_account", dog_id=owner.dog_id)

        response = await neighbour.client.get(path)
        assert response.status_code == 404 or response.json() in (
            {"conversation": None},
            EMPTY_PAGE,
        )

    return assert_hidden


@pytest.fixture
async def conversation(owner, neighbour, connect_socket):
    conversation = await owner.open_conversation(neighbour)
    socket = await connect_socket(owner.token)
    await socket.send_message(conversation["id"])
    return conversation


@pytest.mark.parametrize(
    "path",
    [
        "/deck",
        "/dogs?name=rex",
        "/dogs/{dog_id}",
        "/dogs/{dog_id}/posts",
        "/feed",
        "/feed?hashtag=so_pupular",
        "/map/pins",
    ],
)
async def test_dog_is_hidden_from_neighbours(assert_hidden_by_suspension, owner, path):
    await owner.update_settings(visibility="all")
    await owner.start_wag()
    await owner.create_post("Fun day #so_pupular")

    await assert_hidden_by_suspension(path.format(dog_id=owner.dog_id))


@pytest.mark.parametrize("path", ["/pack", "/feed", "/map/pins", "/alerts", "/dogs?name=rex"])
async def test_dog_is_hidden_from_its_pack(assert_hidden_by_suspension, owner, neighbour, path):
    await owner.form_pack_with(neighbour)
    await owner.start_wag()
    await owner.create_post()

    await assert_hidden_by_suspension(path)


async def test_request_from_the_dog_is_hidden(assert_hidden_by_suspension, owner, neighbour):
    await owner.send_pack_request(neighbour)

    await assert_hidden_by_suspension("/pack-requests")


async def test_request_to_the_dog_is_hidden(assert_hidden_by_suspension, owner, neighbour):
    await neighbour.send_pack_request(owner)

    await assert_hidden_by_suspension("/pack-requests?direction=outgoing")


@pytest.mark.parametrize(
    "path", ["/conversations", "/dogs/{dog_id}/conversation", "/conversations/{id}/messages"]
)
async def test_conversation_is_hidden(assert_hidden_by_suspension, owner, conversation, path):
    await assert_hidden_by_suspension(path.format(dog_id=owner.dog_id, id=conversation["id"]))


@pytest.mark.usefixtures("conversation")
async def test_badges_do_not_count_the_dog(run_script, owner, neighbour):
    await owner.send_pack_request(neighbour)

    run_script("suspend_account", dog_id=owner.dog_id)

    badges = await neighbour.call_api("GET", "/me/badges")
    assert (badges["pack_request_count"], badges["unread_message_count"]) == (0, 0)


async def test_post_photo_is_unreadable(run_script, owner, neighbour):
    post = await owner.create_post()

    run_script("suspend_account", dog_id=owner.dog_id)

    assert (await neighbour.client.get(post["image_url"])).status_code == 404


async def test_chat_photo_is_unreadable(run_script, owner, neighbour, conversation, connect_socket):
    image_url = await owner.upload_photo()
    socket = await connect_socket(owner.token)
    await socket.send_message(conversation["id"], image_url=image_url)

    run_script("suspend_account", dog_id=owner.dog_id)

    assert (await neighbour.client.get(image_url)).status_code == 404


async def test_invite_no_longer_names_the_dog(run_script, owner, client):
    params = {"code": (await owner.call_api("POST", "/invites"))["code"]}

    run_script("suspend_account", dog_id=owner.dog_id)

    response = await client.get("/invites/inviter", params=params)
    assert response.json()["code"] == "invite_not_found"


async def test_dog_cannot_be_sent_a_pack_request(run_script, owner, neighbour):
    run_script("suspend_account", dog_id=owner.dog_id)

    response = await neighbour.client.post("/pack-requests", json={"to_dog": owner.dog_id})

    assert response.json()["code"] == "dog_not_found"


async def test_dog_cannot_be_messaged(run_script, owner, neighbour, conversation, connect_socket):
    socket = await connect_socket(neighbour.token)
    run_script("suspend_account", dog_id=owner.dog_id)

    await socket.emit_message(conversation["id"])

    assert (await socket.wait_for_event("message:error"))["code"] == "not_found"


async def test_suspended_owner_gets_no_wag_alert(run_script, owner, neighbour, push_sender):
    await owner.form_pack_with(neighbour)
    push_sender.pushes.clear()
    run_script("suspend_account", dog_id=owner.dog_id)

    await neighbour.start_wag()

    assert push_sender.list_pushes_to(owner) == []


async def test_dog_is_hidden_from_the_blocked_list(assert_hidden_by_suspension, owner, neighbour):
    await neighbour.block_dog(owner)

    await assert_hidden_by_suspension("/blocks")
