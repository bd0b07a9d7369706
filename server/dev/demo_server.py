import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import APIRouter, FastAPI

from dev.application import build_dev_settings, create_dev_app, get_port
from dev.databases import SERVER_DIRECTORY, get_database_url
from dev.mail import PrintingMailSender
from dev.seed import seed_town
from dev.town import load_town
from dev.walks import advance_walks
from wagalong.context import open_context

WALK_INTERVAL_SECONDS = 10


@asynccontextmanager
async def run_demo_town(app: FastAPI) -> AsyncIterator[None]:
    runtime, town = app.state.runtime, load_town()
    async with open_context(runtime) as context:
        await seed_town(context, town)
    await advance_walks(runtime, town)
    scheduler = AsyncIOScheduler(job_defaults={"misfire_grace_time": None})
    scheduler.add_job(advance_walks, "interval", [runtime, town], seconds=WALK_INTERVAL_SECONDS)
    scheduler.start()
    print(f"API server: {runtime.settings.public_url}")
    print(f"Demo login: {town.dogs[0].email} / {town.password}", flush=True)
    yield
    scheduler.shutdown()


def create_demo_app() -> FastAPI:
    public_url = os.environ.get("PUBLIC_URL") or f"http://localhost:{get_port()}"
    settings = build_dev_settings(get_database_url(), SERVER_DIRECTORY / ".data/media", public_url)
    app = create_dev_app(settings, PrintingMailSender())
    app.include_router(APIRouter(lifespan=run_demo_town))
    return app
