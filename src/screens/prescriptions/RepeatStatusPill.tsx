import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RepeatStatus} from '../../api/repeats';
import {type IconName, Pill} from '../../components';
import type {Tone} from '../../theme';

const STATUS_STYLES: Record<RepeatStatus, {tone: Tone; icon: IconName}> = {
  submitted: {tone: 'warning', icon: 'clock-outline'},
  approved: {tone: 'info', icon: 'check'},
  ready: {tone: 'success', icon: 'shopping-outline'},
  rejected: {tone: 'danger', icon: 'close'},
  withdrawn: {tone: 'neutral', icon: 'undo'},
};

export function RepeatStatusPill({
  status,
}: {
  status: RepeatStatus;
}): ReactElement {
  const {t} = useTranslation('prescriptions');
  return <Pill label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}
