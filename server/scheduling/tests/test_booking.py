from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import IntegrityError

from accounts.models import Role
from notifications.models import NotificationKind, PendingNotification
from scheduling.models import Appointment, SlotState
from scheduling.tests.factories import AppointmentFactory, SlotFactory
from scheduling.tests.requests import book_slot
from test.factories import UserFactory
from test.responses import get_refusal


def test_booking_takes_the_slot_and_returns_the_stored_appointment(patient_api, patient, slot):
    triage_session_id = str(uuid4())

    response = book_slot(patient_api, patient, slot, triageSessionId=triage_session_id)

    slot.refresh_from_db()
    assert response.status_code == 201
    assert slot.state == SlotState.BOOKED
    assert response.json()["triageSessionId"] == triage_session_id
    assert response.json() == patient_api.get(f"/appointments/{response.json()['id']}").json()


def test_booking_runs_a_fixed_number_of_queries(
    patient_api, patient, slot, django_assert_num_queries
):
    # Session, log, patient lock, held appointments, claim, slot, insert, and the savepoint pair.
    with django_assert_num_queries(9):
        book_slot(patient_api, patient, slot)


def test_booking_returns_409_when_slot_is_booked(patient_api, patient, gp):
    other_appointment = AppointmentFactory(patient__practice=gp.practice, slot__staff=gp)

    response = book_slot(patient_api, patient, other_appointment.slot)

    assert get_refusal(response) == (409, "slot_taken")
    assert str(other_appointment.patient_id) not in response.text


def test_retry_returns_the_same_appointment_even_at_the_limit(patient_api, patient, slot):
    AppointmentFactory.create_batch(2, patient=patient)
    first_response = book_slot(patient_api, patient, slot)

    assert book_slot(patient_api, patient, slot).json() == first_response.json()
    assert Appointment.objects.count() == 3


@pytest.mark.parametrize(
    "fields", [{"state": SlotState.BLOCKED}, {"starts_in": timedelta(minutes=-1)}]
)
def test_blocked_or_started_slot_is_refused_and_unchanged(patient_api, patient, gp, fields):
    slot = SlotFactory(staff=gp, **fields)
    original_state = slot.state

    assert get_refusal(book_slot(patient_api, patient, slot)) == (410, "slot_unavailable")
    slot.refresh_from_db()
    assert slot.state == original_state


@pytest.mark.parametrize("fields", [{"is_active": False}, {"role": Role.ADMIN}])
def test_slot_of_former_clinician_is_neither_offered_nor_bookable(patient_api, patient, fields):
    slot = SlotFactory(staff=UserFactory(practice=patient.practice, **fields))

    assert patient_api.get("/slots/free?type=inPerson").json()["slots"] == []
    assert get_refusal(book_slot(patient_api, patient, slot)) == (410, "slot_unavailable")


def test_slot_of_another_practice_is_not_found(patient_api, patient):
    assert get_refusal(book_slot(patient_api, patient, SlotFactory())) == (404, "not_found")


def test_fourth_future_appointment_is_refused(patient_api, patient, slot):
    AppointmentFactory.create_batch(3, patient=patient)

    assert get_refusal(book_slot(patient_api, patient, slot)) == (422, "appointment_limit_reached")


@pytest.mark.parametrize(
    "fields", [{"state": "cancelled"}, {"slot__starts_in": timedelta(minutes=-5)}]
)
def test_cancelled_or_started_appointment_does_not_count(patient_api, patient, slot, fields):
    AppointmentFactory.create_batch(2, patient=patient)
    AppointmentFactory(patient=patient, **fields)

    assert book_slot(patient_api, patient, slot).status_code == 201


def test_staff_book_past_the_limit_and_the_patient_is_notified(assistant_api, patient, slot):
    AppointmentFactory.create_batch(3, patient=patient)

    appointment = book_slot(assistant_api, patient, slot).json()

    notification = PendingNotification.objects.get(patient=patient)
    assert notification.kind == NotificationKind.APPOINTMENT_CHANGED
    assert str(notification.target_id) == appointment["id"]


def test_overlap_with_own_appointment_is_refused_and_slot_stays_free(patient_api, patient, slot):
    AppointmentFactory(patient=patient, slot__start=slot.start + timedelta(minutes=5))

    assert get_refusal(book_slot(patient_api, patient, slot)) == (422, "appointment_overlap")
    slot.refresh_from_db()
    assert slot.state == SlotState.FREE


def test_slot_adjacent_to_own_appointment_is_bookable(patient_api, patient, slot):
    AppointmentFactory(patient=patient, slot__start=slot.end)

    assert book_slot(patient_api, patient, slot).status_code == 201


def test_deactivated_patient_cannot_be_booked(assistant_api, patient, slot):
    patient.is_active = False
    patient.save()

    assert get_refusal(book_slot(assistant_api, patient, slot)) == (422, "patient_not_bookable")


@pytest.mark.parametrize(
    ("reason", "status"), [("x" * 300, 201), ("x" * 301, 400), (" ", 400), ("a\0", 400)]
)
def test_reason_holds_1_to_300_characters(patient_api, patient, slot, reason, status):
    assert book_slot(patient_api, patient, slot, reason=reason).status_code == status


def test_booking_is_published_to_the_patient_and_staff(patient_api, patient, slot, events):
    book_slot(patient_api, patient, slot)

    assert {message["payload"]["resource"]: message["rooms"] for message in events.messages} == {
        "slots": [f"staff:{patient.practice_id}"],
        "appointments": [f"patient:{patient.id}", f"clinical:{patient.practice_id}"],
    }


def test_database_refuses_a_second_live_appointment_in_a_slot(appointment):
    with pytest.raises(IntegrityError, match="one_live_appointment_per_slot"):
        AppointmentFactory(slot=appointment.slot)
