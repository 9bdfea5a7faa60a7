import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConsultType} from '../../api/appointments';
import {ChoiceChips} from '../../components';
import {useLayout} from '../../theme';
import {CONSULT_TYPE_ICONS, CONSULT_TYPES} from './consultTypes';

/** Below this width the two chips fit on one line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 360;

interface ConsultTypeChipsProps {
  value: ConsultType;
  onChange: (type: ConsultType) => void;
  isLabelHidden?: boolean;
}

export function ConsultTypeChips(props: ConsultTypeChipsProps): ReactElement {
  const {t} = useTranslation('appointments');
  const {width} = useLayout();
  return (
    <ChoiceChips
      {...props}
      label={t('booking.typeLabel')}
      options={CONSULT_TYPES.map(type => ({
        value: type,
        label: t(`types.${type}`),
        icon:
          width >= MIN_WIDTH_FOR_ICONS ? CONSULT_TYPE_ICONS[type] : undefined,
      }))}
    />
  );
}
