"""Makes glibc's allocator reuse freed memory and return large blocks to the system."""

import ctypes
import platform

# Parameter numbers from malloc.h.
M_TRIM_THRESHOLD = -1
M_MMAP_THRESHOLD = -3
M_ARENA_MAX = -8
THRESHOLD_BYTES = 1024 * 1024


def configure_allocator() -> None:
    if platform.libc_ver()[0] != "glibc":
        return
    libc = ctypes.CDLL(None)
    # By default both thresholds rise to the largest block freed so far, and the 19 MiB of a
    # password hash would stay resident.
    libc.mallopt(M_MMAP_THRESHOLD, THRESHOLD_BYTES)
    libc.mallopt(M_TRIM_THRESHOLD, THRESHOLD_BYTES)
    # The GIL already serializes most allocations, so an arena for each thread only fragments.
    libc.mallopt(M_ARENA_MAX, 1)
