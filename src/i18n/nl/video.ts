import type {video as english} from '../en/video';
import type {Translation} from '../translation';

export const video: Translation<typeof english> = {};
