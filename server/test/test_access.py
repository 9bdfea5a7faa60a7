"""Calls every REST operation and socket event as each kind of caller."""

from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.models import Role
from audit.models import AccessLogEntry
from core.socket_registry import get_client_events
from test.access import Clinic, Scope
from test.calls import CASES, perform_call
from test.contract import get_schema, list_operations
from test.factories import PatientFactory, ProxyGrantFactory

pytestmark = pytest.mark.django_db

PROTECTED = [name for name, case in CASES.items() if case.scope != Scope.PUBLIC]
ALLOWED = [(name, role) for name in PROTECTED for role in Role if CASES[name].allows_role(role)]
DENIED = [(name, role) for name in PROTECTED for role in Role if not CASES[name].allows_role(role)]
OPEN_TO_PROXIES = [
    name for name, role in ALLOWED if role == Role.PATIENT and CASES[name].scope == Scope.PATIENT
]


@pytest.fixture
def clinic():
    return Clinic()


def test_every_operation_and_event_has_an_access_case():
    assert set(CASES) == {*list_operations(), *get_client_events()}


def test_only_public_cases_are_declared_without_security():
    operations = [op for item in get_schema()["paths"].values() for op in item.values()]
    unsecured = {op["operationId"] for op in operations if "security" not in op}
    assert unsecured == set(CASES) - set(PROTECTED)


@pytest.mark.parametrize("name", PROTECTED)
def test_anonymous_caller_is_refused(name, clinic):
    assert perform_call(name, clinic, None)[0] == "not_authenticated"


@pytest.mark.parametrize(("name", "role"), ALLOWED)
def test_allowed_role_succeeds_and_patient_access_is_logged(name, role, clinic):
    user = clinic.get_user(role)

    error_code, text = perform_call(name, clinic, user)

    assert error_code is None, text
    if CASES[name].scope == Scope.PATIENT:
        entries = AccessLogEntry.objects.filter(patient=clinic.patient, actor=user, actor_role=role)
        assert entries.exists()


@pytest.mark.parametrize(("name", "role"), DENIED)
def test_other_role_is_forbidden(name, role, clinic):
    assert perform_call(name, clinic, clinic.get_user(role))[0] == "forbidden"


@pytest.mark.parametrize(("name", "role"), ALLOWED)
def test_user_of_another_practice_gets_nothing(name, role, clinic):
    error_code, text = perform_call(name, clinic, Clinic().get_user(role))

    if CASES[name].scope == Scope.CALLER:
        assert str(clinic.patient.id) not in text
        assert str(clinic.gp.id) not in text
    else:
        assert error_code == "not_found"


@pytest.mark.parametrize("name", OPEN_TO_PROXIES)
def test_another_patient_of_the_practice_gets_not_found(name, clinic):
    other_patient = PatientFactory(practice=clinic.practice)

    assert perform_call(name, clinic, other_patient.user)[0] == "not_found"


@pytest.mark.parametrize("name", OPEN_TO_PROXIES)
def test_proxy_with_live_grant_succeeds_as_the_logged_actor(name, clinic):
    grant = ProxyGrantFactory(patient=clinic.patient)

    error_code, text = perform_call(name, clinic, grant.user)

    assert error_code is None, text
    assert AccessLogEntry.objects.filter(patient=clinic.patient, actor=grant.user).exists()


@pytest.mark.parametrize("end_field", ["expires_at", "revoked_at"])
@pytest.mark.parametrize("name", OPEN_TO_PROXIES)
def test_proxy_with_ended_grant_gets_not_found(name, end_field, clinic):
    end_time = timezone.now() - timedelta(seconds=1)
    grant = ProxyGrantFactory(patient=clinic.patient, **{end_field: end_time})

    assert perform_call(name, clinic, grant.user)[0] == "not_found"
