import type {accessLog as english} from '../en/accessLog';
import type {Translation} from '../translation';

export const accessLog: Translation<typeof english> = {};
