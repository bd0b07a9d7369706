import pytest
from sqlalchemy.exc import IntegrityError

pytestmark = pytest.mark.usefixtures("owner")


@pytest.mark.parametrize("assignment", ["lat = 51", "lng = 0", "accuracy_m = 5", "note = 'Pond'"])
async def test_a_nap_row_cannot_hold_a_position_or_a_note(database, assignment):
    with pytest.raises(IntegrityError, match="nap_is_empty"):
        await database.execute_sql(f"UPDATE wag_statuses SET {assignment}")


async def test_a_wag_row_requires_a_position(database):
    with pytest.raises(IntegrityError, match="wag_has_position"):
        await database.execute_sql("UPDATE wag_statuses SET state = 'wag', started_at = now()")
