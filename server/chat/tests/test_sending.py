from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from attachments.tests.factories import create_attachment
from chat.models import Message, Thread
from chat.services import messages
from chat.services.threads import close_thread
from chat.tests.factories import build_message, create_thread, emit_message
from core.rooms import get_clinical_room, get_patient_room
from notifications.models import PendingNotification
from test.client import ApiClient
from test.concurrency import run_concurrently
from test.factories import PatientFactory, ProxyGrantFactory
from test.responses import get_acknowledgement_code


def build_first_message(patient, **fields):
    return build_message(uuid4(), newThread={"patientId": patient.id, **fields})


def get_error_code(api, payload):
    return get_acknowledgement_code(api.emit("message:send", payload))


def test_first_message_creates_its_thread(patient, patient_api):
    triage_session_id = uuid4()
    payload = build_first_message(
        patient, subject="Cough", recipientRole="gp", triageSessionId=triage_session_id
    )

    data = patient_api.emit("message:send", payload)["data"]

    expected = {"id": payload["threadId"], "subject": "Cough", "recipientRole": "gp"}
    assert data["thread"].items() >= {**expected, "status": "open", "preview": "Hello"}.items()
    assert Thread.objects.get().triage_session_id == triage_session_id


def test_message_is_published_to_the_patient_and_the_practice(thread, patient_api, events):
    message = emit_message(patient_api, thread)["message"]

    for room in (get_patient_room(thread.patient_id), get_clinical_room(thread.practice_id)):
        assert [event["message"] for event in events.list_payloads("message:new", room)] == [
            message
        ]
        assert [event["preview"] for event in events.list_payloads("thread:update", room)] == [
            "Hello"
        ]


def test_retry_returns_the_stored_message_without_side_effects(patient, gp_api, events):
    payload = build_first_message(patient)
    first_acknowledgement = gp_api.emit("message:send", payload)
    events.messages.clear()

    assert gp_api.emit("message:send", payload) == first_acknowledgement
    assert (Message.objects.count(), PendingNotification.objects.count()) == (1, 1)
    assert events.messages == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_thread_and_one_message(patient, patient_api):
    payload = build_first_message(patient)

    results = run_concurrently(*[lambda: patient_api.emit("message:send", payload)] * 4)

    assert {result["data"]["message"]["id"] for result in results} == {
        str(Message.objects.get().id)
    }
    assert Thread.objects.count() == 1


def test_closed_thread_acknowledges_a_retry_and_refuses_a_new_message(thread, patient_api, gp_api):
    stored = emit_message(patient_api, thread, clientId="retried")["message"]
    close_thread(gp_api.actor, thread.id, thread.last_message_at)

    assert emit_message(patient_api, thread, clientId="retried")["message"] == stored
    assert get_error_code(patient_api, build_message(thread.id)) == "thread_closed"


def test_new_thread_cannot_name_another_patients_thread(thread, practice):
    other = PatientFactory(practice=practice)
    payload = build_message(thread.id, newThread={"patientId": other.id})

    assert get_error_code(ApiClient(other.user), payload) == "not_found"
    assert thread.messages.count() == 1


def test_new_thread_cannot_name_another_patient(patient_api, practice):
    payload = build_first_message(PatientFactory(practice=practice))

    assert get_error_code(patient_api, payload) == "not_found"


def test_refused_first_message_leaves_no_thread(patient, patient_api):
    payload = build_first_message(patient) | {"attachmentIds": [uuid4()]}

    assert get_error_code(patient_api, payload) == "attachment_unavailable"
    assert not Thread.objects.exists()


def test_staff_started_thread_is_answered_assigned_and_unread(patient, gp, gp_api):
    thread = gp_api.emit("message:send", build_first_message(patient))["data"]["thread"]

    expected = {"status": "answered", "recipientRole": "gp", "unreadForPatient": 1}
    assert thread.items() >= expected.items()
    assert thread["staff"].items() >= {"assigneeId": str(gp.id), "waitingSince": None}.items()


def test_staff_start_a_thread_only_if_someone_can_read_it(practice, gp_api):
    child = PatientFactory(practice=practice, user=None)
    assert get_error_code(gp_api, build_first_message(child)) == "patient_unreachable"

    ProxyGrantFactory(patient=child)

    assert get_error_code(gp_api, build_first_message(child)) is None


def test_proxy_who_has_not_activated_does_not_make_a_patient_reachable(practice, gp_api):
    grant = ProxyGrantFactory(patient=PatientFactory(practice=practice, user=None))
    grant.user.set_unusable_password()
    grant.user.save()

    assert get_error_code(gp_api, build_first_message(grant.patient)) == "patient_unreachable"


