export const JAN = {
  id: 'patient-jan',
  givenName: 'Jan',
  familyName: 'van der Berg',
  birthDate: '1952-06-02',
  patientNumber: '00102',
  isActive: true,
  activationState: 'activated',
};

export const WEI = {
  id: 'patient-wei',
  givenName: 'Wei',
  familyName: 'Zhang',
  birthDate: '1997-01-05',
  patientNumber: '',
  isActive: true,
  activationState: 'notInvited',
};

export const ISSUED_CODE = {
  displayName: 'Jan van der Berg',
  username: 'j.vanderberg',
  code: 'ACDE-FHJK-3467',
  expiresAt: '2027-01-25T09:00:00Z',
};
export const SPOKEN_CODE = 'Activation code, A C D E, F H J K, 3 4 6 7';

export const LETTER_FILE = {
  uri: 'file:///letters.pdf',
  name: 'letters.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 1000,
};

export function buildProfile(overrides = {}) {
  return {
    ...JAN,
    phone: '06 5550 0102',
    email: '',
    pharmacyName: 'Apotheek Het Plein',
    username: 'j.vanderberg',
    deviceCount: 2,
    codeStatus: null,
    codeExpiresAt: null,
    clinical: null,
    ...overrides,
  };
}
