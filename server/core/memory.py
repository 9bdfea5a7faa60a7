"""Makes glibc's allocator return large blocks to the system."""

import ctypes
import platform

# Parameter numbers from malloc.h.
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
THRESHOLD_BYTES = 1024 * 1024


def fix_allocator_thresholds() -> None:
    """By default glibc raises both thresholds to the largest block freed so far.

    Each thread would then keep the 19 MiB of its last password hash.
    """
    if platform.libc_ver()[0] == "glibc":
        libc = ctypes.CDLL(None)
        libc.mallopt(M_MMAP_THRESHOLD, THRESHOLD_BYTES)
        libc.mallopt(M_TRIM_THRESHOLD, THRESHOLD_BYTES)
