import pytest


@pytest.fixture
def push_sender():
    """Makes create_app use the production sender."""
    return


async def test_the_production_sender_emits_an_alert_to_every_socket_of_the_user(
    scout, create_owner, connect_socket
):
    member = await create_owner()
    await member.form_pack_with(scout)
    sockets = [await connect_socket(member.token) for _ in range(2)]

    await scout.start_wag()

    notifications = [await socket.wait_for_event("notification") for socket in sockets]
    assert [notification["title"] for notification in notifications] == ["Scout is Wagging!"] * 2
