import asyncio
from io import StringIO
from uuid import uuid4

import asyncpg
from alembic import command
from sqlalchemy import CheckConstraint

from dev.databases import build_alembic_config, create_temporary_database
from wagalong.models.base import Base


async def test_migrations_match_the_models(database_url):
    config = build_alembic_config(database_url)
    config.stdout = StringIO()

    await asyncio.to_thread(command.check, config)

    assert "No new upgrade operations" in config.stdout.getvalue()


async def test_migrations_create_every_check_constraint(database):
    expected_names = {
        constraint.name
        for table in Base.metadata.sorted_tables
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }

    rows = await database.fetch_rows(
        "SELECT conname FROM pg_constraint WHERE contype = 'c' AND conrelid <> 0"
    )

    assert {row["conname"] for row in rows} == expected_names


async def test_downgrade_removes_every_table():
    async with create_temporary_database(f"wagalong_test_{uuid4().hex}") as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")
        connection = await asyncpg.connect(database_url)
        rows = await connection.fetch("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        await connection.close()

    assert [row["tablename"] for row in rows] == ["alembic_version"]
