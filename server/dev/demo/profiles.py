"""The demo practices. Each has the same personas, so that one history fits them all."""

from dataclasses import dataclass
from datetime import date, timedelta

from accounts.models import Role


@dataclass(frozen=True)
class StaffProfile:
    display_name: str
    username: str
    role: Role


@dataclass(frozen=True)
class PatientProfile:
    given_name: str
    family_name: str
    birth_date: date
    username: str | None = None


@dataclass(frozen=True)
class PracticeProfile:
    name: str
    agb_code: str
    address: str
    phone: str
    out_of_hours_phone: str
    pharmacy_name: str
    requires_second_factor: bool
    staff: dict[str, StaffProfile]
    patients: dict[str, PatientProfile]


# Relative to today, so that the child stays under 12 and the parent's grant stays live.
CHILD_BIRTH_DATE = date.today() - timedelta(days=5 * 365 + 130)  # noqa: DTZ011

DE_LINDE = PracticeProfile(
    name="De Linde",
    agb_code="01054321",
    address="Lindelaan 12, 3581 AB Utrecht",
    phone="030 555 0142",
    out_of_hours_phone="088 555 0199",
    pharmacy_name="Apotheek Het Plein",
    requires_second_factor=False,
    staff={
        "assistant": StaffProfile("Sanne Bakker", "s.bakker", Role.ASSISTANT),
        "colleague": StaffProfile("Lotte Jansen", "l.jansen", Role.ASSISTANT),
        "gp": StaffProfile("Dr M. Visser", "m.visser", Role.GP),
        "locum": StaffProfile("Dr Y. El Amrani", "y.elamrani", Role.GP),
        "admin": StaffProfile("Ruben de Boer", "r.deboer", Role.ADMIN),
    },
    patients={
        "patient": PatientProfile("Anna", "de Vries", date(1968, 3, 14), "a.devries"),
        "senior": PatientProfile("Jan", "van der Berg", date(1952, 6, 2), "j.vanderberg"),
        "parent": PatientProfile("Elif", "Çelik", date(1990, 11, 23), "e.celik"),
        "child": PatientProfile("Noor", "Çelik", CHILD_BIRTH_DATE),
        "traveller": PatientProfile("Pieter", "Smit", date(1985, 7, 30), "p.smit"),
        "newcomer": PatientProfile("Wei", "Zhang", date(1997, 1, 5)),
    },
)

HAVENZICHT = PracticeProfile(
    name="Havenzicht",
    agb_code="01067890",
    address="Wijnhaven 88, 3011 WT Rotterdam",
    phone="010 555 0173",
    out_of_hours_phone="088 555 0120",
    pharmacy_name="Apotheek De Kade",
    requires_second_factor=True,
    staff={
        "assistant": StaffProfile("Priya Ramdin", "p.ramdin", Role.ASSISTANT),
        "colleague": StaffProfile("Daan Mulder", "d.mulder", Role.ASSISTANT),
        "gp": StaffProfile("Dr T. Hoekstra", "t.hoekstra", Role.GP),
        "locum": StaffProfile("Dr C. Martina", "c.martina", Role.GP),
        "admin": StaffProfile("Ingrid Vos", "i.vos", Role.ADMIN),
    },
    patients={
        "patient": PatientProfile("Marijke", "Kuipers", date(1964, 9, 9), "m.kuipers"),
        "senior": PatientProfile("Willem", "ter Horst", date(1947, 2, 18), "w.terhorst"),
        "parent": PatientProfile("Samira", "Bouzid", date(1988, 4, 12), "s.bouzid"),
        "child": PatientProfile("Lina", "Bouzid", CHILD_BIRTH_DATE),
        "traveller": PatientProfile("Tomasz", "Kowalski", date(1992, 12, 1), "t.kowalski"),
        "newcomer": PatientProfile("Femke", "van Dijk", date(2001, 5, 21)),
    },
)
