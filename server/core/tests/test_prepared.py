from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

import pytest
from django.db import IntegrityError, connection
from django.db.models import Count, F, Q
from django.utils import timezone

from accounts.models import Practice, Role, User
from core.pagination import prepare_pages
from core.prepared import (
    execute_statement,
    get_cursor,
    insert_instance,
    prepare_query,
    select_totals,
    update_row,
)
from test.factories import PracticeFactory

pytestmark = pytest.mark.django_db


@prepare_query
def fetch_practice(practice_id: UUID):
    return Practice.objects.filter(id=practice_id).values()


@prepare_query
def fetch_user_ids(practice_id: UUID, role: Role):
    return User.objects.filter(practice_id=practice_id, role=role).values("id")


def test_rows_equal_those_of_the_queryset(patient):
    def select_users(user_id: UUID):
        return User.objects.filter(id=user_id).values(
            "id",
            "created_at",
            "last_login",
            "is_active",
            "practice__opening_hours",
            birth_date=F("patient__birth_date"),
            keys=F("patient__search_keys"),
        )

    assert prepare_query(select_users)(patient.user_id) == list(select_users(patient.user_id))


def test_each_call_binds_its_own_arguments():
    for practice in PracticeFactory.create_batch(2):
        assert [row["id"] for row in fetch_practice(practice.id)] == [practice.id]


def test_repeated_statement_accepts_other_parameter_types():
    sql = "SELECT %s::text AS value"

    values = [execute_statement(sql, [value])[0]["value"] for value in [None, "a", 70_000, None]]

    assert values == [None, "a", "70000", None]


def test_cached_cursor_keeps_no_rows():
    sql = "SELECT 'chest pain' AS body"

    execute_statement(sql, [])

    assert get_cursor(connection.connection, sql).pgresult.ntuples == 0


def test_enum_argument_selects_a_variant(practice, gp, assistant):
    assert fetch_user_ids(practice.id, Role.GP) == [{"id": gp.id}]
    assert fetch_user_ids(practice.id, role=Role.ASSISTANT) == [{"id": assistant.id}]


def test_tuple_argument_binds_each_field_of_each_item(gp, assistant):
    class Exclusion(NamedTuple):
        user_id: UUID
        role: str

    @prepare_query
    def fetch_roles(exclusions: tuple[Exclusion, ...]):
        filters = [~Q(id=item.user_id, role=item.role) for item in exclusions]
        return User.objects.filter(*filters).order_by("role").values("role")

    without_gp, without_assistant = Exclusion(gp.id, "gp"), Exclusion(assistant.id, "assistant")
    assert fetch_roles(()) == [{"role": "assistant"}, {"role": "gp"}]
    assert fetch_roles((without_gp,)) == [{"role": "assistant"}]
    assert fetch_roles((without_assistant,)) == [{"role": "gp"}]
    assert fetch_roles((without_gp, without_assistant)) == []


def test_queryset_is_built_once():
    build_calls = []

    @prepare_query
    def fetch_rows(practice_id: UUID):
        build_calls.append(practice_id)
        return Practice.objects.filter(id=practice_id).values("id")

    fetch_rows(uuid4())
    fetch_rows(uuid4())

    assert len(build_calls) == 1


def test_statement_is_prepared_on_the_server():
    fetch_practice(uuid4())

    with connection.cursor() as cursor:
        cursor.execute("SELECT statement FROM pg_prepared_statements")
        assert any('"accounts_practice"."id" = ($1)' in row[0] for row in cursor.fetchall())


def test_statement_is_counted_as_a_query(django_assert_num_queries):
    with django_assert_num_queries(1):
        fetch_practice(uuid4())


@pytest.mark.parametrize("name", ["100%", "%s", "%(name)s", "O'Brien", "back\\slash", "$1"])
def test_text_stays_literal_as_argument_and_as_constant(name):
    practice = PracticeFactory(name=name)
    PracticeFactory(name="Other")

    @prepare_query
    def fetch_rows(text: str):
        return Practice.objects.filter(name=text, name__contains=name).values("id")

    assert fetch_rows(name) == [{"id": practice.id}]


@pytest.mark.parametrize("count", [0, 1, 2])
def test_list_argument_matches_each_element(count):
    practice_ids = [practice.id for practice in PracticeFactory.create_batch(3)][:count]

    @prepare_query
    def fetch_rows(ids: list[UUID]):
        return Practice.objects.filter(id__in=ids).values("id")

    assert {row["id"] for row in fetch_rows(practice_ids)} == set(practice_ids)


def test_time_argument_supports_arithmetic(gp):
    @prepare_query
    def fetch_rows(now: datetime):
        return User.objects.filter(created_at__gt=now - timedelta(days=1)).values("id")

    assert fetch_rows(gp.created_at + timedelta(hours=23)) == [{"id": gp.id}]
    assert fetch_rows(gp.created_at + timedelta(hours=25)) == []


def test_query_that_reads_the_clock_is_refused():
    @prepare_query
    def fetch_rows():
        return User.objects.filter(created_at__lt=timezone.now()).values("id")

    with pytest.raises(TypeError, match="pass it as an argument"):
        fetch_rows()


def test_argument_of_another_type_is_refused():
    def select_rows(count: int):
        return User.objects.values("id")[:count]

    with pytest.raises(TypeError, match="count"):
        prepare_query(select_rows)


def test_totals_have_one_row_with_or_without_matches(practice, gp, assistant):
    @prepare_query
    def fetch_totals(practice_id: UUID):
        users = User.objects.filter(practice_id=practice_id)
        return select_totals(users, total=Count("id"), gps=Count("id", filter=Q(role=Role.GP)))

    assert fetch_totals(practice.id) == [{"total": 2, "gps": 1}]
    assert fetch_totals(uuid4()) == [{"total": 0, "gps": 0}]


def test_prepared_first_page_continues_on_the_next():
    for name in "abc":
        PracticeFactory(name=name, phone="1")

    @prepare_pages(["name"], page_size=2)
    def fetch_page(phone: str):
        return Practice.objects.filter(phone=phone).values("name")

    first_page = fetch_page(None, "1")

    assert first_page["results"] == [{"name": "a"}, {"name": "b"}]
    assert fetch_page(first_page["next"], "1") == {"results": [{"name": "c"}], "next": None}


def test_insert_stores_values_and_defaults():
    practice = Practice(name="Noord", agb_code="01234567", opening_hours=[{"weekday": 1}])

    insert_instance(practice)

    stored = Practice.objects.get(id=practice.id)
    assert (stored.name, stored.opening_hours, stored.connected) == (
        "Noord",
        [{"weekday": 1}],
        True,
    )


def test_constraint_violation_raises_the_django_error(practice):
    with pytest.raises(IntegrityError):
        insert_instance(Practice(agb_code=practice.agb_code))


def test_update_changes_only_the_named_row(gp, assistant):
    last_login = datetime(2030, 1, 1, tzinfo=UTC)

    update_row(User, gp.id, {"last_login": last_login, "role": Role.ADMIN})

    rows = User.objects.order_by("role").values_list("id", "role", "last_login")
    assert list(rows) == [(gp.id, "admin", last_login), (assistant.id, "assistant", None)]
