from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from accounts.models import Patient
from core.pagination import PAGE_SIZE
from patients.selectors import search_patients
from test.factories import PatientFactory

DUTCH_MONTHS = (
    "januari februari maart april mei juni juli augustus september oktober november december"
)
NAME_LETTERS = st.characters(min_codepoint=0x41, max_codepoint=0x17E, categories=["Lu", "Ll"])
NAME_WORDS = st.lists(st.text(NAME_LETTERS, min_size=1, max_size=20), min_size=2, max_size=4)


def search_names(api, search):
    rows = api.get("/patients", {"search": search}).json()["results"]
    return [f"{row['givenName']} {row['familyName']}" for row in rows]


def search_ids(actor, search):
    return [row["id"] for row in search_patients(actor, search)["results"]]


def create_patient(practice, given_name, family_name, **details):
    return PatientFactory(
        practice=practice, user=None, given_name=given_name, family_name=family_name, **details
    )


@pytest.fixture
def searched_patient(practice):
    create_patient(practice, "Anna", "de Vries", patient_number="1230")
    return create_patient(
        practice, "Jan", "van der Berg", birth_date=date(1952, 3, 21), patient_number="00123"
    )


@pytest.mark.parametrize(
    "search",
    [
        *["jan berg", "van der berg", "BERG, Jan", "j. v.d. berg", "vd berg", "ber"],
        *["00123", "123", "berg 123", "1952", "jan 1952", "21-3", "21 maart"],
        *["21-03-1952", "21/3/52", "21.3.1952", "21 03 1952", "21031952", "210352", "19520321"],
        *["1952-03-21", "21 maart 1952", "21 mrt. '52", "21st March 1952", "March 21, 1952"],
        *["03/21/1952", "jan 21-3-1952", "21-3-1952 jan", "jan 21 maart 1952"],
    ],
)
def test_search_finds_the_patient(searched_patient, assistant_api, search):
    assert search_names(assistant_api, search) == ["Jan van der Berg"]


@pytest.mark.parametrize("search", ["jan vries", "erg", "12", "berg 22-03-1952", "99-99-1952"])
def test_search_requires_every_term(searched_patient, assistant_api, search):
    assert search_names(assistant_api, search) == []


@pytest.mark.parametrize(
    ("given_name", "family_name", "search"),
    [
        ("Noor", "Çelik", "celik"),
        ("Jan", "vd Berg", "vd berg"),
        ("Noor", "Celik", "ÇELİK"),
        ("Elif", "Yıldız", "yildiz"),
        ("Łukasz", "Großmann", "lukasz grossmann"),
        ("Seán", "O’Brien", "obrien"),
        ("Seán", "O’Brien", "o'brien"),
        ("Jan-Willem", "Bakker-de Wit", "wit willem"),
        ("Олена", "Шевченко", "ШЕВЧ"),
        ("Олена", "Шевченко", "shevchenko"),
        ("محمد", "الحسن", "الحسن"),
        ("小明", "王", "王小明"),
    ],
)
def test_search_ignores_accents_and_script(practice, gp_api, given_name, family_name, search):
    create_patient(practice, given_name, family_name)

    assert search_names(gp_api, search) == [f"{given_name} {family_name}"]


def test_list_is_sorted_by_family_name_without_prefix(practice, admin_api):
    for names in [("Anna", "de Vries"), ("Noor", "Çelik"), ("Jan", "van der Berg"), ("Ad", "Berg")]:
        create_patient(practice, *names)

    expected = ["Ad Berg", "Jan van der Berg", "Noor Çelik", "Anna de Vries"]
    assert search_names(admin_api, "") == expected


def test_pages_hold_each_namesake_once(practice, admin_api, django_assert_num_queries):
    namesakes = [create_patient(practice, "Jan", "Jansen") for _ in range(PAGE_SIZE + 2)]

    with django_assert_num_queries(2):
        first = admin_api.get("/patients", {"search": "jansen"}).json()
    second = admin_api.get("/patients", {"search": "jansen", "cursor": first["next"]}).json()

    found_ids = [row["id"] for row in first["results"] + second["results"]]
    assert found_ids == sorted(str(patient.id) for patient in namesakes)


@given(words=NAME_WORDS, random=st.randoms())
def test_any_order_and_case_of_word_prefixes_matches(practice, gp_api, words, random):
    Patient.objects.all().delete()
    patient = create_patient(practice, words[0], " ".join(words[1:]))
    terms = [word[: random.randint(1, len(word))] for word in random.sample(words, len(words))]
    search = " ".join(random.choice([term.upper(), term.lower(), term]) for term in terms)

    found_ids = search_ids(gp_api.actor, search)

    assert found_ids == [patient.id]


@given(birth_date=st.dates(date(1900, 1, 1), date(2026, 12, 31)))
def test_every_spelling_of_a_birth_date_matches(practice, gp_api, birth_date):
    Patient.objects.all().delete()
    patient = create_patient(practice, "Jan", "Smit", birth_date=birth_date)
    formats = ["%d-%m-%Y", "%d/%m/%y", "%Y-%m-%d", "%d%m%Y", "%d%m%y", "%d %B %Y", "%b %d, %Y"]
    spellings = [birth_date.strftime(date_format) for date_format in formats]
    month_name = DUTCH_MONTHS.split()[birth_date.month - 1]
    spellings.append(f"{birth_date.day} {month_name} {birth_date.year}")
    actor = gp_api.actor

    for spelling in spellings:
        assert search_ids(actor, f"jan {spelling} smit") == [patient.id], spelling


@given(search=st.text(max_size=100))
def test_any_text_gets_an_answer(assistant_api, search):
    response = assistant_api.get("/patients", {"search": search})

    assert response.status_code == (400 if "\0" in search else 200)
