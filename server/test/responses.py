"""Reads HTTP responses and socket acknowledgements."""


def get_refusal(response):
    return response.status_code, response.json()["code"]


def get_acknowledgement_code(acknowledgement):
    """Returns the error code, or None on success."""
    return acknowledgement.get("error", {}).get("code")


def list_ids(rows):
    return [row["id"] for row in rows]
