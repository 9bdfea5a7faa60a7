"""uvicorn applies X-Forwarded-For to the client address, and only from a trusted proxy."""

from functools import lru_cache
from ipaddress import IPv6Address, ip_address, ip_network

from rest_framework.request import Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@lru_cache(maxsize=256)
def normalize_source_address(host: str) -> str:
    """Returns the address; for IPv6 its network, because a subscriber has all of it."""
    address = ip_address(host)
    if not isinstance(address, IPv6Address):
        return str(address)
    network = ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def get_source_address(request: Request) -> str:
    return normalize_source_address(request.META["REMOTE_ADDR"])
