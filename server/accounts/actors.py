"""The caller of a request or socket event, loaded from a live session in one query."""

import time
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, datetime
from functools import lru_cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import F, OuterRef, QuerySet
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from accounts.models import AuthSession, ProxyGrant, Role
from core.errors import NotAuthenticatedError
from core.prepared import prepare_query
from core.types import Row

SESSION_CLAIM = "sid"
MAX_CACHED_TOKEN_COUNT = 4096


@dataclass(frozen=True, slots=True)
class Actor:
    session_id: UUID
    user_id: UUID
    practice_id: UUID
    timezone: str
    role: str
    display_name: str
    own_patient_id: UUID | None
    # The patients for whom the user may act: their own record and live proxy grants.
    patient_ids: frozenset[UUID]

    @property
    def is_staff(self) -> bool:
        return self.role != Role.PATIENT

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_local_date(self) -> date:
        return timezone.localdate(timezone=self.zone)

    def is_proxy_for(self, patient_id: UUID) -> bool:
        return patient_id in self.patient_ids and patient_id != self.own_patient_id


def select_live_sessions(now: datetime) -> QuerySet[AuthSession, Any]:
    grants = ProxyGrant.objects.filter_live(now).filter(user_id=OuterRef("user_id"))
    return AuthSession.objects.filter_live(now).values(
        "user_id",
        session_id=F("id"),
        practice_id=F("user__practice_id"),
        timezone=F("user__practice__timezone"),
        role=F("user__role"),
        display_name=F("user__display_name"),
        own_patient_id=F("user__patient__id"),
        proxy_patient_ids=ArraySubquery(grants.values("patient_id")),
    )


@prepare_query
def fetch_session(session_id: UUID, now: datetime) -> QuerySet[AuthSession, Any]:
    return select_live_sessions(now).filter(id=session_id)


@prepare_query
def fetch_sessions(session_ids: list[UUID], now: datetime) -> QuerySet[AuthSession, Any]:
    return select_live_sessions(now).filter(id__in=session_ids)


def build_actor(row: Row) -> Actor:
    patient_ids = {row["own_patient_id"], *row.pop("proxy_patient_ids")} - {None}
    return Actor(**row, patient_ids=frozenset(patient_ids))


def load_actors(session_ids: Collection[UUID]) -> dict[UUID, Actor]:
    """Returns the actors of the sessions that are live, by session id."""
    rows = fetch_sessions(list(session_ids), timezone.now())
    return {row["session_id"]: build_actor(row) for row in rows}


def load_actor(session_id: UUID) -> Actor:
    rows = fetch_session(session_id, timezone.now())
    if not rows:
        raise NotAuthenticatedError("session is expired or revoked")
    return build_actor(rows[0])


def verify_token(token_class: type[Token], encoded_token: object) -> Token:
    # simplejwt creates a new token when it is given None.
    if not isinstance(encoded_token, str) or not encoded_token.isascii():
        raise NotAuthenticatedError("token is missing or malformed")
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise NotAuthenticatedError("token is invalid or expired") from error


# lru_cache stores no exception, so invalid tokens occupy no memory.
@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def read_access_token(access_token: str) -> tuple[UUID, float]:
    """Returns the session id and the expiry, which the caller has to check again."""
    token = verify_token(AccessToken, access_token)
    return UUID(token[SESSION_CLAIM]), token["exp"]


def find_session_id(access_token: str) -> UUID | None:
    """Identifies a caller for rate limits. It grants nothing: the token may have expired since."""
    try:
        return read_access_token(access_token)[0]
    except NotAuthenticatedError:
        return None


def authenticate_token(access_token: object) -> Actor:
    if not isinstance(access_token, str):
        raise NotAuthenticatedError("token is missing or malformed")
    session_id, expiry_timestamp = read_access_token(access_token)
    if expiry_timestamp <= time.time():
        raise NotAuthenticatedError("token is invalid or expired")
    return load_actor(session_id)
