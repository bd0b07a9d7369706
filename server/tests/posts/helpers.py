from tests.support.positions import TOWN_CENTER, move_north

OTHER_TOWN = move_north(TOWN_CENTER, 100)


async def list_captions(owner, path="/feed", **params):
    return [post["caption"] for post in await owner.list_all_items(path, **params)]
