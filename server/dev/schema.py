from typing import Any


def exclude_dev_endpoints(endpoints: list[Any]) -> list[Any]:
    return [endpoint for endpoint in endpoints if not endpoint[0].startswith("/dev/")]
