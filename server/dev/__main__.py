"""The development entry point: prepares the database, then serves the demo town."""

import asyncio
import sys

import asyncpg
import uvicorn
from sqlalchemy import make_url

from dev.application import get_port
from dev.databases import create_database_if_missing, get_database_url, migrate_database


def run_dev_server() -> None:
    database_url = get_database_url()
    try:
        asyncio.run(create_database_if_missing(database_url))
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({str(error) or 'timed out'})."
            " Start it, or set DATABASE_URL."
        )
    asyncio.run(migrate_database(database_url))
    uvicorn.run(
        "dev.demo_server:create_demo_app",
        factory=True,
        # A phone reaches this server over the LAN.
        host="0.0.0.0",
        port=get_port(),
        reload=True,
        reload_dirs=["wagalong"],
        log_level="warning",
    )


if __name__ == "__main__":
    run_dev_server()
