from dataclasses import replace

import pytest

from tests.support.owners import PASSWORD, create_client


@pytest.fixture
async def second_session(app, client, owner):
    """`owner`, signed in on another phone."""
    response = await client.post("/auth/login", json={"email": owner.email, "password": PASSWORD})
    token = response.json()["token"]
    return replace(owner, client=create_client(app, token), token=token)
