import type {family as english} from '../en/family';
import type {Translation} from '../translation';

export const family: Translation<typeof english> = {
  title: 'Toegang voor naasten',
  relationships: {parent: 'Ouder', carer: 'Mantelzorger'},
  profile: {
    switch: 'Van profiel wisselen',
    title: 'Voor wie is dit?',
    self: 'Uzelf',
    born: 'Geboren op {{date}}',
    actingFor: 'Voor {{name}}',
    actingForSelf: 'Voor uzelf, {{name}}',
  },
  proxies: 'Gemachtigd voor {{name}}',
  proxiesOfSelf: 'Gemachtigd voor u',
  dependants: '{{name}} is gemachtigd voor',
  dependantsOfSelf: 'U bent gemachtigd voor',
  scope:
    'Een gemachtigde kan het dossier en alle berichten lezen, zelf berichten sturen, afspraken maken en medicijnen aanvragen.',
  askPractice:
    'Wilt u een kind of mantelzorger toevoegen? Vraag het uw praktijk.',
  empty: {
    title: 'Niemand is gemachtigd',
    patientMessage:
      'Een ouder of mantelzorger kan Nabij voor een ander gebruiken. Uw praktijk stelt dit in.',
    patientAction: 'Vraag het de praktijk',
    staffMessage:
      'Geef een ouder of mantelzorger toegang, zodat die Nabij voor deze patiënt kan gebruiken.',
  },
  grant: {
    relationships: {
      parent: 'Toegang als ouder',
      carer: 'Toegang als mantelzorger',
    },
    grantedBy: 'Ingesteld door {{name}} op {{date}}',
    endsOn: 'Loopt tot {{date}}',
    endedOn: 'Verlopen op {{date}}',
    noEndDate: 'Geen einddatum',
    consentRecorded: 'Toestemming vastgelegd',
    renew: 'Verlengen',
    revoke: 'Toegang stoppen',
    revokeNamed: 'Toegang stoppen: {{name}}',
  },
  revoke: {
    title: 'Deze toegang stoppen?',
    message:
      '{{proxy}} kan Nabij vanaf nu niet meer gebruiken voor {{patient}}. Alleen de praktijk kan opnieuw toegang geven.',
    ownMessage:
      'U kunt Nabij vanaf nu niet meer gebruiken voor {{patient}}. Alleen de praktijk kan opnieuw toegang geven.',
    keep: 'Toegang behouden',
    done: 'De toegang is gestopt',
  },
  add: {
    title: 'Toegang geven',
    choose: 'Kies de ouder of mantelzorger',
    summary: '{{proxy}} wordt gemachtigd voor {{patient}}',
    relationship: 'Relatie',
    parentDescription: 'Heeft het ouderlijk gezag',
    carerDescription: 'Een partner, familielid of andere mantelzorger',
    parentUnavailable: 'Alleen bij kinderen onder de 16',
    consent: '{{name}} heeft toestemming gegeven',
    guardianConsent: 'Een ouder van {{name}} heeft toestemming gegeven',
    consentDescription: 'Dit wordt op uw naam vastgelegd.',
    consentMissing: 'Leg eerst de toestemming vast.',
    openProxy: 'Patiëntpagina openen',
    endsAt12:
      'De toegang stopt op {{date}}, de 12e verjaardag. Daarna kunt u verlengen met toestemming van het kind.',
    endsAt16: 'De toegang stopt op {{date}}, de 16e verjaardag.',
    noEndDate: 'De toegang blijft tot de patiënt of de praktijk die stopt.',
    done: '{{name}} heeft nu toegang',
  },
  errors: {
    consent_required: 'Voor deze toegang is toestemming van de patiënt nodig.',
    parent_access_ended:
      'Vanaf 16 jaar kan een ouder alleen als mantelzorger toegang krijgen, met toestemming.',
    proxy_not_eligible:
      'Kies iemand anders dan de patiënt, van 16 jaar of ouder.',
    proxy_has_no_account:
      'Deze persoon heeft nog geen Nabij-account. Maak eerst een activatiecode.',
  },
};
