from datetime import timedelta
from threading import Event

import pytest

from accounts.models import User
from accounts.services import activation
from accounts.services.activation_codes import issue_code
from accounts.services.passwords import store_password
from audit.models import AccessLogEntry, Subject
from core.rooms import get_staff_room
from patients.services.patients import update_patient
from scheduling.models import AppointmentState, SlotState
from scheduling.tests.factories import AppointmentFactory
from test.client import ApiClient, create_actor
from test.concurrency import is_blocking_another_connection, run_concurrently
from test.deployment import wait_until
from test.factories import ProxyGrantFactory


def set_active(api, patient, is_active):
    return api.patch(f"/patients/{patient.id}", {"isActive": is_active})


def test_deactivation_ends_own_and_proxy_access(admin_api, patient, patient_api, events):
    proxy_api = ApiClient(ProxyGrantFactory(patient=patient).user)

    set_active(admin_api, patient, False)

    assert patient_api.get("/me").status_code == 401
    assert proxy_api.get(f"/patients/{patient.id}/home").status_code == 404
    expected_rooms = {f"session:{patient_api.auth_session.id}", f"user:{proxy_api.user.id}"}
    assert expected_rooms <= set(events.list_disconnected_rooms())


def test_deactivated_patient_gets_no_code(admin_api, patient):
    set_active(admin_api, patient, False)

    response = admin_api.post(f"/patients/{patient.id}/activation-code")

    assert response.json()["code"] == "account_deactivated"


def test_reactivation_allows_only_new_sessions(admin_api, patient, patient_api):
    set_active(admin_api, patient, False)

    set_active(admin_api, patient, True)

    assert patient_api.get("/me").status_code == 401
    assert ApiClient(patient.user).get("/me").status_code == 200


def test_deactivation_cancels_future_appointments_and_frees_their_slots(admin_api, patient):
    appointment = AppointmentFactory(patient=patient, slot__starts_in=timedelta(hours=2))

    set_active(admin_api, patient, False)

    appointment.refresh_from_db()
    assert (appointment.state, appointment.cancelled_by) == ("cancelled", "practice")
    assert appointment.slot.state == SlotState.FREE


def test_cancellation_by_deactivation_is_logged_and_published(admin_api, patient, events):
    AppointmentFactory(patient=patient)

    set_active(admin_api, patient, False)

    assert AccessLogEntry.objects.get(subject=Subject.APPOINTMENT).actor == admin_api.user
    updates = events.list_payloads("resource:update", get_staff_room(patient.practice_id))
    assert {"resource": "slots", "patientId": None} in updates


def test_deactivation_keeps_started_appointments_and_those_of_other_patients(admin_api, patient):
    appointments = [
        AppointmentFactory(patient=patient, slot__starts_in=timedelta(minutes=-5)),
        AppointmentFactory(patient__practice=patient.practice),
    ]

    set_active(admin_api, patient, False)

    for appointment in appointments:
        appointment.refresh_from_db()
        assert appointment.state == AppointmentState.BOOKED


@pytest.mark.django_db(transaction=True)
def test_deactivation_during_an_activation_does_not_deadlock(admin, patient, monkeypatch):
    actor = create_actor(admin)
    code = issue_code(patient.user)["code"]
    is_code_locked = Event()

    def store_password_when_blocking(user, password):
        is_code_locked.set()
        wait_until(is_blocking_another_connection)
        store_password(user, password)

    def activate_account():
        activation.complete_activation(
            source_address="127.0.0.1",
            practice_code=patient.practice.agb_code,
            code=code,
            password="tulip-bicycle-canal",
            birth_date=patient.birth_date,
        )

    def deactivate_patient():
        wait_until(is_code_locked.is_set)
        update_patient(actor, patient.id, {"is_active": False})

    monkeypatch.setattr(activation, "store_password", store_password_when_blocking)

    run_concurrently(activate_account, deactivate_patient)

    assert not User.objects.get(id=patient.user_id).is_active
