"""Reads the output of the production entry."""

from tests.support.owners import PASSWORD
from tests.support.processes import run_server_process


async def test_access_log_holds_no_credential(settings, owner, capfd):
    credentials = {"email": owner.email, "password": PASSWORD}
    async with run_server_process(settings) as server:
        await server.send_request("POST", "/auth/login", json=credentials)
        await server.send_request("GET", "/me", owner.token)
        await server.send_request("GET", "/sign-in?email=sam@example.com&code=87654321")

    output = "".join(capfd.readouterr())
    assert "GET /sign-in HTTP" in output
    assert [secret for secret in (PASSWORD, owner.token, "87654321") if secret in output] == []


async def test_sql_error_log_holds_no_row_value(settings, owner, database, capfd):
    # PostgreSQL quotes the whole failing row when a check constraint rejects it.
    await database.execute_sql("ALTER TABLE wag_statuses ADD CONSTRAINT fault CHECK (lat IS NULL)")
    try:
        async with run_server_process(settings) as server:
            await server.send_request("PUT", "/wag", owner.token, json={"lat": 12.345678, "lng": 0})
    finally:
        await database.execute_sql("ALTER TABLE wag_statuses DROP CONSTRAINT fault")

    output = "".join(capfd.readouterr())
    assert "SQLSTATE 23514" in output
    assert "12.345678" not in output
