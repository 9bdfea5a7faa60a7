import type {Credentials, DemoLogin} from '../../dev/preview/demoLogin';

/** The people of server/dev/demo/profiles.py who have a login. */
type PatientPersona = 'patient' | 'senior' | 'parent' | 'traveller';
export const STAFF_PERSONAS = [
  'assistant',
  'colleague',
  'gp',
  'locum',
  'admin',
] as const;

export type Persona = PatientPersona | (typeof STAFF_PERSONAS)[number];

export interface Practice {
  practiceId: string;
  practiceCode: string;
  patientIds: Record<PatientPersona | 'child' | 'newcomer', string>;
  logins: Record<Persona, DemoLogin & {userId: string}>;
}

/** A persona of the test's own practice, or any username and password. */
export type Account = Persona | Credentials;

export function getCredentials(
  practice: Practice,
  account: Account,
): Credentials {
  const {username, password} =
    typeof account === 'string' ? practice.logins[account] : account;
  return {username, password};
}
