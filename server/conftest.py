import pytest
from django.db import connection
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from accounts.models import Role
from core import events as core_events
from core.redis import build_redis_key, get_redis
from notifications.push.interface import get_push_sender, load_sender
from test.client import ApiClient
from test.deployment import TIMEOUT_SECONDS
from test.events import EventRecorder
from test.factories import PatientFactory, PracticeFactory, UserFactory
from test.live_server import SocketClient, run_server_worker

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    max_examples=60,
    suppress_health_check=[HealthCheck.too_slow, HealthCheck.function_scoped_fixture],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def django_db_modify_db_settings():
    """Overrides pytest-django's xdist suffix: test/settings.py names each process's database."""


@pytest.fixture(scope="session")
def django_db_setup(django_db_setup, django_db_blocker):
    # Transactional tests end by truncating every table, which the access log's trigger refuses.
    with django_db_blocker.unblock(), connection.cursor() as cursor:
        cursor.execute("ALTER TABLE audit_accesslogentry DISABLE TRIGGER append_only")


@pytest.fixture(autouse=True)
def isolate_storage(tmp_path_factory, settings):
    settings.MEDIA_ROOT = tmp_path_factory.getbasetemp() / "media"
    yield
    for key in get_redis().scan_iter(build_redis_key("*"), count=10_000):
        get_redis().delete(key)


@pytest.fixture
def practice(db):
    return PracticeFactory()


@pytest.fixture
def patient(practice):
    return PatientFactory(practice=practice)


@pytest.fixture
def assistant(practice):
    return UserFactory(practice=practice, role=Role.ASSISTANT)


@pytest.fixture
def gp(practice):
    return UserFactory(practice=practice, role=Role.GP)


@pytest.fixture
def admin(practice):
    return UserFactory(practice=practice, role=Role.ADMIN)


@pytest.fixture
def anonymous_api(db):
    return ApiClient()


@pytest.fixture
def patient_api(patient):
    return ApiClient(patient.user)


@pytest.fixture
def assistant_api(assistant):
    return ApiClient(assistant)


@pytest.fixture
def gp_api(gp):
    return ApiClient(gp)


@pytest.fixture
def admin_api(admin):
    return ApiClient(admin)


@pytest.fixture
def events(monkeypatch):
    recorder = EventRecorder()
    monkeypatch.setattr(core_events, "send_to_workers", recorder.record_message)
    return recorder


@pytest.fixture
def push_sender():
    load_sender.cache_clear()
    return get_push_sender("android")


@pytest.fixture(scope="module")
def server_url(django_db_setup):
    """A real server worker. Its tests need `django_db(transaction=True)`."""
    with run_server_worker() as url:
        yield url


@pytest.fixture
def connect_socket():
    clients = []

    def connect(url, token):
        client = SocketClient()
        clients.append(client)
        client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )
        return client

    yield connect
    for client in clients:
        client.disconnect()


@pytest.fixture
def connect_user(server_url, connect_socket):
    """Connects a new session of `user` to the `server_url` worker."""
    return lambda user: connect_socket(server_url, ApiClient(user).tokens["access"])
