import type {record as english} from '../en/record';
import type {Translation} from '../translation';

export const record: Translation<typeof english> = {
  title: 'Dossier',
  lastUpdated: 'Bijgewerkt op {{date}}, {{time}}',
  lastUpdatedToday: 'Bijgewerkt om {{time}}',
  isNew: 'Nieuw',
  corrected: 'Gecorrigeerd op {{date}}',
  openLetter: 'Brief openen',
  tellPractice: 'Doorgeven aan de praktijk',
  sections: {
    episode: {
      tab: 'Klachten',
      name: 'Klacht',
      emptyTitle: 'Geen klachten vastgelegd',
      emptyMessage:
        'Ziekten en klachten die uw huisarts deelt, komen hier te staan.',
      add: 'Klacht toevoegen',
      titleLabel: 'Klacht of diagnose',
      dateLabel: 'Begindatum',
      bodyLabel: 'Toelichting',
    },
    medication: {
      tab: 'Medicijnen',
      name: 'Medicijn',
      emptyTitle: 'Geen medicijnen vastgelegd',
      emptyMessage:
        'Gebruikt u een medicijn dat hier ontbreekt? Geef het door aan uw praktijk.',
      add: 'Medicijn toevoegen',
    },
    allergy: {
      tab: 'Allergieën',
      name: 'Allergie',
      emptyTitle: 'Geen allergieën vastgelegd',
      emptyMessage:
        'Dat betekent niet dat u er geen hebt. Bent u ergens allergisch voor? Geef het door aan uw praktijk.',
      add: 'Allergie toevoegen',
      titleLabel: 'Allergisch voor',
      dateLabel: 'Vastgesteld op',
      bodyLabel: 'Reactie',
    },
    lab: {
      tab: 'Uitslagen',
      name: 'Uitslag',
      emptyTitle: 'Nog geen uitslagen',
      emptyMessage:
        'Een uitslag komt hier zodra uw huisarts die heeft bekeken.',
      add: 'Uitslag toevoegen',
      titleLabel: 'Onderzoek',
      dateLabel: 'Datum van het onderzoek',
      bodyLabel: 'Toelichting voor de patiënt',
    },
    letter: {
      tab: 'Brieven',
      name: 'Brief',
      emptyTitle: 'Nog geen brieven',
      emptyMessage:
        'Verwijzingen en brieven van het ziekenhuis die uw huisarts deelt, komen hier te staan.',
      add: 'Brief toevoegen',
      titleLabel: 'Onderwerp',
      dateLabel: 'Datum van de brief',
      bodyLabel: 'Samenvatting',
    },
  },
  medication: {
    repeatable: 'Herhaalrecept',
    stopped: 'Gestopt',
    requestRepeat: 'Herhaalrecept aanvragen',
  },
  lab: {
    status: {below: 'Verlaagd', within: 'Normaal', above: 'Verhoogd'},
    range: 'normaal {{low}}–{{high}}',
    rangeFrom: 'normaal {{low}} of hoger',
    rangeTo: 'normaal tot {{high}}',
    trend: 'Verloop van de uitslagen: {{points}}',
    trendPoint: '{{value}} op {{date}}',
    ask: 'Vraag over deze uitslag',
    askSubject: 'Vraag over mijn uitslag',
    legend: 'Normaalwaarden',
    earlier_one: '{{count}} eerdere uitslag tonen',
    earlier_other: '{{count}} eerdere uitslagen tonen',
    earlierTitle: 'Eerdere uitslagen: {{title}}',
  },
  export: {
    title: 'Downloaden als pdf',
    message:
      'In de pdf staan dit dossier en de medicijnlijst. Uw pincode beschermt de pdf niet. Bewaar hem dus op een veilige plek.',
    save: 'Pdf opslaan',
    share: 'Delen of afdrukken',
    saved: 'De pdf is opgeslagen.',
    fileName: 'dossier-{{date}}.pdf',
  },
  staff: {
    status: {
      draft: 'Concept',
      published: 'Gepubliceerd',
      retracted: 'Ingetrokken',
    },
    emptyMessage:
      'De patiënt ziet iets pas als een huisarts het heeft gepubliceerd.',
    emptyMedications:
      'De huisarts houdt deze lijst bij. De patiënt vraagt hieruit herhaalrecepten aan.',
    draftBy:
      'Laatst bewerkt door {{name}} · {{time}}. De patiënt ziet dit nog niet.',
    publishedBy: 'Gepubliceerd door {{name}} · {{time}}',
    retractedBy: 'Ingetrokken door {{name}} · {{time}}',
    correct: 'Corrigeren',
    revisions: 'Eerdere versies',
    moreRevisions: 'Oudere versies tonen',
    placeholderTitle: 'Kies iets uit de lijst',
    placeholderMessage: 'De volledige tekst en de status verschijnen hier.',
    missingTitle: 'Dit bestaat niet meer',
    missingMessage: 'Misschien heeft een collega het concept verwijderd.',
  },
  actions: {
    publish: {
      label: 'Publiceren',
      title: 'Publiceren voor {{name}}?',
      message: 'De patiënt krijgt een melding en kan dit meteen lezen.',
      confirm: 'Nu publiceren',
      done: 'Gepubliceerd voor de patiënt.',
    },
    discard: {
      label: 'Concept verwijderen',
      title: 'Dit concept verwijderen?',
      message:
        'De patiënt heeft het nooit gezien. U kunt dit niet ongedaan maken.',
      confirm: 'Concept verwijderen',
      done: 'Het concept is verwijderd.',
    },
    retract: {
      label: 'Intrekken',
      title: 'Intrekken uit het dossier?',
      message:
        'Het verdwijnt uit het dossier van de patiënt en blijft zichtbaar voor de praktijk. De patiënt krijgt geen melding en kan het al gelezen hebben.',
      confirm: 'Nu intrekken',
      done: 'Het is ingetrokken.',
    },
    reason: 'Reden, alleen voor de praktijk',
  },
  form: {
    editTitle: 'Concept bewerken',
    correctTitle: 'Corrigeren',
    correctNotice:
      'De patiënt krijgt een melding en ziet dat dit is gecorrigeerd. De praktijk kan de eerdere versie blijven lezen.',
    saveDraft: 'Concept opslaan',
    publishCorrection: 'Correctie publiceren',
    draftSaved: 'Concept opgeslagen. Een huisarts kan het publiceren.',
    futureDate: 'Deze datum kan niet in de toekomst liggen.',
    earlierTests: 'Eerder onderzocht',
    value: 'Waarde',
    valueHint:
      'Bijvoorbeeld 8,4 of <5. Is het geen getal? Gebruik dan de toelichting.',
    unit: 'Eenheid',
    referenceLow: 'Normaal vanaf',
    referenceHigh: 'Normaal tot',
    invalidNumber: 'Vul een getal in, zoals 8,4 of 8.4.',
    resultRequired:
      'Vul een waarde in, of beschrijf de uitslag in de toelichting.',
    reversedRange: 'Dit mag niet lager zijn dan de ondergrens.',
    file: 'Pdf',
    chooseFile: 'Pdf kiezen',
    removeFile: 'Pdf verwijderen',
    fileHint: 'Een pdf van maximaal 10 MB.',
    uploading: 'Wacht tot de pdf is geüpload.',
  },
  medicationForm: {
    editTitle: 'Medicijn bewerken',
    name: 'Naam en sterkte',
    dose: 'Dosering',
    doseHint: 'In gewone woorden, zoals “2 keer per dag 1 tablet”.',
    repeatableDescription: 'De patiënt kan het opnieuw aanvragen in de app.',
    isActive: 'In gebruik',
    isActiveDescription:
      'Zet uit om te stoppen. Het verdwijnt dan uit de lijst van de patiënt.',
    saved: 'Opgeslagen. De lijst van de patiënt is bijgewerkt.',
  },
  conflict: {
    title: '{{name}} heeft dit gewijzigd terwijl u bezig was',
    message: 'Die versie staat hieronder. Kies met welke u verdergaat.',
    keepMine: 'Mijn versie behouden',
    useTheirs: 'Die versie gebruiken',
    chooseFirst: 'Kies eerst bovenaan een versie.',
    closedMessage:
      'De status is nu “{{status}}”. Uw wijzigingen kunnen daarom niet worden opgeslagen.',
  },
  drafts: {
    title: 'Dossier\u00ADconcepten',
    description: 'Wachten op publicatie door een huisarts',
    emptyTitle: 'Geen concepten',
    emptyMessage:
      'Wat een huisarts nog moet publiceren, komt hier, de oudste eerst.',
  },
  errors: {
    record_conflict:
      'Een collega heeft dit net gewijzigd. Lees die versie en probeer het opnieuw.',
    record_entry_status: 'Dit is al gepubliceerd of ingetrokken.',
    medication_limit_reached:
      'De medicatielijst van deze patiënt is vol. Hergebruik een gestopt medicijn.',
  },
};
