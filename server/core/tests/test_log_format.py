import logging

import pytest
from celery import shared_task
from django.db import IntegrityError

from core.exception_mapping import to_api_error
from core.log_format import RedactingFormatter
from test.factories import UserFactory

SENSITIVE_TEXT = "diabetes"


@shared_task
def parse_number(text):
    return int(text)


@pytest.fixture
def log(caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    caplog.set_level(logging.WARNING)
    return caplog


def test_database_error_names_the_constraint_and_not_the_row(db, log):
    UserFactory(username=SENSITIVE_TEXT)
    with pytest.raises(IntegrityError, match=SENSITIVE_TEXT) as raised:
        UserFactory(username=SENSITIVE_TEXT)

    to_api_error(raised.value)

    assert "UniqueViolation constraint_name=" in log.text
    assert "test_log_format.py" in log.text
    assert SENSITIVE_TEXT not in log.text


def test_failed_task_is_logged_without_the_exception_message(db, log):
    parse_number.apply([SENSITIVE_TEXT])

    assert "ValueError" in log.text
    assert SENSITIVE_TEXT not in log.text
