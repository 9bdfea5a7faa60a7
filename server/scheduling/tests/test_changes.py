from datetime import timedelta

import pytest
import time_machine

from notifications.models import PendingNotification
from scheduling.models import Appointment, Slot, SlotState
from scheduling.tests.factories import AppointmentFactory, SlotFactory
from scheduling.tests.requests import book_slot, move_appointment, post_cancellation
from test.client import ApiClient
from test.responses import get_refusal


def get_slot_state(slot_id):
    return Slot.objects.get(id=slot_id).state


def post_outcome(api, appointment, state):
    return api.post(f"/appointments/{appointment.id}/outcome", {"state": state})


def test_cancelled_slot_can_be_booked_again(patient_api, patient, appointment):
    assert post_cancellation(patient_api, appointment).json()["cancelledBy"] == "patient"
    assert book_slot(patient_api, patient, appointment.slot).json()["id"] != str(appointment.id)


def test_repeated_cancel_does_not_free_the_rebooked_slot(patient_api, patient, appointment):
    post_cancellation(patient_api, appointment)
    book_slot(patient_api, patient, appointment.slot)

    assert post_cancellation(patient_api, appointment).status_code == 200
    assert get_slot_state(appointment.slot_id) == SlotState.BOOKED


@pytest.mark.parametrize(
    ("notice", "status"), [(timedelta(hours=24), 200), (timedelta(hours=24, microseconds=-1), 423)]
)
def test_patient_cancels_until_exactly_24_hours_before(patient, appointment, notice, status):
    with time_machine.travel(appointment.start - notice, tick=False):
        assert post_cancellation(ApiClient(patient.user), appointment).status_code == status


def test_patient_cannot_reschedule_inside_24_hours(patient_api, patient, slot):
    appointment = AppointmentFactory(patient=patient, slot__starts_in=timedelta(hours=20))

    response = move_appointment(patient_api, appointment, slot)

    assert get_refusal(response) == (423, "change_window_closed")


def test_staff_change_inside_24_hours_and_each_change_notifies(assistant_api, patient, gp):
    appointment = AppointmentFactory(patient=patient, slot__starts_in=timedelta(hours=1))
    slot = SlotFactory(staff=gp, starts_in=timedelta(hours=2))

    assert move_appointment(assistant_api, appointment, slot).status_code == 200
    assert post_cancellation(assistant_api, appointment).json()["cancelledBy"] == "practice"
    assert PendingNotification.objects.filter(target_id=appointment.id).count() == 2


def test_reschedule_at_the_limit_swaps_the_slots(patient_api, patient, appointment, slot):
    AppointmentFactory.create_batch(2, patient=patient)

    moved = move_appointment(patient_api, appointment, slot).json()

    assert (moved["id"], moved["slotId"]) == (str(appointment.id), str(slot.id))
    assert get_slot_state(appointment.slot_id) == SlotState.FREE
    assert get_slot_state(slot.id) == SlotState.BOOKED


def test_reschedule_to_taken_slot_keeps_the_old_appointment(patient_api, appointment, gp):
    taken_slot = SlotFactory(staff=gp, state=SlotState.BOOKED)

    assert get_refusal(move_appointment(patient_api, appointment, taken_slot)) == (
        409,
        "slot_taken",
    )
    assert Appointment.objects.get(state="booked").slot_id == appointment.slot_id
    assert get_slot_state(appointment.slot_id) == SlotState.BOOKED


def test_reschedule_retry_succeeds_after_moving_inside_24_hours(patient_api, appointment, gp):
    slot = SlotFactory(staff=gp, starts_in=timedelta(hours=2), type="video")
    moved = move_appointment(patient_api, appointment, slot).json()

    assert moved["type"] == "video"
    assert move_appointment(patient_api, appointment, slot).json() == moved


def test_reschedule_may_overlap_the_appointment_itself(patient_api, appointment, assistant):
    slot = SlotFactory(staff=assistant, start=appointment.start)

    assert move_appointment(patient_api, appointment, slot).json()["staffId"] == str(assistant.id)


def test_cancelled_appointment_cannot_be_moved_or_concluded(gp_api, appointment, slot):
    post_cancellation(gp_api, appointment)

    assert get_refusal(move_appointment(gp_api, appointment, slot)) == (422, "appointment_closed")
    assert get_refusal(post_outcome(gp_api, appointment, "completed")) == (
        422,
        "appointment_closed",
    )


@pytest.mark.parametrize(
    ("state", "minutes", "status"),
    [("completed", 11, 422), ("completed", 9, 200), ("noShow", 1, 422), ("noShow", -1, 200)],
)
def test_outcome_is_refused_too_long_before_the_start(gp_api, patient, state, minutes, status):
    appointment = AppointmentFactory(patient=patient, slot__starts_in=timedelta(minutes=minutes))

    assert post_outcome(gp_api, appointment, state).status_code == status


def test_outcome_can_be_corrected_but_not_cancelled(gp_api, patient):
    appointment = AppointmentFactory(patient=patient, slot__starts_in=timedelta(hours=-1))
    post_outcome(gp_api, appointment, "noShow")

    assert post_outcome(gp_api, appointment, "completed").json()["state"] == "completed"
    assert get_refusal(post_cancellation(gp_api, appointment)) == (422, "appointment_closed")
