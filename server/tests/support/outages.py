from contextlib import asynccontextmanager

from sqlalchemy import make_url

from dev.databases import run_maintenance_statement


async def terminate_connections(database_url):
    await run_maintenance_statement(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        f" WHERE datname = '{make_url(database_url).database}' AND backend_type = 'client backend'"
    )


@asynccontextmanager
async def make_database_unreachable(database_url):
    statement = f'ALTER DATABASE "{make_url(database_url).database}" ALLOW_CONNECTIONS'
    await run_maintenance_statement(f"{statement} false")
    try:
        await terminate_connections(database_url)
        yield
    finally:
        await run_maintenance_statement(f"{statement} true")
