import type {
  Account,
  PatientProfile,
  Practice,
  Role,
} from '../../src/api/account';
import type {Tokens} from '../../src/api/Credentials';

const ACCESS_TOKEN_LIFETIME_S = 15 * 60;

export const PRACTICE: Practice = {
  id: 'practice-1',
  name: 'De Linde',
  agbCode: '01012345',
  phone: '030 123 4567',
  outOfHoursPhone: '088 765 4321',
  address: 'Lindelaan 12, 3511 AB Utrecht',
  timezone: 'Europe/Amsterdam',
  openingHours: [1, 2, 3, 4, 5].map(weekday => ({
    weekday,
    opens: '08:00',
    closes: '17:00',
  })),
  replyTimeWorkingDays: 2,
  requiresSecondFactor: false,
};

export const PATIENT: PatientProfile = {
  id: 'patient-anna',
  givenName: 'Anna',
  familyName: 'de Vries',
  birthDate: '1968-03-14',
  pharmacyName: 'Apotheek Centrum',
  isSelf: true,
};

export const CHILD: PatientProfile = {
  ...PATIENT,
  id: 'patient-noor',
  givenName: 'Noor',
  birthDate: '2021-06-02',
  isSelf: false,
};

const DISPLAY_NAMES: Record<Role, string> = {
  patient: 'Anna de Vries',
  assistant: 'Sanne Bakker',
  gp: 'Dr M. Visser',
  admin: 'Karin Smit',
};

export function buildAccount(role: Role = 'patient'): Account {
  return {
    user: {
      id: `user-${role}`,
      username: role,
      role,
      displayName: DISPLAY_NAMES[role],
      language: 'en',
      notificationsEnabled: true,
    },
    practice: PRACTICE,
    patients: role === 'patient' ? [PATIENT] : [],
  };
}

let tokenCount = 0;

/** Each pair differs. The access token is an unsigned JWT, of which the app reads only `exp`. */
export function buildTokens(lifetimeSeconds = ACCESS_TOKEN_LIFETIME_S): Tokens {
  tokenCount += 1;
  const claims = {exp: Math.floor(Date.now() / 1000) + lifetimeSeconds};
  return {
    access: `header.${btoa(JSON.stringify(claims))}.${tokenCount}`,
    refresh: `refresh-${tokenCount}`,
  };
}