def test_reply_is_refused_once_nobody_can_read_it(practice, gp_api):
    grant = ProxyGrantFactory(patient=PatientFactory(practice=practice, user=None))
    question = build_first_message(grant.patient)
    ApiClient(grant.user).emit("message:send", question)
    grant.expires_at = timezone.now()
    grant.save()

    reply = build_message(question["threadId"], seenUntil=timezone.now() + timedelta(seconds=1))

    assert get_error_code(gp_api, reply) == "patient_unreachable"


def test_internal_note_is_stored_for_a_deactivated_patient(thread, gp_api):
    gp_api.patch(f"/patients/{thread.patient_id}", {"isActive": False})

    assert get_error_code(gp_api, build_message(thread.id, isInternal=True)) is None


def test_retry_of_a_first_message_succeeds_after_deactivation(patient, gp_api):
    payload = build_first_message(patient)
    gp_api.emit("message:send", payload)
    gp_api.patch(f"/patients/{patient.id}", {"isActive": False})

    assert get_error_code(gp_api, payload) is None


def test_only_a_reply_notifies_the_patient(thread, patient_api, gp_api):
    emit_message(patient_api, thread)
    emit_message(gp_api, thread, isInternal=True)
    emit_message(gp_api, thread)

    assert list(PendingNotification.objects.values_list("patient_id", "kind", "target_id")) == [
        (thread.patient_id, "message", thread.id)
    ]


def test_staff_see_that_a_proxy_wrote(thread, gp_api):
    proxy = ProxyGrantFactory(patient=thread.patient).user
    emit_message(ApiClient(proxy), thread)

    page = gp_api.get(f"/threads/{thread.id}/messages").json()

    assert [message["isFromProxy"] for message in page["results"]] == [True, False]
    assert page["thread"]["previewIsFromProxy"]
    assert page["thread"]["previewSenderName"] == proxy.display_name


def test_attachments_keep_their_order_and_need_no_text(thread, patient, patient_api):
    ids = [str(create_attachment(patient, patient.user).id) for _ in range(5)]

    data = emit_message(patient_api, thread, "", attachmentIds=ids)

    stored = patient_api.get(f"/threads/{thread.id}/messages").json()["results"][0]
    assert [attachment["id"] for attachment in stored["attachments"]] == ids
    assert data["thread"]["previewAttachmentCount"] == 5


@pytest.mark.parametrize(
    "fields",
    [
        {"body": " \n"},
        {"body": "x" * 2001},
        {"body": "a\0b"},
        {"clientId": ""},
        {"attachmentIds": [uuid4() for _ in range(6)]},
        {"isInternal": True, "newThread": {"patientId": uuid4()}},
    ],
)
def test_invalid_payload_is_refused(thread, gp_api, fields):
    assert get_error_code(gp_api, build_message(thread.id) | fields) == "invalid_input"


def test_body_of_2000_characters_is_stored_unchanged(thread, patient_api):
    body = "<b>%s & é😀".ljust(2000, "x")

    emit_message(patient_api, thread, body)

    assert patient_api.get(f"/threads/{thread.id}/messages").json()["results"][0]["body"] == body


def test_patient_cannot_write_an_internal_note(thread, patient_api):
    assert get_error_code(patient_api, build_message(thread.id, isInternal=True)) == "forbidden"


def test_messages_past_the_rate_limit_are_refused(patient, patient_api, monkeypatch):
    monkeypatch.setattr(messages, "SEND_RATE_LIMIT", replace(messages.SEND_RATE_LIMIT, max_count=2))

    with time_machine.travel(timezone.now(), tick=False):
        codes = [get_error_code(patient_api, build_first_message(patient)) for _ in range(3)]

    assert codes == [None, None, "rate_limited"]


def test_messages_keep_their_order_when_the_clock_goes_back(patient, patient_api):
    thread = create_thread(patient, "1")
    with time_machine.travel(timezone.now() - timedelta(minutes=1), tick=False):
        emit_message(patient_api, thread, "2")
        emit_message(patient_api, thread, "3")

    page = patient_api.get(f"/threads/{thread.id}/messages").json()

    assert [message["body"] for message in page["results"]] == ["3", "2", "1"]


def test_send_runs_a_constant_number_of_queries(thread, patient_api, django_assert_num_queries):
    # Session, savepoint, lock, log, duplicate check, insert, update, savepoint release.
    with django_assert_num_queries(8):
        patient_api.emit("message:send", build_message(thread.id))
