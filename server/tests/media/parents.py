"""The ways to attach an upload over HTTP. Each returns the response, whatever its status."""


async def attach_to_post(owner, url):
    return await owner.client.post("/posts", json={"image_url": url})


async def attach_to_dog(owner, url):
    body = {"name": "Biscuit", "size": "medium", "photo_url": url}
    return await owner.client.put("/me/dog", json=body)


async def attach_to_note(owner, url):
    body = {
        "body": "The map looks like this.",
        "app_version": "1.0.0",
        "platform": "ios",
        "screenshot_url": url,
    }
    return await owner.client.post("/feedback", json=body)
