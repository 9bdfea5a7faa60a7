"""The layout of the record's PDF."""

from datetime import date

from core.pdf import ACCENT_COLOR, SECONDARY_TEXT_COLOR, Document
from core.types import Row
from records.export.texts import TEXTS

SECTION_KINDS = ("allergy", "episode", "lab", "letter")
# The vertical space that a heading or title needs below it, so that it does not end a page.
MIN_SECTION_HEIGHT_MM = 40
MIN_ITEM_HEIGHT_MM = 20
FOOTER_OFFSET_MM = -15


def join_details(*details: str | None) -> str:
    return " · ".join(filter(None, details))


class RecordDocument(Document):
    def __init__(self, patient: Row, language: str) -> None:
        self.texts = TEXTS[language]
        self.patient = patient
        super().__init__(self.texts["title"])
        self.set_lang(language)

    def format_date(self, value: date) -> str:
        return f"{value.day} {self.texts['months'].split()[value.month - 1]} {value.year}"

    def format_lab_result(self, entry: Row) -> str:
        value, low, high = (
            entry[name].replace(".", self.texts["decimal_separator"])
            for name in ("lab_value", "reference_low", "reference_high")
        )
        range_key = "range" if low and high else "range_from" if low else "range_to"
        return join_details(
            f"{value} {entry['lab_unit']}".strip(),
            self.texts[range_key].format(low=low, high=high) if low or high else None,
            self.texts.get(entry["range_status"]),
        )

    def write_detail(self, text: str) -> None:
        self.write_paragraph(text, size=9.5, color=SECONDARY_TEXT_COLOR)

    def footer(self) -> None:
        self.set_y(FOOTER_OFFSET_MM)
        page = self.texts["page"].format(number=self.page_no())
        birth_date = self.format_date(self.patient["birth_date"])
        self.write_detail(join_details(page, birth_date, self.patient["full_name"]))

    def reserve_height(self, height_mm: float) -> None:
        if self.will_page_break(height_mm):
            self.add_page()

    def write_heading(self, key: str) -> None:
        self.ln(5)
        self.reserve_height(MIN_SECTION_HEIGHT_MM)
        self.write_paragraph(self.texts[key], size=14, is_bold=True, color=ACCENT_COLOR)
        self.line(self.l_margin, self.y, self.w - self.r_margin, self.y)
        self.ln(3)

    def write_item(self, title: str, detail: str, *paragraphs: str) -> None:
        self.reserve_height(MIN_ITEM_HEIGHT_MM)
        self.write_paragraph(title, is_bold=True)
        for paragraph in filter(None, paragraphs):
            self.write_paragraph(paragraph)
        if detail:
            self.write_detail(detail)
        self.ln(3)

    def write_introduction(self, export_date: date) -> None:
        self.write_paragraph(self.texts["title"], size=22, is_bold=True, color=ACCENT_COLOR)
        self.ln(2)
        self.write_paragraph(self.patient["full_name"], size=14, is_bold=True)
        birth_date = self.format_date(self.patient["birth_date"])
        self.write_paragraph(self.texts["born"].format(date=birth_date))
        self.ln(2)
        self.write_detail(join_details(*self.patient["practice_details"]))
        self.write_detail(self.texts["scope"].format(date=self.format_date(export_date)))

    def write_medications(self, medications: list[Row]) -> None:
        self.write_heading("medication")
        for medication in medications:
            detail = self.texts["repeatable"] if medication["repeatable"] else ""
            self.write_item(medication["name"], detail, medication["dose"])
        if not medications:
            self.write_paragraph(self.texts["empty"])

    def write_entries(self, kind: str, entries: list[Row]) -> None:
        self.write_heading(kind)
        for entry in entries:
            file_name = entry["attachment_file_name"]
            self.write_item(
                entry["title"],
                join_details(
                    self.format_date(entry["date"]),
                    entry["published_by_name"],
                    self.texts["corrected"] if entry["is_corrected"] else None,
                ),
                self.format_lab_result(entry),
                entry["body"],
                self.texts["attachment"].format(file_name=file_name) if file_name else "",
            )
        if not entries:
            is_allergy = kind == "allergy"
            self.write_paragraph(self.texts["no_allergies" if is_allergy else "empty"])


def render_record(
    patient: Row, medications: list[Row], entries: list[Row], language: str, export_date: date
) -> bytes:
    document = RecordDocument(patient, language)
    document.add_page()
    document.write_introduction(export_date)
    document.write_medications(medications)
    for kind in SECTION_KINDS:
        document.write_entries(kind, [entry for entry in entries if entry["kind"] == kind])
    return bytes(document.output())
