import math
import time
from dataclasses import dataclass
from uuid import UUID

from limits import parse_many
from limits.aio.storage import MemoryStorage, RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter

from wagalong.errors import ErrorCode, TooManyRequestsError


@dataclass(frozen=True)
class RateLimit:
    name: str
    rates: str
    error_code: ErrorCode = ErrorCode.TOO_MANY_REQUESTS


class RateLimiter:
    def __init__(self, redis_url: str | None) -> None:
        # In memory, a moving window makes a thread call for every stored key after each hit.
        self._strategy = FixedWindowRateLimiter(
            RedisStorage(redis_url, implementation="redispy") if redis_url else MemoryStorage()
        )

    async def record_hit(self, limit: RateLimit, key: str | UUID) -> None:
        """Count one hit for `key`, or raise TooManyRequestsError when `limit` is exhausted."""
        for rate in parse_many(limit.rates):
            if not await self._strategy.hit(rate, limit.name, str(key)):
                window = await self._strategy.get_window_stats(rate, limit.name, str(key))
                raise TooManyRequestsError(
                    limit.error_code,
                    f"Rate limit {limit.name} exceeded: {rate}",
                    retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
                )

    async def clear_hits(self, limit: RateLimit, key: str | UUID) -> None:
        for rate in parse_many(limit.rates):
            await self._strategy.clear(rate, limit.name, str(key))
