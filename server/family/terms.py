"""The age rules for proxy grants."""

from calendar import isleap
from dataclasses import dataclass
from datetime import date

CONSENT_AGE = 12
INDEPENDENCE_AGE = 16


@dataclass(frozen=True)
class GrantTerms:
    allows_parent: bool
    # A carer needs consent at every age.
    parent_needs_consent: bool
    # The first day without access. It also binds carers, who would otherwise bypass the ages.
    ends_on: date | None


def get_birthday(birth_date: date, age: int) -> date:
    year = birth_date.year + age
    if (birth_date.month, birth_date.day) == (2, 29) and not isleap(year):
        return date(year, 3, 1)
    return birth_date.replace(year=year)


def get_grant_terms(birth_date: date, granted_on: date) -> GrantTerms:
    consent_birthday = get_birthday(birth_date, CONSENT_AGE)
    independence_birthday = get_birthday(birth_date, INDEPENDENCE_AGE)
    if granted_on < consent_birthday:
        return GrantTerms(allows_parent=True, parent_needs_consent=False, ends_on=consent_birthday)
    if granted_on < independence_birthday:
        return GrantTerms(
            allows_parent=True, parent_needs_consent=True, ends_on=independence_birthday
        )
    return GrantTerms(allows_parent=False, parent_needs_consent=True, ends_on=None)
