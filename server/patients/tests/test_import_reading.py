import csv
from datetime import date
from io import StringIO

import pytest
from hypothesis import given
from hypothesis import strategies as st

from patients.importing.birth_dates import DateOrder
from patients.importing.problems import FileProblemError
from patients.importing.rows import parse_rows
from patients.importing.table import MAX_ROW_COUNT, read_table
from patients.tests.files import HEADER, PATIENT_IDENTITY, PATIENT_ROW, build_content

ROW_DETAILS = {"patient_number": "00123", **PATIENT_IDENTITY}
NAMES = st.from_regex(r"[A-Zİ][a-zëç]{1,8}(( |-|, |; |\")[A-Z][a-z]{3,8})?", fullmatch=True)
PEOPLE = st.fixed_dictionaries(
    {
        "patient_number": st.from_regex("[0-9]{1,8}", fullmatch=True),
        "given_name": NAMES,
        "family_name": NAMES,
        "birth_date": st.dates(date(1900, 1, 1), date(2025, 12, 31)),
    }
)
HEADERS = [
    ["Patiëntnummer", "Voornaam", "Achternaam", "Geboortedatum"],
    ["PATIENT NUMBER", "FIRST NAME", "SURNAME", "DATE OF BIRTH"],
    ["patient_number", "given_name", "family_name", "birth_date"],
]


def read_rows(content, date_order=None):
    return parse_rows(read_table(content).rows, date_order)


def read_date(*texts, date_order=None):
    """Returns the first date, or the kind of its problem."""
    row = read_rows(build_content(*(f"1;Smit;Jan;{text}" for text in texts)), date_order)[0]
    return row.problems[0].kind if row.problems else row.details["birth_date"]


@pytest.mark.parametrize(
    "text",
    [
        f"{HEADER}\n{PATIENT_ROW}\n",
        f"{HEADER}\r{PATIENT_ROW}",
        f'sep=;\nExport "De Linde, 2027\n;;;\n{HEADER}\n\n{PATIENT_ROW}\n ; ;;\n{HEADER}',
        f"{HEADER};;\n{PATIENT_ROW};;;",
        f"{HEADER};tussenvoegsel;e-mail\n{PATIENT_ROW};-;NULL",
        f"{HEADER};e-mail\n{PATIENT_ROW}",
        f'{HEADER}\n="00123"; C\u0327elik ;Noor\u00a0;01-03-1952',
        f"{HEADER}\n'00123;Çelik;Noor;01-03-1952",
        "BSN|Pat.nr|Voorletters|Roepnaam|Achternaam|Geb.datum\n999999990|00123|N.|Noor|Çelik|1-3-1952",
        "patientnr,roepnaam,voornamen,achternaam,geboren\n00123,,Noor,Çelik,1952-03-01",
    ],
)
def test_each_export_format_gives_the_same_row(text):
    assert [(row.details, row.problems) for row in read_rows(text.encode())] == [(ROW_DETAILS, [])]


@given(
    people=st.lists(PEOPLE, min_size=1, max_size=5),
    header=st.sampled_from(HEADERS),
    column_order=st.permutations(range(4)),
    delimiter=st.sampled_from(";,\t"),
    quoting=st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
    date_format=st.sampled_from(["%d-%m-%Y", "%d.%m.%Y", "%Y-%m-%d", "%Y/%m/%d", "%d %b %Y"]),
    encoding=st.sampled_from(["utf-8", "utf-8-sig"]),
)
def test_any_dialect_round_trips(
    people, header, column_order, delimiter, quoting, date_format, encoding
):
    output = StringIO()
    writer = csv.writer(output, delimiter=delimiter, quoting=quoting)
    writer.writerow(["Patients"])
    writer.writerow([header[index] for index in column_order])
    for person in people:
        cells = [person["patient_number"], person["given_name"], person["family_name"]]
        cells.append(person["birth_date"].strftime(date_format))
        writer.writerows([[cells[index] for index in column_order], []])

    assert [row.details for row in read_rows(output.getvalue().encode(encoding))] == people


@given(text=st.text(st.sampled_from('0123456789-/;;;"\n\r\0 a,é'), max_size=80))
def test_any_body_gives_valid_rows_or_problems(text):
    try:
        rows = read_rows(build_content(text))
    except FileProblemError:
        rows = []

    assert all(row.problems or row.details.keys() == ROW_DETAILS.keys() for row in rows)


