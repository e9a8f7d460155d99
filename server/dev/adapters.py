"""Fake adapters. Their state is in Redis, so the server, the worker and tests share it."""

import json
import logging
from datetime import datetime, timedelta
from uuid import UUID

from redis import Redis

from zammour.core.runtime.adapters import Clock, PushPayload

logger = logging.getLogger(__name__)


class AdjustableClock:
    """Adds an offset to the time of `base_clock`."""

    def __init__(self, redis: Redis, base_clock: Clock) -> None:
        self.redis = redis
        self.base_clock = base_clock

    def get_now(self) -> datetime:
        offset_seconds = float(self.redis.get("dev:clock_offset") or 0)
        return self.base_clock.get_now() + timedelta(seconds=offset_seconds)

    def advance(self, seconds: float) -> None:
        self.redis.incrbyfloat("dev:clock_offset", seconds)


class FakeCodeSender:
    def __init__(self, redis: Redis) -> None:
        self.redis = redis

    def send(self, phone: str, code: str) -> None:
        self.redis.hset("dev:sign_in_codes", phone, code)
        logger.warning("Sign-in code for %s: %s", phone, code)

    def send_text(self, phone: str, body: str) -> None:
        self.redis.rpush(f"dev:texts:{phone}", body)
        logger.warning("Text for %s: %s", phone, body)

    def get_sent_texts(self, phone: str) -> list[str]:
        return self.redis.lrange(f"dev:texts:{phone}", 0, -1)

    def get_last_code(self, phone: str) -> str | None:
        return self.redis.hget("dev:sign_in_codes", phone)


class FakePushSender:
    def __init__(self, redis: Redis) -> None:
        self.redis = redis

    def register(self, token: str) -> None:
        self.redis.sadd("dev:push_tokens", token)

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.redis.rpush(f"dev:push_payloads:{user_id}", json.dumps(payload))

    def get_registered_tokens(self) -> set[str]:
        return self.redis.smembers("dev:push_tokens")

    def get_sent_payloads(self, user_id: UUID) -> list[PushPayload]:
        return list(map(json.loads, self.redis.lrange(f"dev:push_payloads:{user_id}", 0, -1)))
