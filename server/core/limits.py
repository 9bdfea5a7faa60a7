"""Size and time limits for request bodies and socket payloads."""

MAX_JSON_BYTES = 128 * 1024
MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_MULTIPART_BYTES = MAX_FILE_BYTES + MAX_JSON_BYTES
BODY_IDLE_TIMEOUT_SECONDS = 15
