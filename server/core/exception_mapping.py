"""Converts any exception to the ApiError that a REST or socket caller receives."""

import logging

from django.core.exceptions import SuspiciousOperation
from django.db import InterfaceError, OperationalError, connection
from psycopg.errors import DeadlockDetected, QueryCanceled
from psycopg_pool import PoolTimeout
from rest_framework import exceptions

from core import errors
from core.log_format import describe_exception

logger = logging.getLogger(__name__)

FRAMEWORK_ERRORS: dict[type[Exception], type[errors.ApiError]] = {
    exceptions.ParseError: errors.InvalidInputError,
    exceptions.MethodNotAllowed: errors.MethodNotAllowedError,
    exceptions.UnsupportedMediaType: errors.UnsupportedMediaTypeError,
    SuspiciousOperation: errors.InvalidInputError,
}
# These do not mean that an open connection is broken.
ERRORS_WITHOUT_DISCONNECT = (DeadlockDetected, PoolTimeout, QueryCanceled)


def to_api_error(exception: Exception) -> errors.ApiError:
    if isinstance(exception, errors.ApiError):
        return exception
    for framework_error, api_error in FRAMEWORK_ERRORS.items():
        if isinstance(exception, framework_error):
            return api_error(str(exception))
    if isinstance(exception, OperationalError | InterfaceError):
        cause = exception.__cause__ or exception
        logger.error("PostgreSQL is unavailable: %s", describe_exception(cause))
        if not isinstance(cause, ERRORS_WITHOUT_DISCONNECT):
            # After a restart or a network failure every pooled connection is broken.
            connection.pool.drain()  # type: ignore[attr-defined]
        return errors.ServiceUnavailableError("PostgreSQL is unavailable")
    logger.error("Unhandled exception", exc_info=exception)
    return errors.ServerError("unhandled exception")
