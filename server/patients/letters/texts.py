"""The letter's wording. It names the app's buttons and fields as src/i18n does."""

TEXTS = {
    "nl": {
        "title": "Uw huisarts dichtbij, met de app Nabij",
        "introduction": "Met Nabij stelt u ons een vraag, maakt u een afspraak, vraagt u een "
        "herhaalrecept aan en leest u uw dossier. U hoeft niet te wachten aan de telefoon.",
        "steps": "Zet de app Nabij op uw telefoon en open de app.\n"
        "Tik op ‘Ik heb een activatiecode’.\n"
        "Vul de praktijkcode, uw geboortedatum en de activatiecode in.\n"
        "Kies een wachtwoord en een pincode van 5 cijfers.",
        "closing": "De code werkt één keer. Geef hem aan niemand anders. Bewaar uw gebruikersnaam. "
        "Is de code verlopen of lukt het niet? Bel ons, dan helpen wij u.",
        "emergency": "Nabij is niet voor spoed. Bel bij spoed de praktijk of 112.",
    },
    "en": {
        "title": "Your GP close by, with the Nabij app",
        "introduction": "With Nabij you can ask us a question, book an appointment, request a "
        "repeat prescription and read your record, without waiting on the phone.",
        "steps": "Install the Nabij app on your phone and open it.\n"
        "Tap “I have an activation code”.\n"
        "Enter the practice code, your date of birth and the activation code.\n"
        "Choose a password and a PIN of 5 digits.",
        "closing": "The code works once. Do not give it to anyone else. Keep your username. "
        "Has the code expired, or do you need help? Please call us.",
        "emergency": "Nabij is not for emergencies. If it is urgent, call the practice or 112.",
    },
}
TITLE = "Activatiebrief · Activation letter"
CONFIDENTIAL_LABEL = "Persoonlijk · Personal"
PRACTICE_CODE_LABEL = "Praktijkcode · Practice code"
ACTIVATION_CODE_LABEL = "Activatiecode · Activation code"
USERNAME_LABEL = "Gebruikersnaam · Username"
EXPIRY_LABEL = "Geldig tot · Valid until"
