from datetime import timedelta

import pytest
import time_machine

from chat.services.assignment import release_threads
from chat.tests.factories import build_message, create_thread, emit_message, forward_thread
from core.pagination import PAGE_SIZE
from test.client import ApiClient
from test.concurrency import run_concurrently
from test.factories import PatientFactory, UserFactory


def list_inbox_ids(api, inbox_filter):
    return [row["id"] for row in api.get("/inbox", {"filter": inbox_filter}).json()["results"]]


def claim_thread(api, thread, current_assignee_id=None):
    return api.post(f"/threads/{thread.id}/claim", {"currentAssigneeId": current_assignee_id})


def close_thread(api, thread, seen_until=None):
    body = {"seenUntil": seen_until or thread.last_message_at}
    return api.post(f"/threads/{thread.id}/close", body)


def test_second_patient_message_keeps_the_threads_position(thread, patient_api, assistant_api):
    with time_machine.travel(thread.last_message_at + timedelta(minutes=1)):
        later_thread = create_thread(thread.patient)
        emit_message(patient_api, thread)

    assert list_inbox_ids(assistant_api, "open") == [str(thread.id), str(later_thread.id)]


@pytest.fixture
def threads_by_filter(patient, assistant_api):
    claimed, answered, closed = [create_thread(patient) for _ in range(3)]
    claim_thread(assistant_api, claimed)
    emit_message(assistant_api, answered)
    close_thread(assistant_api, closed)
    for_gp = create_thread(patient, recipient_role="gp")
    return {"mine": claimed, "gp": for_gp, "answered": answered, "closed": closed}


def test_each_filter_lists_only_its_thread(threads_by_filter, assistant_api):
    for inbox_filter, thread in threads_by_filter.items():
        assert list_inbox_ids(assistant_api, inbox_filter) == [str(thread.id)]


def test_counts_cover_only_waiting_threads(threads_by_filter, assistant_api):
    assert assistant_api.get("/inbox").json()["counts"] == {"open": 2, "mine": 1, "gp": 1}


def test_inbox_query_count_is_constant(threads_by_filter, assistant_api, django_assert_num_queries):
    with django_assert_num_queries(3):
        assistant_api.get("/inbox")


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [("jan berg", 1), ("van der berg", 1), ("CAFE", 1), ("00123", 1), ("jan smit", 0), ("%", 0)],
)
def test_search_matches_the_patient_and_subject_of_a_closed_thread(
    thread, assistant_api, search, expected_count
):
    names = {"given_name": "Jan", "family_name": "van der Berg", "patient_number": "00123"}
    patient = PatientFactory(practice=thread.practice, **names)
    close_thread(assistant_api, create_thread(patient, subject="Café-au-lait spot"))

    page = assistant_api.post("/inbox/search", {"search": search}).json()

    assert [row["patientId"] for row in page["results"]] == [str(patient.id)] * expected_count


def test_search_pages_hold_each_thread_once(patient, assistant_api):
    threads = [create_thread(patient, subject="Dry cough") for _ in range(PAGE_SIZE + 1)]
    body = {"search": "cough dry"}

    first = assistant_api.post("/inbox/search", body).json()
    second = assistant_api.post("/inbox/search", {**body, "cursor": first["next"]}).json()

    found_ids = [row["id"] for row in first["results"] + second["results"]]
    assert found_ids == [str(thread.id) for thread in reversed(threads)]


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_claims_succeeds(thread, assistant_api, gp_api):
    responses = run_concurrently(
        lambda: claim_thread(assistant_api, thread), lambda: claim_thread(gp_api, thread)
    )

    assert {response.json().get("code") for response in responses} == {None, "assignee_changed"}


def test_colleague_takes_over_by_naming_the_assignee(thread, assistant_api, gp_api):
    claim_thread(assistant_api, thread)

    details = claim_thread(gp_api, thread, assistant_api.user.id).json()["staff"]

    assert details["assigneeName"] == gp_api.user.display_name


def test_unassign_returns_the_thread_to_the_shared_inbox(thread, assistant_api):
    claim_thread(assistant_api, thread)

    assistant_api.post(f"/threads/{thread.id}/unassign")

    assert list_inbox_ids(assistant_api, "mine") == []


def test_forward_assigns_the_gp_and_stores_one_note_when_retried(thread, assistant_api, gp_api):
    for _ in range(2):
        forward_thread(assistant_api, thread, assigneeId=gp_api.user.id, note="Please advise")

    assert list_inbox_ids(gp_api, "mine") == list_inbox_ids(gp_api, "gp") == [str(thread.id)]
    assert thread.messages.get(is_internal=True).body == "Please advise"


