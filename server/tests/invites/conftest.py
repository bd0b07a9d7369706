import pytest


@pytest.fixture
async def invite(biscuit):
    return await biscuit.call_api("POST", "/invites")
