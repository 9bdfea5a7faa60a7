from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import IntegrityError
from django.utils import timezone

from prescriptions.models import OPEN_ITEM_CONSTRAINT, RepeatRequest, RepeatRequestItem
from prescriptions.selectors.requests import count_ready_medications
from prescriptions.tests.factories import RepeatItemFactory
from prescriptions.tests.requests import get_repeats, post_decision, post_request, post_withdrawal
from records.tests.factories import MedicationFactory
from test.client import ApiClient
from test.concurrency import run_concurrently
from test.factories import PatientFactory


def test_submitted_medication_is_listed_as_requested(patient, patient_api):
    medication = MedicationFactory(patient=patient)

    request = post_request(patient_api, patient, medication, note="Holiday").json()

    page = get_repeats(patient_api, patient)
    assert page["results"] == [request]
    assert (request["status"], request["note"]) == ("submitted", "Holiday")
    assert page["medications"][0]["openRequestAt"] == request["createdAt"]


@pytest.mark.parametrize("fields", [{"repeatable": False}, {"is_active": False}], ids=str)
def test_medication_that_is_not_repeatable_is_refused(fields, patient, patient_api):
    response = post_request(patient_api, patient, MedicationFactory(patient=patient, **fields))

    assert response.json()["code"] == "medication_not_repeatable"


def test_medication_of_another_patient_is_not_found(patient, patient_api):
    medication = MedicationFactory(patient=PatientFactory(practice=patient.practice))

    assert post_request(patient_api, patient, medication).status_code == 404


def test_request_with_one_open_medication_is_refused_whole(patient, patient_api):
    item = RepeatItemFactory(patient=patient)

    response = post_request(
        patient_api, patient, MedicationFactory(patient=patient), item.medication
    )

    assert response.json()["code"] == "medication_already_requested"
    assert RepeatRequest.objects.count() == RepeatRequestItem.objects.count() == 1


def test_retry_returns_the_first_request(patient, patient_api):
    medication, client_id = MedicationFactory(patient=patient), uuid4()

    first = post_request(patient_api, patient, medication, client_id=client_id)
    retry = post_request(patient_api, patient, medication, client_id=client_id)

    assert retry.json() == first.json()


def test_database_refuses_a_second_open_item(patient):
    item = RepeatItemFactory(patient=patient)

    with pytest.raises(IntegrityError, match=OPEN_ITEM_CONSTRAINT):
        RepeatItemFactory(patient=patient, medication=item.medication)


@pytest.mark.django_db(transaction=True)
def test_only_one_of_two_concurrent_requests_is_stored(patient):
    medications = MedicationFactory.create_batch(2, patient=patient)
    phone, tablet = ApiClient(patient.user), ApiClient(patient.user)

    responses = run_concurrently(
        lambda: post_request(phone, patient, *medications),
        lambda: post_request(tablet, patient, *reversed(medications)),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert RepeatRequestItem.objects.count() == 2


@pytest.mark.django_db(transaction=True)
def test_withdrawal_and_approval_exclude_each_other(patient, patient_api, gp_api):
    item = RepeatItemFactory(patient=patient)

    responses = run_concurrently(
        lambda: post_withdrawal(patient_api, item), lambda: post_decision(gp_api, [item])
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert RepeatRequest.objects.get().status == RepeatRequestItem.objects.get().status


@pytest.mark.parametrize(("extra_seconds", "expected_status"), [(0, 409), (1, 201)])
def test_approval_blocks_a_new_request_for_14_days(
    extra_seconds, expected_status, patient, patient_api, time_machine
):
    now = timezone.now().replace(microsecond=0)
    time_machine.move_to(now, tick=False)
    decided_at = now - timedelta(days=14, seconds=extra_seconds)
    item = RepeatItemFactory(patient=patient, status="approved", decided_at=decided_at)

    assert post_request(patient_api, patient, item.medication).status_code == expected_status


def test_withdrawn_medication_can_be_requested_again(patient, patient_api):
    item = RepeatItemFactory(patient=patient)

    assert post_withdrawal(patient_api, item).json()["status"] == "withdrawn"
    assert post_request(patient_api, patient, item.medication).status_code == 201


def test_partly_decided_request_cannot_be_withdrawn(patient, patient_api, gp_api):
    item = RepeatItemFactory(patient=patient)
    RepeatItemFactory(patient=patient, request=item.request)
    post_decision(gp_api, [item])

    assert get_repeats(patient_api, patient)["results"][0]["canWithdraw"] is False
    assert post_withdrawal(patient_api, item).json()["code"] == "repeat_already_decided"


def test_ready_count_holds_recent_active_medications_once(patient, patient_api):
    def create_ready_item(age_days, **fields):
        ready_at = timezone.now() - timedelta(days=age_days)
        return RepeatItemFactory(patient=patient, status="ready", ready_at=ready_at, **fields)

    create_ready_item(1, medication=create_ready_item(6).medication)
    create_ready_item(8)
    create_ready_item(1, medication__is_active=False)

    assert count_ready_medications(patient.id) == 1
    items = [request["items"][0] for request in get_repeats(patient_api, patient)["results"]]
    assert [item["isAwaitingCollection"] for item in items] == [False, False, True, True]


def test_list_query_count_is_constant(patient, patient_api, django_assert_num_queries):
    RepeatItemFactory.create_batch(4, patient=patient)

    with django_assert_num_queries(5):
        get_repeats(patient_api, patient)
