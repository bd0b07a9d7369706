NAP_ROW = {
    "state": "nap",
    "lat": None,
    "lng": None,
    "accuracy_m": None,
    "note": None,
    "auth_session_id": None,
    "started_at": None,
    "ends_at": None,
}


async def fetch_status_row(database, owner):
    """The stored status of the owner's dog, with the columns of NAP_ROW."""
    [row] = await database.fetch_rows(
        "SELECT * FROM wag_statuses WHERE dog_id = :dog_id", dog_id=owner.dog_id
    )
    return {column: row[column] for column in NAP_ROW}
