from datetime import date

from django.core.files.uploadedfile import SimpleUploadedFile

HEADER = "patientnummer;achternaam;voornaam;geboortedatum"
PATIENT_ROW = "00123;Çelik;Noor;01-03-1952"
PATIENT_IDENTITY = {"given_name": "Noor", "family_name": "Çelik", "birth_date": date(1952, 3, 1)}


def build_content(*rows, header=HEADER):
    return "\r\n".join([header, *rows]).encode("utf-8-sig")


def build_upload(content=None):
    return SimpleUploadedFile(
        "patients.csv", build_content(PATIENT_ROW) if content is None else content
    )
