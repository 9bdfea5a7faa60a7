import csv
import io
from datetime import UTC, datetime, timedelta

import pytest

from audit import export
from audit.models import AccessLogEntry
from scheduling.tests.factories import AppointmentFactory, SlotFactory
from test.client import ApiClient
from test.factories import PatientFactory, ProxyGrantFactory

MONDAY = datetime(2027, 1, 11, 9, 0, tzinfo=UTC)


def create_entry(patient, user, **fields):
    return AccessLogEntry.objects.create(
        practice=patient.practice,
        patient=patient,
        actor=user,
        actor_role=user.role,
        **{"subject": "record", "action": "opened", "created_at": MONDAY, **fields},
    )


def read_export(admin_api, delimiter=",", **query):
    text = admin_api.get("/access-log/export", query).getvalue().decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text), delimiter=delimiter))


def test_parent_who_moves_an_appointment_is_the_actor_and_the_child_the_patient(practice, gp):
    child = PatientFactory(practice=practice, user=None)
    parent = ProxyGrantFactory(patient=child).user
    appointment = AppointmentFactory(patient=child, slot__staff=gp, slot__starts_in=timedelta(3))

    body = {"slotId": SlotFactory(staff=gp, starts_in=timedelta(4)).id}
    ApiClient(parent).post(f"/appointments/{appointment.id}/reschedule", body)

    entry = AccessLogEntry.objects.get(action="changed")
    assert (entry.actor, entry.patient, entry.subject) == (parent, child, "appointment")


def test_patient_sees_one_row_for_each_person_and_day(patient_api, patient, gp):
    create_entry(patient, gp)
    create_entry(patient, gp)
    create_entry(patient, gp, subject="thread", action="changed")
    create_entry(patient, gp, created_at=MONDAY.replace(hour=23))

    rows = patient_api.get(f"/patients/{patient.id}/access-log").json()["results"]

    assert [(row["date"], row["opened"], row["changed"]) for row in rows] == [
        ("2027-01-12", ["record"], []),
        ("2027-01-11", ["record"], ["thread"]),
    ]


def test_patients_pages_continue_without_repeating_a_day(patient_api, patient, gp):
    for age_days in [*range(35), *range(35)]:
        create_entry(patient, gp, created_at=MONDAY - timedelta(age_days))
    url = f"/patients/{patient.id}/access-log"

    first_page = patient_api.get(url).json()
    second_page = patient_api.get(url, {"cursor": first_page["next"]}).json()

    dates = [row["date"] for row in first_page["results"] + second_page["results"]]
    assert len(dates) == len(set(dates)) == 35


def test_proxy_does_not_see_when_the_patient_uses_the_app(patient):
    create_entry(patient, patient.user)
    proxy_api = ApiClient(ProxyGrantFactory(patient=patient).user)

    assert proxy_api.get(f"/patients/{patient.id}/access-log").json()["results"] == []


def test_admin_filters_by_patient_actor_subject_and_local_date(admin_api, patient, gp, assistant):
    expected = create_entry(patient, gp)
    create_entry(PatientFactory(practice=patient.practice), gp)
    create_entry(patient, assistant)
    create_entry(patient, gp, subject="thread")
    create_entry(patient, gp, created_at=MONDAY.replace(hour=23))
    create_entry(patient, gp, created_at=MONDAY - timedelta(1))
    query = {"patientId": patient.id, "actorId": gp.id, "subject": "record"}

    page = admin_api.get("/access-log", {**query, "fromDate": "2027-01-11", "toDate": "2027-01-11"})

    assert [entry["id"] for entry in page.json()["results"]] == [expected.id]


def test_dutch_export_has_semicolons_local_time_and_accents(admin_api, practice, gp):
    create_entry(PatientFactory(practice=practice, given_name="Noor", family_name="Çelik"), gp)

    [row] = read_export(admin_api, ";", language="nl")

    assert (row["created_at"], row["patient_name"]) == ("2027-01-11T10:00:00+01:00", "Noor Çelik")


@pytest.mark.parametrize(
    ("given_name", "expected_cell"),
    [
        ("=1+1", "'=1+1 Smit"),
        ("@A", "'@A Smit"),
        ("A;=1", "A;'=1 Smit"),
        ("Jan-Piet", "Jan-Piet Smit"),
    ],
)
def test_export_keeps_names_as_text(admin_api, practice, gp, given_name, expected_cell):
    create_entry(PatientFactory(practice=practice, given_name=given_name, family_name="Smit"), gp)

    assert read_export(admin_api)[0]["patient_name"] == expected_cell


def test_export_past_the_row_limit_is_refused(admin_api, patient, gp, monkeypatch):
    monkeypatch.setattr(export, "MAX_EXPORT_ROW_COUNT", 1)
    create_entry(patient, gp)
    create_entry(patient, gp)

    assert admin_api.get("/access-log/export").json()["code"] == "export_too_large"
