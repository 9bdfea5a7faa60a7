"""Injects each fault under load, and waits for the recovery before the next."""

import statistics
import time
from collections import Counter
from collections.abc import Callable
from pathlib import Path

from faults.checks import count_pushes, find_problems, list_expected_messages
from faults.cluster import Cluster
from faults.scenarios import Fault, list_faults
from faults.workload import Workload

OUTAGE_SECONDS = 15
# Covers idle_in_transaction_session_timeout, which releases the locks of a dropped connection.
RECOVERY_TIMEOUT_SECONDS = 75
CATCH_UP_TIMEOUT_SECONDS = 30


def measure_wait(description: str, condition: Callable[[], bool], timeout_seconds: float) -> float:
    start_time = time.monotonic()
    while not condition():
        if time.monotonic() - start_time > timeout_seconds:
            raise TimeoutError(f"{description} exceeds timeout_seconds={timeout_seconds}")
        time.sleep(0.2)
    return time.monotonic() - start_time


def wait_for_writes(cluster: Cluster, workload: Workload) -> float:
    notification_count = len(workload.notifications)
    return measure_wait(
        "recovery of the servers",
        lambda: (
            all(server.is_ready() for server in cluster.servers)
            and len(workload.notifications) > notification_count
        ),
        RECOVERY_TIMEOUT_SECONDS,
    )


def wait_for_pushes(cluster: Cluster, workload: Workload) -> float:
    due_counts = Counter(workload.notifications)
    return measure_wait(
        "delivery of notifications",
        lambda: due_counts <= count_pushes(cluster),
        RECOVERY_TIMEOUT_SECONDS,
    )


def wait_for_clients(workload: Workload, can_refetch: bool = False) -> float:
    message_sets = list_expected_messages(workload)
    try:
        return measure_wait(
            "catch-up of clients",
            lambda: all(expected <= received for expected, received in message_sets),
            CATCH_UP_TIMEOUT_SECONDS,
        )
    except TimeoutError:
        if not can_refetch:
            raise
    lost_ids = set().union(*(expected - received for expected, received in message_sets))
    print(f"{len(lost_ids)} messages were committed without an event; refetching as the app does.")
    for device in workload.devices:
        device.refetch_messages()
    return CATCH_UP_TIMEOUT_SECONDS + wait_for_clients(workload)


def run_fault(fault: Fault, cluster: Cluster, workload: Workload) -> None:
    first_attempt_index = len(workload.attempts)
    fault.inject()
    time.sleep(OUTAGE_SECONDS)
    fault.restore()
    write_seconds = wait_for_writes(cluster, workload)
    client_seconds = write_seconds + wait_for_clients(workload, fault.can_interrupt_commit)
    push_seconds = client_seconds + wait_for_pushes(cluster, workload)
    attempts = workload.attempts[first_attempt_index:]
    refusal_times = [
        attempt.duration_seconds for attempt in attempts if attempt.outcome == "service_unavailable"
    ]
    median_refusal_seconds = statistics.median(refusal_times or [0])
    slowest_seconds = max(attempt.duration_seconds for attempt in attempts)
    print(
        f"{fault.name:<26}{len(attempts):>6}{len(refusal_times):>6}{median_refusal_seconds:>12.1f}"
        f"{slowest_seconds:>9.1f}{write_seconds:>8.1f}{client_seconds:>9.1f}{push_seconds:>8.1f}",
        flush=True,
    )


def run_faults(cluster: Cluster, name_filter: str, log_path: Path) -> list[str]:
    """Runs the faults whose name contains `name_filter`, and returns the problems."""
    workload = Workload([server.url for server in cluster.servers])
    print("Times are seconds. The last three columns run from the restoration.")
    print(f"{'fault':<26} calls  503s  median 503  slowest  writes  clients  pushes")
    workload.open_threads()
    # A server may disconnect a client that missed an event after the last write.
    with workload.repeat_actions(workload.list_reconnections()):
        with workload.repeat_actions(workload.list_writes()):
            wait_for_writes(cluster, workload)
            wait_for_pushes(cluster, workload)
            for fault in list_faults(cluster):
                if name_filter in fault.name:
                    run_fault(fault, cluster, workload)
        wait_for_clients(workload)
    wait_for_pushes(cluster, workload)
    return list(find_problems(cluster, workload, log_path.read_text()))
