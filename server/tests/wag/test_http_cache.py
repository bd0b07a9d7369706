import pytest


@pytest.mark.parametrize("path", ["/wag", "/map/pins", "/me"])
async def test_a_response_with_coordinates_is_not_cacheable(owner, path):
    response = await owner.client.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")
