from tests.support.outages import make_database_unreachable


async def test_request_is_answered_with_503_during_an_outage(create_owner, database_url):
    owner = await create_owner()

    async with make_database_unreachable(database_url):
        responses = [await owner.client.get("/me") for _ in range(3)]

    assert [response.status_code for response in responses] == [503, 503, 503]


async def test_health_check_fails_during_an_outage(client, database_url):
    async with make_database_unreachable(database_url):
        response = await client.get("/health")

    assert response.status_code == 503


async def test_session_is_valid_after_an_outage(create_owner, database_url):
    owner = await create_owner()
    async with make_database_unreachable(database_url):
        await owner.client.get("/me")

    assert (await owner.client.get("/me")).status_code == 200


async def test_message_is_answered_with_a_retryable_error_during_an_outage(
    create_owner, connect_socket, database_url
):
    sender = await create_owner()
    conversation = await sender.open_conversation(await create_owner())
    socket = await connect_socket(sender.token)

    async with make_database_unreachable(database_url):
        await socket.emit_message(conversation["id"])
        error = await socket.wait_for_event("message:error")

    assert error["status"] == 503
