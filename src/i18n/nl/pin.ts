import type {pin as english} from '../en/pin';
import type {Translation} from '../translation';

export const pin: Translation<typeof english> = {
  deleteDigit: 'Laatste cijfer wissen',
  progress: '{{digitCount}} van {{length}} cijfers ingevuld',
  storageFailed: 'Dat is niet gelukt. Probeer het opnieuw.',
  setup: {
    chooseTitle: 'Kies een pincode',
    chooseHint: 'Met deze 5 cijfers opent u Nabij.',
    repeatTitle: 'Herhaal uw pincode',
    repeatHint: 'Vul dezelfde 5 cijfers nog eens in.',
    sameDigits: 'Gebruik niet 5 keer hetzelfde cijfer.',
    mismatch: 'De pincodes verschillen. Begin opnieuw.',
  },
  lock: {
    title: 'Vul uw pincode in',
    wrongPin_one: 'Onjuiste pincode. Nog 1 poging, daarna wordt u uitgelogd.',
    wrongPin_other: 'Onjuiste pincode. Nog {{count}} pogingen.',
  },
  forgot: {
    label: 'Pincode vergeten',
    title: 'Pincode vergeten?',
    message:
      'Log uit en log opnieuw in met uw gebruikersnaam en wachtwoord. Daarna kiest u een nieuwe pincode.',
    cancel: 'Nog eens proberen',
  },
  change: {
    title: 'Pincode wijzigen',
    currentTitle: 'Vul uw huidige pincode in',
    newTitle: 'Kies een nieuwe pincode',
    saved: 'Uw pincode is gewijzigd',
  },
  signOutReasons: {
    expired: 'U bent op dit apparaat uitgelogd. Log opnieuw in.',
    forgotPin: 'Log in om een nieuwe pincode te kiezen.',
    pinAttempts:
      'De pincode was 5 keer onjuist. Daarom bent u uitgelogd. Log in om een nieuwe pincode te kiezen.',
  },
};
