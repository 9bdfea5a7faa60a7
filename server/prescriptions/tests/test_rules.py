from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import time_machine
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from core.errors import ApiError
from prescriptions.errors import MedicationAlreadyRequestedError
from prescriptions.models import RepeatRequest, RepeatRequestItem
from prescriptions.rules import derive_request_status
from prescriptions.selectors.requests import list_patient_repeats
from prescriptions.services.requests import submit_request, withdraw_request
from prescriptions.services.review import decide_items, mark_items_ready
from records.tests.factories import MedicationFactory
from test.client import create_actor
from test.factories import PatientFactory

ITEM_STATUSES = st.lists(
    st.sampled_from(["submitted", "approved", "rejected", "ready"]), min_size=1
)
ACTIONS = ["submit", "submit", "approved", "approved", "rejected", "ready", "withdraw", "wait"]
STEPS = st.lists(
    st.tuples(st.sampled_from(ACTIONS), st.sets(st.integers(0, 1), min_size=1)),
    min_size=4,
    max_size=12,
)


@given(ITEM_STATUSES)
def test_request_status_follows_from_its_items(statuses):
    granted = [status for status in statuses if status != "rejected"]
    if "submitted" in statuses:
        expected = "submitted"
    elif not granted:
        expected = "rejected"
    else:
        expected = "ready" if set(granted) == {"ready"} else "approved"

    assert derive_request_status(statuses) == expected


def is_open(item):
    if item.status == "approved":
        return timezone.now() - item.decided_at <= timedelta(days=14)
    return item.status == "submitted"


def list_open_medication_ids(patient):
    items = RepeatRequestItem.objects.filter(patient=patient)
    return [item.medication_id for item in items if is_open(item)]


def try_submission(actor, patient, medication_ids):
    try:
        submit_request(actor, patient.id, client_id=uuid4(), medication_ids=medication_ids, note="")
    except MedicationAlreadyRequestedError:
        return False
    return True


def apply_to_latest_item(action, medication_id, patient_actor, gp_actor):
    items = RepeatRequestItem.objects.filter(medication_id=medication_id)
    item = items.order_by("request__created_at").last()
    if item is None:
        return
    with suppress(ApiError):
        if action == "withdraw":
            withdraw_request(patient_actor, item.request_id)
        elif action == "ready":
            mark_items_ready(gp_actor, item.request_id, [item.id])
        else:
            decision = {"status": action, "reason": "Reason", "acknowledged_version": None}
            decide_items(gp_actor, item.request_id, [decision | {"item_id": item.id}])


@given(steps=STEPS)
def test_medication_can_be_requested_exactly_when_it_has_no_open_item(steps, gp):
    patient = PatientFactory(practice=gp.practice)
    patient_actor, gp_actor = create_actor(patient.user), create_actor(gp)
    medications = MedicationFactory.create_batch(2, patient=patient, updated_by=gp)

    with time_machine.travel(timezone.now()) as clock:
        for action, indexes in steps:
            ids = [medications[index].id for index in sorted(indexes)]
            if action == "wait":
                clock.shift(timedelta(days=8 * len(ids)))
            elif action == "submit":
                expected = set(ids).isdisjoint(list_open_medication_ids(patient))
                assert try_submission(patient_actor, patient, ids) == expected
            else:
                apply_to_latest_item(action, ids[0], patient_actor, gp_actor)

        listed = list_patient_repeats(patient_actor, patient.id)["medications"]
        disabled_ids = [row["id"] for row in listed if row["open_request_at"]]
        assert sorted(disabled_ids) == sorted(list_open_medication_ids(patient))
    for request in RepeatRequest.objects.filter(patient=patient):
        assert request.status == derive_request_status(
            [item.status for item in request.items.all()]
        )
