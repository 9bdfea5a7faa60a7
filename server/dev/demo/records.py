"""Invented, model-written medical records."""

from datetime import timedelta
from functools import cache

from django.utils import timezone

from attachments.content import PreparedFile, prepare_file
from core.pdf import Document
from dev.demo.attachments import create_visible_attachment
from dev.demo.practice import DemoPractice
from records.models import EntryKind, EntryStatus, Medication, RecordEntry

# Name, dose, repeatable.
MEDICATIONS = {
    "patient": [
        ("Metformin 500 mg", "1 tablet twice a day", True),
        ("Simvastatin 40 mg", "1 tablet in the evening", True),
        ("Omeprazole 20 mg", "1 capsule a day", True),
        ("Amoxicillin 500 mg", "3 times a day for 7 days", False),
    ],
    "senior": [
        ("Furosemide 40 mg", "1 tablet in the morning", True),
        ("Metoprolol 50 mg", "1 tablet a day", True),
        ("Lisinopril 10 mg", "1 tablet a day", True),
        ("Apixaban 5 mg", "1 tablet twice a day", True),
    ],
    "parent": [("Levothyroxine 75 µg", "1 tablet before breakfast", True)],
    "child": [("Salbutamol inhaler 100 µg", "1 puff when short of breath", True)],
    "traveller": [("Cetirizine 10 mg", "1 tablet a day in the pollen season", True)],
}

# Persona, kind, age in days, title, body.
ENTRIES = [
    ("patient", "episode", 2100, "Type 2 diabetes", "Check-up with the nurse every 3 months."),
    ("patient", "episode", 420, "Heartburn", "Settled with omeprazole. Review once a year."),
    ("patient", "episode", 5, "Sinus infection", "A week of antibiotics. Call if fever returns."),
    ("patient", "allergy", 3300, "Sulfa antibiotics", "Itchy rash after 2 days of co-trimoxazole."),
    ("senior", "episode", 900, "Heart failure", "Weigh daily. Call after a 2 kg gain in 3 days."),
    ("senior", "episode", 1500, "Atrial fibrillation", "On a blood thinner."),
    ("senior", "allergy", 6000, "Penicillin", "Swollen lips and hives."),
    ("parent", "episode", 1300, "Underactive thyroid", "Blood test once a year."),
    ("child", "episode", 300, "Asthma", "Wheezes with colds. Uses a spacer."),
    ("child", "allergy", 700, "Peanuts", "Hives around the mouth."),
    ("traveller", "episode", 2500, "Hay fever", "Worst from April to June."),
]

# Persona, title, unit, reference range, comment on the latest value, values from oldest to latest.
LAB_SERIES = [
    (
        "patient",
        "HbA1c",
        "mmol/mol",
        ("20", "42"),
        "Moving the right way. We check again in 3 months.",
        ["66", "58", "53", "49"],
    ),
    ("patient", "Creatinine", "µmol/L", ("49", "90"), "", ["71", "74"]),
    ("patient", "Haemoglobin", "mmol/L", ("7.5", "10.0"), "", ["8.4"]),
    ("senior", "Potassium", "mmol/L", ("3.5", "5.0"), "Fine. No change.", ["4.1", "4.6", "4.4"]),
    ("senior", "eGFR", "mL/min/1.73 m²", ("60", ""), "A little low, and stable.", ["55", "54"]),
    ("parent", "TSH", "mU/L", ("0.4", "4.0"), "The dose is right.", ["6.2", "2.1"]),
]
LAB_INTERVAL_DAYS = 91
LATEST_LAB_AGE_DAYS = 4
LETTER_TITLE = "Eye clinic: yearly retina check"
LETTER_TEXT = "No damage from diabetes in either eye. The next check is in 2 years."


@cache
def prepare_letter_file() -> PreparedFile:
    document = Document(LETTER_TITLE)
    document.add_page()
    document.write_paragraph(LETTER_TITLE, size=18, is_bold=True)
    document.write_paragraph(f"\nDear colleague,\n\n{LETTER_TEXT}\n\nKind regards,\nThe eye clinic")
    return prepare_file(bytes(document.output()))


def build_entry(demo: DemoPractice, persona: str, age_days: int, **fields: object) -> RecordEntry:
    written_at = timezone.now() - timedelta(days=age_days)
    published = {
        "status": EntryStatus.PUBLISHED,
        "published_by": demo.staff["gp"],
        "published_at": written_at,
        "updated_by": demo.staff["gp"],
    }
    return RecordEntry(
        practice=demo.practice,
        patient=demo.patients[persona],
        date=written_at.date(),
        created_at=written_at,
        updated_at=written_at,
        **published | fields,
    )


def build_lab_entries(demo: DemoPractice) -> list[RecordEntry]:
    return [
        build_entry(
            demo,
            persona,
            LATEST_LAB_AGE_DAYS + index * LAB_INTERVAL_DAYS,
            kind=EntryKind.LAB,
            title=title,
            body="" if index else comment,
            lab_value=value,
            lab_unit=unit,
            reference_low=low,
            reference_high=high,
        )
        for persona, title, unit, (low, high), comment, values in LAB_SERIES
        for index, value in enumerate(reversed(values))
    ]


def build_letter(demo: DemoPractice) -> RecordEntry:
    attachment = create_visible_attachment(
        demo.patients["patient"], demo.staff["assistant"], prepare_letter_file(), "eye-clinic.pdf"
    )
    return build_entry(
        demo,
        "patient",
        45,
        kind=EntryKind.LETTER,
        title=LETTER_TITLE,
        body=LETTER_TEXT,
        attachment=attachment,
    )


def build_draft(demo: DemoPractice) -> RecordEntry:
    return build_entry(
        demo,
        "patient",
        1,
        kind=EntryKind.LAB,
        title="LDL cholesterol",
        lab_value="2.3",
        lab_unit="mmol/L",
        reference_high="2.6",
        status=EntryStatus.DRAFT,
        published_by=None,
        published_at=None,
        updated_by=demo.staff["assistant"],
    )


def seed_records(demo: DemoPractice) -> None:
    prescribed_at = timezone.now() - timedelta(days=120)
    Medication.objects.bulk_create(
        Medication(
            practice=demo.practice,
            patient=demo.patients[persona],
            name=name,
            dose=dose,
            repeatable=repeatable,
            created_at=prescribed_at,
            updated_at=prescribed_at,
            updated_by=demo.staff["gp"],
        )
        for persona, medications in MEDICATIONS.items()
        for name, dose, repeatable in medications
    )
    entries = [
        build_entry(demo, persona, age_days, kind=kind, title=title, body=body)
        for persona, kind, age_days, title, body in ENTRIES
    ]
    RecordEntry.objects.bulk_create(
        [*entries, *build_lab_entries(demo), build_letter(demo), build_draft(demo)]
    )
