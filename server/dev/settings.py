"""Development settings: localhost defaults, demo data and the push stand-in."""

import os
from pathlib import Path

os.environ.setdefault("SECRET_KEY", "development-only-key-0123456789-abcdefghijklmnopqrstuvwxyz")
os.environ.setdefault("ALLOWED_HOSTS", "localhost,127.0.0.1,10.0.2.2")
os.environ.setdefault("DATABASE_URL", "postgres://localhost:5432/nabij")
os.environ.setdefault("REDIS_URL", "redis://localhost:6379/0")
# A development machine can be busy with a bundler and several browsers.
os.environ.setdefault("THREAD_WAIT_TIMEOUT_SECONDS", "60")
os.environ.setdefault("QUERY_TIMEOUT_SECONDS", "60")
os.environ.setdefault("EMAIL_URL", "consolemail://")
os.environ.setdefault("MEDIA_ROOT", str(Path(__file__).resolve().parent.parent / "var" / "media"))

from config.settings import *  # noqa: F403
from config.settings import INSTALLED_APPS, SPECTACULAR_SETTINGS

INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
ROOT_URLCONF = "dev.urls"
SECURE_SSL_REDIRECT = False
PUSH_SENDERS = dict.fromkeys(["android", "ios"], "dev.push.PreviewPushSender")
SPECTACULAR_SETTINGS["PREPROCESSING_HOOKS"] = ["dev.schema.exclude_dev_endpoints"]
