import subprocess
import sys

import pytest

from core.pdf import Document
from test.pdf import read_pdf_pages


def render_text(text):
    document = Document("Test")
    document.add_page()
    document.write_paragraph(text, is_bold=True)
    return read_pdf_pages(document.output())[0]


@pytest.mark.parametrize(
    "name", ["Çelik", "Nguyễn", "Олена", "Ελένη", "محمد", "שרה", "ሰላም", "สมชาย", "张伟", "김민준"]
)
def test_name_is_embedded_in_its_own_script(name):
    assert set(name) <= set(render_text(name))


def test_script_without_a_font_is_transliterated():
    assert render_text("Արամ") == "Aram"


def test_markup_and_page_count_alias_stay_literal():
    assert render_text("**a** <b> {nb}") == "**a** <b> {nb}"


def test_latin_text_loads_no_fallback_font():
    document = Document("Test")
    document.add_page()

    document.write_paragraph("Zoë\t74 µmol/L\r\n1.73 m²")

    assert document.fallback_font_paths == []


def test_loading_the_urls_does_not_import_fpdf():
    script = "import django, sys; django.setup(); import config.urls; print('fpdf' in sys.modules)"

    assert subprocess.check_output([sys.executable, "-c", script], text=True).strip() == "False"
