from uuid import uuid4

import pytest
from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX

from accounts.models import ActivationCode, Role, SecondFactor, User
from accounts.services.users import create_staff_user
from chat.models import Thread
from chat.tests.factories import create_thread
from core.rooms import get_session_room, get_staff_room, get_user_room
from practices.errors import LastAdminError
from practices.services import staff
from test.client import create_actor
from test.concurrency import run_concurrently
from test.factories import UserFactory

ADMIN_REMOVALS = [{"isActive": False}, {"role": "gp"}]


def test_colleagues_are_the_active_staff_by_name(practice, patient, gp, gp_api):
    colleague = UserFactory(practice=practice, display_name="Anouk Smit")
    UserFactory(practice=practice, is_active=False)

    results = gp_api.get("/staff").json()["results"]

    assert [row["id"] for row in results] == [str(colleague.id), str(gp.id)]


def test_accounts_list_deactivated_staff_last_in_constant_queries(
    practice, admin_api, django_assert_num_queries
):
    UserFactory(practice=practice, display_name="Anouk Smit", is_active=False)
    UserFactory.create_batch(2, practice=practice)

    with django_assert_num_queries(2):
        results = admin_api.get("/staff/accounts").json()["results"]

    assert [row["isActive"] for row in results] == [True, True, True, False]


def test_added_colleague_gets_a_code_that_activates(practice, admin_api, anonymous_api, events):
    added = admin_api.post("/staff", {"displayName": "Eva Bos", "role": "assistant"}).json()

    body = {"practiceCode": practice.agb_code, "code": added["issuedCode"]["code"]}
    assert anonymous_api.post("/activate", body).json()["username"] == "e.bos"
    assert added["account"]["activationState"] == "pending"
    assert events.list_payloads("resource:update", get_staff_room(practice.id)) == [
        {"resource": "staff", "patientId": None}
    ]


def test_retry_with_the_same_id_adds_no_colleague(practice, admin_api, anonymous_api):
    body = {"id": uuid4(), "displayName": "Eva Bos", "role": "assistant"}
    admin_api.post("/staff", body)

    added = admin_api.post("/staff", {**body, "role": "gp"}).json()

    assert User.objects.get(display_name="Eva Bos").role == Role.GP
    activation = {"practiceCode": practice.agb_code, "code": added["issuedCode"]["code"]}
    assert anonymous_api.post("/activate", activation).status_code == 200


def test_id_of_an_account_that_is_not_a_new_colleague_gets_no_code(admin_api, patient, gp):
    other_practice_user = UserFactory(password=UNUSABLE_PASSWORD_PREFIX)

    for user in (admin_api.user, gp, patient.user, other_practice_user):
        body = {"id": user.id, "displayName": "Eva Bos", "role": "gp"}
        assert admin_api.post("/staff", body).status_code == 404

    assert not ActivationCode.objects.exists()


def test_staff_cannot_have_the_patient_role(admin_api, gp):
    response = admin_api.patch(f"/staff/{gp.id}", {"role": "patient"})

    assert response.json()["fields"] == {"role": ["invalid_choice"]}


def test_patient_cannot_be_changed_as_staff(admin_api, patient):
    assert admin_api.patch(f"/staff/{patient.user_id}", {"role": "gp"}).status_code == 404


def test_staff_limit_applies_to_adding_and_reactivating(practice, admin_api, monkeypatch):
    monkeypatch.setattr(staff, "MAX_ACTIVE_STAFF_COUNT", 1)
    deactivated_user = UserFactory(practice=practice, is_active=False)

    added = admin_api.post("/staff", {"displayName": "Eva Bos", "role": "gp"})
    reactivated = admin_api.patch(f"/staff/{deactivated_user.id}", {"isActive": True})

    assert added.json()["code"] == reactivated.json()["code"] == "staff_limit_reached"


def test_role_change_applies_to_the_next_request_and_the_socket(admin_api, gp, gp_api, events):
    admin_api.patch(f"/staff/{gp.id}", {"role": "assistant"})

    assert gp_api.get("/me").json()["user"]["role"] == "assistant"
    assert get_user_room(gp.id) in events.list_disconnected_rooms()


