import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConsultType} from '../../api/appointments';
import {ChoiceChips} from '../../components';
import {CONSULT_TYPE_ICONS, CONSULT_TYPES} from './consultTypes';

interface ConsultTypeChipsProps {
  value: ConsultType;
  onChange: (type: ConsultType) => void;
  isLabelHidden?: boolean;
}

export function ConsultTypeChips(props: ConsultTypeChipsProps): ReactElement {
  const {t} = useTranslation('appointments');
  return (
    <ChoiceChips
      {...props}
      label={t('booking.typeLabel')}
      options={CONSULT_TYPES.map(type => ({
        value: type,
        label: t(`types.${type}`),
        icon: CONSULT_TYPE_ICONS[type],
      }))}
    />
  );
}
