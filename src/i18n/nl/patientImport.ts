import type {patientImport as english} from '../en/patientImport';
import type {Translation} from '../translation';

export const patientImport: Translation<typeof english> = {
  title: 'Patiënten importeren',
  description: 'Uit een CSV-bestand van uw eigen systeem',
  chooseFile: 'CSV-bestand kiezen',
  chooseOtherFile: 'Ander bestand kiezen',
  confirm_one: '{{count}} patiënt importeren',
  confirm_other: '{{count}} patiënten importeren',
  tooLarge:
    'Dit bestand is groter dan 10 MB. Verwijder kolommen of splits het.',
  pickFailed: 'We konden dit bestand niet openen. Probeer het opnieuw.',
  intro: {
    message:
      'Exporteer uw patiëntenlijst uit uw eigen systeem en kies het bestand hier. U ziet wat er verandert voordat we iets opslaan.',
    fileTitle: 'Het bestand',
    format: {
      label: 'Formaat',
      value: 'CSV UTF-8, met Nederlandse of Engelse kolomnamen',
    },
    required: {
      label: 'Verplichte kolommen',
      value: 'Patiëntnummer, voornaam, achternaam, geboortedatum',
    },
    optional: {
      label: 'Optionele kolommen',
      value: 'Tussenvoegsel, telefoonnummer, e-mailadres, apotheek',
    },
    limit: {label: 'Maximum', value: '30.000 patiënten en 10 MB'},
    repeatTitle: 'Opnieuw importeren kan altijd',
    repeat:
      'We herkennen patiënten aan hun nummer en werken hun gegevens bij. Niemand komt er dubbel in en niemand wordt verwijderd.',
  },
  preview: {
    title: 'Import controleren',
    ready: 'Geen problemen gevonden. We slaan pas iets op als u bevestigt.',
    same: 'Iedereen in dit bestand is al bijgewerkt.',
    problemCount_one: '{{count}} rij heeft een probleem',
    problemCount_other: '{{count}} rijen hebben een probleem',
    fixProblems:
      'We importeren pas als elke rij klopt. Verbeter het bestand en kies het opnieuw.',
    ignoredColumns: 'Kolommen die we niet opslaan: {{columns}}',
    partialList:
      'U ziet {{shownCount}} van de {{rowCount}} rijen, problemen en wijzigingen eerst.',
  },
  done: {
    title: 'Import gelukt',
    createLetters: 'Brieven maken',
    message:
      'Nieuwe patiënten hebben een activatiebrief nodig om Nabij te gebruiken.',
  },
  dateOrder: {
    label: 'Hoe staan de datums in dit bestand?',
    dayFirst: {label: 'Dag eerst', example: '01/03/1952 is 1 maart 1952'},
    monthFirst: {label: 'Maand eerst', example: '01/03/1952 is 3 januari 1952'},
  },
  outcomes: {
    problem: 'Probleem',
    changed: 'Gewijzigd',
    added: 'Nieuw',
    unchanged: 'Ongewijzigd',
  },
  columns: {
    patientNumber: 'Patiëntnummer',
    givenName: 'Voornaam',
    familyNamePrefix: 'Tussenvoegsel',
    familyName: 'Achternaam',
    birthDate: 'Geboortedatum',
    phone: 'Telefoonnummer',
    email: 'E-mailadres',
    pharmacyName: 'Apotheek',
  },
  line: 'Regel {{line}}',
  noName: 'Geen naam',
  change: '{{column}}: {{oldValue}} wordt {{newValue}}',
  addition: '{{column}}: {{newValue}}',
  invalidValues: {
    birthDate:
      '‘{{value}}’ is geen datum. Schrijf de datum als 31-12-1952, of maak de kolom in uw spreadsheet op als datum.',
    phone:
      '‘{{value}}’ is geen telefoonnummer. Laat één nummer in cijfers staan, of maak de cel leeg.',
  },
  rowProblems: {
    extraCells:
      'Deze rij heeft meer cellen dan de koprij, vanaf ‘{{value}}’. Verwijder het extra scheidingsteken.',
    missing: '{{column}} is leeg. Vul dit in of verwijder de rij.',
    invalid: '{{column}} ‘{{value}}’ is niet geldig. Verbeter dit.',
    garbled:
      '{{column}} ‘{{value}}’ is de accenten kwijt. Exporteer de lijst opnieuw als CSV UTF-8.',
    dateOutOfRange: '‘{{value}}’ ligt niet tussen 1900 en vandaag.',
    ambiguousDateOrder:
      '‘{{value}}’ is op twee manieren te lezen. Kies hierboven of de dag of de maand eerst komt.',
    ambiguousCentury:
      '‘{{value}}’ kan in twee eeuwen vallen. Schrijf het jaar met 4 cijfers.',
    reversedDate:
      'In ‘{{value}}’ staan dag en maand andersom. Verbeter dit, of kies hierboven de volgorde.',
    repeatedNumber:
      'Regel {{value}} heeft hetzelfde patiëntnummer. Elke patiënt heeft een eigen nummer nodig.',
    otherPerson:
      'Dit nummer is van {{value}}. Is dat dezelfde persoon? Wijzig dan eerst de gegevens op de pagina van de patiënt.',
    otherNumber:
      'Deze patiënt staat al ingeschreven met nummer {{value}}. Gebruik dat nummer, of wijzig het op de pagina van de patiënt.',
    ambiguousPatient:
      'Meerdere patiënten hebben deze naam en geboortedatum. Vul nummer {{value}} eerst in op de pagina van de juiste patiënt.',
  },
  fileProblems: {
    encoding: {
      title: 'We kunnen dit bestand niet lezen',
      message:
        'Op regel {{line}} staan tekens die we niet herkennen. Open het bestand in uw spreadsheet, kies Opslaan als en dan ‘CSV UTF-8’.',
    },
    brokenQuotes: {
      title: 'Een aanhalingsteken staat verkeerd',
      message:
        'Controleer de aanhalingstekens op regel {{line}}, of exporteer de lijst opnieuw.',
    },
    missingColumns: {
      title: 'Er ontbreekt een kolom',
      message:
        'Niet gevonden: {{columns}}. Zet die naam boven de kolom, in het Nederlands of Engels.',
    },
    repeatedColumn: {
      title: 'Een kolom staat er twee keer in',
      message: 'Twee kolommen heten {{columns}}. Verwijder of hernoem er één.',
    },
    noRows: {
      title: 'Dit bestand bevat geen patiënten',
      message:
        'Exporteer de lijst opnieuw, met een koprij en één rij per patiënt.',
    },
    tooManyRows: {
      title: 'Dit bestand is te lang',
      message:
        'U kunt {{maxRowCount}} patiënten per keer importeren. Splits het bestand en importeer elk deel.',
    },
  },
  errors: {
    import_has_problems:
      'Er is niets geïmporteerd, omdat een rij een probleem heeft. Controleer de lijst opnieuw.',
  },
};
