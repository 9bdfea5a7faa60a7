import type {chat as english} from '../en/chat';
import type {Translation} from '../translation';

export const chat: Translation<typeof english> = {
  title: 'Chat',
  you: 'U',
  conversation: 'Gesprek',
  untitled: {
    assistant: 'Gesprek met de assistent',
    gp: 'Gesprek met de huisarts',
  },
  status: {
    open: 'Wacht op antwoord',
    answered: 'Beantwoord',
    closed: 'Gesloten',
    unsent: 'Nog niet verstuurd',
    failed: 'Niet verstuurd',
    draft: 'Concept',
  },
  replyTime_one: 'De praktijk antwoordt meestal binnen 1 werkdag.',
  replyTime_other: 'De praktijk antwoordt meestal binnen {{count}} werkdagen.',
  list: {
    newMessage: 'Nieuw bericht',
    emptyTitle: 'Nog geen berichten',
    emptyMessage:
      'Stel een vraag aan de assistent of uw huisarts. U kunt foto’s en bestanden meesturen.',
    loadFailed: 'We konden uw berichten niet laden',
    preview: '{{sender}}: {{text}}',
    attachments_one: '1 bijlage',
    attachments_other: '{{count}} bijlagen',
    unread_one: '1 nieuw bericht',
    unread_other: '{{count}} nieuwe berichten',
  },
  newThread: {
    recipient: 'Voor wie is uw bericht?',
    assistantDescription:
      'Afspraken, uitslagen, verwijzingen en lichte klachten',
    gpDescription: 'Medische vragen over klachten of een behandeling',
    subject: 'Onderwerp',
    subjectPlaceholder: 'Bijvoorbeeld: jeuk op mijn arm',
    send: 'Bericht versturen',
    offline: 'Uw bericht wordt verstuurd zodra u weer internet hebt.',
    draftKept:
      'U was al aan een bericht begonnen. We hebben uw antwoorden eronder gezet.',
    discard: 'Concept verwijderen',
    discardTitle: 'Dit concept verwijderen?',
    discardMessage: 'De tekst en eventuele bijlagen worden verwijderd.',
    keepDraft: 'Concept bewaren',
  },
  thread: {
    messages: 'Berichten',
    loadFailed: 'We konden dit gesprek niet laden',
    olderFailed: 'We konden de eerdere berichten niet laden.',
    scrollToEnd: 'Naar het laatste bericht',
    newReply: 'Nieuw antwoord',
    closedTitle: 'Dit gesprek is gesloten',
    closedMessage: 'Hebt u nog een vraag? Schrijf een nieuw bericht.',
    continueDraft: 'Verder met uw tekst in een nieuw bericht',
  },
  message: {
    onBehalf: '{{name}} · namens de patiënt',
    internalNote: 'Interne notitie',
    sending: 'Wordt verstuurd',
    uploading: 'Bijlagen worden verstuurd',
    waitingForConnection: 'Wacht op verbinding',
    waitingForEarlier: 'Wacht op het bericht hierboven',
    sent: 'Verstuurd',
    read: 'Gelezen',
    retry: 'Opnieuw',
    sendAnyway: 'Toch versturen',
    sendAsNew: 'Versturen als nieuw bericht',
    deleteTitle: 'Dit bericht verwijderen?',
    deleteMessage: 'Het is niet verstuurd. U kunt het niet terughalen.',
    deleteConfirm: 'Bericht verwijderen',
    deleteCancel: 'Bericht bewaren',
  },
  composer: {
    label: 'Bericht',
    placeholder: 'Schrijf een bericht',
    empty: 'Schrijf eerst een bericht of voeg een bestand toe.',
    tooLong:
      'Dit bericht is te lang. Maak het korter of verstuur het in twee delen.',
    tooManyFiles:
      'Dit bericht heeft te veel bestanden. Haal er een of meer weg.',
  },
  errors: {
    thread_closed: 'Dit gesprek is gesloten.',
  },
};
