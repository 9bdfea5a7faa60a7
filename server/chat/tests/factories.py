from uuid import uuid4

from chat.models import Thread
from chat.services.messages import OutgoingMessage, send_message
from test.client import create_actor

TEMPLATE_FIELDS = {"title": "Results", "body": "Your results are normal."}


def create_thread(patient, body="I have a question", **fields):
    """Creates an open thread with one message from `patient`."""
    outgoing = OutgoingMessage(
        uuid4(), "first", body, new_thread={"patient_id": patient.id, **fields}
    )
    send_message(create_actor(patient.user), outgoing)
    return Thread.objects.get(id=outgoing.thread_id)


def build_message(thread_id, body="Hello", **fields):
    """Returns a `message:send` payload."""
    return {"threadId": str(thread_id), "clientId": uuid4().hex, "body": body, **fields}


def emit_message(api, thread, body="Hello", **fields):
    """Sends as someone who has seen the whole thread, and returns the acknowledgement's data."""
    thread.refresh_from_db()
    payload = build_message(thread.id, body, **{"seenUntil": thread.last_message_at, **fields})
    acknowledgement = api.emit("message:send", payload)
    assert acknowledgement["ok"], acknowledgement
    thread.refresh_from_db()
    return acknowledgement["data"]


def forward_thread(api, thread, **fields):
    return api.post(f"/threads/{thread.id}/forward", {"clientId": "forward", "note": "", **fields})
