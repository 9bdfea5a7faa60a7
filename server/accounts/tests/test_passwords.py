import pytest

from accounts.services.throttles import PASSWORD_BY_ACCOUNT
from accounts.tests.factories import NEW_PASSWORD, PASSWORD, assign_password
from test.client import ApiClient
from test.responses import get_refusal


@pytest.fixture
def user(patient):
    patient.user.display_name = "Jan van der Berg"
    return assign_password(patient.user)


def post_change(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return ApiClient(user).post("/me/password", body)


def test_change_replaces_the_password(user):
    post_change(user)

    user.refresh_from_db()
    assert user.check_password(NEW_PASSWORD)


def test_change_signs_out_only_the_other_devices(user, patient_api):
    other_device = ApiClient(user)

    patient_api.post("/me/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert patient_api.get("/me").status_code == 200
    assert other_device.get("/me").status_code == 401


def test_incorrect_current_password_is_not_an_expired_session(user):
    response = post_change(user, current_password="incorrect")

    assert get_refusal(response) == (403, "incorrect_password")


def test_incorrect_current_passwords_are_throttled(user):
    for _ in range(PASSWORD_BY_ACCOUNT.max_failure_count):
        post_change(user, current_password="incorrect")

    assert post_change(user).json()["code"] == "too_many_attempts"


@pytest.mark.parametrize(
    ("password", "expected"),
    [
        ("tulp wind", "password_too_short"),
        ("839201746512", "password_entirely_numeric"),
        ("password123", "password_too_common"),
        ("janvanderberg", "password_too_similar"),
        ("x" * 257, "max_length"),
    ],
)
def test_weak_password_gets_the_code_of_its_rule(user, password, expected):
    assert post_change(user, new_password=password).json()["fields"] == {"newPassword": [expected]}
