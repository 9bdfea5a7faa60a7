from accounts.views.base import ActorView

__all__ = ["ActorView"]
