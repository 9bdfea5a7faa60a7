import type {patientImport as english} from '../en/patientImport';
import type {Translation} from '../translation';

export const patientImport: Translation<typeof english> = {};
