from contextlib import contextmanager

import pytest
from sqlalchemy import event

from tests.support.feedback import send_report

LARGE_PAGE_SIZE = 4


@contextmanager
def record_statements(engine):
    statements = []

    def append_statement(statement, **_):
        statements.append(statement)

    event.listen(engine.sync_engine, "before_cursor_execute", append_statement, named=True)
    yield statements
    event.remove(engine.sync_engine, "before_cursor_execute", append_statement)


@pytest.fixture
async def viewer(create_owner):
    return await create_owner("Biscuit")


@pytest.fixture
async def others(create_owner):
    return [await create_owner("Scout") for _ in range(LARGE_PAGE_SIZE)]


@pytest.fixture
def count_extra_statements(runtime, viewer):
    """How many more statements a full large page runs than a page of one item."""

    async def count_statements(path, limit, params):
        with record_statements(runtime.engine) as statements:
            items = await viewer.list_items(path, limit=limit, **params)
        assert len(items) == limit
        assert statements
        return len(statements)

    async def compare_page_sizes(path, **params):
        large_page_count = await count_statements(path, LARGE_PAGE_SIZE, params)
        return large_page_count - await count_statements(path, 1, params)

    return compare_page_sizes


async def test_the_deck_runs_no_statement_per_card(others, count_extra_statements):
    assert await count_extra_statements("/deck") == 0


async def test_the_search_runs_no_statement_per_result(others, count_extra_statements):
    assert await count_extra_statements("/dogs", name="scout") == 0


@pytest.mark.parametrize("params", [{}, {"hashtag": "so_pupular"}])
async def test_the_feed_runs_no_statement_per_post(others, count_extra_statements, params):
    for other in others:
        await other.create_post("Fun day #so_pupular")

    assert await count_extra_statements("/feed", **params) == 0


async def test_a_profile_runs_no_statement_per_post(create_owner, count_extra_statements):
    author = await create_owner("Scout")
    for _ in range(LARGE_PAGE_SIZE):
        await author.create_post()

    assert await count_extra_statements(f"/dogs/{author.dog_id}/posts") == 0


@pytest.mark.parametrize("path", ["/pack", "/map/pins", "/alerts"])
async def test_a_list_of_wagging_members_runs_no_statement_per_member(
    viewer, others, count_extra_statements, path
):
    for other in others:
        await other.form_pack_with(viewer)
        await other.start_wag()

    assert await count_extra_statements(path) == 0


async def test_incoming_requests_run_no_statement_per_request(
    viewer, others, count_extra_statements
):
    for other in others:
        await other.send_pack_request(viewer)

    assert await count_extra_statements("/pack-requests", direction="incoming") == 0


async def test_outgoing_requests_run_no_statement_per_request(
    viewer, others, count_extra_statements
):
    for other in others:
        await viewer.send_pack_request(other)

    assert await count_extra_statements("/pack-requests", direction="outgoing") == 0


async def test_the_blocked_list_runs_no_statement_per_dog(viewer, others, count_extra_statements):
    for other in others:
        await viewer.block_dog(other)

    assert await count_extra_statements("/blocks") == 0


async def test_the_conversation_list_runs_no_statement_per_conversation(
    viewer, others, connect_socket, count_extra_statements
):
    socket = await connect_socket(viewer.token)
    for other in others:
        conversation = await viewer.open_conversation(other)
        await socket.send_message(conversation["id"])

    assert await count_extra_statements("/conversations") == 0


async def test_a_thread_runs_no_statement_per_message(
    viewer, create_owner, connect_socket, count_extra_statements
):
    socket = await connect_socket(viewer.token)
    conversation = await viewer.open_conversation(await create_owner("Scout"))
    for _ in range(LARGE_PAGE_SIZE):
        await socket.send_message(conversation["id"])

    assert await count_extra_statements(f"/conversations/{conversation['id']}/messages") == 0


async def test_the_feedback_list_runs_no_statement_per_report(
    viewer, others, count_extra_statements
):
    for other in others:
        await send_report(viewer, other)

    assert await count_extra_statements("/feedback") == 0
