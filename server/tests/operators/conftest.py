import re
import subprocess
from dataclasses import dataclass
from pathlib import Path

import pytest

SCRIPT_DIRECTORY = Path(__file__).parents[2] / "sql"


@dataclass
class ScriptResult:
    exit_code: int
    stdout: str
    stderr: str

    def list_values(self, column_name):
        """The first line of `column_name` in each record of psql's expanded output."""
        values = re.findall(rf"^{column_name} *\|(.*)$", self.stdout, re.MULTILINE)
        return [value.strip() for value in values]


@pytest.fixture
def run_script(app, database_url):
    """Runs a script of server/sql with psql, as docs/operations.md describes."""

    def run_psql(name, *, check=True, **variables):
        options = [f"--set={key}={value}" for key, value in variables.items()]
        script_path = SCRIPT_DIRECTORY / f"{name}.sql"
        command = ["psql", "--no-psqlrc", *options, "--file", script_path, database_url]
        process = subprocess.run(command, capture_output=True, encoding="utf-8")
        if check:
            assert process.returncode == 0, process.stderr
        return ScriptResult(process.returncode, process.stdout, process.stderr)

    return run_psql


@pytest.fixture
async def owner(create_owner):
    return await create_owner("Rex")


@pytest.fixture
async def neighbour(create_owner):
    return await create_owner("Biscuit")
