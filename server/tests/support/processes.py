import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager

import httpx

from dev.databases import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 90


def build_production_environment(settings, **overrides):
    return (
        os.environ
        | {
            "DATABASE_URL": settings.database_url,
            "JWT_SECRET": settings.jwt_secret.get_secret_value(),
            "PUBLIC_URL": str(settings.public_url),
            "SMTP_URL": str(settings.smtp_url),
            "MAIL_FROM": str(settings.mail_from),
            "MEDIA_DIRECTORY": str(settings.media_directory),
            "REDIS_URL": "",
        }
        | overrides
    )


class ServerProcess:
    """The production entry in a child process. It keeps its port across restarts."""

    def __init__(self, listener, environment):
        self.listener = listener
        self.environment = environment
        self.url = f"http://127.0.0.1:{listener.getsockname()[1]}"

    async def start(self):
        descriptor = self.listener.fileno()
        self.process = await asyncio.create_subprocess_exec(
            *[sys.executable, "-m", "uvicorn", "wagalong.main:app", "--fd", str(descriptor)],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            pass_fds=[descriptor],
        )
        (await self.send_request("GET", "/health")).raise_for_status()

    async def kill(self):
        self.process.kill()
        await self.process.wait()

    async def send_request(self, method, path, token=None, **options):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        async with httpx.AsyncClient(timeout=STARTUP_TIMEOUT_SECONDS) as client:
            return await client.request(method, self.url + path, headers=headers, **options)


@asynccontextmanager
async def run_server_process(settings, **environment):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = ServerProcess(listener, build_production_environment(settings, **environment))
        try:
            await server.start()
            yield server
        finally:
            await server.kill()
