"""Creates one demo practice with its staff and patients."""

import json
from dataclasses import dataclass
from functools import cache

from django.conf import settings
from django.contrib.auth.hashers import make_password

from accounts.models import Language, Patient, Practice, Role, User
from dev.demo.profiles import PracticeProfile

LOGINS_PATH = settings.BASE_DIR.parent / "dev" / "logins.json"


@dataclass(frozen=True)
class DemoPractice:
    """`staff` and `patients` are keyed by the personas in profiles.py."""

    practice: Practice
    staff: dict[str, User]
    patients: dict[str, Patient]


def read_demo_password() -> str:
    """Returns the password that all demo logins share."""
    return str(json.loads(LOGINS_PATH.read_text(encoding="utf-8"))[0]["password"])


@cache
def hash_demo_password() -> str:
    return make_password(read_demo_password())


def create_demo_practice(profile: PracticeProfile, username_suffix: str = "") -> DemoPractice:
    practice = Practice.objects.create(
        name=profile.name,
        agb_code=profile.agb_code,
        address=profile.address,
        phone=profile.phone,
        out_of_hours_phone=profile.out_of_hours_phone,
        opening_hours=[
            {"weekday": weekday, "opens": "08:00", "closes": "17:00"} for weekday in range(1, 6)
        ],
        requires_second_factor=profile.requires_second_factor,
    )

    def create_user(username: str, display_name: str, role: Role) -> User:
        return User.objects.create(
            practice=practice,
            username=f"{username}{username_suffix}",
            password=hash_demo_password(),
            role=role,
            display_name=display_name,
            language=Language.ENGLISH,
        )

    staff = {
        persona: create_user(member.username, member.display_name, member.role)
        for persona, member in profile.staff.items()
    }
    patients = {}
    for number, (persona, person) in enumerate(profile.patients.items(), start=101):
        full_name = f"{person.given_name} {person.family_name}"
        patients[persona] = Patient.objects.create(
            practice=practice,
            user=create_user(person.username, full_name, Role.PATIENT) if person.username else None,
            given_name=person.given_name,
            family_name=person.family_name,
            birth_date=person.birth_date,
            patient_number=f"{number:05}",
            phone=f"06 5550 {number:04}",
            pharmacy_name=profile.pharmacy_name,
        )
    return DemoPractice(practice, staff, patients)
