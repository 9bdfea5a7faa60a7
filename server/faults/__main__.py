"""`npm run test:faults [-- 'part of a fault name']`. docs/reliability.md describes it."""

import os
import sys

import django

from faults.cluster import run_cluster
from test.deployment import SERVER_DIRECTORY, create_scratch_environment

LOG_PATH = SERVER_DIRECTORY / "var" / "faults.log"


def main() -> int:
    LOG_PATH.parent.mkdir(exist_ok=True)
    with (
        create_scratch_environment("nabij_faults") as environment,
        run_cluster(environment, LOG_PATH) as cluster,
    ):
        # This process reaches PostgreSQL without the proxy.
        os.environ.update(environment)
        django.setup()
        from faults.runner import run_faults

        problems = run_faults(cluster, " ".join(sys.argv[1:]), LOG_PATH)
    for problem in problems:
        print(f"FAILED: {problem}")
    print(f"{len(problems)} problems. The log of all processes is {LOG_PATH}.")
    return 1 if problems else 0


if __name__ == "__main__":
    sys.exit(main())
