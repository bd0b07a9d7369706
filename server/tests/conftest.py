from uuid import uuid4

import pytest

from dev.application import build_dev_settings
from dev.databases import create_temporary_database
from dev.mail import RecordingMailSender
from tests.support.database import Database
from tests.support.fakes import FakeClock, RecordingPushSender
from tests.support.owners import create_client, sign_up_owner
from tests.support.sockets import SocketClient, serve_app
from wagalong.application import create_app
from wagalong.auth.passwords import password_context

password_context.update(bcrypt_sha256__rounds=4)


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database(f"wagalong_test_{uuid4().hex}") as url:
        yield url


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mail_sender():
    return RecordingMailSender()


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture
def settings(database_url, tmp_path):
    return build_dev_settings(database_url, tmp_path / "media", "https://wagalong.example.com")


@pytest.fixture
async def app(settings, mail_sender, push_sender, clock):
    app = create_app(settings, mail_sender, push_sender, clock.get_time)
    await Database(app.state.runtime.engine).delete_all_rows()
    yield app
    await app.state.runtime.engine.dispose()


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def database(runtime):
    return Database(runtime.engine)


@pytest.fixture
def client(app):
    """An HTTP client without a token."""
    return create_client(app)


@pytest.fixture
def create_owner(app):
    async def sign_up_with_new_client(*arguments, **options):
        return await sign_up_owner(create_client(app), *arguments, **options)

    return sign_up_with_new_client


@pytest.fixture
async def owner(create_owner):
    return await create_owner()


@pytest.fixture
async def biscuit(create_owner):
    return await create_owner("Biscuit")


@pytest.fixture
async def scout(create_owner):
    return await create_owner("Scout")


@pytest.fixture
async def server_url(app):
    """The address of `app` on a real loopback port."""
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def connect_socket(server_url):
    sockets = []

    async def connect_with_token(token):
        socket = SocketClient()
        sockets.append(socket)
        await socket.connect(server_url, token)
        return socket

    yield connect_with_token
    for socket in sockets:
        await socket.disconnect()
