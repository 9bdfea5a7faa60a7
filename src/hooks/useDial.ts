import {useTranslation} from 'react-i18next';
import {showFailureToast} from '../components';
import {useAdapters} from './useAdapters';

export const EMERGENCY_PHONE_NUMBER = '112';

/** Opens the dialler, or shows the number on a device that has none. */
export function useDial(): (phoneNumber: string) => Promise<void> {
  const {device} = useAdapters();
  const {t} = useTranslation('settings');
  return async phoneNumber => {
    if (!(await device.dialNumber(phoneNumber))) {
      showFailureToast(t('emergency.noDialler', {phoneNumber}));
    }
  };
}
