from collections.abc import Awaitable, Callable
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from wagalong.alerts.service import delete_expired_alerts
from wagalong.auth.magic_link import delete_expired_codes
from wagalong.context import Context, Runtime, open_context
from wagalong.deck.service import delete_expired_skips
from wagalong.media.service import delete_unattached_media
from wagalong.wag.service import expire_wags

Job = Callable[[Context], Awaitable[None]]

# Each job changes rows with one conditional statement, so every process may run it.
JOB_INTERVAL_SECONDS: dict[Job, int] = {
    expire_wags: 15,
    delete_expired_alerts: 600,
    delete_expired_codes: 600,
    delete_expired_skips: 600,
    delete_unattached_media: 600,
}


async def run_job(runtime: Runtime, job: Job) -> None:
    async with open_context(runtime) as context:
        await job(context)


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, seconds in JOB_INTERVAL_SECONDS.items():
        scheduler.add_job(run_job, "interval", [runtime, job], name=job.__name__, seconds=seconds)
    return scheduler
