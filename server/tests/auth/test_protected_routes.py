import json
import re
from uuid import uuid4

from dev.databases import SERVER_DIRECTORY

PUBLIC_ROUTES = {
    ("get", "/health"),
    ("get", "/invites/inviter"),
    ("post", "/auth/login"),
    ("post", "/auth/magic"),
    ("post", "/auth/magic/verify"),
    ("post", "/auth/signup"),
}


async def test_only_the_public_routes_answer_without_a_token(client):
    paths = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())["paths"]
    answered_routes = set()

    for path, operations in paths.items():
        for method in operations:
            response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
            if response.status_code != 401:
                answered_routes.add((method, path))

    assert answered_routes == PUBLIC_ROUTES
