import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';

interface NextPatientBannerProps {
  /** Absent when the queue is empty. */
  patientName?: string;
  onPress: () => void;
}

/** Never render it in place of an action: a double tap would run that action on the next item. */
export function NextPatientBanner({
  patientName,
  onPress,
}: NextPatientBannerProps): ReactElement {
  const {t} = useTranslation('inbox');
  return (
    <Banner
      icon={patientName ? 'inbox-arrow-down-outline' : 'check-all'}
      tone={patientName ? 'info' : 'success'}
      label={
        patientName ? t('thread.next', {name: patientName}) : t('thread.noNext')
      }
      onPress={onPress}
    />
  );
}
