import pytest


@pytest.fixture(params=["biscuit blocks scout", "scout blocks biscuit"])
def create_block(request, biscuit, scout):
    """Runs the test once for each direction of the block."""
    if request.param == "biscuit blocks scout":
        return lambda: biscuit.block_dog(scout)
    return lambda: scout.block_dog(biscuit)
