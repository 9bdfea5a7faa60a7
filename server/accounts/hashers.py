from django.contrib.auth.hashers import Argon2PasswordHasher


class Argon2idHasher(Argon2PasswordHasher):
    """OWASP's parameters. Django's defaults need 100 MiB for each concurrent sign-in."""

    memory_cost = 19 * 1024
    time_cost = 2
    parallelism = 1
