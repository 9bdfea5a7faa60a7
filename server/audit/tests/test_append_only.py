import pytest
from django.db import IntegrityError, connection


@pytest.mark.django_db
@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE audit_accesslogentry SET actor_role = 'gp'",
        "DELETE FROM audit_accesslogentry",
        "TRUNCATE audit_accesslogentry",
    ],
)
def test_postgresql_refuses_to_change_the_log(statement):
    with connection.cursor() as cursor:
        # conftest.py disables the trigger; the test's rollback disables it again.
        cursor.execute("ALTER TABLE audit_accesslogentry ENABLE TRIGGER append_only")
        with pytest.raises(IntegrityError, match="append-only"):
            cursor.execute(statement)
