import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components';

/** Leads from a handled item to the next one in its queue, or back to the list without `patientName`. */
export function NextPatientButton({
  patientName,
  ...buttonProps
}: Pick<ButtonProps, 'onPress' | 'style'> & {
  patientName?: string;
}): ReactElement {
  const {t} = useTranslation('inbox');
  return (
    <Button
      {...buttonProps}
      icon={patientName ? 'arrow-right' : 'check-all'}
      label={
        patientName ? t('thread.next', {name: patientName}) : t('backToList')
      }
    />
  );
}
