from collections.abc import Callable
from dataclasses import replace

from django.db import connection, transaction

from accounts.models import Practice
from core.types import Row
from dev.demo.chat import seed_chat
from dev.demo.family import seed_access_log, seed_parent_grant
from dev.demo.patients import seed_patients
from dev.demo.practice import DemoPractice, create_demo_practice, read_demo_password
from dev.demo.prescriptions import seed_prescriptions
from dev.demo.profiles import DE_LINDE, HAVENZICHT
from dev.demo.records import seed_records
from dev.demo.scheduling import seed_scheduling
from dev.demo.triage import seed_triage

HISTORY_SEEDERS: list[Callable[[DemoPractice], None]] = [
    seed_parent_grant,
    seed_access_log,
    seed_scheduling,
    seed_triage,
    seed_chat,
    seed_records,
    seed_prescriptions,
    seed_patients,
]


def seed_history(demo: DemoPractice) -> None:
    for seeder in HISTORY_SEEDERS:
        seeder(demo)


@transaction.atomic
def seed_demo_practices() -> None:
    for profile in (DE_LINDE, HAVENZICHT):
        seed_history(create_demo_practice(profile))
    Practice.objects.create(
        name="Het Baken", agb_code="01099999", phone="050 555 0118", connected=False
    )


def generate_practice_code() -> str:
    """Uses the transaction id, because six random digits collide within a few hundred tests."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT txid_current()")
        return f"09{cursor.fetchone()[0] % 10**6:06}"


@transaction.atomic
def create_scratch_practice(*, has_history: bool) -> Row:
    """Creates a copy of De Linde for one browser test, and returns its logins by persona."""
    agb_code = generate_practice_code()
    demo = create_demo_practice(replace(DE_LINDE, agb_code=agb_code), f".{agb_code}")
    if has_history:
        seed_history(demo)
    patient_users = {persona: p.user for persona, p in demo.patients.items() if p.user}
    return {
        "practice_id": demo.practice.id,
        "practice_code": agb_code,
        "patient_ids": {persona: patient.id for persona, patient in demo.patients.items()},
        "logins": {
            persona: {
                "user_id": user.id,
                "role": user.role,
                "display_name": user.display_name,
                "username": user.username,
                "password": read_demo_password(),
                "practice_code": agb_code,
            }
            for persona, user in {**demo.staff, **patient_users}.items()
        },
    }
