from datetime import date, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from accounts.models import Patient
from audit.models import AccessLogEntry
from patients.importing.services import BATCH_SIZE
from patients.tests.files import HEADER, PATIENT_IDENTITY, PATIENT_ROW, build_content, build_upload
from test.concurrency import run_concurrently
from test.factories import PatientFactory, ProxyGrantFactory


def upload_rows(api, path, *rows, header=HEADER, **fields):
    upload = build_upload(build_content(*rows, header=header))
    return api.post(path, {"file": upload, **fields}, format="multipart").json()


def import_rows(api, *rows, **options):
    return upload_rows(api, "/patient-imports", *rows, **options)


def preview_rows(api, *rows, **options):
    return upload_rows(api, "/patient-imports/preview", *rows, **options)


def list_problems(preview):
    return [(p["kind"], p["value"]) for row in preview["rows"] for p in row["problems"]]


@pytest.fixture
def imported_patient(practice):
    return PatientFactory(practice=practice, patient_number="00123", **PATIENT_IDENTITY)


def test_second_import_adds_nobody(admin_api):
    first, second = import_rows(admin_api, PATIENT_ROW), import_rows(admin_api, PATIENT_ROW)

    assert (first["added"], second["added"], second["unchanged"]) == (1, 0, 1)
    assert Patient.objects.filter(patient_number="00123", **PATIENT_IDENTITY).count() == 1


def test_number_that_lost_its_zeros_is_the_same_patient(admin_api, imported_patient):
    assert import_rows(admin_api, "123;Çelik;Noor;1952-03-01")["unchanged"] == 1
    assert Patient.objects.get().patient_number == "00123"


def test_same_number_in_another_practice_is_another_patient(admin_api):
    PatientFactory(patient_number="00123", **PATIENT_IDENTITY)

    assert import_rows(admin_api, PATIENT_ROW)["added"] == 1


def test_equal_details_with_different_numbers_are_two_patients(admin_api):
    twins = ["1;Smit;J.;2-6-2015", "2;Smit;J.;2-6-2015"]

    assert import_rows(admin_api, *twins)["added"] == 2
    assert import_rows(admin_api, *twins)["unchanged"] == 2


def test_update_reaches_user_and_search_and_erases_nothing(admin_api, imported_patient):
    Patient.objects.update(email="noor@example.nl", is_active=False)

    import_rows(admin_api, "00123;Bakker;Noor;01-03-1952;", header=f"{HEADER};email")

    saved = Patient.objects.get(search_keys__contains=["bakker"])
    assert (saved.id, saved.email, saved.is_active) == (
        imported_patient.id,
        "noor@example.nl",
        False,
    )
    assert saved.user.display_name == "Noor Bakker"


def test_corrected_birth_date_ends_a_parents_access(admin_api, practice):
    birth_date = timezone.now().date() - timedelta(days=1000)
    details = {**PATIENT_IDENTITY, "birth_date": birth_date}
    child = PatientFactory(practice=practice, patient_number="00123", **details)
    grant = ProxyGrantFactory(patient=child, relationship="parent", has_consent=False)

    import_rows(admin_api, PATIENT_ROW)

    grant.refresh_from_db()
    assert grant.expires_at <= timezone.now()


def test_patient_without_a_number_gets_the_number_of_the_matching_row(admin_api, practice):
    PatientFactory(practice=practice, **PATIENT_IDENTITY)

    assert import_rows(admin_api, PATIENT_ROW)["changed"] == 1
    assert Patient.objects.get().patient_number == "00123"


def test_two_rows_for_a_patient_without_number_are_problems(admin_api, practice):
    PatientFactory(practice=practice, **PATIENT_IDENTITY)

    preview = preview_rows(admin_api, PATIENT_ROW, "124;Celik;Noor;01-03-1952")

    assert [kind for kind, _ in list_problems(preview)] == ["ambiguousPatient"] * 2


@pytest.mark.parametrize(
    ("rows", "expected"),
    [
        ([PATIENT_ROW, "123;Çelik;Noor;01-03-1952"], ("repeatedNumber", "2")),
        (["00123;Çelik;Elif;23-11-1990"], ("otherPerson", "Noor Çelik")),
        (["123.0;Çelik;Noor;01-03-1952"], ("otherNumber", "00123")),
    ],
)
def test_conflicting_number_is_a_problem(admin_api, imported_patient, rows, expected):
    assert list_problems(preview_rows(admin_api, *rows)) == [expected]


def test_one_problem_saves_no_row(admin_api):
    assert import_rows(admin_api, PATIENT_ROW, "2;Smit;Jan;")["code"] == "import_has_problems"
    assert not Patient.objects.exists()


def test_preview_lists_problems_first_and_saves_nothing(admin_api, imported_patient):
    rows = ["1;Smit;Jan;2-6-1952", "00123;Bakker;Noor;01-03-1952", "2;Vos;;2-6-1952"]

    preview = preview_rows(admin_api, *rows, header=f"{HEADER};BSN")

    assert [row["line"] for row in preview["rows"]] == [4, 3, 2]
    assert preview["rows"][1]["changes"] == [
        {"field": "familyName", "oldValue": "Çelik", "newValue": "Bakker"}
    ]
    assert preview["counts"] == {"problem": 1, "changed": 1, "added": 1, "unchanged": 0}
    assert preview["ignoredColumns"] == ["BSN"]
    assert Patient.objects.get().family_name == "Çelik"


def test_preview_names_the_missing_columns(admin_api):
    problem = preview_rows(admin_api, PATIENT_ROW, header="achternaam;voornaam")["fileProblem"]

    assert (problem["kind"], problem["columns"]) == (
        "missingColumns",
        ["patientNumber", "birthDate"],
    )


def test_ambiguous_date_imports_once_its_order_is_chosen(admin_api):
    row = "1;Smit;Jan;01/03/1952"
    assert preview_rows(admin_api, row)["needsDateOrder"]

    import_rows(admin_api, row, dateOrder="monthFirst")

    assert Patient.objects.get().birth_date == date(1952, 1, 3)


def test_each_added_or_changed_patient_is_logged(admin_api, imported_patient):
    import_rows(admin_api, PATIENT_ROW, "1;Smit;Jan;2-6-1952")

    assert AccessLogEntry.objects.get().patient.given_name == "Jan"


def test_one_batch_of_rows_needs_constant_queries(admin_api):
    def count_queries(numbers):
        with CaptureQueriesContext(connection) as queries:
            import_rows(admin_api, *(f"{number};Smit{number};Jan;2-6-1952" for number in numbers))
        return len(queries)

    assert count_queries(range(1, 3)) == count_queries(range(3, BATCH_SIZE))


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_add_each_patient_once(admin_api):
    results = run_concurrently(*[lambda: import_rows(admin_api, PATIENT_ROW)] * 2)

    assert sorted(result["added"] for result in results) == [0, 1]
