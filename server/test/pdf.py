from io import BytesIO

from pypdf import PdfReader


def read_pdf_pages(content):
    """Returns the text of each page."""
    return [page.extract_text() for page in PdfReader(BytesIO(content)).pages]
