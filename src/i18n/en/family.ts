export const family = {
  title: 'Family access',
  relationships: {parent: 'Parent', carer: 'Carer'},
  profile: {
    switch: 'Switch profile',
    title: 'Who is this for?',
    self: 'You',
    born: 'Born {{date}}',
    actingFor: 'For {{name}}',
    actingForSelf: 'For yourself, {{name}}',
  },
  proxies: 'Can act for {{name}}',
  proxiesOfSelf: 'Can act for you',
  dependants: '{{name}} can act for',
  dependantsOfSelf: 'You can act for',
  scope:
    'A parent or carer can read the record and all messages, write to the practice, book appointments and request medicines.',
  askPractice: 'To add a child or a carer, ask your practice.',
  empty: {
    title: 'No family access',
    patientMessage:
      'A parent or carer can use Nabij for someone else. Ask your practice to set this up.',
    patientAction: 'Ask the practice',
    staffMessage:
      'Give a parent or carer access, so that they can use Nabij for this patient.',
  },
  grant: {
    relationships: {parent: 'Access as a parent', carer: 'Access as a carer'},
    grantedBy: 'Set up by {{name}} on {{date}}',
    endsOn: 'Ends on {{date}}',
    endedOn: 'Ended on {{date}}',
    noEndDate: 'No end date',
    consentRecorded: 'Consent recorded',
    renew: 'Renew',
    revoke: 'End access',
    revokeNamed: 'End access: {{name}}',
  },
  revoke: {
    title: 'End this access?',
    message:
      '{{proxy}} will no longer be able to use Nabij for {{patient}}. Only the practice can give access again.',
    ownMessage:
      'You will no longer be able to use Nabij for {{patient}}. Only the practice can give access again.',
    keep: 'Keep access',
    done: 'Access has ended',
  },
  add: {
    title: 'Give access',
    choose: 'Choose the parent or carer',
    summary: '{{proxy}} will act for {{patient}}',
    relationship: 'Relationship',
    parentDescription: 'Has parental authority',
    carerDescription: 'A partner, relative or other carer',
    parentUnavailable: 'Only for children under 16',
    consent: '{{name}} has given consent',
    guardianConsent: 'A parent of {{name}} has given consent',
    consentDescription: 'This is recorded under your name.',
    consentMissing: 'Record the consent first.',
    openProxy: 'Open their patient page',
    endsAt12:
      'Access ends on {{date}}, the 12th birthday. You can then renew it with the child’s consent.',
    endsAt16: 'Access ends on {{date}}, the 16th birthday.',
    noEndDate: 'Access lasts until the patient or the practice ends it.',
    done: '{{name}} now has access',
  },
  errors: {
    consent_required: 'This access needs the patient’s consent.',
    parent_access_ended:
      'From the age of 16, a parent can only get access as a carer, with consent.',
    proxy_not_eligible:
      'Choose someone other than the patient, aged 16 or over.',
    proxy_has_no_account:
      'This person has no Nabij account yet. Issue an activation code first.',
  },
} as const;
