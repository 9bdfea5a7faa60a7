import os
import re
import secrets
import subprocess
import sys

import pytest

from test.deployment import SERVER_DIRECTORY

PRODUCTION_ENVIRONMENT = {
    "PATH": os.environ["PATH"],
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "nabij.example.nl",
    "DATABASE_URL": "postgres://127.0.0.1/unused",
    "REDIS_URL": "redis://127.0.0.1",
    "MEDIA_ROOT": "/var/lib/nabij/media",
}


@pytest.mark.parametrize(
    "arguments", ["manage.py check --deploy --fail-level WARNING", "-m config.asgi"]
)
def test_command_succeeds_with_only_the_required_variables(arguments):
    command = [sys.executable, *arguments.split()]

    result = subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=PRODUCTION_ENVIRONMENT, capture_output=True, text=True
    )

    assert result.returncode == 0, result.stderr


def test_every_environment_variable_is_documented():
    sources = "".join(path.read_text() for path in SERVER_DIRECTORY.glob("config/*.py"))
    names = set(re.findall(r'env(?:iron)?\.\w+\(\s*"(\w+)"', sources))
    manual = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()

    assert "SECRET_KEY" in names
    assert {name for name in names if f"`{name}`" not in manual} == set()
