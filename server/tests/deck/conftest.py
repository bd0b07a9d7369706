import pytest


@pytest.fixture
async def viewer(create_owner):
    return await create_owner("Biscuit")
