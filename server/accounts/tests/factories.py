PASSWORD = "linden tree in june"
NEW_PASSWORD = "harbour view at dawn"


def assign_password(user):
    user.set_password(PASSWORD)
    user.save()
    return user
