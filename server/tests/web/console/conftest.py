import pytest

from dev.factories.accounts import create_reviewer
from tests.helpers.console import create_console_client


@pytest.fixture
def reviewer():
    return create_reviewer()


@pytest.fixture
def console(reviewer):
    return create_console_client(reviewer)
