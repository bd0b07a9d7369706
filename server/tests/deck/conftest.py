import pytest


@pytest.fixture
async def viewer(create_owner):
    return await create_owner("Biscuit")


@pytest.fixture
async def scout(create_owner):
    """Lives in the viewer's home area."""
    return await create_owner("Scout")
