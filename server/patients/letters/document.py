"""The layout of activation letters: one page each, in Dutch and English.

A letter omits the birth date, which is the second thing that activation asks for.
"""

from typing import cast
from zoneinfo import ZoneInfo

from core.pdf import (
    ACCENT_COLOR,
    FONT_FAMILY,
    SECONDARY_TEXT_COLOR,
    TEXT_COLOR,
    Document,
)
from core.types import Row
from patients.letters import texts

PANEL_COLOR = "#E8F6F8"
PANEL_HEIGHT_MM = 44
PANEL_PADDING_MM = 7
STEP_INDENT_MM = 6
BODY_SIZE = 12


class LetterDocument(Document):
    def __init__(self, practice: Row) -> None:
        super().__init__(texts.TITLE)
        self.set_lang("nl")
        # Long names take the bottom margin, so that each letter stays one sheet.
        self.set_auto_page_break(False)
        self.practice = practice
        self.wrapped_lines: dict[str, list[str]] = {}

    def set_style(self, size: float, *, is_bold: bool = False, color: str = TEXT_COLOR) -> None:
        self.set_font(FONT_FAMILY, "B" if is_bold else "", size)
        self.set_text_color(color)

    def write_fixed_text(self, text: str, indent: float = 0) -> None:
        """Wraps `text` once for all letters, because wrapping dominates the rendering time."""
        if text not in self.wrapped_lines:
            lines = self.multi_cell(self.epw - indent, text=text, dry_run=True, output="LINES")
            self.wrapped_lines[text] = cast(list[str], lines)
        for line in self.wrapped_lines[text]:
            self.text(self.l_margin + indent, self.y + self.font_size, line)
            self.ln(self.font_size * 1.35)

    def write_heading(self, name: str) -> None:
        practice = self.practice
        self.write_paragraph(practice["name"], size=16, is_bold=True, color=ACCENT_COLOR)
        contact = " · ".join(filter(None, [practice["address"], practice["phone"]]))
        self.write_paragraph(contact, size=10, color=SECONDARY_TEXT_COLOR)
        self.ln(7)
        self.set_style(10, color=SECONDARY_TEXT_COLOR)
        self.write_fixed_text(texts.CONFIDENTIAL_LABEL)
        self.write_paragraph(name, size=14, is_bold=True)
        self.ln(7)

    def write_instructions(self, language: str) -> None:
        localized_texts = texts.TEXTS[language]
        self.set_style(15, is_bold=True, color=ACCENT_COLOR)
        self.write_fixed_text(localized_texts["title"])
        self.ln(1)
        self.set_style(BODY_SIZE)
        self.write_fixed_text(localized_texts["introduction"])
        self.ln(2)
        for number, step in enumerate(localized_texts["steps"].splitlines(), start=1):
            self.text(self.l_margin, self.y + self.font_size, f"{number}.")
            self.write_fixed_text(step, STEP_INDENT_MM)
        self.ln(2)
        self.write_fixed_text(localized_texts["closing"])
        self.set_style(BODY_SIZE, is_bold=True)
        self.write_fixed_text(localized_texts["emergency"])

    def write_panel_field(self, x: float, y: float, label: str, value: str, size: float) -> None:
        self.set_style(10, color=SECONDARY_TEXT_COLOR)
        self.text(x, y, label)
        self.set_style(size, is_bold=True)
        self.text(x, y + self.font_size + 1.5, value)

    def write_code_panel(self, issued_code: Row) -> None:
        top = self.y + 6
        self.set_fill_color(PANEL_COLOR)
        self.rect(
            self.l_margin, top, self.epw, PANEL_HEIGHT_MM, "DF", round_corners=True, corner_radius=3
        )
        left, right = self.l_margin + PANEL_PADDING_MM, self.w / 2
        agb_code = self.practice["agb_code"]
        expiry = issued_code["expires_at"].astimezone(ZoneInfo(self.practice["timezone"]))
        practice_code = f"{agb_code[:4]} {agb_code[4:]}"
        self.write_panel_field(left, top + 9, texts.PRACTICE_CODE_LABEL, practice_code, 22)
        self.write_panel_field(right, top + 9, texts.ACTIVATION_CODE_LABEL, issued_code["code"], 22)
        self.write_panel_field(left, top + 29, texts.EXPIRY_LABEL, f"{expiry:%d-%m-%Y, %H:%M}", 14)
        self.write_panel_field(right, top + 29, texts.USERNAME_LABEL, issued_code["username"], 14)
        self.set_y(top + PANEL_HEIGHT_MM + 7)

    def add_letter(self, issued_code: Row) -> None:
        self.add_page()
        self.write_heading(issued_code["display_name"])
        self.write_instructions("nl")
        self.write_code_panel(issued_code)
        self.write_instructions("en")


def render_letters(practice: Row, issued_codes: list[Row]) -> bytes:
    document = LetterDocument(practice)
    for issued_code in issued_codes:
        document.add_letter(issued_code)
    return bytes(document.output())
