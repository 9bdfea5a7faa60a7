import pytest
from hypothesis import given
from hypothesis import strategies as st

from accounts.models import Patient
from core.errors import InvalidInputError
from core.pagination import paginate_rows
from test.factories import PatientFactory

ORDERINGS = [("family_name", "id"), ("-family_name", "id"), ("family_name", "-created_at", "-id")]


@pytest.fixture
def rows(practice):
    for family_name in ["Berg", "Çelik", "Berg", "Smit", "Berg", "Smit", "Vries"]:
        PatientFactory(practice=practice, user=None, family_name=family_name)
    return Patient.objects.values("id", "family_name", "created_at")


@given(ordering=st.sampled_from(ORDERINGS), page_size=st.integers(1, 8))
def test_pages_hold_every_row_once_and_in_order(rows, ordering, page_size):
    page = paginate_rows(rows, ordering, None, page_size)
    collected = page["results"]
    while page["next"]:
        page = paginate_rows(rows, ordering, page["next"], page_size)
        collected += page["results"]

    assert collected == list(rows.order_by(*ordering))


def test_cursor_of_another_ordering_is_refused(rows):
    cursor = paginate_rows(rows, ORDERINGS[0], None, 1)["next"]

    with pytest.raises(InvalidInputError):
        paginate_rows(rows, ORDERINGS[2], cursor)
