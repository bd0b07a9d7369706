from sqlalchemy import text

from wagalong.database import POOL_SIZE


async def test_slow_socket_cleanup_leaves_connections_for_requests(owner, connect_socket, runtime):
    sockets = [await connect_socket(owner.token) for _ in range(2 * POOL_SIZE)]

    async with runtime.engine.begin() as connection:
        await connection.execute(text("LOCK TABLE socket_connections"))
        for socket in sockets:
            await socket.disconnect()
        response = await owner.client.get("/me")

    assert response.status_code == 200
