from uuid import uuid4

import pytest

from tests.support.feedback import send_note

CONTROL_CHARACTERS = {"\x1b", "\x07", "\x08", "\x9b", "\u202e", "\u2066"}
CONTROL_TEXT = f"Rex {''.join(sorted(CONTROL_CHARACTERS))} the dog"
CHANGE_SCRIPT_NAMES = [
    "reply_to_feedback",
    "close_feedback",
    "remove_post",
    "suspend_account",
    "restore_account",
]


def build_variables(row_id):
    return {"feedback_id": row_id, "post_id": row_id, "dog_id": row_id, "reply": "Thanks!"}


@pytest.mark.parametrize(
    "script_name",
    [
        "list_open_feedback",
        "list_reported_dogs",
        "remove_post",
        "suspend_account",
        "restore_account",
    ],
)
async def test_control_characters_do_not_reach_the_terminal(
    run_script, create_owner, neighbour, script_name
):
    owner = await create_owner(CONTROL_TEXT)
    post = await owner.create_post(CONTROL_TEXT)
    report = {"dog_id": owner.dog_id, "subject": "post", "reason": "spam", "post_id": post["id"]}
    await send_note(
        neighbour, CONTROL_TEXT, app_version=CONTROL_TEXT, platform=CONTROL_TEXT, report=report
    )

    output = run_script(script_name, dog_id=owner.dog_id, post_id=post["id"]).stdout

    assert "the dog" in output
    assert CONTROL_CHARACTERS.isdisjoint(output)


@pytest.mark.parametrize("script_name", CHANGE_SCRIPT_NAMES)
def test_unknown_id_fails_the_script(run_script, script_name):
    result = run_script(script_name, check=False, **build_variables(uuid4()))

    assert result.exit_code != 0
    assert "no row has the given id" in result.stderr


@pytest.mark.parametrize("script_name", CHANGE_SCRIPT_NAMES)
def test_malformed_id_fails_the_script(run_script, script_name):
    result = run_script(script_name, check=False, **build_variables("Rex's id"))

    assert result.exit_code != 0
    assert "invalid input syntax for type uuid" in result.stderr
