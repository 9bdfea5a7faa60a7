from datetime import UTC, datetime, timedelta

import pytest

from scheduling.models import SlotState
from scheduling.selectors.appointments import find_next_appointment
from scheduling.tests.factories import AppointmentFactory, SlotFactory
from test.responses import list_ids

MONDAY = datetime(2035, 1, 15, 9, tzinfo=UTC)


def get_page(api, patient, **query):
    return api.get(f"/patients/{patient.id}/appointments", query).json()


@pytest.mark.parametrize(
    ("minutes", "fields", "period"),
    [
        (60, {}, "upcoming"),
        (-5, {}, "upcoming"),
        (-11, {}, "past"),
        (-59, {"slot__type": "video"}, "upcoming"),
        (-61, {"slot__type": "video"}, "past"),
        (-5, {"state": "completed"}, "past"),
        (60, {"state": "cancelled", "cancelled_by": "patient"}, "past"),
        (60, {"state": "cancelled", "cancelled_by": "practice"}, "upcoming"),
        (-1, {"state": "cancelled", "cancelled_by": "practice"}, "past"),
    ],
)
def test_appointment_is_listed_in_one_period(patient_api, patient, minutes, fields, period):
    AppointmentFactory(patient=patient, slot__starts_in=timedelta(minutes=minutes), **fields)

    periods = [
        name
        for name in ("upcoming", "past")
        if get_page(patient_api, patient, period=name)["results"]
    ]

    assert periods == [period]


def test_past_list_is_paginated_newest_first(patient_api, patient, gp, django_assert_num_queries):
    expected_ids = [
        str(
            AppointmentFactory(patient=patient, slot__staff=gp, slot__starts_in=timedelta(-days)).id
        )
        for days in range(1, 33)
    ]

    with django_assert_num_queries(4):
        first_page = get_page(patient_api, patient, period="past")
    second_page = get_page(patient_api, patient, period="past", cursor=first_page["next"])

    assert list_ids(first_page["results"] + second_page["results"]) == expected_ids


@pytest.mark.parametrize(("appointment_count", "expected"), [(2, False), (3, True)])
def test_list_reports_the_limit(patient_api, patient, appointment_count, expected):
    AppointmentFactory.create_batch(appointment_count, patient=patient)

    assert get_page(patient_api, patient)["isLimitReached"] is expected


def test_next_appointment_is_the_first_booked_one(patient, appointment):
    AppointmentFactory(patient=patient, slot__starts_in=timedelta(days=9))
    AppointmentFactory(patient=patient, slot__starts_in=timedelta(days=1), state="cancelled")

    assert find_next_appointment(patient.id)["id"] == appointment.id


def test_free_slots_open_on_the_first_week_that_has_one(patient_api, gp, django_assert_num_queries):
    SlotFactory(staff=gp, starts_in=timedelta(hours=-1))
    SlotFactory(staff=gp, start=MONDAY - timedelta(days=7), state=SlotState.BOOKED)
    SlotFactory(staff=gp, start=MONDAY, state=SlotState.BLOCKED)
    SlotFactory(staff=gp, start=MONDAY + timedelta(days=1), type="video")
    free_slot = SlotFactory(staff=gp, start=MONDAY + timedelta(days=2))
    SlotFactory(staff=gp, start=MONDAY + timedelta(days=30))

    with django_assert_num_queries(4):
        week = patient_api.get("/slots/free?type=inPerson").json()

    assert list_ids(week["slots"]) == [str(free_slot.id)]
    assert (week["weekStart"], week["nextFreeDate"]) == ("2035-01-15", "2035-02-14")


def test_week_boundary_is_midnight_in_the_practice_timezone(patient_api, gp):
    SlotFactory(staff=gp, start=datetime(2035, 1, 14, 23, 30, tzinfo=UTC))

    week = patient_api.get("/slots/free?type=inPerson&date=2035-01-14").json()

    assert (week["slots"], week["nextFreeDate"]) == ([], "2035-01-15")


@pytest.mark.parametrize("day", ["0001-01-01", "9999-12-31", "tomorrow"])
def test_unsupported_date_is_invalid_input(gp_api, day):
    assert gp_api.get(f"/schedule?date={day}").status_code == 400


def test_schedule_names_patients_but_not_reasons(
    assistant_api, patient, gp, django_assert_num_queries
):
    appointment = AppointmentFactory(patient=patient, slot__staff=gp, slot__start=MONDAY)

    with django_assert_num_queries(4):
        response = assistant_api.get("/schedule?date=2035-01-17")

    assert response.json()["slots"][0]["appointment"]["patientName"] == patient.full_name
    assert appointment.reason not in response.text


def test_schedule_hides_patients_from_an_admin(admin_api, patient, gp):
    AppointmentFactory(patient=patient, slot__staff=gp, slot__start=MONDAY)

    [slot] = admin_api.get("/schedule?date=2035-01-17").json()["slots"]

    assert (slot["state"], slot["appointment"]) == ("booked", None)


def test_schedule_lists_a_deactivated_clinician_only_while_booked(assistant_api, patient, gp):
    gp.is_active = False
    gp.save()

    assert str(gp.id) not in list_ids(assistant_api.get("/schedule").json()["clinicians"])
    AppointmentFactory(patient=patient, slot__staff=gp)
    assert str(gp.id) in list_ids(assistant_api.get("/schedule").json()["clinicians"])
