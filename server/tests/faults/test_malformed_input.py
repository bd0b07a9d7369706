import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("escape", [r"\u0000", r"\ud800"], ids=["nul", "lone_surrogate"])
@pytest.mark.parametrize(
    ("method", "path", "template"),
    [
        ("POST", "/auth/signup", '{"email": "a%s@example.com", "password": "12345678"}'),
        ("POST", "/auth/signup", '{"email": "a@example.com", "password": "12345678%s"}'),
        ("POST", "/auth/login", '{"email": "a@example.com", "password": "%s"}'),
        ("POST", "/auth/magic/verify", '{"email": "a@example.com", "code": "1234567%s"}'),
        ("PUT", "/me/dog", '{"name": "A%s", "size": "small"}'),
        ("PUT", "/me/dog", '{"name": "A", "size": "small", "bio": "%s"}'),
        ("PUT", "/me/dog", '{"name": "A", "size": "%s"}'),
        ("PATCH", "/me", '{"push_token": "%s"}'),
        ("PATCH", "/wag", '{"note": "%s"}'),
        ("POST", "/pack-requests", '{"to_dog": "%s"}'),
        ("POST", "/feedback", '{"body": "0123456789%s", "app_version": "1"}'),
        ("POST", "/feedback", '{"body": "0123456789", "app_version": "1", "client_id": "%s"}'),
        ("POST", "/invites/redeem", '{"code": "%s"}'),
    ],
)
async def test_unstorable_character_is_refused(owner, method, path, template, escape):
    response = await owner.client.request(
        method, path, content=template % escape, headers=JSON_HEADERS
    )

    assert response.status_code == 422


@pytest.mark.parametrize(
    "path", ["/dogs?name=a%00b", "/feed?hashtag=a%00", "/invites/inviter?code=%00"]
)
async def test_nul_in_a_query_parameter_is_refused(owner, path):
    assert (await owner.client.get(path)).status_code == 422


@pytest.mark.parametrize("number", ["NaN", "Infinity", "1e999", pytest.param("9" * 400, id="huge")])
@pytest.mark.parametrize("field", ["lat", "lng", "accuracy_m", "duration_minutes"])
async def test_unrepresentable_number_is_refused(owner, field, number):
    content = f'{{"lat": 0, "lng": 0, "{field}": {number}}}'

    response = await owner.client.put("/wag", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["fields"]) == (422, [field])


@pytest.mark.parametrize(
    "content", [b"{", b"\xff\xfe", b"null", pytest.param(b"[" * 50_000, id="nested")]
)
async def test_malformed_json_is_refused(owner, content):
    response = await owner.client.put("/me/dog", content=content, headers=JSON_HEADERS)

    assert (response.is_client_error, response.json()["code"]) == (True, "invalid_input")


@pytest.mark.parametrize("cursor", ["", "abc", "é", "\0"])
async def test_malformed_cursor_is_refused(owner, cursor):
    response = await owner.client.get("/deck", params={"cursor": cursor})

    assert (response.status_code, response.json()["fields"]) == (422, ["cursor"])


async def test_cursor_of_another_list_is_refused(owner):
    await owner.create_post()
    await owner.create_post()
    feed = await owner.call_api("GET", "/feed", params={"limit": 1})

    response = await owner.client.get("/deck", params={"cursor": feed["next_cursor"]})

    assert response.status_code == 422


async def test_oversized_body_is_refused_before_authentication(client):
    response = await client.post("/feedback", json={"body": "x" * 100_000})

    assert response.status_code == 413


async def test_oversized_chunked_body_is_refused(client):
    async def generate_chunks():
        for _ in range(100):
            yield b" " * 1000

    response = await client.post("/auth/login", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413
