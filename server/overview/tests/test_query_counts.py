from django.db import connection
from django.test.utils import CaptureQueriesContext

from test.factories import ProxyGrantFactory


def count_home_queries(patient_api, patient):
    with CaptureQueriesContext(connection) as queries:
        patient_api.get(f"/patients/{patient.id}/home")
    return len(queries)


def test_home_query_count_is_independent_of_the_profile_count(patient_api, patient):
    expected_count = count_home_queries(patient_api, patient)
    ProxyGrantFactory.create_batch(3, user=patient.user, patient__practice=patient.practice)

    assert count_home_queries(patient_api, patient) == expected_count > 0
