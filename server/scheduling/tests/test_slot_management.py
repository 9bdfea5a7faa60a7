from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.db import IntegrityError
from django.utils import timezone

from audit.models import AccessLogEntry
from notifications.models import PendingNotification
from scheduling.models import Appointment, Slot, SlotState
from scheduling.tests.factories import SlotFactory
from scheduling.tests.requests import build_pattern, build_range, post_cancellation
from test.client import ApiClient
from test.factories import ProxyGrantFactory
from test.responses import get_refusal


def post_slot(api, staff, start):
    body = {"staffId": staff.id, "type": "inPerson", "start": start, "durationMin": 10}
    return api.post("/slots", body)


def list_slot_states():
    return list(Slot.objects.order_by("start").values_list("state", flat=True))


def test_overlapping_slot_is_refused_and_adjacent_slot_is_accepted(gp_api, gp, slot):
    overlapping_start = slot.start + timedelta(minutes=5)

    assert get_refusal(post_slot(gp_api, gp, overlapping_start)) == (422, "slot_overlap")
    assert post_slot(gp_api, gp, slot.end).status_code == 201


def test_retried_creation_returns_the_same_slot(gp_api, gp, slot):
    first, retry = post_slot(gp_api, gp, slot.end), post_slot(gp_api, gp, slot.end)

    assert (retry.status_code, retry.json()) == (201, first.json())


def test_colleague_may_have_a_slot_at_the_same_time(gp_api, assistant, slot):
    assert post_slot(gp_api, assistant, slot.start).status_code == 201


def test_database_refuses_overlapping_slots(gp, slot):
    with pytest.raises(IntegrityError, match="slots_of_clinician_do_not_overlap"):
        SlotFactory(staff=gp, start=slot.start + timedelta(minutes=5))


def test_slot_in_the_past_is_refused(gp_api, gp):
    assert get_refusal(post_slot(gp_api, gp, timezone.now())) == (422, "slot_in_past")


def test_admin_cannot_own_a_slot(admin_api, admin):
    assert post_slot(admin_api, admin, timezone.now() + timedelta(days=1)).status_code == 404


@time_machine.travel(datetime(2027, 10, 1, tzinfo=UTC))
def test_weekly_slot_keeps_its_wall_time_across_the_clock_change(gp):
    pattern = build_pattern(
        gp, startDate="2027-10-29", endDate="2027-11-01", weekdays=[1, 5], endTime="08:10"
    )

    ApiClient(gp).post("/slots/pattern", pattern)

    assert sorted(Slot.objects.values_list("start", flat=True)) == [
        datetime(2027, 10, 29, 6, tzinfo=UTC),
        datetime(2027, 11, 1, 7, tzinfo=UTC),
    ]


def test_preview_writes_nothing_and_matches_the_result(gp_api, gp):
    gp_api.post("/slots/pattern", build_pattern(gp, startTime="08:05", endTime="08:15"))

    preview = gp_api.post("/slots/pattern/preview", build_pattern(gp)).json()

    assert (preview["newCount"], preview["overlapCount"], Slot.objects.count()) == (2, 4, 2)
    assert gp_api.post("/slots/pattern", build_pattern(gp)).json() == preview
    assert Slot.objects.count() == 4


def test_pattern_skips_the_past(gp_api, gp):
    pattern = build_pattern(gp, startDate="2020-01-06", endDate="2020-01-12")

    assert gp_api.post("/slots/pattern", pattern).json()["pastCount"] == 6
    assert not Slot.objects.exists()


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"startDate": "2035-01-02", "endDate": "2035-01-01"}, {"endDate": ["before_start"]}),
        ({"startDate": "2035-01-01", "endDate": "2036-01-02"}, {"endDate": ["range_too_long"]}),
        ({"endTime": "08:00"}, {"endTime": ["before_start"]}),
        ({"weekdays": [8]}, {"weekdays": ["max_value"]}),
        ({"durationMin": 0}, {"durationMin": ["min_value"]}),
    ],
)
def test_invalid_pattern_names_the_field(gp_api, gp, fields, expected_errors):
    response = gp_api.post("/slots/pattern", build_pattern(gp, **fields))

    assert response.json()["fields"] == expected_errors


