"""Starts servers and Celery as real processes, on a scratch database. Needs no Django set-up."""

import os
import secrets
import signal
import socket
import subprocess
import sys
import tempfile
import time
from contextlib import contextmanager, suppress
from pathlib import Path
from urllib.parse import urlsplit

import httpx

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
TIMEOUT_SECONDS = 60
# What nginx adds; without it the production settings redirect to HTTPS.
FORWARDED_HTTPS = {"X-Forwarded-Proto": "https"}


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} seconds"
        time.sleep(0.02)


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def build_database_url(name):
    """Returns DATABASE_URL, or the local default, with `name` as the database."""
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres://127.0.0.1:5432"))
    return url._replace(path=f"/{name}").geturl()


def run_development_command(command, environment):
    arguments = [sys.executable, "manage.py", command, "--settings", "dev.settings"]
    subprocess.run(arguments, cwd=SERVER_DIRECTORY, env={**os.environ, **environment}, check=True)


@contextmanager
def create_scratch_environment(name_prefix):
    """Yields production environment variables for a new, migrated database, and drops it."""
    with tempfile.TemporaryDirectory() as media_root:
        environment = {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "SECRET_KEY": secrets.token_urlsafe(50),
            "ALLOWED_HOSTS": "127.0.0.1",
            "DATABASE_URL": build_database_url(f"{name_prefix}_{os.getpid()}"),
            "REDIS_URL": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0"),
            "MEDIA_ROOT": media_root,
        }
        try:
            run_development_command("prepare_database", environment)
            yield environment
        finally:
            run_development_command("drop_database", environment)


class ManagedProcess:
    """`python -m <arguments>` in its own process group. A `with` block starts and kills it."""

    def __init__(self, arguments, environment, log_file=None):
        self.command = [sys.executable, "-m", *arguments]
        self.environment = {**os.environ, **environment}
        self.log_file = log_file
        self.process = None

    def start(self):
        self.process = subprocess.Popen(
            self.command,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            stdout=self.log_file,
            stderr=self.log_file,
            start_new_session=True,
        )

    def kill(self):
        """Ends the process and its children without a graceful shutdown."""
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception_info):
        self.kill()


class ServerProcess(ManagedProcess):
    """A server on a free loopback port. `start` returns before it answers."""

    def __init__(self, environment, log_file=None):
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        super().__init__(["config.serve"], {**environment, "PORT": str(self.port)}, log_file)

    def is_ready(self):
        try:
            return httpx.get(f"{self.url}/health/ready").is_success
        except httpx.TransportError:
            return False
