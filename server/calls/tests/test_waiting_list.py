from datetime import timedelta

from django.utils import timezone

from calls.models import PRESENCE_TIMEOUT
from calls.selectors import list_waiting_patients
from calls.tests.factories import CallDevice, create_video_appointment, start_call
from core.rooms import get_clinical_room
from test.access import Clinic
from test.client import ApiClient
from test.factories import PatientFactory, ProxyGrantFactory


def fetch_waiting_rows(api):
    return api.get("/schedule").json()["waitingPatients"]


def test_staff_see_a_patient_who_joins(assistant_api, patient, patient_device):
    patient_device.send_signal("join")

    [row] = fetch_waiting_rows(assistant_api)
    assert (row["patientName"], row["isProxy"]) == (patient.full_name, False)


def test_join_refreshes_the_schedule_and_the_appointment(patient, patient_device, events):
    patient_device.send_signal("join")

    payloads = events.list_payloads("resource:update", get_clinical_room(patient.practice_id))
    assert [payload["resource"] for payload in payloads] == ["slots", "appointments"]


def test_appointment_names_only_its_own_waiting_patient(gp, gp_api, appointment, patient_device):
    later_appointment = create_video_appointment(
        PatientFactory(practice=gp.practice), gp, slot__starts_in=timedelta(hours=2)
    )
    patient_device.send_signal("join")

    row = gp_api.get(f"/appointments/{appointment.id}").json()["waitingPatient"]
    assert row["appointmentId"] == str(appointment.id)
    assert "waitingPatient" not in gp_api.get(f"/appointments/{later_appointment.id}").json()


def test_admin_sees_nobody(admin_api, patient_device):
    patient_device.send_signal("join")

    assert fetch_waiting_rows(admin_api) == []


def test_row_names_the_proxy_and_not_the_clinician(gp_api, patient, appointment, gp_device):
    proxy = ProxyGrantFactory(patient=patient).user
    gp_device.send_signal("join")
    CallDevice(proxy, appointment).send_signal("join")

    [row] = fetch_waiting_rows(gp_api)
    assert (row["participantName"], row["isProxy"]) == (proxy.display_name, True)


def test_patient_in_a_call_is_not_waiting(gp_api, gp_device, patient_device):
    start_call(gp_device, patient_device)

    assert fetch_waiting_rows(gp_api) == []


def test_presence_expires_and_returns_with_an_update(gp_api, patient_device, time_machine):
    patient_device.send_signal("join")
    time_machine.move_to(timezone.now() + PRESENCE_TIMEOUT)
    assert fetch_waiting_rows(gp_api) == []

    patient_device.send_signal("update")

    assert len(fetch_waiting_rows(gp_api)) == 1


def test_another_practice_sees_nobody(patient_device):
    patient_device.send_signal("join")

    assert fetch_waiting_rows(ApiClient(Clinic().gp)) == []


def test_list_takes_one_query_and_is_ordered_by_start(gp, gp_api, django_assert_num_queries):
    appointments = [
        create_video_appointment(
            PatientFactory(practice=gp.practice), gp, slot__starts_in=timedelta(minutes=minutes)
        )
        for minutes in [5, -10]
    ]
    for appointment in appointments:
        CallDevice(appointment.patient.user, appointment).send_signal("join")
    actor = gp_api.actor

    with django_assert_num_queries(1):
        rows = list_waiting_patients(actor)

    assert [row["appointment_id"] for row in rows] == [a.id for a in reversed(appointments)]
