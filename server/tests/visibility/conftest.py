import pytest


@pytest.fixture
async def viewer(create_owner):
    return await create_owner("Biscuit")


@pytest.fixture
async def scout(create_owner):
    """A stranger to `viewer`, in the same home area, and visible to everyone nearby."""
    owner = await create_owner("Scout")
    await owner.update_settings(visibility="all")
    return owner
