import resource

import pytest

from zammour.gunicorn_config import raise_open_file_limit, worker_connections


@pytest.fixture(autouse=True)
def restore_limits():
    limits = resource.getrlimit(resource.RLIMIT_NOFILE)
    yield
    resource.setrlimit(resource.RLIMIT_NOFILE, limits)


def test_usual_soft_limit_is_raised_to_fit_worker_connections():
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (1024, hard_limit))

    raise_open_file_limit()

    soft_limit, _ = resource.getrlimit(resource.RLIMIT_NOFILE)
    assert soft_limit > worker_connections or soft_limit == hard_limit
