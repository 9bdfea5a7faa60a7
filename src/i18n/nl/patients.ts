import type {patients as english} from '../en/patients';
import type {Translation} from '../translation';

export const patients: Translation<typeof english> = {};
