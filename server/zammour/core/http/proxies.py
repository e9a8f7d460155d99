"""Reports a proxy that TRUSTED_PROXY_COUNT omits, whose clients would share its rate limits."""

import logging
import time

from flask import request

WARNING_INTERVAL_SECONDS = 3_600

logger = logging.getLogger(__name__)


class ProxyMonitor:
    def __init__(self, trusted_proxy_count: int) -> None:
        self._trusted_proxy_count = trusted_proxy_count
        self._next_warning_time = time.monotonic()

    def check_request(self) -> None:
        """Only warn, because a client can send an X-Forwarded-For header of its own."""
        header = request.headers.get("X-Forwarded-For")
        address_count = len(header.split(",")) if header else 0
        if address_count <= self._trusted_proxy_count or time.monotonic() < self._next_warning_time:
            return
        self._next_warning_time = time.monotonic() + WARNING_INTERVAL_SECONDS
        logger.warning(
            "X-Forwarded-For has %d address(es), but TRUSTED_PROXY_COUNT is %d. If the other "
            "proxy is yours, raise the setting: all its clients share one rate limit",
            address_count,
            self._trusted_proxy_count,
        )
