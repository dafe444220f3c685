"""Reduce client addresses to networks, and identifiers to keyed hashes."""

import hmac
import ipaddress

from shorecall_server.settings import Settings

# One IPv6 subscriber controls at least a /64, and often a /56 or a /48.
SUBNET_PREFIX_LENGTH = 64
SITE_PREFIX_LENGTH = 48


def normalize_address(address: str, prefix_length: int = SUBNET_PREFIX_LENGTH) -> str:
    """Reduce an IPv6 address to its network of `prefix_length`. Keep an IPv4 address whole."""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    network = ipaddress.IPv6Network((int(ipv6_address), prefix_length), strict=False)
    return str(ipv6_address.ipv4_mapped or network)


def compute_hash(settings: Settings, *values: str) -> str:
    """Return the HMAC-SHA256 of `values`, of which only the last may contain a space."""
    secret = settings.hash_secret.get_secret_value()
    return hmac.digest(secret.encode(), " ".join(values).encode(), "sha256").hex()
