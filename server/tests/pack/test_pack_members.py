from tests.support.pack import list_member_names, list_request_names


async def test_wagging_members_come_first_and_then_names_decide(biscuit, create_owner):
    members = {name: await create_owner(name) for name in ["Otis", "bruno", "Ziggy", "Luna", "Abe"]}
    for member in members.values():
        await biscuit.form_pack_with(member)
    await members["Ziggy"].start_wag()
    await members["Luna"].start_wag()

    assert await list_member_names(biscuit, limit=2) == ["Luna", "Ziggy", "Abe", "bruno", "Otis"]


async def test_members_with_the_same_name_are_each_listed_once(biscuit, create_owner):
    bellas = [await create_owner("Bella") for _ in range(3)]
    for bella in bellas:
        await biscuit.form_pack_with(bella)

    members = await biscuit.list_all_items("/pack", limit=1)

    assert sorted(member["id"] for member in members) == sorted(bella.dog_id for bella in bellas)


async def test_a_member_whose_wag_has_expired_is_not_marked_as_wagging(biscuit, scout, clock):
    await biscuit.form_pack_with(scout)
    await scout.start_wag()
    clock.advance_time(minutes=30)

    [member] = await biscuit.list_items("/pack")

    assert member["is_wagging"] is False


async def test_a_wagging_member_is_listed_without_a_position(biscuit, scout):
    await biscuit.form_pack_with(scout)
    await scout.start_wag()

    [member] = await biscuit.list_items("/pack")

    assert member.keys() == {"id", "name", "breed", "photo_url", "is_wagging"}


async def test_removing_a_member_ends_the_membership_for_both(biscuit, scout):
    await biscuit.form_pack_with(scout)

    await biscuit.call_api("DELETE", f"/pack/{scout.dog_id}")

    assert await list_member_names(biscuit) == []
    assert await list_member_names(scout) == []


async def test_a_removed_member_loses_the_pack_only_pin(biscuit, scout):
    await biscuit.form_pack_with(scout)
    await biscuit.start_wag()

    await biscuit.call_api("DELETE", f"/pack/{scout.dog_id}")

    assert await scout.list_items("/map/pins") == []


async def test_a_removed_member_can_send_a_new_request(biscuit, scout):
    await biscuit.form_pack_with(scout)
    await biscuit.call_api("DELETE", f"/pack/{scout.dog_id}")

    await scout.send_pack_request(biscuit)

    assert await list_request_names(biscuit, "incoming") == ["Scout"]


async def test_removing_a_dog_outside_the_pack_changes_nothing(biscuit, scout, create_owner):
    await scout.form_pack_with(await create_owner("Luna"))

    await biscuit.call_api("DELETE", f"/pack/{scout.dog_id}")

    assert await list_member_names(scout) == ["Luna"]
