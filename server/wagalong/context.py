from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession

from wagalong.config import Settings
from wagalong.mail import MailSender
from wagalong.push import PushSender
from wagalong.rate_limiter import RateLimiter
from wagalong.realtime import Realtime

Clock = Callable[[], datetime]


@dataclass(frozen=True)
class Runtime:
    """The resources that live as long as the process."""

    settings: Settings
    engine: AsyncEngine
    clock: Clock
    mail_sender: MailSender
    push_sender: PushSender
    realtime: Realtime
    rate_limiter: RateLimiter


@dataclass(frozen=True)
class Context:
    """One unit of work: a request, a socket event or a scheduled job."""

    runtime: Runtime
    session: AsyncSession
    now: datetime


@asynccontextmanager
async def open_context(runtime: Runtime) -> AsyncIterator[Context]:
    async with AsyncSession(runtime.engine, expire_on_commit=False) as session:
        yield Context(runtime, session, runtime.clock())
