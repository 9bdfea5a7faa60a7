"""The browser tests rely on the demo history, which is relative to the current time."""

import json
from datetime import datetime

import pytest
from django.core.management import call_command
from django.utils import timezone

from accounts.models import Practice, User
from accounts.tests.requests import post_login
from dev.demo.practice import LOGINS_PATH
from dev.demo.seeding import create_scratch_practice
from scheduling.models import Appointment, AppointmentState, ConsultType
from scheduling.selectors.appointments import MAX_FUTURE_APPOINTMENT_COUNT

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    "now",
    [
        pytest.param("2027-01-11T08:55+01:00", id="video consult overlaps a booked slot"),
        pytest.param("2027-01-15T23:55+01:00", id="before midnight on a Friday"),
        pytest.param("2027-03-28T01:55+01:00", id="before the skipped hour"),
        pytest.param("2027-10-31T02:55+02:00", id="before the repeated hour"),
        pytest.param("2028-02-29T00:30+01:00", id="leap day that has not started in UTC"),
    ],
)
def test_history_has_the_same_future_appointments_at_any_time(now, time_machine):
    time_machine.move_to(datetime.fromisoformat(now).timestamp())

    patient_ids = create_scratch_practice(has_history=True)["patient_ids"]

    future = Appointment.objects.filter(state=AppointmentState.BOOKED, start__gt=timezone.now())
    assert future.filter(patient=patient_ids["senior"]).count() == MAX_FUTURE_APPOINTMENT_COUNT
    assert future.filter(patient=patient_ids["patient"], type=ConsultType.VIDEO).count() == 1


def test_every_preview_login_matches_a_seeded_user():
    call_command("seed_demo")
    Practice.objects.update(requires_second_factor=False)

    for login in json.loads(LOGINS_PATH.read_text(encoding="utf-8")):
        user = User.objects.get(username=login["username"])
        expected = (login["role"], login["displayName"], login["practiceCode"])
        assert (user.role, user.display_name, user.practice.agb_code) == expected
        assert post_login(login["username"], login["password"]) is None


def test_seed_demo_leaves_a_database_that_has_a_practice(practice):
    call_command("seed_demo")

    assert list(Practice.objects.all()) == [practice]
