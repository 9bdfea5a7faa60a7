import os

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

# A name of its own for each process, so that test runs do not interfere.
DATABASES["default"]["TEST"] = {"NAME": f"nabij_test_{os.getpid()}"}
DATABASES["default"]["OPTIONS"]["pool"].update(max_size=24, timeout=30)
REDIS_KEY_PREFIX = f"nabij_test_{os.getpid()}:"
REDIS_TIMEOUT_SECONDS = 10
ROOT_URLCONF = "config.urls"
PUSH_SENDERS = dict.fromkeys(["android", "ios"], "test.push.RecordingPushSender")
