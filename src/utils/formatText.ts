import type {Language} from '../i18n';

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = BYTES_PER_KB * BYTES_PER_KB;
const TITLE_PATTERN = /^drs?\.?\s+/i;

/** Formats value with the language's decimal separator: 8.4 or 8,4. */
function formatDecimal(value: number, language: Language): string {
  return language === 'nl' ? String(value).replace('.', ',') : String(value);
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  const kilobytes = Math.ceil(sizeBytes / BYTES_PER_KB);
  if (kilobytes < BYTES_PER_KB) {
    return `${kilobytes} KB`;
  }
  const megabytes = Number((sizeBytes / BYTES_PER_MB).toFixed(1));
  return `${formatDecimal(megabytes, language)} MB`;
}

export function formatPatientName(patient: {
  givenName: string;
  familyName: string;
}): string {
  return `${patient.givenName} ${patient.familyName}`;
}

/** Returns the first letters of the first and last word, ignoring a "Dr" title. */
export function getInitials(name: string): string {
  const words = name.trim().replace(TITLE_PATTERN, '').split(/\s+/);
  return words
    .filter((_word, index) => index === 0 || index === words.length - 1)
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

/** Separates a phone number or code so screen readers speak each character. */
export function formatDigitsForSpeech(text: string): string {
  return Array.from(text.replace(/[\s().-]/g, '')).join(' ');
}
