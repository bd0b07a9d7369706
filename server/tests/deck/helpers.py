async def list_deck_names(owner, **params):
    return [card["name"] for card in await owner.list_all_items("/deck", **params)]


async def skip_dog(owner, other):
    await owner.call_api("PUT", f"/skips/{other.dog_id}")
