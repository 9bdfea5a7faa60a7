"""How an app describes its operations to test/test_access.py, in `tests/access_cases.py`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from enum import Enum, auto
from importlib import import_module

from django.conf import settings

from accounts.models import Role
from test.factories import PatientFactory, PracticeFactory, UserFactory

# Stated apart from accounts/permissions.py, which the cases check.
EVERYONE = "patient assistant gp admin"
CARE_PARTIES = "patient assistant gp"
STAFF = "assistant gp admin"
CLINICAL_STAFF = "assistant gp"


class Scope(Enum):
    PUBLIC = auto()  # Needs no token.
    CALLER = auto()  # Names no id: the caller gets their own account's or practice's data.
    PRACTICE = auto()  # Names an object of a practice.
    PATIENT = auto()  # Names one patient's data, so it also serves proxies and writes the log.


@dataclass(frozen=True)
class Call:
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    format: str = "json"


class Clinic:
    """A practice with one user in each role. `caller` is the user who is about to call."""

    def __init__(self):
        self.practice = PracticeFactory()
        self.patient = PatientFactory(practice=self.practice)
        self.assistant = UserFactory(practice=self.practice, role=Role.ASSISTANT)
        self.gp = UserFactory(practice=self.practice, role=Role.GP)
        self.admin = UserFactory(practice=self.practice, role=Role.ADMIN)
        self.caller = None

    def get_user(self, role):
        return self.patient.user if role == Role.PATIENT else getattr(self, role)


@dataclass(frozen=True)
class AccessCase:
    """`roles` lists who may call. `build_call` creates the data for a call that succeeds."""

    scope: Scope
    roles: str = ""
    build_call: Callable[[Clinic], Call] = lambda clinic: Call()

    def allows_role(self, role):
        return role in self.roles.split()


def build_patient_case(roles, body=None):
    """Returns the case of an operation whose path names only the patient."""
    return AccessCase(
        Scope.PATIENT, roles, lambda clinic: Call(path={"patientId": clinic.patient.id}, body=body)
    )


def load_access_cases():
    return {
        name: case
        for path in sorted(settings.BASE_DIR.glob("*/tests/access_cases.py"))
        for name, case in import_module(f"{path.parts[-3]}.tests.access_cases").ACCESS_CASES.items()
    }
