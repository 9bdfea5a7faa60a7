import type {pin as english} from '../en/pin';
import type {Translation} from '../translation';

export const pin: Translation<typeof english> = {};
