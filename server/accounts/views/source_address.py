from ipaddress import IPv6Address, ip_address, ip_network

from rest_framework.request import Request

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_source_address(request: Request) -> str:
    """Returns the caller's address; for IPv6 its network, because a subscriber has all of it.

    uvicorn applies X-Forwarded-For to REMOTE_ADDR, and only from a trusted proxy.
    """
    address = ip_address(request.META["REMOTE_ADDR"])
    if not isinstance(address, IPv6Address):
        return str(address)
    network = ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)
