from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import select

from wagalong.dependencies import RequestContext

public_router = APIRouter(tags=["health"])


class Health(BaseModel):
    status: Literal["ok"]


@public_router.get("/health")
async def check_health(context: RequestContext) -> Health:
    """Answers 503 while the database is unreachable."""
    await context.session.execute(select(1))
    return Health(status="ok")
