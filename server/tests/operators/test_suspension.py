import re
from uuid import uuid4

import pytest
import socketio

from tests.support.owners import PASSWORD
from tests.support.sockets import SocketClient


def list_authenticated_operations(app):
    return [
        (method.upper(), path)
        for path, operations in app.openapi()["paths"].items()
        for method, operation in operations.items()
        if "security" in operation
    ]


async def test_every_authenticated_operation_but_sign_out_is_refused(run_script, app, owner):
    operations = list_authenticated_operations(app)
    operations.remove(("POST", "/auth/logout"))
    run_script("suspend_account", dog_id=owner.dog_id)

    for method, path in operations:
        response = await owner.client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))

        assert response.status_code == 403, f"{method} {path}"
        assert response.json()["code"] == "account_suspended", f"{method} {path}"


async def test_suspended_owner_can_sign_out(run_script, owner):
    run_script("suspend_account", dog_id=owner.dog_id)

    assert (await owner.client.post("/auth/logout")).is_success


async def test_sign_in_is_refused(run_script, client, owner):
    run_script("suspend_account", dog_id=owner.dog_id)

    response = await client.post("/auth/login", json={"email": owner.email, "password": PASSWORD})

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


async def test_socket_handshake_is_refused(run_script, owner, server_url):
    run_script("suspend_account", dog_id=owner.dog_id)
    socket = SocketClient()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await socket.connect(server_url, owner.token)

    assert await socket.wait_for_event("connect_error") == {"message": "account_suspended"}


async def test_next_message_on_an_open_socket_is_refused(
    run_script, owner, neighbour, connect_socket, database
):
    conversation = await owner.open_conversation(neighbour)
    socket = await connect_socket(owner.token)
    run_script("suspend_account", dog_id=owner.dog_id)

    await socket.emit_message(conversation["id"])

    assert (await socket.wait_for_event("message:error"))["code"] == "account_suspended"
    assert await database.count_rows("messages") == 0


async def test_suspension_switches_to_nap_and_erases_the_position(run_script, owner, database):
    await owner.start_wag()

    run_script("suspend_account", dog_id=owner.dog_id)

    rows = await database.fetch_rows("SELECT state, lat, lng FROM wag_statuses")
    assert rows == [{"state": "nap", "lat": None, "lng": None}]


async def test_suspension_leaves_other_accounts_wagging(run_script, owner, neighbour):
    await neighbour.start_wag()

    run_script("suspend_account", dog_id=owner.dog_id)

    assert (await neighbour.call_api("GET", "/wag"))["state"] == "wag"


async def test_restored_account_resumes_its_session_on_nap(run_script, owner):
    await owner.start_wag()
    run_script("suspend_account", dog_id=owner.dog_id)

    run_script("restore_account", dog_id=owner.dog_id)

    assert (await owner.call_api("GET", "/wag"))["state"] == "nap"


async def test_restored_dog_returns_to_its_pack(run_script, owner, neighbour):
    await owner.form_pack_with(neighbour)
    run_script("suspend_account", dog_id=owner.dog_id)

    run_script("restore_account", dog_id=owner.dog_id)

    assert [member["id"] for member in await neighbour.list_items("/pack")] == [owner.dog_id]
