from datetime import timedelta

import pytest
from django.utils import timezone

from core.rooms import get_session_room
from test.client import ApiClient
from test.concurrency import run_concurrently
from test.factories import PatientFactory


def post_refresh(tokens):
    return ApiClient().post("/refresh", {"refresh": tokens["refresh"]})


def get_account_status(access_token):
    return ApiClient().get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}").status_code


@pytest.fixture
def tokens(patient_api):
    return patient_api.tokens


def test_refresh_replaces_an_expired_access_token(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    refreshed = post_refresh(tokens).json()

    assert get_account_status(tokens["access"]) == 401
    assert get_account_status(refreshed["access"]) == 200


def test_access_token_that_was_accepted_before_still_expires(tokens, time_machine):
    assert get_account_status(tokens["access"]) == 200

    time_machine.move_to(timezone.now() + timedelta(minutes=16))

    assert get_account_status(tokens["access"]) == 401


def test_lost_refresh_responses_sign_nobody_out(tokens):
    post_refresh(tokens)
    post_refresh(tokens)

    refreshed = post_refresh(tokens).json()

    assert post_refresh(refreshed).status_code == 200


def test_concurrent_refreshes_all_return_usable_tokens(transactional_db, tokens):
    responses = run_concurrently(*[lambda: post_refresh(tokens)] * 4)

    assert [post_refresh(response.json()).status_code for response in responses] == [200] * 4


def test_superseded_refresh_token_revokes_the_session(tokens):
    latest = post_refresh(post_refresh(tokens).json()).json()

    assert post_refresh(tokens).status_code == 401
    assert get_account_status(latest["access"]) == 401


def test_tokens_are_not_interchangeable(tokens):
    assert post_refresh({"refresh": tokens["access"]}).status_code == 401
    assert get_account_status(tokens["refresh"]) == 401


@pytest.mark.parametrize(
    ("api_name", "idle_days", "expected"),
    [
        ("gp_api", 13, 200),
        ("gp_api", 14, 401),
        ("patient_api", 179, 200),
        ("patient_api", 180, 401),
    ],
)
def test_session_expires_after_the_idle_lifetime_of_its_role(
    request, time_machine, api_name, idle_days, expected
):
    tokens = request.getfixturevalue(api_name).tokens
    time_machine.move_to(timezone.now() + timedelta(days=idle_days))

    assert post_refresh(tokens).status_code == expected


def test_refresh_extends_the_session(gp_api, time_machine):
    tokens = gp_api.tokens
    for _ in range(2):
        time_machine.move_to(timezone.now() + timedelta(days=13))
        tokens = post_refresh(tokens).json()

    assert get_account_status(tokens["access"]) == 200


def test_sign_out_ends_access_refresh_socket_and_push(patient_api, tokens, events):
    session = patient_api.auth_session
    session.push_token = "device-token"
    session.save()

    patient_api.post("/logout")

    session.refresh_from_db()
    assert get_account_status(tokens["access"]) == 401
    assert post_refresh(tokens).status_code == 401
    assert get_session_room(session.id) in events.list_disconnected_rooms()
    assert session.push_token == ""


def test_sign_out_leaves_other_devices(patient, tokens):
    ApiClient(patient.user).post("/logout")

    assert get_account_status(tokens["access"]) == 200


def test_device_list_has_own_live_sessions_with_the_caller_first(patient, patient_api, gp_api):
    other_device = ApiClient(patient.user)
    ApiClient(patient.user).post("/logout")

    devices = patient_api.get("/me/devices").json()["results"]

    assert [(device["id"], device["isCurrent"]) for device in devices] == [
        (str(patient_api.auth_session.id), True),
        (str(other_device.auth_session.id), False),
    ]


def test_device_list_continues_on_the_next_page(patient, patient_api):
    for _ in range(31):
        ApiClient(patient.user)

    cursor = patient_api.get("/me/devices").json()["next"]

    assert len(patient_api.get("/me/devices", {"cursor": cursor}).json()["results"]) == 2


def test_user_signs_out_another_device(patient, patient_api):
    other_device = ApiClient(patient.user)

    patient_api.delete(f"/me/devices/{other_device.auth_session.id}")

    assert other_device.get("/me").status_code == 401


def test_device_of_another_user_is_not_found(practice, patient_api):
    other_patient_api = ApiClient(PatientFactory(practice=practice).user)

    assert patient_api.delete(f"/me/devices/{other_patient_api.auth_session.id}").status_code == 404
    assert other_patient_api.get("/me").status_code == 200


def test_disconnecting_the_practice_ends_its_sessions(practice, tokens):
    practice.connected = False
    practice.save()

    assert get_account_status(tokens["access"]) == 401
    assert post_refresh(tokens).status_code == 401
