import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AppointmentPeriod} from '../../api/appointments';
import {SegmentedControl} from '../../components';

const PERIODS: AppointmentPeriod[] = ['upcoming', 'past'];

interface PeriodControlProps {
  value: AppointmentPeriod;
  onChange: (period: AppointmentPeriod) => void;
}

export function PeriodControl(props: PeriodControlProps): ReactElement {
  const {t} = useTranslation('appointments');
  return (
    <SegmentedControl
      {...props}
      label={t('list.period')}
      options={PERIODS.map(value => ({value, label: t(`list.${value}`)}))}
    />
  );
}
