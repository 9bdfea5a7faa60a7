"""Converts any exception to the ApiError that a REST or socket caller receives."""

import logging

from django.core.exceptions import SuspiciousOperation
from django.db import InterfaceError, OperationalError, connection
from rest_framework import exceptions

from core import errors

logger = logging.getLogger(__name__)

FRAMEWORK_ERRORS: dict[type[Exception], type[errors.ApiError]] = {
    exceptions.ParseError: errors.InvalidInputError,
    exceptions.MethodNotAllowed: errors.MethodNotAllowedError,
    exceptions.UnsupportedMediaType: errors.UnsupportedMediaTypeError,
    SuspiciousOperation: errors.InvalidInputError,
}


def to_api_error(exception: Exception) -> errors.ApiError:
    if isinstance(exception, errors.ApiError):
        return exception
    for framework_error, api_error in FRAMEWORK_ERRORS.items():
        if isinstance(exception, framework_error):
            return api_error(str(exception))
    if isinstance(exception, OperationalError | InterfaceError):
        logger.error("PostgreSQL is unavailable: %s", exception)
        # After a restart of PostgreSQL every pooled connection is broken; replace them together.
        connection.pool.drain()  # type: ignore[attr-defined]
        return errors.ServiceUnavailableError("PostgreSQL is unavailable")
    logger.error("Unhandled exception", exc_info=exception)
    return errors.ServerError("unhandled exception")
