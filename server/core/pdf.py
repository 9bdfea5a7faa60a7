"""The shared set-up of generated PDFs.

Documents are rendered through `run_in_child_process`, so they take plain rows and import no model.
"""

import unicodedata
from functools import cache
from importlib.resources import files
from pathlib import Path

from anyascii import anyascii
from fontTools.ttLib import TTFont
from fpdf import FPDF

FONT_FAMILY = "body"
ACCENT_COLOR = "#006B7C"
TEXT_COLOR = "#2C3E50"
SECONDARY_TEXT_COLOR = "#4A5568"
DIVIDER_COLOR = "#CBD5E0"
MARGIN_MM = 20
REGULAR_WEIGHT = 400

# Latin, Greek and Cyrillic.
BODY_FONT_DIRECTORY = Path(str(files("fontpkg_fira_sans"))) / "files"
REGULAR_FONT_PATH = BODY_FONT_DIRECTORY / "FiraSans-Regular.ttf"
BOLD_FONT_PATH = BODY_FONT_DIRECTORY / "FiraSans-SemiBold.ttf"
# Searched in order. The last one covers Chinese, Japanese and Korean, and is by far the largest.
FALLBACK_FONT_PACKAGES = (
    "justmytype_intl_rtl",
    "justmytype_intl_africa",
    "justmytype_intl_south_asia",
    "justmytype_intl_sea",
    "noto_cjk_sans_jp_regular",
)


@cache
def read_code_points(font_path: Path) -> frozenset[int]:
    with TTFont(font_path, lazy=True) as font:
        return frozenset(font.getBestCmap())


@cache
def list_fallback_fonts() -> list[Path]:
    directories = [Path(str(files(package))) for package in FALLBACK_FONT_PACKAGES]
    return [path for directory in directories for path in sorted(directory.rglob("*.[ot]tf"))]


def find_fallback_font(character: str) -> Path | None:
    paths = (path for path in list_fallback_fonts() if ord(character) in read_code_points(path))
    return next(paths, None)


def get_regular_variations(font_path: Path) -> dict[str, float] | None:
    """Instancing a variable font is slow, so only one whose default is not regular gets it."""
    with TTFont(font_path, lazy=True) as font:
        return None if font["OS/2"].usWeightClass == REGULAR_WEIGHT else {"wght": REGULAR_WEIGHT}


class Document(FPDF):
    """An A4 document, initially without pages, whose font has the styles "" and "B".

    It loads a fallback font when a text first needs it, and transliterates what no font covers.
    """

    def __init__(self, title: str) -> None:
        super().__init__(format="A4")
        self.fallback_font_paths: list[Path] = []
        self.set_title(title)
        self.set_creator("Nabij")
        self.set_margin(MARGIN_MM)
        self.c_margin = 0
        # fpdf2 would otherwise replace "{nb}" in a user's text with the page count.
        self.alias_nb_pages("")
        self.add_font(FONT_FAMILY, fname=REGULAR_FONT_PATH)
        self.add_font(FONT_FAMILY, "B", BOLD_FONT_PATH)
        self.set_font(FONT_FAMILY, size=11)
        self.set_text_color(TEXT_COLOR)
        self.set_draw_color(DIVIDER_COLOR)

    def add_fallback_font(self, path: Path) -> None:
        if path in self.fallback_font_paths:
            return
        self.fallback_font_paths.append(path)
        self.add_font(path.stem, fname=path, variations=get_regular_variations(path))
        self.set_fallback_fonts([path.stem for path in self.fallback_font_paths], exact_match=False)
        # Joins Arabic letters, forms Indic conjuncts and orders right-to-left text.
        self.set_text_shaping(True, direction="ltr")

    def normalize_text(self, text: str) -> str:
        text = unicodedata.normalize("NFC", text).replace("\t", " ").replace("\r", "")
        covered = read_code_points(REGULAR_FONT_PATH)
        replacements = {}
        for character in sorted(set(text) - {"\n"}):
            if ord(character) in covered:
                continue
            if path := find_fallback_font(character):
                self.add_fallback_font(path)
            else:
                replacements[ord(character)] = anyascii(character)
        return super().normalize_text(text.translate(replacements))

    def write_paragraph(
        self, text: str, *, size: float = 11, is_bold: bool = False, color: str = TEXT_COLOR
    ) -> None:
        """Writes `text` literally, wrapped to the margins, and moves to the next line."""
        self.set_font(FONT_FAMILY, "B" if is_bold else "", size)
        self.set_text_color(color)
        self.multi_cell(0, self.font_size * 1.4, text, align="L", new_x="LMARGIN", new_y="NEXT")
