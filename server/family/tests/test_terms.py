from datetime import date, timedelta

from hypothesis import example, given
from hypothesis import strategies as st

from family.terms import get_grant_terms

BIRTH_DATES = st.dates(date(2000, 1, 1), date(2030, 1, 1))
AGES_IN_DAYS = st.integers(0, 20 * 365)


def get_age_years(birth_date, day):
    return day.year - birth_date.year - ((day.month, day.day) < (birth_date.month, birth_date.day))


@given(BIRTH_DATES, AGES_IN_DAYS)
def test_terms_follow_the_age_on_the_day_of_the_grant(birth_date, age_days):
    granted_on = birth_date + timedelta(age_days)
    age = get_age_years(birth_date, granted_on)

    terms = get_grant_terms(birth_date, granted_on)

    assert (terms.parent_needs_consent, terms.allows_parent) == (age >= 12, age < 16)


@given(BIRTH_DATES, st.integers(0, 15 * 365))
@example(date(2088, 2, 29), 0)
def test_a_childs_grant_ends_exactly_on_the_next_threshold_birthday(birth_date, age_days):
    granted_on = birth_date + timedelta(age_days)
    threshold = 12 if get_age_years(birth_date, granted_on) < 12 else 16

    ends_on = get_grant_terms(birth_date, granted_on).ends_on

    assert get_age_years(birth_date, ends_on) == threshold
    assert get_age_years(birth_date, ends_on - timedelta(1)) == threshold - 1
