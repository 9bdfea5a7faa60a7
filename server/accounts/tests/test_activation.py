from datetime import date, timedelta

import pytest
from django.utils import timezone

from accounts.activation_state import build_activation_annotations
from accounts.models import ActivationCode, CodeStatus, Patient
from accounts.services.activation_codes import issue_code, issue_patient_codes
from accounts.services.throttles import ACTIVATION_BY_ADDRESS
from accounts.services.users import deactivate_user
from accounts.tasks import expire_activation_codes
from accounts.tests.factories import NEW_PASSWORD, PASSWORD
from test.client import ApiClient
from test.concurrency import run_concurrently
from test.factories import PatientFactory, PracticeFactory

WRONG_CODE = {"code": "AAAA-AAAA-AAAA"}
WRONG_BIRTH_DATE = {"birthDate": "1900-01-01"}


def issue_credentials(patient):
    return {
        "practiceCode": patient.practice.agb_code,
        "birthDate": patient.birth_date.isoformat(),
        "code": issue_patient_codes([patient.id])[patient.id]["code"],
    }


def post_activation(credentials, address="192.0.2.1"):
    """Returns the error code, or None on success."""
    return ApiClient().post("/activate", credentials, REMOTE_ADDR=address).json().get("code")


def post_password(credentials, password=PASSWORD, address="192.0.2.1"):
    body = {**credentials, "password": password}
    return ApiClient().post("/activate/password", body, REMOTE_ADDR=address)


def get_activation_status(patient):
    rows = Patient.objects.values(**build_activation_annotations("user__"))
    row = rows.get(id=patient.id)
    return row["activation_state"], row["code_status"]


@pytest.fixture
def patient_without_user(practice):
    return PatientFactory(practice=practice, user=None, family_name="de Vries")


@pytest.fixture
def credentials(patient_without_user):
    return issue_credentials(patient_without_user)


def test_activation_returns_the_username(anonymous_api, credentials, practice):
    assert anonymous_api.post("/activate", credentials).json() == {
        "username": "a.devries",
        "displayName": "Anna de Vries",
        "practiceName": practice.name,
        "isPasswordReset": False,
    }


def test_password_from_activation_signs_in(anonymous_api, credentials):
    post_password(credentials)

    response = anonymous_api.post("/login", {"username": "a.devries", "password": PASSWORD})

    assert set(response.json()) == {"access", "refresh"}


def test_abandoned_activation_can_start_again(credentials):
    assert [post_activation(credentials) for _ in range(4)] == [None] * 4


def test_code_is_consumed_when_the_password_is_set(credentials):
    post_password(credentials)

    assert post_activation(credentials) == "activation_code_invalid"


def test_concurrent_activations_consume_the_code_once(transactional_db, credentials):
    responses = run_concurrently(
        lambda: post_password(credentials, PASSWORD, "192.0.2.1"),
        lambda: post_password(credentials, NEW_PASSWORD, "192.0.2.2"),
    )

    assert sorted(response.status_code for response in responses) == [204, 400]


@pytest.mark.parametrize("separator", ["", " ", " – "])
def test_code_ignores_case_spaces_and_dashes(credentials, separator):
    typed_code = credentials["code"].lower().replace("-", separator)

    assert post_activation({**credentials, "code": typed_code}) is None


@pytest.mark.parametrize("mismatch", [WRONG_CODE, WRONG_BIRTH_DATE])
def test_third_failure_locks_the_code(credentials, mismatch):
    failures = [post_activation({**credentials, **mismatch}) for _ in range(3)]

    assert failures == ["activation_code_invalid"] * 3
    assert post_activation(credentials) == "activation_code_locked"


def test_password_step_counts_failures_too(credentials):
    for _ in range(3):
        post_password({**credentials, **WRONG_CODE})

    assert post_password(credentials).json()["code"] == "activation_code_locked"


def test_concurrent_failures_are_all_counted(transactional_db, credentials):
    attempt = {**credentials, **WRONG_CODE}

    run_concurrently(*(lambda i=i: post_activation(attempt, f"192.0.2.{i}") for i in range(3)))

    assert post_activation(credentials) == "activation_code_locked"


@pytest.mark.parametrize(("minutes", "expected"), [(29, "activation_code_locked"), (31, None)])
def test_only_failures_within_one_hour_lock(credentials, time_machine, minutes, expected):
    for _ in range(3):
        time_machine.move_to(timezone.now() + timedelta(minutes=minutes))
        post_activation({**credentials, **WRONG_CODE})

    assert post_activation(credentials) == expected


def test_failure_that_matches_nothing_does_not_count(credentials):
    for _ in range(3):
        post_activation({**credentials, **WRONG_CODE, **WRONG_BIRTH_DATE})

    assert post_activation(credentials) is None


