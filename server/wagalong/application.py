from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from functools import partial

import socketio
from fastapi import FastAPI

from wagalong import health
from wagalong.alerts import router as alerts
from wagalong.auth import router as auth
from wagalong.auth.socket_handlers import handle_connect, handle_disconnect
from wagalong.blocks import router as blocks
from wagalong.cache_control import NoStoreMiddleware
from wagalong.chat import router as chat
from wagalong.chat.socket_handlers import handle_message_send
from wagalong.config import Settings
from wagalong.context import Clock, Runtime
from wagalong.database import create_database_engine
from wagalong.deck import router as deck
from wagalong.dogs import router as dogs
from wagalong.error_handlers import register_error_handlers
from wagalong.errors import ErrorResponse
from wagalong.feedback import router as feedback
from wagalong.invites import router as invites
from wagalong.mail import MailSender
from wagalong.media import router as media
from wagalong.pack import router as pack
from wagalong.posts import router as posts
from wagalong.push import PushSender, SocketPushSender
from wagalong.rate_limiter import RateLimiter
from wagalong.realtime import Event, Realtime
from wagalong.scheduler import create_scheduler
from wagalong.users import router as users
from wagalong.wag import router as wag

MAX_JSON_BODY_BYTES = 64 * 1024

ROUTERS = [
    health.public_router,
    auth.public_router,
    invites.public_router,
    alerts.router,
    auth.router,
    blocks.router,
    chat.router,
    deck.router,
    dogs.router,
    feedback.router,
    invites.router,
    media.router,
    pack.router,
    posts.router,
    users.router,
    wag.router,
]


def get_current_time() -> datetime:
    return datetime.now(UTC)


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    scheduler = create_scheduler(runtime)
    scheduler.start()
    yield
    scheduler.shutdown()
    await runtime.engine.dispose()


def create_app(
    settings: Settings,
    mail_sender: MailSender,
    push_sender: PushSender | None = None,
    clock: Clock = get_current_time,
) -> FastAPI:
    """Without a `push_sender`, notifications go to the user's open sockets."""
    redis_url = str(settings.redis_url) if settings.redis_url else None
    realtime = Realtime(redis_url)
    runtime = Runtime(
        settings=settings,
        engine=create_database_engine(settings.database_url),
        clock=clock,
        mail_sender=mail_sender,
        push_sender=push_sender or SocketPushSender(realtime),
        realtime=realtime,
        rate_limiter=RateLimiter(redis_url),
    )
    app = FastAPI(
        title="Wagalong",
        version="1.0.0",
        lifespan=run_lifespan,
        openapi_url=None,
        max_body_size=MAX_JSON_BODY_BYTES,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
    )
    app.state.runtime = runtime
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)

    realtime.server.on("connect", partial(handle_connect, runtime))
    realtime.server.on("disconnect", partial(handle_disconnect, runtime))
    realtime.server.on(Event.MESSAGE_SEND.value, partial(handle_message_send, runtime))
    app.mount("/socket.io", socketio.ASGIApp(realtime.server))
    return app
