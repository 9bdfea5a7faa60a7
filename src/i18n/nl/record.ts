import type {record as english} from '../en/record';
import type {Translation} from '../translation';

export const record: Translation<typeof english> = {};
