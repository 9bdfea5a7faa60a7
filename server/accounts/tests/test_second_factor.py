from datetime import UTC, datetime, timedelta

import pyotp
import pytest
from django.utils import timezone

from accounts.models import AuthSession, SecondFactor
from accounts.services.activation_codes import issue_code
from accounts.services.second_factor import reset_second_factor
from accounts.services.throttles import SECOND_FACTOR_BY_ACCOUNT
from accounts.tests.factories import NEW_PASSWORD, PASSWORD, assign_password
from accounts.tests.requests import post_login
from test.client import ApiClient
from test.concurrency import run_concurrently
from test.factories import PracticeFactory

SECRET = "JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP"


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 9, 0, 10, tzinfo=UTC), tick=False)


@pytest.fixture
def practice(db):
    return PracticeFactory(requires_second_factor=True)


@pytest.fixture
def user(gp):
    return assign_password(gp)


@pytest.fixture
def enrolled_user(user, time_machine, monkeypatch):
    monkeypatch.setattr(pyotp, "random_base32", lambda: SECRET)
    post_enrolment(user)
    post_login(user.username, totpCode=generate_code())
    time_machine.shift(timedelta(minutes=5))
    return user


def generate_code(secret=SECRET, step_offset=0):
    return pyotp.TOTP(secret).at(timezone.now(), counter_offset=step_offset)


def post_enrolment(user, password=PASSWORD):
    body = {"username": user.username, "password": password}
    return ApiClient().post("/login/enrolment", body).json()


def test_staff_must_enrol_before_a_session_starts(user):
    assert post_login(user.username) == "second_factor_enrolment_required"
    assert post_login(user.username, totpCode="123456") == "second_factor_enrolment_required"
    assert not AuthSession.objects.exists()


def test_patient_needs_no_second_factor(patient):
    user = assign_password(patient.user)

    assert post_login(user.username) is None
    assert post_enrolment(user)["code"] == "forbidden"


def test_practice_can_turn_the_second_factor_off(enrolled_user, practice):
    practice.requires_second_factor = False
    practice.save()

    assert post_login(enrolled_user.username) is None


def test_enrolment_uri_holds_the_secret_and_the_username(user):
    enrolment = post_enrolment(user)

    totp = pyotp.parse_uri(enrolment["uri"])

    assert (totp.secret, totp.name, totp.issuer) == (enrolment["secret"], user.username, "Nabij")


def test_enrolment_needs_the_password(user):
    assert post_enrolment(user, "incorrect")["code"] == "invalid_credentials"


def test_abandoned_enrolment_starts_again_with_another_secret(user):
    abandoned_secret = post_enrolment(user)["secret"]
    assert post_login(user.username) == "second_factor_enrolment_required"

    secret = post_enrolment(user)["secret"]

    assert secret != abandoned_secret
    assert post_login(user.username, totpCode=generate_code(secret)) is None


def test_password_alone_neither_signs_in_nor_enrols_again(enrolled_user):
    assert post_login(enrolled_user.username) == "second_factor_required"
    assert post_enrolment(enrolled_user)["code"] == "second_factor_required"


@pytest.mark.parametrize(
    ("step_offset", "expected"),
    [(-2, "second_factor_invalid"), (-1, None), (0, None), (1, None), (2, "second_factor_invalid")],
)
def test_clock_may_drift_one_step(enrolled_user, step_offset, expected):
    assert (
        post_login(enrolled_user.username, totpCode=generate_code(step_offset=step_offset))
        == expected
    )


@pytest.mark.parametrize("step_offset", [0, -1])
def test_used_or_earlier_code_is_refused(enrolled_user, step_offset):
    post_login(enrolled_user.username, totpCode=generate_code())

    replayed_code = generate_code(step_offset=step_offset)

    assert post_login(enrolled_user.username, totpCode=replayed_code) == "second_factor_invalid"


def test_concurrent_sign_ins_use_a_code_once(transactional_db, enrolled_user):
    codes = run_concurrently(
        lambda: post_login(enrolled_user.username, address="192.0.2.1", totpCode=generate_code()),
        lambda: post_login(enrolled_user.username, address="192.0.2.2", totpCode=generate_code()),
    )

    assert set(codes) == {None, "second_factor_invalid"}


def test_incorrect_codes_are_throttled(enrolled_user):
    for _ in range(SECOND_FACTOR_BY_ACCOUNT.max_failure_count):
        post_login(enrolled_user.username, totpCode="000000")

    assert post_login(enrolled_user.username, totpCode=generate_code()) == "second_factor_blocked"


def test_password_reset_keeps_the_second_factor(enrolled_user, practice):
    code = issue_code(enrolled_user)["code"]
    body = {"practiceCode": practice.agb_code, "code": code, "password": NEW_PASSWORD}

    ApiClient().post("/activate/password", body)

    assert not AuthSession.objects.filter_live().exists()
    assert post_login(enrolled_user.username, password=NEW_PASSWORD) == "second_factor_required"


def test_secret_is_encrypted_at_rest(enrolled_user):
    assert SECRET not in SecondFactor.objects.get().encrypted_secret


def test_sign_in_moves_the_secret_to_a_rotated_key(enrolled_user, settings):
    settings.SECRET_KEY_FALLBACKS = [settings.SECRET_KEY]
    settings.SECRET_KEY = "rotated-" + settings.SECRET_KEY
    post_login(enrolled_user.username, totpCode=generate_code())
    settings.SECRET_KEY_FALLBACKS = []

    assert post_login(enrolled_user.username, totpCode=generate_code(step_offset=1)) is None


def test_reset_signs_out_and_requires_enrolment(enrolled_user):
    reset_second_factor(enrolled_user)

    assert not AuthSession.objects.filter_live().exists()
    assert post_login(enrolled_user.username) == "second_factor_enrolment_required"
