import unicodedata
from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import AuthSession, FailureCounter
from accounts.services.activation_codes import issue_code
from accounts.services.throttles import PASSWORD_BY_ACCOUNT, PASSWORD_BY_ADDRESS
from accounts.services.users import create_staff_user, deactivate_user
from accounts.tasks import delete_expired_failure_counters
from accounts.tests.factories import NEW_PASSWORD, assign_password
from accounts.tests.requests import post_login
from test.concurrency import run_concurrently

ACCOUNT_LIMIT = PASSWORD_BY_ACCOUNT.max_failure_count


def exhaust_account_limit(username):
    for _ in range(ACCOUNT_LIMIT):
        post_login(username, "incorrect")


def exhaust_address_limit(address):
    post_login("nobody", address=address)
    counters = FailureCounter.objects.exclude(key=PASSWORD_BY_ACCOUNT.build_key("nobody"))
    counters.update(failure_count=PASSWORD_BY_ADDRESS.max_failure_count)


@pytest.fixture
def user(patient):
    return assign_password(patient.user)


def test_username_ignores_case_and_surrounding_spaces(user):
    assert post_login(f" {user.username.upper()} ") is None


def test_session_stores_the_device_name(user):
    post_login(user.username, deviceName="iPhone")

    assert AuthSession.objects.get(user=user).device_name == "iPhone"


def test_password_matches_in_either_unicode_composition(user):
    user.set_password("één koffie graag")
    user.save()

    assert post_login(user.username, unicodedata.normalize("NFD", "één koffie graag")) is None


def test_incorrect_password_and_unknown_username_get_the_same_code(user):
    assert post_login(user.username, "incorrect") == post_login("nobody") == "invalid_credentials"


def test_user_without_a_password_is_refused(practice):
    user = create_staff_user(practice_id=practice.id, display_name="Eva Bos", role="gp")

    assert post_login(user.username, user.password) == "invalid_credentials"


def test_deactivated_user_is_refused(user):
    deactivate_user(user.id)

    assert post_login(user.username) == "invalid_credentials"


def test_disconnected_practice_is_reported_only_for_the_correct_password(user, practice):
    practice.connected = False
    practice.save()

    assert post_login(user.username, "incorrect") == "invalid_credentials"
    assert post_login(user.username) == "practice_not_connected"


def test_account_is_throttled_from_any_address(user):
    exhaust_account_limit(user.username)

    assert post_login(user.username, address="192.0.2.2") == "too_many_attempts"


def test_unknown_username_is_throttled_like_an_account(db):
    exhaust_account_limit("nobody")

    assert post_login("nobody") == "too_many_attempts"


def test_throttle_ends_with_its_window(user, time_machine):
    exhaust_account_limit(user.username)
    time_machine.move_to(timezone.now() + PASSWORD_BY_ACCOUNT.window)

    assert post_login(user.username) is None


def test_password_reset_ends_the_account_throttle(user, patient, anonymous_api):
    exhaust_account_limit(user.username)
    body = {
        "practiceCode": patient.practice.agb_code,
        "birthDate": patient.birth_date,
        "code": issue_code(user)["code"],
        "password": NEW_PASSWORD,
    }

    anonymous_api.post("/activate/password", body)

    assert post_login(user.username, NEW_PASSWORD) is None


def test_successes_are_not_counted(user):
    assert {post_login(user.username) for _ in range(ACCOUNT_LIMIT + 1)} == {None}


def test_concurrent_attempts_cannot_exceed_the_limit(transactional_db, user):
    codes = run_concurrently(
        *(
            lambda index=index: post_login(user.username, "incorrect", f"192.0.2.{index}")
            for index in range(ACCOUNT_LIMIT + 4)
        )
    )

    assert codes.count("invalid_credentials") == ACCOUNT_LIMIT
    assert codes.count("too_many_attempts") == 4


@pytest.mark.parametrize(
    ("throttled_address", "address", "expected"),
    [
        ("192.0.2.1", "192.0.2.1", "too_many_attempts"),
        ("192.0.2.1", "192.0.2.2", None),
        ("2001:db8::1", "2001:db8::2", "too_many_attempts"),
        ("2001:db8::1", "2001:db8:0:1::1", None),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", None),
    ],
)
def test_address_throttle_covers_one_ipv4_address_or_ipv6_prefix(
    user, throttled_address, address, expected
):
    exhaust_address_limit(throttled_address)

    assert post_login(user.username, address=address) == expected


def test_cleanup_job_keeps_current_counters(db, time_machine):
    post_login("earlier", address="192.0.2.1")
    time_machine.move_to(timezone.now() + timedelta(hours=1))
    post_login("later", address="192.0.2.2")

    delete_expired_failure_counters()

    assert set(FailureCounter.objects.values_list("key", flat=True)) == {
        PASSWORD_BY_ACCOUNT.build_key("later"),
        PASSWORD_BY_ADDRESS.build_key("192.0.2.2"),
    }
