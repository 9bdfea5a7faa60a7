import type {auth as english} from '../en/auth';
import type {Translation} from '../translation';

export const auth: Translation<typeof english> = {
  signIn: 'Inloggen',
  username: 'Gebruikersnaam',
  password: 'Wachtwoord',
  practiceCode: 'Praktijkcode',
  activationCode: 'Activatiecode',
  haveCode: 'Ik heb een activatiecode',
  forgot: {
    title: 'Wachtwoord vergeten?',
    askStep:
      'Vraag uw praktijk om een nieuwe activatiecode, telefonisch of aan de balie. Medewerkers vragen die aan hun beheerder.',
    enterStep:
      'Vul die code in Nabij in. U ziet dan uw gebruikersnaam en kiest een nieuw wachtwoord.',
    reassurance: 'Uw berichten, afspraken en dossier blijven bewaard.',
    enterCode: 'Mijn nieuwe code invullen',
  },
  activation: {
    title: 'Activeren',
    step: 'Stap {{number}} van 2',
    heading: 'Vul uw codes in',
    intro: {
      patient: 'U kreeg twee codes van uw praktijk, per brief of telefoon.',
      staff: 'U kreeg twee codes van de beheerder van uw praktijk.',
    },
    audience: 'Wie bent u?',
    audiences: {
      patient: 'Patiënt',
      staff: 'Medewerker',
    },
    practiceCodeHint: '8 cijfers',
    practiceCodeInvalid: 'De praktijkcode heeft 8 cijfers.',
    birthDate: 'Geboortedatum',
    codeHint: '12 letters en cijfers. Streepjes zijn niet nodig.',
    codeInvalid: 'De activatiecode heeft 12 letters en cijfers.',
  },
  choosePassword: {
    title: 'Wachtwoord kiezen',
    first: {
      heading: 'Welkom, {{name}}',
      intro: 'Kies een wachtwoord voor uw account bij {{practice}}.',
    },
    reset: {
      heading: 'Welkom terug, {{name}}',
      intro:
        'Kies een nieuw wachtwoord voor uw account bij {{practice}}. Uw andere apparaten worden uitgelogd.',
    },
    username: 'Uw gebruikersnaam',
    usernameHint: 'Schrijf deze op. U logt er voortaan mee in.',
  },
  newPassword: {
    label: 'Nieuw wachtwoord',
    hint: 'Minstens 10 tekens. Een korte zin werkt goed.',
    repeat: 'Herhaal nieuw wachtwoord',
    mismatch: 'De twee wachtwoorden zijn niet gelijk.',
    save: 'Wachtwoord opslaan',
  },
  secondFactor: {
    title: 'Inloggen in twee stappen',
    heading: 'Vul uw code in',
    intro: 'Open uw authenticator-app en vul de code in die bij Nabij staat.',
    code: 'Code van 6 cijfers',
    codeInvalid: 'De code heeft 6 cijfers.',
    submit: 'Inloggen',
    lostPhone:
      'Nieuwe telefoon, of uw telefoon kwijt? Vraag uw beheerder om inloggen in twee stappen te resetten.',
  },
  enrolment: {
    heading: 'Beveilig uw account',
    intro:
      'Uw praktijk vraagt bij het inloggen om een code uit een authenticator-app. Dit stelt u één keer in.',
    addStep:
      'Scan dit met uw authenticator-app, of open de app op dit apparaat.',
    qrCode: 'QR-code voor uw authenticator-app',
    openApp: 'Authenticator openen',
    noApp:
      'Op dit apparaat staat geen authenticator-app. Installeer er een, of scan de QR-code met een andere telefoon.',
    key: 'Of typ deze sleutel over',
    confirmStep: 'Vul de code in die de app nu toont.',
    submit: 'Bevestigen en inloggen',
  },
  changePassword: {
    title: 'Wachtwoord wijzigen',
    current: 'Huidig wachtwoord',
    currentHint: 'Vergeten? Vraag uw praktijk om een nieuwe activatiecode.',
    otherDevices:
      'Uw andere apparaten worden uitgelogd. Op dit apparaat blijft u ingelogd.',
    saved: 'Uw wachtwoord is gewijzigd',
  },
  devices: {
    title: 'Ingelogde apparaten',
    intro:
      'Ziet u een apparaat dat niet van u is? Log het uit en wijzig uw wachtwoord.',
    unnamed: 'Onbekend apparaat',
    current: 'Dit apparaat',
    signedIn: 'Ingelogd op {{date}}',
    lastActive: 'Laatst gebruikt: {{time}}',
    signOut: 'Uitloggen',
    signOutNamed: '{{name}} uitloggen',
    confirmTitle: '{{name}} uitloggen?',
    confirmMessage:
      'Dat apparaat heeft direct geen toegang meer en krijgt geen meldingen meer.',
    confirm: 'Apparaat uitloggen',
    signedOut: '{{name}} is uitgelogd',
  },
  issuedCode: {
    title: 'Nieuwe activatiecode',
    patientIntro:
      '{{name}} tikt in Nabij op ‘Ik heb een activatiecode’ en vult deze codes en de geboortedatum in.',
    staffIntro:
      '{{name}} tikt in Nabij op ‘Ik heb een activatiecode’, kiest ‘Medewerker’ en vult deze codes in.',
    validUntil: 'Geldig tot',
    shownOnce:
      'U ziet deze code alleen nu. Geef de code alleen aan deze persoon.',
  },
  activationStates: {
    notInvited: 'Nog geen code',
    pending: 'Nog niet geactiveerd',
    locked: 'Code geblokkeerd',
    expired: 'Code verlopen',
    activated: 'Geactiveerd',
  },
  errors: {
    invalid_credentials: 'De gebruikersnaam of het wachtwoord klopt niet.',
    incorrect_password: 'Dit is niet uw huidige wachtwoord.',
    too_many_attempts:
      'Te veel pogingen. Wacht 15 minuten en probeer het opnieuw.',
    practice_not_connected:
      'Deze praktijk is niet aangesloten op Nabij. Controleer de praktijkcode of bel uw praktijk.',
    activation_code_invalid:
      'Deze gegevens kloppen niet, of de code is al gebruikt. Controleer alles goed: na 3 foute pogingen wordt de code geblokkeerd.',
    activation_code_expired:
      'Deze code is verlopen. Vraag uw praktijk om een nieuwe.',
    activation_code_locked:
      'Deze code is geblokkeerd na 3 foute pogingen. Vraag uw praktijk om een nieuwe.',
    account_deactivated:
      'Dit account is gedeactiveerd. Activeer het eerst opnieuw.',
    second_factor_required:
      'Inloggen in twee stappen is zojuist ingesteld. Log opnieuw in.',
    second_factor_enrolment_required:
      'Inloggen in twee stappen is gereset. Ga terug en log opnieuw in.',
    second_factor_invalid:
      'Deze code klopt niet of is al gebruikt. Wacht op de volgende code en probeer het opnieuw.',
    second_factor_blocked:
      'Te veel foute codes. Wacht een uur, of vraag uw beheerder om inloggen in twee stappen te resetten.',
    password_too_short: 'Gebruik minstens 10 tekens.',
    password_entirely_numeric: 'Gebruik ook letters, niet alleen cijfers.',
    password_too_common:
      'Dit wachtwoord is makkelijk te raden. Kies een ander.',
    password_too_similar: 'Dit lijkt te veel op uw naam of gebruikersnaam.',
  },
};
