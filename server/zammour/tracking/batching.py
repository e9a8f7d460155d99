"""Groups the fixes that arrive on many sockets at once, so that they share their I/O."""

import threading
import time
from collections import defaultdict
from collections.abc import Collection
from concurrent.futures import Future
from dataclasses import dataclass, field
from uuid import UUID

from flask import Flask

from zammour.core.database import db
from zammour.pricing.fixes import Fix
from zammour.tracking.ingest import record_fixes

BATCH_WINDOW_SECONDS = 0.003


@dataclass
class FixBatch:
    fixes_by_user_id: dict[UUID, list[Fix]] = field(default_factory=lambda: defaultdict(list))
    recorded_driver_ids: Future[Collection[UUID]] = field(default_factory=Future)


class FixBatcher:
    """The first caller opens a batch, waits for others to join it, and commits it for all."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._lock = threading.Lock()
        self._open_batch: FixBatch | None = None

    def submit_fixes(self, user_id: UUID, fixes: list[Fix]) -> bool:
        """Block until `fixes` are committed. Return False when the user is not a driver."""
        with self._lock:
            is_first_caller = self._open_batch is None
            batch = self._open_batch = self._open_batch or FixBatch()
            batch.fixes_by_user_id[user_id].extend(fixes)
        if is_first_caller:
            time.sleep(BATCH_WINDOW_SECONDS)
            with self._lock:
                self._open_batch = None
            self._commit_batch(batch)
        return user_id in batch.recorded_driver_ids.result()

    def _commit_batch(self, batch: FixBatch) -> None:
        try:
            with self._app.app_context():
                assignments = record_fixes(batch.fixes_by_user_id)
                db.session.commit()
        except Exception as error:
            batch.recorded_driver_ids.set_exception(error)
        else:
            batch.recorded_driver_ids.set_result(assignments.keys())
