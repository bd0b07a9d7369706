import pytest


@pytest.fixture
async def conversation_id(biscuit, scout):
    return (await biscuit.open_conversation(scout))["id"]


@pytest.fixture
async def biscuit_socket(biscuit, connect_socket):
    return await connect_socket(biscuit.token)


@pytest.fixture
async def scout_socket(scout, connect_socket):
    return await connect_socket(scout.token)


@pytest.fixture
async def luna(create_owner):
    """Not a member of the conversation between Biscuit and Scout."""
    return await create_owner("Luna")
