from sqlalchemy import text

from wagalong.models.base import Base


class Database:
    """Direct SQL access, for what the API does not expose."""

    def __init__(self, engine):
        self.engine = engine

    async def execute_sql(self, statement, **parameters):
        async with self.engine.begin() as connection:
            return await connection.execute(text(statement), parameters)

    async def fetch_rows(self, statement, **parameters):
        result = await self.execute_sql(statement, **parameters)
        return [dict(row) for row in result.mappings()]

    async def count_rows(self, table_name):
        return (await self.execute_sql(f"SELECT count(*) FROM {table_name}")).scalar_one()

    async def suspend_owner(self, owner):
        await self.execute_sql(
            "UPDATE users SET suspended_at = now() WHERE id = :id", id=owner.user_id
        )

    async def delete_all_rows(self):
        async with self.engine.begin() as connection:
            for table in reversed(Base.metadata.sorted_tables):
                await connection.execute(table.delete())
