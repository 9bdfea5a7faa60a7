import type {attachments as english} from '../en/attachments';
import type {Translation} from '../translation';

export const attachments: Translation<typeof english> = {
  attach: 'Foto of bestand toevoegen',
  limits:
    'Maximaal {{count}} bestanden van elk hoogstens {{size}}: JPEG, PNG of pdf.',
  full: 'U hebt {{count}} bestanden toegevoegd. Meer kan niet in één bericht.',
  sources: {
    camera: 'Foto maken',
    library: 'Kiezen uit uw foto’s',
    file: 'Bestand kiezen',
  },
  remove: '{{name}} verwijderen',
  photo: 'Foto {{name}}',
  problem: {
    rejectedTitle_one: 'Dit bestand is niet toegevoegd',
    rejectedTitle_other: 'Deze bestanden zijn niet toegevoegd',
    tooLarge: 'Dit bestand is te groot. U kunt bestanden tot {{size}} sturen.',
    unsupportedType:
      'Dit soort bestand kunt u niet sturen. Kies een foto (JPEG, PNG) of een pdf.',
    tooMany:
      'In een bericht passen {{count}} bestanden. Stuur dit mee met uw volgende bericht.',
    cameraDenied:
      'Nabij heeft uw camera nodig om een foto voor de praktijk te maken. Sta de camera toe in de instellingen van uw apparaat.',
    filesDenied:
      'Nabij heeft toegang tot uw foto’s en bestanden nodig om er een toe te voegen. Sta dit toe in de instellingen van uw apparaat.',
    unavailable: 'Dit kan niet op uw apparaat. Kies een andere manier.',
    failed: 'Toevoegen is niet gelukt. Probeer het opnieuw.',
  },
  viewer: {
    share: 'Delen of afdrukken',
    save: 'Kopie opslaan',
    saved: 'Kopie opgeslagen',
    exportFailed: 'Dat is niet gelukt. Probeer het opnieuw.',
    zoomIn: 'Inzoomen',
    zoomOut: 'Uitzoomen',
    zoomLevel: '{{percentage}}%',
    maxZoom: 'Groter kan niet.',
    minZoom: 'De hele foto is in beeld.',
    pageCount_one: '1 pagina',
    pageCount_other: '{{count}} pagina’s',
    loadFailed: 'We konden dit bestand niet openen',
    unreadableTitle: 'Dit bestand kan hier niet worden getoond',
    unreadableMessage:
      'Het is misschien beveiligd met een wachtwoord. U kunt een kopie opslaan en die in een andere app openen.',
  },
  errors: {
    attachment_unavailable:
      'Een bestand moet opnieuw worden verstuurd. Probeer het opnieuw.',
    image_too_large: 'Deze foto is te groot om te sturen. Kies een kleinere.',
    file_damaged:
      'Dit bestand is beschadigd en kan niet worden verstuurd. Kies een ander bestand.',
  },
};
