from functools import partial

import pytest

from tests.helpers.concurrency import run_concurrently
from zammour.core.errors import ConflictError
from zammour.core.storage.batching import Batcher


def reject_negative_items(items):
    if min(items) < 0:
        raise ConflictError("negative_item", f"items must be >= 0, got {items}")
    return sorted(items)


@pytest.fixture
def submit_concurrently(app):
    batcher = Batcher(reject_negative_items, window_seconds=0.5)

    def get_result_or_error(item):
        try:
            return batcher.submit_item(app, item)
        except ConflictError as error:
            return error

    return lambda *items: run_concurrently([partial(get_result_or_error, item) for item in items])


def test_concurrent_callers_share_one_result(submit_concurrently):
    assert submit_concurrently(1, 2, 3) == [[1, 2, 3]] * 3


def test_failure_reaches_every_caller(submit_concurrently):
    assert [error.code for error in submit_concurrently(1, -1)] == ["negative_item"] * 2


def test_failure_does_not_affect_next_batch(submit_concurrently):
    submit_concurrently(-1)

    assert submit_concurrently(1) == [[1]]
