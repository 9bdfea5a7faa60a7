from datetime import timedelta

import pytest
import time_machine
from hypothesis import given, settings
from hypothesis import strategies as st

from attachments.tests.factories import create_attachment
from chat.selectors.threads import count_unread_messages
from chat.tasks import close_answered_threads
from chat.tests.factories import create_thread, emit_message, forward_thread
from core.pagination import PAGE_SIZE
from core.rooms import get_patient_room


def mark_read(api, thread, seen_until):
    return api.post(f"/threads/{thread.id}/read", {"seenUntil": seen_until}).json()


def test_threads_are_listed_by_newest_message(patient, patient_api, gp_api):
    first, second = create_thread(patient), create_thread(patient)
    with time_machine.travel(second.last_message_at + timedelta(seconds=1)):
        emit_message(gp_api, first)

    page = patient_api.get(f"/patients/{patient.id}/threads").json()

    assert [thread["id"] for thread in page["results"]] == [str(first.id), str(second.id)]


def test_messages_page_backwards(thread, patient_api):
    for index in range(PAGE_SIZE):
        emit_message(patient_api, thread, str(index))
    url = f"/threads/{thread.id}/messages"

    newest_page = patient_api.get(url).json()
    older_page = patient_api.get(url, {"cursor": newest_page["next"]}).json()

    assert newest_page["results"][0]["body"] == str(PAGE_SIZE - 1)
    assert [message["clientId"] for message in older_page["results"]] == ["first"]
    assert older_page["next"] is None


@pytest.mark.parametrize(
    ("url", "query_count"),
    [("/patients/{thread.patient_id}/threads", 3), ("/threads/{thread.id}/messages", 4)],
)
def test_list_query_count_is_constant(
    thread, patient_api, django_assert_num_queries, url, query_count
):
    emit_message(patient_api, thread)
    create_thread(thread.patient)

    with django_assert_num_queries(query_count):
        patient_api.get(url.format(thread=thread))


def test_reading_clears_the_count_and_the_next_reply_makes_it_one(thread, patient_api, gp_api):
    reply = emit_message(gp_api, thread)["message"]

    assert mark_read(patient_api, thread, reply["createdAt"])["unreadForPatient"] == 0
    emit_message(gp_api, thread)
    assert count_unread_messages([thread.patient_id]) == {thread.patient_id: 1}


def test_reply_that_arrives_while_reading_stays_unread(thread, patient_api, gp_api):
    seen_reply = emit_message(gp_api, thread)["message"]
    emit_message(gp_api, thread)

    assert mark_read(patient_api, thread, seen_reply["createdAt"])["unreadForPatient"] == 1
    details = gp_api.get(f"/threads/{thread.id}").json()["staff"]
    assert details["patientReadUntil"] == seen_reply["createdAt"]


def test_future_read_time_does_not_cover_later_replies(thread, patient_api, gp_api):
    emit_message(gp_api, thread)
    mark_read(patient_api, thread, "2100-01-01T00:00:00Z")

    emit_message(gp_api, thread)

    assert thread.patient_read_until < thread.last_message_at


@settings(max_examples=25)
@given(st.lists(st.sampled_from(["write", "reply", "note", "read"]), max_size=8))
def test_thread_state_follows_from_its_history(patient, patient_api, gp_api, actions):
    thread = create_thread(patient)
    unanswered_times, unread_count = [thread.last_message_at], 0

    for action in actions:
        if action == "write":
            emit_message(patient_api, thread)
            unanswered_times.append(thread.last_message_at)
        elif action == "reply":
            emit_message(gp_api, thread)
            unanswered_times, unread_count = [], unread_count + 1
        elif action == "note":
            emit_message(gp_api, thread, isInternal=True)
        else:
            mark_read(patient_api, thread, thread.last_message_at)
            unread_count = 0

    thread.refresh_from_db()
    assert thread.status == ("open" if unanswered_times else "answered")
    assert thread.waiting_since == min(unanswered_times, default=None)
    assert thread.unread_for_patient == unread_count


def test_note_claim_and_forward_change_nothing_for_the_patient(thread, patient_api, gp_api, events):
    urls = [f"/patients/{thread.patient_id}/threads", f"/threads/{thread.id}/messages"]
    create_thread(thread.patient)
    responses_before = [patient_api.get(url).json() for url in urls]
    events.messages.clear()

    emit_message(gp_api, thread, isInternal=True)
    gp_api.post(f"/threads/{thread.id}/claim", {"currentAssigneeId": None})
    forward_thread(gp_api, thread, recipientRole="assistant", note="Please call her")

    assert thread.messages.filter(is_internal=True).count() == 2
    assert [patient_api.get(url).json() for url in urls] == responses_before
    assert not [m for m in events.messages if get_patient_room(thread.patient_id) in m["rooms"]]


def test_patient_never_receives_staff_details(thread, patient_api, events):
    payloads = [
        emit_message(patient_api, thread)["thread"],
        patient_api.get(f"/threads/{thread.id}").json(),
        mark_read(patient_api, thread, thread.last_message_at),
        *events.list_payloads("thread:update", get_patient_room(thread.patient_id)),
    ]

    assert ["staff" in payload for payload in payloads] == [False] * 4


@pytest.mark.parametrize(("is_internal", "expected_status"), [(True, 404), (False, 200)])
def test_patient_can_fetch_the_file_of_a_reply_but_not_of_a_note(
    thread, patient_api, gp_api, is_internal, expected_status
):
    attachment = create_attachment(thread.patient, gp_api.user)

    emit_message(gp_api, thread, attachmentIds=[attachment.id], isInternal=is_internal)

    assert patient_api.get(f"/attachments/{attachment.id}").status_code == expected_status


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(days=14), "closed"), (timedelta(days=14, seconds=-1), "answered")],
)
def test_answered_thread_closes_after_14_days(thread, gp_api, elapsed, expected_status):
    emit_message(gp_api, thread)

    with time_machine.travel(thread.last_message_at + elapsed, tick=False):
        close_answered_threads()

    thread.refresh_from_db()
    assert thread.status == expected_status


def test_thread_that_waits_for_staff_never_closes_by_itself(thread, assistant_api):
    forwarded = create_thread(thread.patient)
    emit_message(assistant_api, forwarded)
    forward_thread(assistant_api, forwarded, recipientRole="gp")

    with time_machine.travel(thread.last_message_at + timedelta(days=30)):
        close_answered_threads()

    thread.refresh_from_db()
    forwarded.refresh_from_db()
    assert (thread.status, forwarded.status) == ("open", "answered")
