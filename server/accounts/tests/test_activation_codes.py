import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from accounts.errors import AccountDeactivatedError
from accounts.models import ActivationCode, Patient
from accounts.services.activation_codes import generate_code, issue_code, issue_patient_codes
from accounts.services.users import build_username_stem, create_staff_user
from test.concurrency import run_concurrently
from test.factories import PatientFactory


@pytest.mark.parametrize(
    ("given_name", "family_name", "expected"),
    [
        ("Jan", "van der Berg", "j.vanderberg"),
        ("Émile", "O'Çelik-Øst", "e.ocelikost"),
        ("Олена", "Шевченко", "o.shevchenko"),
        ("伟", "张", "w.zhang"),
        ("Sukarno", "", "sukarno"),
        ("?", "…", "user"),
    ],
)
def test_username_is_the_transliterated_initial_and_family_name(given_name, family_name, expected):
    assert build_username_stem(given_name, family_name) == expected


@given(st.text(max_size=100), st.text(max_size=100))
def test_any_name_gives_a_lower_case_ascii_username(given_name, family_name):
    assert re.fullmatch(r"([a-z]\.)?[a-z]{1,24}", build_username_stem(given_name, family_name))


def test_staff_username_omits_the_title(practice):
    user = create_staff_user(practice_id=practice.id, display_name="Dr Y. El Amrani", role="gp")

    assert user.username == "y.elamrani"


def test_equal_names_get_distinct_usernames_in_few_queries(practice, django_assert_max_num_queries):
    patients = PatientFactory.create_batch(40, practice=practice, user=None, family_name="Jansen")

    with django_assert_max_num_queries(24):
        issued_codes = issue_patient_codes([patient.id for patient in patients])

    usernames = dict(Patient.objects.values_list("id", "user__username"))
    assert usernames == {key: issued["username"] for key, issued in issued_codes.items()}
    assert len(set(usernames.values())) == 40
    assert all(re.fullmatch(r"a\.jansen[2-9]*", username) for username in usernames.values())


def test_concurrent_creations_with_one_name_get_distinct_usernames(transactional_db, practice):
    def create_user():
        return create_staff_user(practice_id=practice.id, display_name="Eva Bos", role="gp")

    users = run_concurrently(*[create_user] * 4)

    assert len({user.username for user in users}) == 4


def test_reissue_keeps_the_user(patient):
    assert issue_patient_codes([patient.id])[patient.id]["username"] == patient.user.username


def test_deactivated_patient_gets_no_code(practice):
    patient = PatientFactory(practice=practice, user=None, is_active=False)

    with pytest.raises(AccountDeactivatedError):
        issue_patient_codes([patient.id])


def test_codes_have_no_look_alike_characters():
    assert not set("".join(generate_code() for _ in range(200))) & set("0OQ1IL2Z5S8B")


def test_only_a_hash_of_the_code_is_stored(gp):
    code = issue_code(gp)["code"]

    assert code.replace("-", "") not in str(ActivationCode.objects.values().get()).replace("-", "")
