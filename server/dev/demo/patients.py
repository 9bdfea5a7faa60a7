"""Patients without an activated account."""

import random
from datetime import date, timedelta

from django.utils import timezone

from accounts.models import ActivationCode, CodeStatus, Patient
from accounts.services.activation_codes import issue_patient_codes
from dev.demo.practice import DemoPractice

FIRST_PATIENT_NUMBER = 201
# Names that repeat none of the personas', so that a test can search for a persona by name.
PATIENT_NAMES = [
    "Fatma Aydın",
    "Cornelis Blom",
    "Saskia Brouwer",
    "Maarten van den Broek",
    "Lieke Dekker",
    "Zoë Dijkstra",
    "Hendrik van Dongen",
    "Rachid Bouali",
    "Marloes de Graaf",
    "Bram de Graaf",
    "Aaltje de Groot",
    "Thijs 't Hart",
    "Yvonne Hendriks",
    "Mehmet Kaya",
    "Joris Koster",
    "Agnieszka Król",
    "Wilma van Leeuwen",
    "Sven van der Linden",
    "Gerrit Maas",
    "Anouk Meijer",
    "Renée Müller",
    "Linh Nguyễn",
    "Seán O’Brien",
    "Dewi Pattinama",
    "Johanna Peeters-Kok",
    "Olena Shevchenko",
    "Dirk Schouten",
    "Amrita Sewdien",
    "Tessa Timmermans",
    "Klaas Veenstra",
    "Iris Verhoeven",
    "Hugo Wouters",
    "Dawit Yohannes",
    "Greet van der Zee",
]


def seed_patients(demo: DemoPractice) -> None:
    generator = random.Random(0)
    patients = Patient.objects.bulk_create(
        Patient(
            practice=demo.practice,
            given_name=name.partition(" ")[0],
            family_name=name.partition(" ")[2],
            birth_date=date(1938, 1, 1) + timedelta(days=generator.randrange(70 * 365)),
            patient_number=f"{number:05}",
            is_active=name != "Gerrit Maas",
        )
        for number, name in enumerate(PATIENT_NAMES, start=FIRST_PATIENT_NUMBER)
    )
    _, expired, locked = invited = patients[1:4]
    issue_patient_codes([patient.id for patient in invited])
    ActivationCode.objects.filter(user__patient=expired).update(
        expires_at=timezone.now() - timedelta(days=3)
    )
    ActivationCode.objects.filter(user__patient=locked).update(status=CodeStatus.LOCKED)
