from accounts.models.patient import Patient, PatientOwnedModel
from accounts.models.practice import Practice
from accounts.models.proxy_grant import ProxyGrant
from accounts.models.session import AuthSession, PushPlatform
from accounts.models.user import Language, Role, User

__all__ = [
    "AuthSession",
    "Language",
    "Patient",
    "PatientOwnedModel",
    "Practice",
    "ProxyGrant",
    "PushPlatform",
    "Role",
    "User",
]
