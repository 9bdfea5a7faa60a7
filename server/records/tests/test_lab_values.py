import pytest
from hypothesis import given
from hypothesis import strategies as st

from records.lab_values import get_range_status, normalize_lab_number

NUMBERS = st.decimals(0, 1000, places=2)


@given(st.decimals(-(10**6), 10**6, places=3))
def test_comma_and_point_give_the_same_number(number):
    text = f"{number:f}"

    assert normalize_lab_number(text.replace(".", ",")) == normalize_lab_number(text) == text


@pytest.mark.parametrize(("text", "expected"), [(" 6,0 ", "6.0"), ("< 5", "<5"), (">90", ">90")])
def test_precision_and_comparator_are_kept(text, expected):
    assert normalize_lab_number(text) == expected


@pytest.mark.parametrize("text", ["1.234,5", "1 200", "1e3", "NaN", "5,", "<", "high", "٣"])
def test_other_text_is_not_a_number(text):
    assert normalize_lab_number(text) is None


@given(NUMBERS, NUMBERS, NUMBERS)
def test_range_includes_its_bounds(value, first_bound, second_bound):
    low, high = sorted([first_bound, second_bound])

    status = get_range_status(str(value), str(low), str(high))

    assert (status == "within") == (low <= value <= high)
    assert (status == "above") == (value > high)


@pytest.mark.parametrize(
    ("value", "low", "high", "expected"),
    [
        ("5", "", "", None),
        ("", "1", "2", None),
        ("55", "60", "", "below"),
        ("<5", "", "10", "within"),
        ("<5", "0", "10", "within"),
        ("<5", "2", "10", None),
        ("<5", "", "3", None),
        ("<2", "2", "10", "below"),
        (">90", "60", "", "within"),
        (">90", "60", "120", None),
        (">120", "60", "120", "above"),
    ],
)
def test_open_ranges_and_detection_limits(value, low, high, expected):
    assert get_range_status(value, low, high) == expected
