from django.db import models

from core.models import UuidModel


class Practice(UuidModel):
    name = models.CharField(max_length=100)
    agb_code = models.CharField(max_length=8, unique=True)
    connected = models.BooleanField(default=True)
    phone = models.CharField(max_length=20)
    out_of_hours_phone = models.CharField(max_length=20, blank=True)
    address = models.CharField(max_length=200, blank=True)
    timezone = models.CharField(max_length=64, default="Europe/Amsterdam")
    # [{"weekday": 1, "opens": "08:00", "closes": "17:00"}]; weekday 1 is Monday, as in ISO 8601.
    opening_hours = models.JSONField(default=list)
    reply_time_working_days = models.PositiveSmallIntegerField(default=2)
    requires_second_factor = models.BooleanField(default=True)
    # The published question set. Empty until a GP publishes one.
    triage_set_id = models.CharField(max_length=64, blank=True)
