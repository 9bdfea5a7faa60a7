from accounts.actors import Actor
from accounts.models import User
from core.types import Row


def update_preferences(actor: Actor, preferences: Row) -> None:
    User.objects.filter(id=actor.user_id).update(**preferences)
