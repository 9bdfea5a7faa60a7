from datetime import timedelta

import pytest
import time_machine

from notifications.models import PendingNotification
from scheduling.models import Appointment
from scheduling.tasks import queue_appointment_reminders
from scheduling.tests.factories import SlotFactory
from scheduling.tests.requests import book_slot, move_appointment, post_cancellation


@pytest.fixture
def book_new_slot(patient_api, patient, gp):
    def create_appointment(**slot_fields):
        book_slot(patient_api, patient, SlotFactory(staff=gp, **slot_fields))
        return Appointment.objects.get()

    return create_appointment


def collect_reminders(instant):
    with time_machine.travel(instant, tick=False):
        queue_appointment_reminders()
    kinds = list(PendingNotification.objects.values_list("kind", flat=True))
    PendingNotification.objects.all().delete()
    return kinds


def test_reminder_is_queued_once_48_hours_before(book_new_slot):
    start = book_new_slot().start

    assert collect_reminders(start - timedelta(hours=48, seconds=1)) == []
    assert collect_reminders(start - timedelta(hours=48)) == ["appointmentReminder"]
    assert collect_reminders(start - timedelta(minutes=1)) == []


def test_late_booking_is_reminded_before_its_change_deadline(book_new_slot):
    start = book_new_slot(starts_in=timedelta(hours=30)).start

    assert collect_reminders(start - timedelta(hours=25)) == ["appointmentReminder"]


def test_video_consult_gets_a_second_reminder(book_new_slot):
    start = book_new_slot(type="video").start

    assert collect_reminders(start - timedelta(hours=47)) == ["appointmentReminder"]
    assert collect_reminders(start - timedelta(minutes=16)) == []
    assert collect_reminders(start - timedelta(minutes=15)) == ["videoReminder"]
    assert collect_reminders(start - timedelta(minutes=14)) == []


def test_cancelled_appointment_gets_no_reminder(book_new_slot, patient_api):
    appointment = book_new_slot(type="video")
    post_cancellation(patient_api, appointment)

    assert collect_reminders(appointment.start - timedelta(minutes=1)) == []


def test_reminder_follows_a_reschedule(book_new_slot, patient_api, slot):
    appointment = book_new_slot()
    move_appointment(patient_api, appointment, slot)

    assert collect_reminders(appointment.start - timedelta(hours=47)) == []
    assert collect_reminders(slot.start - timedelta(hours=47)) == ["appointmentReminder"]


def test_reminder_that_is_overdue_at_the_start_is_dropped(book_new_slot):
    assert collect_reminders(book_new_slot().start) == []
