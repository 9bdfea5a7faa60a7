import type {ConsultType} from '../../api/appointments';
import type {IconName} from '../../components';

export const CONSULT_TYPES: ConsultType[] = ['inPerson', 'video'];

export const CONSULT_TYPE_ICONS: Record<ConsultType, IconName> = {
  inPerson: 'stethoscope',
  video: 'video-outline',
};
