"""Groups the calls that arrive on many connections at once, so that they share their I/O."""

import threading
import time
from collections.abc import Callable
from concurrent.futures import Future
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from flask import Flask

from zammour.core.database import db

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")

BATCH_WINDOW_SECONDS = 0.01


@dataclass
class Batch(Generic[ItemT, ResultT]):
    items: list[ItemT] = field(default_factory=list)
    future: Future[ResultT] = field(default_factory=Future)


class Batcher(Generic[ItemT, ResultT]):
    """The first caller opens a batch, waits for others to join it, and commits it for all."""

    def __init__(self, process_items: Callable[[list[ItemT]], ResultT]) -> None:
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
            # A server that falls behind makes larger batches, which cost less per item.
            time.sleep(BATCH_WINDOW_SECONDS * max(1, self._running_batch_count))
            with self._lock:
                self._open_batch = None
                self._running_batch_count += 1
            self._commit_batch(app, batch)
            with self._lock:
                self._running_batch_count -= 1
        return batch.future.result()

    def _commit_batch(self, app: Flask, batch: Batch[ItemT, ResultT]) -> None:
        try:
            with app.app_context():
                result = self._process_items(batch.items)
                db.session.commit()
        except Exception as error:
            batch.future.set_exception(error)
        else:
            batch.future.set_result(result)
