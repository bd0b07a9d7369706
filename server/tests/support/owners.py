from dataclasses import dataclass
from uuid import uuid4

import httpx

from tests.support.images import create_jpeg
from tests.support.positions import TOWN_CENTER

PASSWORD = "correct horse battery"


@dataclass
class Owner:
    """A signed-in account. Its methods arrange a test and raise when the API refuses."""

    client: httpx.AsyncClient
    email: str
    token: str
    user_id: str = ""
    dog_id: str = ""

    async def call_api(self, method, path, **options):
        response = await self.client.request(method, path, **options)
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response.json() if response.content else None

    async def list_items(self, path, **params):
        return (await self.call_api("GET", path, params=params))["items"]

    async def list_all_items(self, path, **params):
        """The items of every page."""
        page = await self.call_api("GET", path, params=params)
        if page["next_cursor"] is None:
            return page["items"]
        return page["items"] + await self.list_all_items(
            path, **params | {"cursor": page["next_cursor"]}
        )

    async def set_home_area(self, position):
        await self.call_api("PUT", "/me/home-area", json=position._asdict())

    async def update_settings(self, **settings):
        await self.call_api("PATCH", "/me", json=settings)

    async def send_pack_request(self, other):
        return await self.call_api("POST", "/pack-requests", json={"to_dog": other.dog_id})

    async def form_pack_with(self, other):
        request = await self.send_pack_request(other)
        await other.call_api("POST", f"/pack-requests/{request['id']}/accept")

    async def block_dog(self, other):
        await self.call_api("PUT", f"/blocks/{other.dog_id}")

    async def start_wag(self, position=TOWN_CENTER, **fields):
        return await self.call_api("PUT", "/wag", json=position._asdict() | fields)

    async def stop_wag(self):
        await self.call_api("DELETE", "/wag")

    async def upload_photo(self):
        return (await self.call_api("POST", "/media", files={"file": create_jpeg()}))["url"]

    async def create_post(self, caption="Fun day"):
        body = {"image_url": await self.upload_photo(), "caption": caption}
        return await self.call_api("POST", "/posts", json=body)

    async def open_conversation(self, other):
        return await self.call_api("POST", "/conversations", json={"dog_id": other.dog_id})


def create_client(app, token=None):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://test", headers=headers
    )


async def sign_up_owner(client, name="Biscuit", *, home=TOWN_CENTER, **dog_fields):
    """Sign up through `client`. A `name` of None skips the dog; a `home` of None, the home area."""
    email = f"{uuid4().hex}@example.com"
    response = await client.post("/auth/signup", json={"email": email, "password": PASSWORD})
    owner = Owner(client, email, response.raise_for_status().json()["token"])
    client.headers["Authorization"] = f"Bearer {owner.token}"
    owner.user_id = (await owner.call_api("GET", "/me"))["id"]
    if name is not None:
        dog = {"name": name, "size": "medium"} | dog_fields
        owner.dog_id = (await owner.call_api("PUT", "/me/dog", json=dog))["id"]
        if home is not None:
            await owner.set_home_area(home)
    return owner
