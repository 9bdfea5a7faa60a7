from collections import Counter
from functools import partial

import pytest

from scheduling.models import Appointment, AppointmentState, Slot, SlotState
from scheduling.tests.factories import AppointmentFactory, SlotFactory
from scheduling.tests.requests import (
    book_slot,
    build_pattern,
    build_range,
    move_appointment,
    post_cancellation,
)
from test.client import ApiClient
from test.concurrency import run_concurrently
from test.factories import PatientFactory

pytestmark = pytest.mark.django_db(transaction=True)

THREAD_COUNT = 6
ROUND_COUNT = 8


def count_statuses(*requests):
    return Counter(response.status_code for response in run_concurrently(*requests))


def assert_slots_match_appointments():
    live_appointments = Appointment.objects.exclude(state=AppointmentState.CANCELLED)
    booked_slots = Slot.objects.filter(state=SlotState.BOOKED)
    assert sorted(live_appointments.values_list("slot_id")) == sorted(
        booked_slots.values_list("id")
    )


def create_booked_patient(gp):
    appointment = AppointmentFactory(patient__practice=gp.practice, slot__staff=gp)
    return ApiClient(appointment.patient.user), appointment


def test_concurrent_bookings_of_one_slot_give_one_success(practice, slot):
    patients = PatientFactory.create_batch(THREAD_COUNT, practice=practice)

    statuses = count_statuses(
        *(partial(book_slot, ApiClient(patient.user), patient, slot) for patient in patients)
    )

    assert statuses == {201: 1, 409: THREAD_COUNT - 1}
    assert_slots_match_appointments()


def test_one_patient_cannot_exceed_the_limit_concurrently(patient, gp):
    slots = SlotFactory.create_batch(THREAD_COUNT, staff=gp)

    statuses = count_statuses(
        *(partial(book_slot, ApiClient(patient.user), patient, slot) for slot in slots)
    )

    assert statuses == {201: 3, 422: THREAD_COUNT - 3}
    assert_slots_match_appointments()


def test_concurrent_retries_create_one_appointment(patient, slot):
    retries = [
        partial(book_slot, ApiClient(patient.user), patient, slot) for _ in range(THREAD_COUNT)
    ]

    assert count_statuses(*retries) == {201: THREAD_COUNT}
    assert Appointment.objects.count() == 1


def test_crossing_reschedules_neither_deadlock_nor_lose_an_appointment(gp):
    first_api, first = create_booked_patient(gp)
    second_api, second = create_booked_patient(gp)

    for _ in range(ROUND_COUNT):
        statuses = count_statuses(
            partial(move_appointment, first_api, first, second.slot),
            partial(move_appointment, second_api, second, first.slot),
        )
        assert statuses == {409: 2}

    assert Appointment.objects.filter(state=AppointmentState.BOOKED).count() == 2
    assert_slots_match_appointments()


def test_reschedule_into_a_slot_that_is_being_vacated_keeps_both_appointments(gp):
    for _ in range(ROUND_COUNT):
        first_api, first = create_booked_patient(gp)
        second_api, second = create_booked_patient(gp)
        statuses = count_statuses(
            partial(move_appointment, first_api, first, second.slot),
            partial(move_appointment, second_api, second, SlotFactory(staff=gp)),
        )
        assert statuses in ({200: 2}, {200: 1, 409: 1})

    assert Appointment.objects.filter(state=AppointmentState.BOOKED).count() == 2 * ROUND_COUNT
    assert_slots_match_appointments()


def test_concurrent_changes_of_one_appointment_leave_no_slot_booked(gp, gp_api, assistant_api):
    for _ in range(ROUND_COUNT):
        api, appointment = create_booked_patient(gp)
        statuses = count_statuses(
            partial(move_appointment, api, appointment, SlotFactory(staff=gp)),
            partial(move_appointment, gp_api, appointment, SlotFactory(staff=gp)),
            partial(post_cancellation, assistant_api, appointment),
        )
        assert set(statuses) <= {200, 422}

    assert not Slot.objects.filter(state=SlotState.BOOKED).exists()


def test_blocking_during_a_reschedule_cancels_the_appointment(gp, assistant_api):
    for _ in range(ROUND_COUNT):
        api, appointment = create_booked_patient(gp)
        body = build_range(gp, cancelAppointmentIds=[appointment.id])
        statuses = count_statuses(
            partial(move_appointment, api, appointment, SlotFactory(staff=gp)),
            partial(assistant_api.post, "/slots/block", body),
        )
        assert statuses in ({200: 2}, {200: 1, 422: 1})

    assert set(Slot.objects.values_list("state", flat=True)) == {SlotState.BLOCKED}
    assert_slots_match_appointments()


def test_concurrent_patterns_create_each_slot_once(gp, gp_api, assistant_api):
    requests = [
        partial(api.post, "/slots/pattern", build_pattern(gp)) for api in (gp_api, assistant_api)
    ]

    assert sorted(response.json()["newCount"] for response in run_concurrently(*requests)) == [0, 6]
