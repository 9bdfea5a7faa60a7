from django.db import models

from accounts.models.user import User


class SecondFactor(models.Model):
    """A staff member's TOTP secret. Enrolment is complete once a code has been accepted."""

    user = models.OneToOneField(
        User, models.PROTECT, primary_key=True, related_name="second_factor"
    )
    encrypted_secret = models.TextField()
    # The time step of the last accepted code. Only later steps are accepted.
    last_timecode = models.BigIntegerField(null=True)

    @property
    def is_confirmed(self) -> bool:
        return self.last_timecode is not None
