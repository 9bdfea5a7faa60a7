"""Two servers, a Celery worker and beat, with production settings, behind the proxies."""

import json
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from faults.proxy import TcpProxy
from test.deployment import ManagedProcess, ServerProcess, wait_until
from test.mock_server import run_mock_server

# One response that satisfies both the OAuth request and a send.
PUSH_RESPONSE = {"access_token": "token", "expires_in": 3600}
MAX_PUSH_COUNT = 20_000
CELERY = ["celery", "--quiet", "--app", "config"]


@dataclass(frozen=True)
class Cluster:
    servers: list[ServerProcess]
    worker: ManagedProcess
    beat: ManagedProcess
    database_proxy: TcpProxy
    # One for each server, then one for Celery.
    redis_proxies: list[TcpProxy]
    push_server: Any

    def list_pushes(self) -> list[dict[str, Any]]:
        requests = [r for r in self.push_server.requests if r.path.endswith("messages:send")]
        return [json.loads(request.body)["message"] for request in requests]


def write_service_account(path: Path, push_url: str) -> None:
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    pem = key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    account = {
        "project_id": "faults",
        "client_email": "sender@example.com",
        "private_key_id": "key",
        "private_key": pem.decode(),
        "token_uri": f"{push_url}/token",
    }
    path.write_text(json.dumps(account))


@contextmanager
def run_cluster(environment: dict[str, str], log_path: Path) -> Iterator[Cluster]:
    scratch_directory = Path(environment["MEDIA_ROOT"])
    database_proxy = TcpProxy(environment["DATABASE_URL"])
    redis_proxies = [TcpProxy(environment["REDIS_URL"]) for _ in range(3)]
    with ExitStack() as stack:
        push_server = stack.enter_context(run_mock_server())
        for _ in range(MAX_PUSH_COUNT):
            push_server.queue_response(200, PUSH_RESPONSE)
        account_path = scratch_directory / "service-account.json"
        write_service_account(account_path, push_server.url)
        *server_environments, celery_environment = (
            {
                **environment,
                "DATABASE_URL": database_proxy.url,
                "REDIS_URL": redis_proxy.url,
                "FCM_URL": push_server.url,
                "FCM_CREDENTIALS_FILE": str(account_path),
            }
            for redis_proxy in redis_proxies
        )
        log_file = stack.enter_context(log_path.open("w"))
        servers = [ServerProcess(variables, log_file) for variables in server_environments]
        worker, beat = (
            ManagedProcess([*CELERY, *arguments], celery_environment, log_file)
            for arguments in (
                ["worker", "--concurrency", "2"],
                ["beat", "--schedule", str(scratch_directory / "beat-schedule")],
            )
        )
        for process in (*servers, worker, beat):
            stack.enter_context(process)
        wait_until(lambda: all(server.is_ready() for server in servers))
        yield Cluster(servers, worker, beat, database_proxy, redis_proxies, push_server)
