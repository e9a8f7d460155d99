"""Groups the calls that arrive on many connections at once, so that they share their I/O."""

import threading
import time
from collections.abc import Callable

from flask import Flask

from zammour.core.storage.transactions import commit_open_session


class Batch[ItemT, ResultT]:
    result: ResultT

    def __init__(self) -> None:
        self.items: list[ItemT] = []
        self.error: Exception | None = None
        # Held until the batch ends. Under gevent, waiting for a lock is cheaper than for a Future.
        self.pending_lock = threading.Lock()
        self.pending_lock.acquire()

    def wait_for_result(self) -> ResultT:
        with self.pending_lock:
            if self.error:
                raise self.error
            return self.result


class Batcher[ItemT, ResultT]:
    """The first caller opens a batch, waits `window_seconds` for others, and commits it for all."""

    def __init__(
        self, process_items: Callable[[list[ItemT]], ResultT], window_seconds: float
    ) -> None:
        self.window_seconds = window_seconds
        self._process_items = process_items
        self._lock = threading.Lock()
        self._open_batch: Batch[ItemT, ResultT] | None = None
        self._running_batch_count = 0

    def submit_item(self, app: Flask, item: ItemT) -> ResultT:
        """Return the result of the whole batch, once its transaction has committed.

        The batch takes a database connection of its own, so the caller must not hold one.
        """
        with self._lock:
            is_first_caller = self._open_batch is None
            batch = self._open_batch = self._open_batch or Batch()
            batch.items.append(item)
        if is_first_caller:
            # The window grows with the number of unfinished batches. An overloaded server thus
            # makes larger batches, which cost less CPU time per item.
            time.sleep(self.window_seconds * max(1, self._running_batch_count))
            with self._lock:
                self._open_batch = None
                self._running_batch_count += 1
            self._commit_batch(app, batch)
            with self._lock:
                self._running_batch_count -= 1
        return batch.wait_for_result()

    def _commit_batch(self, app: Flask, batch: Batch[ItemT, ResultT]) -> None:
        try:
            with app.app_context():
                batch.result = self._process_items(batch.items)
                commit_open_session()
        except Exception as error:
            batch.error = error
        batch.pending_lock.release()
