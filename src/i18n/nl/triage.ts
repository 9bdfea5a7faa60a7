import type {triage as english} from '../en/triage';
import type {Translation} from '../translation';

export const triage: Translation<typeof english> = {};
