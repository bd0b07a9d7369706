async def test_a_request_notifies_its_receiver(biscuit, scout, push_sender):
    await biscuit.send_pack_request(scout)

    [push] = push_sender.list_pushes_to(scout)
    assert (push.body, push.route) == ("Biscuit would like to join your Pack.", "/messages")


async def test_an_acceptance_notifies_the_sender(biscuit, scout, push_sender):
    await biscuit.form_pack_with(scout)

    [push] = push_sender.list_pushes_to(biscuit)
    assert (push.title, push.route) == ("Scout is in your Pack!", f"/dog/{scout.dog_id}")


async def test_a_request_that_is_cancelled_and_repeated_notifies_once(biscuit, scout, push_sender):
    request = await biscuit.send_pack_request(scout)
    await biscuit.call_api("POST", f"/pack-requests/{request['id']}/cancel")

    await biscuit.send_pack_request(scout)

    assert len(push_sender.list_pushes_to(scout)) == 1


async def test_a_removal_notifies_nobody(biscuit, scout, push_sender):
    await biscuit.form_pack_with(scout)
    push_sender.pushes.clear()

    await biscuit.call_api("DELETE", f"/pack/{scout.dog_id}")

    assert push_sender.pushes == []


async def test_a_request_updates_the_receivers_open_app(biscuit, scout, connect_socket):
    socket = await connect_socket(scout.token)

    await biscuit.send_pack_request(scout)

    assert await socket.wait_for_event("requests:changed") == {}


async def test_a_cancellation_updates_the_receivers_open_app(biscuit, scout, connect_socket):
    request = await biscuit.send_pack_request(scout)
    socket = await connect_socket(scout.token)

    await biscuit.call_api("POST", f"/pack-requests/{request['id']}/cancel")

    assert await socket.wait_for_event("requests:changed") == {}


async def test_an_acceptance_updates_the_senders_open_app(biscuit, scout, connect_socket):
    request = await biscuit.send_pack_request(scout)
    socket = await connect_socket(biscuit.token)

    await scout.call_api("POST", f"/pack-requests/{request['id']}/accept")

    assert await socket.wait_for_event("pack:changed") == {}


async def test_a_removal_updates_the_removed_members_open_app(biscuit, scout, connect_socket):
    await biscuit.form_pack_with(scout)
    socket = await connect_socket(scout.token)

    await biscuit.call_api("DELETE", f"/pack/{scout.dog_id}")

    assert await socket.wait_for_event("pack:changed") == {}
