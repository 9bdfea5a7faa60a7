from django.db import models


class FailureCounter(models.Model):
    """Failed attempts by one source address or account, in a window that ends at `expires_at`."""

    # A keyed hash, because a mistyped username can be a password.
    key = models.CharField(max_length=64, primary_key=True)
    failure_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField()
