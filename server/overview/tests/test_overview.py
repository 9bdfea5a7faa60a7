from datetime import timedelta

from django.utils import timezone

from chat.tests.factories import create_thread, emit_message
from prescriptions.tests.factories import RepeatItemFactory
from records.tests.factories import DraftFactory, PublishedEntryFactory
from scheduling.tests.factories import AppointmentFactory
from test.factories import ProxyGrantFactory


def get_home(patient_api, patient):
    return patient_api.get(f"/patients/{patient.id}/home").json()


def test_home_of_a_new_patient_is_empty(patient_api, patient):
    assert get_home(patient_api, patient) == {
        "unreadMessageCount": 0,
        "readyMedicineCount": 0,
        "nextAppointment": None,
        "otherProfiles": [],
    }


def test_home_counts_replies_but_not_internal_notes(patient_api, patient, assistant_api):
    thread = create_thread(patient)
    emit_message(assistant_api, thread)
    emit_message(assistant_api, thread, isInternal=True)

    assert get_home(patient_api, patient)["unreadMessageCount"] == 1


def test_home_counts_unread_messages_of_other_profiles(patient_api, patient, assistant_api):
    dependant = ProxyGrantFactory(user=patient.user, patient__practice=patient.practice).patient
    emit_message(assistant_api, create_thread(dependant))

    assert get_home(patient_api, patient)["otherProfiles"] == [
        {"patientId": str(dependant.id), "unreadMessageCount": 1}
    ]


def test_home_counts_ready_medicines(patient_api, patient):
    RepeatItemFactory(patient=patient, status="ready", ready_at=timezone.now())

    assert get_home(patient_api, patient)["readyMedicineCount"] == 1


def test_home_shows_the_earliest_appointment(patient_api, patient, gp):
    AppointmentFactory(patient=patient, slot__staff=gp, slot__starts_in=timedelta(days=5))
    earliest = AppointmentFactory(
        patient=patient, slot__staff=gp, slot__starts_in=timedelta(days=2)
    )

    assert get_home(patient_api, patient)["nextAppointment"]["id"] == str(earliest.id)


def test_summary_lists_published_allergies_only(assistant_api, patient):
    PublishedEntryFactory(patient=patient, kind="allergy", title="Penicillin")
    DraftFactory(patient=patient, kind="allergy", title="Latex")

    summary = assistant_api.get(f"/patients/{patient.id}/summary").json()

    assert [allergy["title"] for allergy in summary["allergies"]] == ["Penicillin"]
