"""The faults, in the order in which they are injected."""

from collections.abc import Callable
from dataclasses import dataclass

from faults.cluster import Cluster
from faults.proxy import ProxyMode, TcpProxy
from test.deployment import ManagedProcess


@dataclass(frozen=True)
class Fault:
    name: str
    inject: Callable[[], None]
    restore: Callable[[], None]
    # A fault between a commit and its event leaves no trace; the app's periodic refetch covers it.
    can_interrupt_commit: bool = False


def build_kill(name: str, process: ManagedProcess, can_interrupt_commit: bool = False) -> Fault:
    return Fault(f"kill {name}", process.kill, process.start, can_interrupt_commit)


def build_cut(
    name: str, proxies: list[TcpProxy], mode: ProxyMode, can_interrupt_commit: bool = False
) -> Fault:
    def set_mode(new_mode: ProxyMode) -> None:
        for proxy in proxies:
            proxy.mode = new_mode

    return Fault(
        f"{mode.name.lower()} {name}",
        lambda: set_mode(mode),
        lambda: set_mode(ProxyMode.FORWARD),
        can_interrupt_commit,
    )


def list_faults(cluster: Cluster) -> list[Fault]:
    database_proxies = [cluster.database_proxy]
    return [
        build_kill("server 1", cluster.servers[0], can_interrupt_commit=True),
        build_kill("server 2", cluster.servers[1], can_interrupt_commit=True),
        build_kill("Celery worker", cluster.worker),
        build_kill("Celery beat", cluster.beat),
        build_cut("PostgreSQL", database_proxies, ProxyMode.RESET, can_interrupt_commit=True),
        build_cut("PostgreSQL", database_proxies, ProxyMode.DROP, can_interrupt_commit=True),
        build_cut("Redis", cluster.redis_proxies, ProxyMode.RESET),
        build_cut("Redis", cluster.redis_proxies, ProxyMode.DROP),
        build_cut("Redis for server 1", cluster.redis_proxies[:1], ProxyMode.DROP),
    ]
