#!/usr/bin/env python
import os
import sys

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
    # A migration can take longer than any request.
    os.environ.setdefault("QUERY_TIMEOUT_SECONDS", "0")
    execute_from_command_line(sys.argv)
