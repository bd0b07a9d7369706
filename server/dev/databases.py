"""Creates, migrates and drops the databases of development and tests."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
DEFAULT_DATABASE_URL = "postgresql:///wagalong"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_sibling_url(database_name: str) -> str:
    """The address of `database_name` on the developer's PostgreSQL server."""
    url = make_url(get_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


async def run_maintenance_statement(statement: str) -> None:
    connection = await asyncpg.connect(build_sibling_url("postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    try:
        connection = await asyncpg.connect(database_url, timeout=5)
    except asyncpg.InvalidCatalogNameError:
        await run_maintenance_statement(f'CREATE DATABASE "{make_url(database_url).database}"')
    else:
        await connection.close()


def build_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


async def migrate_database(database_url: str) -> None:
    # The migration environment runs its own event loop.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database(database_name: str) -> AsyncIterator[str]:
    """Yield the address of a new, migrated database, and drop it afterwards."""
    database_url = build_sibling_url(database_name)
    drop_statement = f'DROP DATABASE IF EXISTS "{database_name}" WITH (FORCE)'
    await run_maintenance_statement(drop_statement)
    await create_database_if_missing(database_url)
    try:
        await migrate_database(database_url)
        yield database_url
    finally:
        await run_maintenance_statement(drop_statement)