def test_code_is_refused_and_not_counted_at_another_practice(credentials):
    attempt = {**credentials, "practiceCode": PracticeFactory().agb_code}

    assert {post_activation(attempt) for _ in range(3)} == {"activation_code_invalid"}
    assert post_activation(credentials) is None


def test_success_does_not_count_against_a_patient_with_the_same_birth_date(credentials, practice):
    other_credentials = issue_credentials(PatientFactory(practice=practice, user=None))
    for _ in range(3):
        post_activation(credentials)

    assert post_activation(other_credentials) is None


def test_locked_code_stays_locked_until_reissued(credentials, patient_without_user, time_machine):
    for _ in range(3):
        post_activation({**credentials, **WRONG_CODE})
    time_machine.move_to(timezone.now() + timedelta(days=2))

    assert post_activation(credentials) == "activation_code_locked"
    assert post_activation(issue_credentials(patient_without_user)) is None


@pytest.mark.parametrize("status", [CodeStatus.LOCKED, CodeStatus.EXPIRED])
@pytest.mark.parametrize("mismatch", [WRONG_CODE, WRONG_BIRTH_DATE])
def test_partial_match_does_not_disclose_the_status(credentials, status, mismatch):
    ActivationCode.objects.update(status=status)

    assert post_activation({**credentials, **mismatch}) == "activation_code_invalid"


@pytest.mark.parametrize(("minutes", "expected"), [(-1, None), (0, "activation_code_expired")])
def test_code_expires_after_14_days_without_the_job(credentials, time_machine, minutes, expected):
    time_machine.move_to(timezone.now() + timedelta(days=14, minutes=minutes))

    assert post_activation(credentials) == expected


def test_expiry_job_marks_only_overdue_codes(credentials, practice, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=14))
    issue_credentials(PatientFactory(practice=practice, birth_date=date(1990, 1, 1)))

    expire_activation_codes()

    assert sorted(ActivationCode.objects.values_list("status", flat=True)) == ["expired", "pending"]
    assert post_activation(credentials) == "activation_code_expired"


def test_new_code_replaces_the_previous_one(credentials, patient_without_user):
    issue_credentials(patient_without_user)

    assert post_activation(credentials) == "activation_code_invalid"


def test_disconnected_practice_is_refused(credentials, practice):
    practice.connected = False
    practice.save()

    assert post_activation(credentials) == "practice_not_connected"


def test_unknown_practice_is_not_connected(credentials):
    assert post_activation({**credentials, "practiceCode": "00000000"}) == "practice_not_connected"


def test_patient_code_needs_the_birth_date(credentials):
    del credentials["birthDate"]

    assert post_activation(credentials) == "activation_code_invalid"


def test_staff_code_needs_no_birth_date(gp, practice):
    code = issue_code(gp)["code"]

    assert post_activation({"practiceCode": practice.agb_code, "code": code}) is None


def test_deactivation_invalidates_the_code(patient):
    credentials = issue_credentials(patient)
    deactivate_user(patient.user_id)

    assert post_activation(credentials) == "activation_code_invalid"


def test_refused_password_keeps_the_code(credentials):
    response = post_password(credentials, "tulip")

    assert response.json()["fields"]["password"][0] == "password_too_short"
    assert post_activation(credentials) is None


def test_password_reset_revokes_sessions_only_once_the_code_is_used(patient, patient_api):
    credentials = issue_credentials(patient)
    status_before_use = patient_api.get("/me").status_code

    post_password(credentials)

    assert (status_before_use, patient_api.get("/me").status_code) == (200, 401)


def test_address_is_throttled_after_its_failure_limit(credentials):
    for _ in range(ACTIVATION_BY_ADDRESS.max_failure_count):
        post_activation({**credentials, **WRONG_CODE, **WRONG_BIRTH_DATE})

    assert post_activation(credentials) == "too_many_attempts"
    assert post_activation(credentials, "192.0.2.2") is None


def test_activation_status_follows_the_code(patient_without_user, time_machine):
    statuses = [get_activation_status(patient_without_user)]
    issue_credentials(patient_without_user)
    statuses.append(get_activation_status(patient_without_user))
    time_machine.move_to(timezone.now() + timedelta(days=14))
    statuses.append(get_activation_status(patient_without_user))
    post_password(issue_credentials(patient_without_user))
    statuses.append(get_activation_status(patient_without_user))
    issue_credentials(patient_without_user)
    statuses.append(get_activation_status(patient_without_user))

    assert statuses == [
        ("notInvited", None),
        ("pending", "pending"),
        ("expired", "expired"),
        ("activated", None),
        ("activated", "pending"),
    ]
