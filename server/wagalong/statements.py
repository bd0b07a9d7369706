"""The parameters that cached statements share.

SQLAlchemy takes longer to build a large statement than PostgreSQL takes to run it. So a `@cache`
function builds it once from named parameters, and each request passes only their values.
"""

from typing import Any, TypeVarTuple

from sqlalchemy import DateTime, Result, Row, Select, Uuid, bindparam

from wagalong.context import Context
from wagalong.models.dog import Dog

ColumnTs = TypeVarTuple("ColumnTs")
AnyRow = Row[*tuple[Any, ...]]
AnySelect = Select[*tuple[Any, ...]]

NOW = bindparam("now", type_=DateTime(timezone=True))
VIEWER_ID = bindparam("viewer_id", type_=Uuid())


async def execute_for_viewer(
    context: Context, viewer: Dog, statement: Select[*ColumnTs], **parameters: object
) -> Result[*ColumnTs]:
    """Bind NOW and VIEWER_ID, and `parameters` by name."""
    return await context.session.execute(
        statement, {"now": context.now, "viewer_id": viewer.id, **parameters}
    )
