import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.databases import SERVER_DIRECTORY
from tests.support.processes import build_production_environment
from wagalong.config import Settings


def run_python(environment, *arguments):
    command = [sys.executable, *arguments]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


@pytest.mark.parametrize(
    "secret", ["s3cr3t", "a" * 64, "change-me-to-a-long-random-string-0123456789"]
)
def test_weak_jwt_secret_is_rejected(settings, secret):
    with pytest.raises(ValidationError, match="JWT_SECRET"):
        Settings(**settings.model_dump() | {"jwt_secret": secret})


def test_settings_error_omits_the_secret(settings):
    with pytest.raises(ValidationError) as error:
        Settings(**settings.model_dump() | {"jwt_secret": "s3cr3t"})

    assert "s3cr3t" not in str(error.value)


@pytest.mark.parametrize("name", Settings.model_fields)
def test_env_example_lists_the_setting(name):
    lines = (SERVER_DIRECTORY.parent / ".env.example").read_text().splitlines()

    assert f"{name.upper()}=" in lines


def test_production_entry_refuses_to_start_without_a_setting(settings):
    environment = build_production_environment(settings, PUBLIC_URL="")

    result = run_python(environment, "-c", "import wagalong.main")

    assert result.returncode == 1
    assert "public_url" in result.stderr


def test_production_entry_loads_no_dev_module(settings):
    script = "import sys, wagalong.main; print('dev' in sys.modules)"

    result = run_python(build_production_environment(settings), "-c", script)

    assert result.stdout.strip() == "False"


def test_dev_entry_reports_an_unreachable_database_in_one_line(settings, tmp_path):
    database_url = f"postgresql:///wagalong?host={tmp_path}"

    result = run_python(
        build_production_environment(settings, DATABASE_URL=database_url), "-m", "dev"
    )

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot use PostgreSQL")
