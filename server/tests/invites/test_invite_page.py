import pytest
from pydantic import HttpUrl

APP_STORE_URL = "https://apps.example.com/wagalong"
PLAY_STORE_URL = "https://play.example.com/wagalong"


async def test_the_page_names_the_inviting_dog(client, invite):
    assert "<h1>Biscuit wants to play!</h1>" in (await client.get(invite["url"])).text


async def test_the_page_opens_the_app_with_the_code(client, invite):
    page = (await client.get(invite["url"])).text

    assert f'href="wagalong://invite/{invite["code"]}">Open Wagalong<' in page


async def test_the_page_shows_the_code_for_typing(client, invite):
    assert f">{invite['code']}<" in (await client.get(invite["url"])).text


async def test_the_dogs_name_is_escaped(client, create_owner):
    owner = await create_owner('<b>Rex</b> & "Co"')
    invite = await owner.call_api("POST", "/invites")

    page = (await client.get(invite["url"])).text

    assert "<h1>&lt;b&gt;Rex&lt;/b&gt; &amp; &#34;Co&#34; wants to play!</h1>" in page
    assert "<b>" not in page


async def test_opening_the_page_leaves_the_code_unused(client, scout, invite):
    await client.get(invite["url"])

    response = await scout.client.post("/invites/redeem", json={"code": invite["code"]})

    assert response.status_code == 200


async def test_the_page_has_no_store_links_by_default(client, invite):
    page = (await client.get(invite["url"])).text

    assert "App Store" not in page
    assert "Google Play" not in page


async def test_the_page_links_to_the_configured_stores(client, invite, settings):
    settings.app_store_url = HttpUrl(APP_STORE_URL)
    settings.play_store_url = HttpUrl(PLAY_STORE_URL)

    page = (await client.get(invite["url"])).text

    assert f'href="{APP_STORE_URL}"' in page
    assert f'href="{PLAY_STORE_URL}"' in page


@pytest.mark.parametrize("path", ["/invite?code=ABCD2345", "/invite"])
async def test_an_unknown_code_says_so_and_still_leads_to_sign_up(client, path):
    response = await client.get(path)

    assert response.status_code == 404
    assert "find this invite" in response.text
    assert 'href="wagalong://sign-up"' in response.text


async def test_a_used_code_says_so(client, scout, invite):
    await scout.call_api("POST", "/invites/redeem", json={"code": invite["code"]})

    assert "This invite has been used" in (await client.get(invite["url"])).text


async def test_an_expired_code_says_so(client, invite, clock):
    clock.advance_time(days=30)

    assert "This invite has expired" in (await client.get(invite["url"])).text
