import re

from accounts.models import ActivationCode, Practice
from audit.models import AccessLogEntry
from patients.letters.selectors import MAX_LETTER_COUNT
from test.factories import PatientFactory
from test.pdf import read_pdf_pages


def issue_letters(api, patients):
    return api.post("/activation-letters", {"patientIds": [patient.id for patient in patients]})


def test_letter_holds_what_activation_needs(admin_api, anonymous_api, practice):
    patient = PatientFactory(practice=practice, user=None, family_name="Çelik")

    [page] = read_pdf_pages(issue_letters(admin_api, [patient]).getvalue())

    code = re.search(r"\w{4}-\w{4}-\w{4}", page)[0]
    activation = {"practiceCode": practice.agb_code, "birthDate": patient.birth_date, "code": code}
    assert anonymous_api.post("/activate", activation).json()["username"] in page
    assert practice.agb_code in page.replace(" ", "")
    assert re.search(r"Valid until\s+\d\d-\d\d-\d{4}", page)


def test_letter_omits_the_birth_date(admin_api, practice):
    # The factory's sequence numbers could contain the year of birth.
    Practice.objects.update(name="De Linde", agb_code="01054321")
    patient = PatientFactory(practice=practice, user=None, family_name="Çelik")

    [page] = read_pdf_pages(issue_letters(admin_api, [patient]).getvalue())

    assert str(patient.birth_date.year) not in page


def test_selection_gets_one_logged_page_each_by_family_name(gp_api, practice):
    family_names = ["de Vries", "Шевченко", "van der Berg"]
    patients = [PatientFactory(practice=practice, user=None, family_name=n) for n in family_names]

    pages = read_pdf_pages(issue_letters(gp_api, patients).getvalue())

    names = [re.search("Anna (.*)", page)[1] for page in pages]
    assert names == ["van der Berg", "Шевченко", "de Vries"]
    assert AccessLogEntry.objects.count() == 3


def test_selection_with_a_patient_of_another_practice_issues_no_code(admin_api, patient):
    assert issue_letters(admin_api, [patient, PatientFactory()]).status_code == 404
    assert not ActivationCode.objects.exists()


def test_selection_past_the_limit_is_refused(admin_api, patient):
    response = issue_letters(admin_api, [patient] * (MAX_LETTER_COUNT + 1))

    assert response.json()["fields"] == {"patientIds": ["max_length"]}


def test_only_the_current_code_is_printed(assistant_api, patient):
    path = f"/patients/{patient.id}"
    old, new = (assistant_api.post(f"{path}/activation-code").json()["code"] for _ in range(2))

    refusal = assistant_api.post(f"{path}/activation-letter", {"code": old})
    [page] = read_pdf_pages(
        assistant_api.post(f"{path}/activation-letter", {"code": new}).getvalue()
    )

    assert refusal.json()["code"] == "code_replaced"
    assert new in page