@pytest.mark.parametrize("is_reply_first", [True, False])
def test_forwarded_thread_waits_until_the_recipient_replies(
    thread, assistant_api, gp_api, is_reply_first
):
    steps = [
        lambda: forward_thread(assistant_api, thread, recipientRole="gp"),
        lambda: emit_message(assistant_api, thread, "I have passed this on to the GP"),
    ]
    for step in reversed(steps) if is_reply_first else steps:
        step()
    assert (list_inbox_ids(gp_api, "gp"), list_inbox_ids(gp_api, "answered")) == (
        [str(thread.id)],
        [],
    )

    emit_message(gp_api, thread)

    assert (list_inbox_ids(gp_api, "gp"), list_inbox_ids(gp_api, "answered")) == (
        [],
        [str(thread.id)],
    )


@pytest.mark.parametrize("is_assigned", [True, False])
def test_reply_of_another_assistant_leaves_a_forward_waiting(
    thread, assistant_api, gp_api, is_assigned
):
    recipient = {"assigneeId": gp_api.user.id} if is_assigned else {"recipientRole": "gp"}
    forward_thread(assistant_api, thread, **recipient)

    emit_message(ApiClient(UserFactory(practice=thread.practice)), thread)

    assert list_inbox_ids(gp_api, "gp") == [str(thread.id)]


@pytest.mark.parametrize("fields", [{"is_active": False}, {"role": "admin"}, {"role": "patient"}])
def test_forward_refuses_a_user_who_cannot_answer(thread, assistant_api, fields):
    user = UserFactory(practice=thread.practice, **fields)

    response = forward_thread(assistant_api, thread, assigneeId=user.id)

    assert response.json()["code"] == "assignee_unavailable"


def test_forward_refuses_a_user_of_another_practice(thread, assistant_api):
    response = forward_thread(assistant_api, thread, assigneeId=UserFactory().id)

    assert response.json()["code"] == "assignee_unavailable"


def test_release_unassigns_only_that_users_threads(thread, assistant_api, gp_api):
    other_thread = create_thread(thread.patient)
    claim_thread(assistant_api, thread)
    claim_thread(gp_api, other_thread)

    release_threads(thread.practice_id, assistant_api.user.id)

    assert (list_inbox_ids(assistant_api, "mine"), list_inbox_ids(gp_api, "mine")) == (
        [],
        [str(other_thread.id)],
    )


@pytest.mark.parametrize("writer", ["patient_api", "gp_api"])
def test_reply_and_close_are_refused_after_an_unseen_message(
    thread, assistant_api, writer, request
):
    seen_until = thread.last_message_at
    emit_message(request.getfixturevalue(writer), thread)

    reply = assistant_api.emit("message:send", build_message(thread.id, seenUntil=seen_until))

    assert reply["error"]["code"] == "unseen_messages"
    assert close_thread(assistant_api, thread, seen_until).json()["code"] == "unseen_messages"


def test_reply_without_seen_until_is_refused(thread, assistant_api):
    reply = assistant_api.emit("message:send", build_message(thread.id))

    assert reply["error"]["code"] == "unseen_messages"


def test_own_queued_replies_and_notes_of_others_cause_no_conflict(thread, assistant_api, gp_api):
    seen_until = thread.last_message_at
    emit_message(gp_api, thread, isInternal=True)

    for body in ("1", "2", "3"):
        emit_message(assistant_api, thread, body, seenUntil=seen_until)

    assert close_thread(assistant_api, thread, seen_until).json()["status"] == "closed"


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_replies_is_refused(thread, assistant, gp):
    payload = build_message(thread.id, seenUntil=thread.last_message_at)

    results = run_concurrently(
        lambda: ApiClient(assistant).emit("message:send", payload),
        lambda: ApiClient(gp).emit("message:send", payload),
    )

    assert sorted(result["ok"] for result in results) == [False, True]


def test_closed_thread_stays_closed(thread, assistant_api):
    close_thread(assistant_api, thread)

    assert close_thread(assistant_api, thread).json()["status"] == "closed"
    assert claim_thread(assistant_api, thread).json()["code"] == "thread_closed"
    assert (
        forward_thread(assistant_api, thread, recipientRole="gp").json()["code"] == "thread_closed"
    )
