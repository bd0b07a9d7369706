import pytest


@pytest.fixture
def create_pack_member(create_owner, scout, push_sender):
    async def add_to_pack_of_scout(**options):
        owner = await create_owner(**options)
        await owner.form_pack_with(scout)
        # The Pack request is a push too.
        push_sender.pushes.clear()
        return owner

    return add_to_pack_of_scout


@pytest.fixture
async def member(create_pack_member):
    """In Scout's Pack and home area, with the default settings."""
    return await create_pack_member()
