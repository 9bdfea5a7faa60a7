from datetime import timedelta

import pytest
from django.utils import timezone

from core.rooms import get_patient_room
from notifications.models import PendingNotification
from prescriptions.models import RepeatRequestItem
from prescriptions.tests.factories import RepeatItemFactory
from prescriptions.tests.requests import (
    get_repeats,
    post_decision,
    post_ready,
    post_withdrawal,
    put_staff_note,
)
from records.tests.factories import PublishedEntryFactory
from records.tests.requests import put_medication


@pytest.fixture
def item(patient):
    return RepeatItemFactory(patient=patient)


def get_review(api, item):
    return api.get(f"/repeat-requests/{item.request_id}").json()


def list_queue_ids(api, stage):
    return [row["id"] for row in api.get("/repeat-requests", {"stage": stage}).json()["results"]]


def test_approval_and_ready_each_notify_once_when_retried(item, gp_api, assistant_api):
    for _ in range(2):
        assert post_decision(gp_api, [item]).json()["status"] == "approved"
    for _ in range(2):
        assert post_ready(assistant_api, item).json()["status"] == "ready"

    assert list(PendingNotification.objects.values_list("kind", flat=True)) == ["repeatUpdated"] * 2


def test_rejection_reason_reaches_the_patient(item, patient, patient_api, gp_api):
    post_decision(gp_api, [item], "rejected", reason="Book a check-up")

    [request] = get_repeats(patient_api, patient)["results"]
    assert (request["status"], request["items"][0]["reason"]) == ("rejected", "Book a check-up")
    assert PendingNotification.objects.count() == 1


def test_rejection_without_a_reason_is_refused(item, gp_api):
    response = post_decision(gp_api, [item], "rejected", reason="  ")

    assert response.json()["fields"] == {"decisions": ["reason_required"]}


def test_decision_does_not_overwrite_a_colleagues(item, gp_api):
    post_decision(gp_api, [item], "rejected", reason="Book a check-up")

    assert post_decision(gp_api, [item]).json()["code"] == "repeat_already_decided"


def test_withdrawn_request_cannot_be_approved(item, patient_api, gp_api):
    post_withdrawal(patient_api, item)

    assert post_decision(gp_api, [item]).json()["code"] == "repeat_withdrawn"


def test_item_of_another_request_is_not_found(item, patient, gp_api):
    assert post_decision(gp_api, [item, RepeatItemFactory(patient=patient)]).status_code == 404


def test_undecided_item_cannot_be_marked_ready(item, assistant_api):
    assert post_ready(assistant_api, item).json()["code"] == "repeat_not_approved"


@pytest.mark.parametrize(
    ("fields", "expected_change"),
    [
        ({"isActive": False}, "stopped"),
        ({"dose": "2 tablets"}, "changed"),
        ({"name": "Metformin 850 mg"}, "changed"),
        ({"repeatable": False}, "notRepeatable"),
    ],
)
def test_changed_medication_needs_acknowledgement(fields, expected_change, item, gp_api):
    put_medication(gp_api, item.medication, **fields)

    assert get_review(gp_api, item)["items"][0]["medicationChange"] == expected_change
    assert post_decision(gp_api, [item]).json()["code"] == "medication_changed"
    assert post_decision(gp_api, [item], acknowledgedVersion=2).json()["status"] == "approved"


def test_acknowledgement_does_not_cover_a_later_change(item, gp_api):
    put_medication(gp_api, item.medication, dose="2 tablets")
    put_medication(gp_api, item.medication, 2, isActive=False)

    assert post_decision(gp_api, [item], acknowledgedVersion=2).status_code == 409


def test_approval_of_a_changed_medication_keeps_both_doses(item, gp_api):
    put_medication(gp_api, item.medication, dose="2 tablets")

    [approved] = post_decision(gp_api, [item], acknowledgedVersion=2).json()["items"]

    assert (approved["dose"], approved["requestedDose"]) == ("2 tablets", item.dose)


def test_approving_all_approves_none_when_one_medication_changed(item, patient, gp_api):
    other_item = RepeatItemFactory(patient=patient, request=item.request)
    put_medication(gp_api, other_item.medication, isActive=False)

    post_decision(gp_api, [item, other_item])

    assert set(RepeatRequestItem.objects.values_list("status", flat=True)) == {"submitted"}


def test_staff_note_does_not_reach_the_patient(item, patient, patient_api, assistant_api, events):
    page_before = get_repeats(patient_api, patient)

    put_staff_note(assistant_api, item, "Early again")

    assert get_review(assistant_api, item)["staffNote"] == "Early again"
    assert get_repeats(patient_api, patient) == page_before
    assert events.list_payloads("resource:update", get_patient_room(patient.id)) == []


def test_staff_note_does_not_overwrite_an_unseen_note(item, assistant_api, gp_api):
    put_staff_note(assistant_api, item, "First")

    assert put_staff_note(gp_api, item, "Second").json()["code"] == "repeat_note_conflict"
    assert put_staff_note(gp_api, item, "Second", "First").json()["staffNote"] == "Second"


def test_review_shows_allergies_medications_and_the_previous_request(item, patient, gp_api):
    PublishedEntryFactory(patient=patient, kind="allergy", title="Penicillin")
    for status, created_at in [("ready", "2020-01-05T10:00Z"), ("withdrawn", "2020-02-05T10:00Z")]:
        RepeatItemFactory(
            patient=patient,
            medication=item.medication,
            status=status,
            request__created_at=created_at,
        )

    review = get_review(gp_api, item)

    assert review["items"][0]["previousRequestAt"] == "2020-01-05T10:00:00Z"
    assert review["record"]["allergies"][0]["title"] == "Penicillin"
    assert review["record"]["medications"][0]["name"] == item.name


def test_queue_sorts_requests_into_stages_oldest_first(item, patient, gp_api):
    now = timezone.now()
    older = RepeatItemFactory(patient=patient, request__created_at=now - timedelta(days=1))
    approved = RepeatItemFactory(patient=patient, status="approved", decided_at=now)
    lapsed = RepeatItemFactory(patient=patient, status="approved", decided_at=now - timedelta(15))

    assert list_queue_ids(gp_api, "decide") == [str(older.request_id), str(item.request_id)]
    assert list_queue_ids(gp_api, "prepare") == [str(approved.request_id)]
    assert list_queue_ids(gp_api, "done") == [str(lapsed.request_id)]


def test_queue_query_count_is_constant(patient, gp_api, django_assert_num_queries):
    RepeatItemFactory.create_batch(4, patient=patient)

    with django_assert_num_queries(4):
        page = gp_api.get("/repeat-requests").json()

    assert (page["decideCount"], page["prepareCount"]) == (4, 0)
