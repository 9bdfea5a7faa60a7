import type {prescriptions as english} from '../en/prescriptions';
import type {Translation} from '../translation';

export const prescriptions: Translation<typeof english> = {};
