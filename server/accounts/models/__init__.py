from accounts.models.activation_code import ActivationCode, CodeStatus
from accounts.models.failure_counter import FailureCounter
from accounts.models.patient import Patient, PatientOwnedModel
from accounts.models.practice import Practice
from accounts.models.proxy_grant import ProxyGrant
from accounts.models.second_factor import SecondFactor
from accounts.models.session import AuthSession, PushPlatform
from accounts.models.user import Language, Role, User

__all__ = [
    "ActivationCode",
    "AuthSession",
    "CodeStatus",
    "FailureCounter",
    "Language",
    "Patient",
    "PatientOwnedModel",
    "Practice",
    "ProxyGrant",
    "PushPlatform",
    "Role",
    "SecondFactor",
    "User",
]