@pytest.mark.parametrize(
    "cells", ["Berg;van der", "van der Berg;", "van der Berg;van der", "Berg, van der;"]
)
def test_prefix_joins_the_family_name_once(cells):
    header = "patientnummer;achternaam;tussenvoegsel;voornaam;geboortedatum"

    rows = read_rows(build_content(f"1;{cells};Jan;2-6-1952", header=header))

    assert rows[0].details["family_name"] == "van der Berg"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1-3-52", date(1952, 3, 1)),
        ("1 maart 1952", date(1952, 3, 1)),
        ("01-Mar-52", date(1952, 3, 1)),
        ("19520301", date(1952, 3, 1)),
        ("01031952", date(1952, 3, 1)),
        ("1952-03-01 00:00:00", date(1952, 3, 1)),
        ("03/03/1952", date(1952, 3, 3)),
        ("21/03/1952", date(1952, 3, 21)),
        ("01/03/1952", "ambiguousDateOrder"),
        ("01-03-20", "ambiguousCentury"),
        ("03/21/1952", "reversedDate"),
        ("31-02-1952", "invalid"),
        ("19054", "invalid"),
        ("01-03-2952", "dateOutOfRange"),
        ("", "missing"),
    ],
)
def test_birth_date_has_one_reading_or_a_problem(text, expected):
    assert read_date(text) == expected


def test_another_row_settles_the_date_order():
    assert read_date("01/03/1952", "21/03/1952") == date(1952, 3, 1)


@pytest.mark.parametrize(
    ("date_order", "expected"),
    [(DateOrder.DAY_FIRST, date(1952, 3, 1)), (DateOrder.MONTH_FIRST, date(1952, 1, 3))],
)
def test_chosen_date_order_decides(date_order, expected):
    assert read_date("01/03/1952", date_order=date_order) == expected


@pytest.mark.parametrize(
    ("row", "kind", "field"),
    [
        (";Smit;Jan;2-6-1952", "missing", "patient_number"),
        ("1,23E+08;Smit;Jan;2-6-1952", "invalid", "patient_number"),
        ("1;Y?ld?z;Elif;2-6-1952", "garbled", "family_name"),
        ("1;Smit;ZoÃ«;2-6-1952", "garbled", "given_name"),
        ("1;Smit;J\0n;2-6-1952", "invalid", "given_name"),
        ("1;Smit;Jan;Piet;2-6-1952", "extraCells", None),
    ],
)
def test_row_problem_names_line_and_field(row, kind, field):
    parsed = read_rows(build_content(PATIENT_ROW, "", row))[1]

    assert (parsed.line, [(p.kind, p.field) for p in parsed.problems]) == (4, [(kind, field)])


@pytest.mark.parametrize(
    ("content", "kind", "line", "fields"),
    [
        (f"{HEADER}\n{PATIENT_ROW}".encode("cp1252"), "encoding", 2, []),
        (f"{HEADER}\n{PATIENT_ROW}".encode("utf-16"), "encoding", 1, []),
        (build_content('1;"Smit;Jan;2-6-1952', PATIENT_ROW), "brokenQuotes", 2, []),
        (
            build_content(PATIENT_ROW, header="bsn;achternaam;voornaam;dob"),
            "missingColumns",
            None,
            ["patient_number"],
        ),
        (
            build_content(PATIENT_ROW, header=f"{HEADER};Achternaam"),
            "repeatedColumn",
            None,
            ["family_name"],
        ),
        (b"", "noRows", None, []),
        (build_content(), "noRows", None, []),
        (build_content(*[PATIENT_ROW] * (MAX_ROW_COUNT + 1)), "tooManyRows", None, []),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_file_problem_names_its_cause(content, kind, line, fields):
    with pytest.raises(FileProblemError) as raised:
        read_table(content)

    assert (raised.value.kind, raised.value.line, raised.value.fields) == (kind, line, fields)


@pytest.mark.parametrize(
    ("cells", "expected_phone"),
    [
        ("030 555 0100;06-12345678", "06-12345678"),
        ("030 555 0100;", "030 555 0100"),
        (";612345678", "0612345678"),
        (";'+31612345678", "+31612345678"),
    ],
)
def test_phone_is_the_mobile_number_or_else_the_landline(cells, expected_phone):
    [row] = read_rows(f"{HEADER};Telefoon;Mobiel\n{PATIENT_ROW};{cells}".encode())

    assert row.details["phone"] == expected_phone


def test_phone_with_letters_is_a_problem():
    [row] = read_rows(f"{HEADER};Telefoon\n{PATIENT_ROW};6,12E+08".encode())

    assert [(problem.field, problem.kind) for problem in row.problems] == [("phone", "invalid")]
