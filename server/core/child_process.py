"""Runs a function in a short-lived Python process, without Django.

This suits rare work in pure Python, such as rendering a PDF. In a worker, that work would hold the
GIL against every other request, and its libraries would stay in memory afterwards.
"""

import pickle
import pkgutil
import subprocess
import sys
import traceback
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
TIMEOUT_SECONDS = 30


def run_in_child_process(function_name: str, *arguments: object) -> bytes:
    """Returns the result of `function_name`, which has the form "package.module:function"."""
    return subprocess.check_output(
        [sys.executable, "-m", __name__, function_name],
        input=pickle.dumps(arguments),
        cwd=SERVER_DIRECTORY,
        timeout=TIMEOUT_SECONDS,
    )


def run_function(function_name: str) -> None:
    try:
        function = pkgutil.resolve_name(function_name)
        sys.stdout.buffer.write(function(*pickle.load(sys.stdin.buffer)))
    except Exception as error:
        # The exception's message may quote a patient's data, and stderr is the server's log.
        traceback.print_tb(error.__traceback__)
        sys.exit(type(error).__qualname__)


if __name__ == "__main__":
    run_function(sys.argv[1])
