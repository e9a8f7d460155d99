from functools import partial

import pytest

from dev.factories.deliveries import create_delivery, create_failed_delivery
from dev.factories.drivers import create_online_driver
from dev.factories.rides import HAMRA
from dev.factories.stores import create_store


@pytest.fixture
def store():
    return create_store(coordinate=HAMRA)


@pytest.fixture
def courier():
    return create_online_driver(HAMRA)


@pytest.fixture
def deliver_order(store, courier):
    return partial(
        create_delivery, state="delivered", store=store, driver=courier, collect_amount_lbp=600_000
    )


@pytest.fixture
def fail_order(store, courier):
    return partial(create_failed_delivery, store=store, driver=courier, collect_amount_lbp=600_000)
