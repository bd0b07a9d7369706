import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis import GenerationMode

from dev.databases import SERVER_DIRECTORY

SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_requests_cause_no_server_error(operation, server_url, create_owner):
    owner = await create_owner()
    await owner.start_wag()
    has_input = operation.body or list(operation.iter_parameters())
    modes = GenerationMode if has_input else [GenerationMode.POSITIVE]

    @settings(
        max_examples=25, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
    )
    @given(strategies.one_of(operation.as_strategy(generation_mode=mode) for mode in modes))
    def check_request(case):
        response = case.call(
            base_url=server_url, headers={"Authorization": f"Bearer {owner.token}"}
        )
        assert response.status_code < 500, response.text

    await asyncio.to_thread(check_request)
