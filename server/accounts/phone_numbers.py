"""What the phone number of a practice or a patient may be."""

MAX_PHONE_LENGTH = 20
# 6 to 15 digits, with the separators that people write in phone numbers.
PHONE_PATTERN = r"^\+?[ ()-]*([0-9][ ()-]*){6,15}$"