def test_oversized_pattern_is_refused(gp_api, gp):
    pattern = build_pattern(gp, startDate="2035-01-01", endDate="2035-12-31", endTime="18:00")

    assert get_refusal(gp_api.post("/slots/pattern", pattern)) == (422, "too_many_slots")


def test_block_without_confirmation_leaves_appointments(admin_api, gp, appointment, slot):
    assert admin_api.post("/slots/block", build_range(gp)).json() == {"slotCount": 1}
    assert list_slot_states() == ["booked", "blocked"]


def test_confirmed_block_cancels_notifies_and_logs(assistant_api, gp, patient, appointment, slot):
    summary = assistant_api.get("/slots/range", build_range(gp)).json()
    confirmed_ids = [row["id"] for row in summary["appointments"]]

    assistant_api.post("/slots/block", build_range(gp, cancelAppointmentIds=confirmed_ids))

    assert list_slot_states() == ["blocked", "blocked"]
    assert Appointment.objects.get(state="cancelled").cancelled_by == "practice"
    assert PendingNotification.objects.get(patient=patient).target_id == appointment.id
    assert AccessLogEntry.objects.filter(patient=patient, action="changed").exists()


def test_block_is_refused_when_an_appointment_is_unconfirmed(gp_api, gp, appointment, slot):
    response = gp_api.post("/slots/block", build_range(gp, cancelAppointmentIds=[]))

    assert get_refusal(response) == (422, "unconfirmed_cancellation")
    assert list_slot_states() == ["booked", "free"]


def test_admin_sees_only_a_count_and_cannot_cancel(admin_api, gp, appointment):
    summary = admin_api.get("/slots/range", build_range(gp)).json()
    response = admin_api.post(
        "/slots/block", build_range(gp, cancelAppointmentIds=[appointment.id])
    )

    assert (summary["bookedCount"], summary["appointments"]) == (1, [])
    assert get_refusal(response) == (403, "forbidden")


@pytest.mark.parametrize(
    ("device_owner", "expected"), [("nobody", False), ("patient", True), ("proxy", True)]
)
def test_summary_tells_whether_the_patient_is_signed_in(
    gp_api, gp, patient, appointment, device_owner, expected
):
    users = {"patient": patient.user, "proxy": ProxyGrantFactory(patient=patient).user}
    ApiClient(users.get(device_owner))

    [row] = gp_api.get("/slots/range", build_range(gp)).json()["appointments"]

    assert row["isSignedIn"] is expected


def test_summary_gives_the_patients_phone_number(gp_api, gp, patient, appointment):
    patient.phone = "06 12345678"
    patient.save()

    [row] = gp_api.get("/slots/range", build_range(gp)).json()["appointments"]

    assert row["patientPhone"] == "06 12345678"


def test_range_of_one_slot_leaves_the_adjacent_slots(gp_api, gp, slot):
    SlotFactory(staff=gp, start=slot.start - timedelta(minutes=10))
    SlotFactory(staff=gp, start=slot.end)

    gp_api.post("/slots/block", build_range(gp, start=slot.start, end=slot.end))

    assert list_slot_states() == ["free", "blocked", "free"]


def test_unblock_frees_only_blocked_slots(gp_api, gp, appointment):
    SlotFactory(staff=gp, state=SlotState.BLOCKED)

    gp_api.post("/slots/unblock", build_range(gp))

    assert list_slot_states() == ["booked", "free"]


def test_remove_keeps_booked_slots(gp_api, gp, appointment, slot):
    assert gp_api.post("/slots/remove", build_range(gp)).json() == {"slotCount": 1}
    assert list_slot_states() == ["booked"]


def test_cancelled_appointment_remains_after_its_slot_is_removed(gp_api, gp, appointment):
    post_cancellation(gp_api, appointment)

    assert gp_api.post("/slots/remove", build_range(gp)).json() == {"slotCount": 1}
    assert post_cancellation(gp_api, appointment).json()["slotId"] is None
