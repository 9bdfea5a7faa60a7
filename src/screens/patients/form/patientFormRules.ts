import type {PatientProfile} from '../../../api/patients';

export type PatientFormValues = Pick<
  PatientProfile,
  | 'givenName'
  | 'familyName'
  | 'birthDate'
  | 'patientNumber'
  | 'phone'
  | 'email'
  | 'pharmacyName'
>;

export const EMPTY_VALUES: PatientFormValues = {
  givenName: '',
  familyName: '',
  birthDate: '',
  patientNumber: '',
  phone: '',
  email: '',
  pharmacyName: '',
};

export const FIELD_NAMES = Object.keys(
  EMPTY_VALUES,
) as (keyof PatientFormValues)[];

export const EARLIEST_BIRTH_DATE = '1900-01-01';
/** Below this age, a parent acts for the child through family access. */
export const OWN_ACCOUNT_MIN_AGE = 12;
// The server trims each value.
export const NUMBER_PATTERN = /^\s*([a-z\d][a-z\d./-]*)?\s*$/i;
export const EMAIL_PATTERN = /^\s*([^\s@]+@[^\s@]+\.[^\s@]+)?\s*$/;

export function isName(text: string): boolean {
  return /[^\s\d.,-]/.test(text);
}
