from django.core.files.uploadedfile import SimpleUploadedFile

HEADER = "patientnummer;achternaam;voornaam;geboortedatum"
NOOR = "00123;Çelik;Noor;01-03-1952"


def build_content(*rows, header=HEADER):
    return "\r\n".join([header, *rows]).encode("utf-8-sig")


def build_upload(content=None):
    return SimpleUploadedFile("patients.csv", build_content(NOOR) if content is None else content)
