import pytest

from chat.tests.factories import create_thread


@pytest.fixture
def thread(patient):
    return create_thread(patient)
