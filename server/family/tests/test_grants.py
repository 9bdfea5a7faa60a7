from datetime import UTC, date, datetime

import pytest

from accounts.models import ProxyGrant
from core.rooms import get_user_room
from family.services import recalculate_grant_expiry
from test.client import ApiClient
from test.factories import PatientFactory, ProxyGrantFactory

BIRTH_DATE_AT_11, BIRTH_DATE_AT_13, BIRTH_DATE_AT_16 = (
    date(2015, 2, 1),
    date(2013, 6, 1),
    date(2011, 1, 11),
)


@pytest.fixture(autouse=True)
def set_current_time(time_machine):
    time_machine.move_to(datetime(2027, 1, 11, 9, 0, tzinfo=UTC))


@pytest.fixture
def create_child(practice):
    return lambda birth_date: PatientFactory(practice=practice, user=None, birth_date=birth_date)


def post_grant(api, patient, proxy, relationship="parent", **fields):
    body = {"proxyPatientId": proxy.id, "relationship": relationship, **fields}
    return api.post(f"/patients/{patient.id}/proxy-grants", body)


def list_profile_ids(user):
    return [profile["id"] for profile in ApiClient(user).get("/me").json()["patients"]]


def test_parent_gets_the_childs_profile_after_their_own(assistant_api, patient, create_child):
    child = create_child(BIRTH_DATE_AT_11)

    post_grant(assistant_api, child, patient)

    assert list_profile_ids(patient.user) == [str(patient.id), str(child.id)]


@pytest.mark.parametrize(("utc_time", "profile_count"), [((22, 59), 2), ((23, 0), 1)])
def test_grant_ends_at_local_midnight_on_the_12th_birthday(
    assistant_api, patient, create_child, time_machine, utc_time, profile_count
):
    post_grant(assistant_api, create_child(BIRTH_DATE_AT_11), patient)

    time_machine.move_to(datetime(2027, 1, 31, *utc_time, tzinfo=UTC))

    assert len(list_profile_ids(patient.user)) == profile_count


def test_renewal_with_consent_lasts_until_16(assistant, patient, create_child, time_machine):
    child = create_child(BIRTH_DATE_AT_11)
    post_grant(ApiClient(assistant), child, patient)
    time_machine.move_to(datetime(2027, 2, 2, tzinfo=UTC))

    post_grant(ApiClient(assistant), child, patient, hasConsent=True)

    grant = ProxyGrant.objects.get(revoked_at=None)
    assert (grant.has_consent, grant.expires_at) == (True, datetime(2031, 1, 31, 23, tzinfo=UTC))


@pytest.mark.parametrize(
    ("birth_date", "relationship", "has_consent", "expected_code"),
    [
        (BIRTH_DATE_AT_13, "parent", False, "consent_required"),
        (BIRTH_DATE_AT_16, "parent", True, "parent_access_ended"),
        (BIRTH_DATE_AT_16, "carer", False, "consent_required"),
    ],
)
def test_grant_outside_the_terms_is_refused(
    assistant_api, patient, create_child, birth_date, relationship, has_consent, expected_code
):
    child = create_child(birth_date)

    response = post_grant(assistant_api, child, patient, relationship, hasConsent=has_consent)

    assert response.json()["code"] == expected_code


def test_adults_carer_has_no_end_date(assistant_api, patient, create_child):
    post_grant(assistant_api, create_child(BIRTH_DATE_AT_16), patient, "carer", hasConsent=True)

    assert ProxyGrant.objects.get().expires_at is None


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"user": None}, "proxy_has_no_account"),
        ({"birth_date": BIRTH_DATE_AT_13}, "proxy_not_eligible"),
        ({"is_active": False}, "account_deactivated"),
    ],
)
def test_unsuitable_proxy_is_refused(assistant_api, practice, create_child, fields, expected_code):
    proxy = PatientFactory(practice=practice, **fields)

    assert (
        post_grant(assistant_api, create_child(BIRTH_DATE_AT_11), proxy).json()["code"]
        == expected_code
    )


def test_proxy_of_another_practice_is_not_found(assistant_api, create_child):
    assert (
        post_grant(assistant_api, create_child(BIRTH_DATE_AT_11), PatientFactory()).status_code
        == 404
    )


def test_revocation_by_the_patient_closes_the_proxys_sockets(patient_api, patient, events):
    grant = ProxyGrantFactory(patient=patient)

    patient_api.delete(f"/proxy-grants/{grant.id}")

    assert events.list_disconnected_rooms() == [get_user_room(grant.user_id)]
    assert str(patient.id) not in list_profile_ids(grant.user)


def test_proxy_cannot_revoke_another_proxy(patient):
    first, second = ProxyGrantFactory.create_batch(2, patient=patient)

    assert ApiClient(first.user).delete(f"/proxy-grants/{second.id}").status_code == 404


def test_proxy_sees_no_other_grants_of_the_patient(patient, create_child):
    first, _ = ProxyGrantFactory.create_batch(2, patient=patient)
    ProxyGrantFactory(patient=create_child(BIRTH_DATE_AT_11), user=patient.user)

    access = ApiClient(first.user).get(f"/patients/{patient.id}/proxy-grants").json()

    assert ([grant["id"] for grant in access["proxies"]], access["dependants"]) == (
        [str(first.id)],
        [],
    )


def test_grants_are_not_transitive(patient, create_child):
    child = create_child(BIRTH_DATE_AT_11)
    ProxyGrantFactory(patient=child, user=patient.user)

    carer = ProxyGrantFactory(patient=patient).user

    assert str(child.id) not in list_profile_ids(carer)


def test_corrected_birth_date_ends_a_grant_that_needed_consent(
    assistant_api, patient, create_child
):
    child = create_child(BIRTH_DATE_AT_11)
    post_grant(assistant_api, child, patient)
    child.birth_date = BIRTH_DATE_AT_13
    child.save()

    recalculate_grant_expiry([child.id])

    assert list_profile_ids(patient.user) == [str(patient.id)]
