"""The attachments of the demo threads, drawn in code."""

import random
from functools import cache

from fpdf import FPDF
from PIL import Image, ImageDraw, ImageFilter, ImageOps

from attachments.content import PreparedFile, prepare_file
from attachments.images import encode_image

SKIN_CARE_ADVICE = [
    "Apply a thin layer of cream in the morning and the evening.",
    "Wash with lukewarm water and leave out soap.",
    "Keep your nails short and try not to scratch.",
    "Call the practice if the rash spreads or you get a fever.",
]


@cache
def draw_rash_photo() -> PreparedFile:
    shading = Image.linear_gradient("L").resize((900, 600))
    photo = ImageOps.colorize(shading, "#D9A583", "#C98F6C", mid="#F2CDB2")
    canvas = ImageDraw.Draw(photo, "RGBA")
    generator = random.Random(1)
    for _ in range(140):
        centre = (generator.gauss(450, 120), generator.gauss(300, 60))
        canvas.circle(centre, generator.uniform(5, 20), (200, 70, 70, generator.randint(30, 80)))
    return prepare_file(encode_image(photo.filter(ImageFilter.GaussianBlur(3)), "JPEG"))


@cache
def draw_skin_care_leaflet() -> PreparedFile:
    pdf = FPDF()
    pdf.add_page()
    pdf.set_font("Helvetica", "B", 24)
    pdf.write(text="Caring for irritated skin\n\n")
    pdf.set_font("Helvetica", size=14)
    pdf.write(text="\n\n".join(SKIN_CARE_ADVICE))
    return prepare_file(bytes(pdf.output()))
