async def list_member_names(owner, **params):
    return [member["name"] for member in await owner.list_all_items("/pack", **params)]


async def list_request_names(owner, direction):
    requests = await owner.list_items("/pack-requests", direction=direction)
    return [request["dog"]["name"] for request in requests]


async def post_request(sender, dog_id):
    """Send a Pack request and return the response, whatever its status."""
    return await sender.client.post("/pack-requests", json={"to_dog": dog_id})
