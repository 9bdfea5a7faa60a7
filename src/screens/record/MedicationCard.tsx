import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Medication} from '../../api/record';
import {Card, joinLabels, Pill} from '../../components';
import {formatMedicationName} from '../../utils/formatMedicationName';
import {IconRow} from './IconRow';

interface MedicationCardProps {
  medication: Medication & {isActive?: boolean};
  onPress?: () => void;
}

export function MedicationCard({
  medication: {name, dose, repeatable, isActive = true},
  onPress,
}: MedicationCardProps): ReactElement {
  const {t} = useTranslation('record');
  const status = isActive
    ? repeatable && t('medication.repeatable')
    : t('medication.stopped');
  return (
    <Card label={joinLabels(name, dose, status)} onPress={onPress}>
      <IconRow
        section="medication"
        title={formatMedicationName(name)}
        subtitle={dose}>
        {status && <Pill label={status} tone={isActive ? 'info' : 'neutral'} />}
      </IconRow>
    </Card>
  );
}