def test_deactivation_ends_access_and_the_socket(admin_api, gp, gp_api, events):
    admin_api.patch(f"/staff/{gp.id}", {"isActive": False})

    assert gp_api.get("/me").status_code == 401
    assert get_session_room(gp_api.auth_session.id) in events.list_disconnected_rooms()


@pytest.mark.parametrize(
    ("changes", "is_assigned"),
    [({"isActive": False}, False), ({"role": "admin"}, False), ({"role": "gp"}, True)],
)
def test_threads_return_to_the_shared_inbox_when_their_assignee_cannot_answer(
    admin_api, assistant, patient, changes, is_assigned
):
    create_thread(patient)
    Thread.objects.update(assignee=assistant)

    admin_api.patch(f"/staff/{assistant.id}", changes)

    assert Thread.objects.filter(assignee=assistant).exists() == is_assigned


def test_reactivation_does_not_restore_sessions(admin_api, gp, gp_api):
    admin_api.patch(f"/staff/{gp.id}", {"isActive": False})

    account = admin_api.patch(f"/staff/{gp.id}", {"isActive": True}).json()

    assert account["isActive"]
    assert gp_api.get("/me").status_code == 401


def test_deactivated_colleague_gets_no_code(practice, admin_api):
    deactivated_user = UserFactory(practice=practice, is_active=False)

    response = admin_api.post(f"/staff/{deactivated_user.id}/activation-code")

    assert response.json()["code"] == "account_deactivated"


@pytest.mark.parametrize("changes", ADMIN_REMOVALS)
def test_last_admin_cannot_be_deactivated_or_get_another_role(admin, admin_api, changes):
    assert admin_api.patch(f"/staff/{admin.id}", changes).json()["code"] == "last_admin"


@pytest.mark.parametrize("changes", ADMIN_REMOVALS)
def test_admin_can_be_removed_when_another_remains(practice, admin, admin_api, changes):
    UserFactory(practice=practice, role=Role.ADMIN)

    assert admin_api.patch(f"/staff/{admin.id}", changes).status_code == 200


def test_admin_without_a_password_does_not_count(practice, admin, admin_api):
    create_staff_user(practice_id=practice.id, display_name="Eva Bos", role=Role.ADMIN)

    assert admin_api.patch(f"/staff/{admin.id}", {"role": "gp"}).json()["code"] == "last_admin"


def test_two_admins_cannot_deactivate_each_other(transactional_db, practice, admin):
    other_admin = UserFactory(practice=practice, role=Role.ADMIN)
    first_actor, second_actor = create_actor(admin), create_actor(other_admin)

    def try_deactivation(actor, user):
        try:
            staff.update_staff(actor, user.id, {"is_active": False})
        except LastAdminError:
            return False
        return True

    outcomes = run_concurrently(
        lambda: try_deactivation(first_actor, other_admin),
        lambda: try_deactivation(second_actor, admin),
    )

    assert sorted(outcomes) == [False, True]
    assert User.objects.filter(role=Role.ADMIN, is_active=True).count() == 1


def test_admin_resets_the_second_factor_of_a_colleague(admin_api, gp):
    def list_enrolled_ids():
        accounts = admin_api.get("/staff/accounts").json()["results"]
        return [account["id"] for account in accounts if account["hasSecondFactor"]]

    SecondFactor.objects.create(user=gp, encrypted_secret="secret", last_timecode=1)
    enrolled_ids_before = list_enrolled_ids()

    admin_api.delete(f"/staff/{gp.id}/second-factor")

    assert (enrolled_ids_before, list_enrolled_ids()) == ([str(gp.id)], [])


def test_admin_cannot_reset_their_own_credentials(admin, admin_api):
    assert admin_api.delete(f"/staff/{admin.id}/second-factor").status_code == 403
    assert admin_api.post(f"/staff/{admin.id}/activation-code").status_code == 403
