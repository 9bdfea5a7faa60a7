"""Starts, refreshes and revokes sessions."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.actors import SESSION_CLAIM, Actor, verify_token
from accounts.models import AuthSession, Role, User
from core.errors import NotAuthenticatedError, NotFoundError
from core.events import disconnect_sockets
from core.rooms import get_session_room
from core.types import Row

GENERATION_CLAIM = "gen"
PATIENT_IDLE_LIFETIME = timedelta(days=180)
STAFF_IDLE_LIFETIME = timedelta(days=14)


def get_idle_lifetime(role: str) -> timedelta:
    return PATIENT_IDLE_LIFETIME if role == Role.PATIENT else STAFF_IDLE_LIFETIME


def issue_tokens(session: AuthSession) -> Row:
    access = AccessToken()
    access[SESSION_CLAIM] = str(session.id)
    refresh = RefreshToken()
    refresh[SESSION_CLAIM] = str(session.id)
    refresh[GENERATION_CLAIM] = session.refresh_generation
    refresh.set_exp(lifetime=session.expires_at - timezone.now())
    return {"access": str(access), "refresh": str(refresh)}


def start_session(user: User, device_name: str = "") -> AuthSession:
    expires_at = timezone.now() + get_idle_lifetime(user.role)
    return AuthSession.objects.create(user=user, device_name=device_name, expires_at=expires_at)


def refresh_session(refresh_token: str) -> Row:
    """Rotates the refresh token.

    The previous generation stays valid until the current one is used, so a lost response signs
    nobody out. An older generation means that the token was copied, and revokes the session.
    """
    token = verify_token(RefreshToken, refresh_token)
    sessions = AuthSession.objects.filter_live().filter(id=UUID(token[SESSION_CLAIM]))
    with transaction.atomic():
        session = sessions.select_related("user").select_for_update(of=["self"]).first()
        if session and token[GENERATION_CLAIM] >= session.refresh_generation - 1:
            session.refresh_generation = token[GENERATION_CLAIM] + 1
            session.refreshed_at = timezone.now()
            session.expires_at = session.refreshed_at + get_idle_lifetime(session.user.role)
            session.save(update_fields=["refresh_generation", "refreshed_at", "expires_at"])
            return issue_tokens(session)
    revoke_sessions(sessions)
    raise NotAuthenticatedError("session is expired or revoked")


def revoke_sessions(sessions: QuerySet[AuthSession]) -> None:
    """Ends REST access, the socket and push for each of `sessions`."""
    session_ids = list(sessions.filter(revoked_at=None).values_list("id", flat=True))
    AuthSession.objects.filter(id__in=session_ids).update(revoked_at=timezone.now(), push_token="")
    disconnect_sockets([get_session_room(session_id) for session_id in session_ids])


def revoke_session(session_id: UUID) -> None:
    revoke_sessions(AuthSession.objects.filter(id=session_id))


def sign_out_device(actor: Actor, session_id: UUID) -> None:
    if not AuthSession.objects.filter(id=session_id, user_id=actor.user_id).exists():
        raise NotFoundError(f"AuthSession id={session_id} does not exist")
    revoke_session(session_id)
