import subprocess

import pytest

from core import child_process
from core.child_process import run_in_child_process


def test_function_receives_its_arguments_and_returns_its_bytes():
    assert run_in_child_process("builtins:bytes", "Zoë", "utf-8") == "Zoë".encode()


def test_failure_raises_in_the_caller():
    with pytest.raises(subprocess.CalledProcessError):
        run_in_child_process("builtins:int", "chest pain")


def test_failure_is_logged_by_type_without_its_message(capfd):
    with pytest.raises(subprocess.CalledProcessError):
        run_in_child_process("builtins:int", "chest pain")

    log_output = capfd.readouterr().err
    assert "ValueError" in log_output
    assert "chest pain" not in log_output


def test_process_is_stopped_after_the_timeout(monkeypatch):
    monkeypatch.setattr(child_process, "TIMEOUT_SECONDS", 0.1)

    with pytest.raises(subprocess.TimeoutExpired):
        run_in_child_process("time:sleep", 60)
