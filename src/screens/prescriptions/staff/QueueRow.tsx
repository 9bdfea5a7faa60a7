import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {QueuedRepeat} from '../../../api/repeats';
import {AppText, Card, joinLabels, Pill, TitleRow} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing} from '../../../theme';
import {formatMedicationName} from '../../../utils/formatMedicationName';
import {formatNameWithAge} from '../../queue/formatNameWithAge';
import {RepeatStatusPill} from '../RepeatStatusPill';

interface QueueRowProps {
  request: QueuedRepeat;
  isDone: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function QueueRow({
  request,
  isDone,
  isSelected,
  onPress,
}: QueueRowProps): ReactElement {
  const {t} = useTranslation(['prescriptions', 'inbox']);
  const {formatListTimestamp, formatWaitingTime, getAge} = useDateFormatter();
  const name = formatNameWithAge(
    request.patientName,
    getAge(request.patientBirthDate),
  );
  const time = isDone
    ? formatListTimestamp(request.updatedAt)
    : t('inbox:row.waiting', {duration: formatWaitingTime(request.createdAt)});
  const medications = joinLabels(...request.items.map(item => item.name));
  // In the other lists every request has the same status.
  const status = isDone && t(`status.${request.status}`);
  const deactivation = !request.isPatientActive && t('queue.deactivated');
  const patientNote = request.note !== '' && t('queue.hasPatientNote');
  const staffNote = request.staffNote !== '' && t('queue.hasStaffNote');
  return (
    <Card
      label={joinLabels(
        name,
        deactivation,
        time,
        medications,
        status,
        patientNote,
        staffNote,
      )}
      onPress={onPress}
      isSelected={isSelected}
      style={styles.card}>
      <TitleRow title={name}>
        <AppText variant="caption" color="secondaryText">
          {time}
        </AppText>
      </TitleRow>
      <AppText variant="small" color="secondaryText" numberOfLines={3}>
        {formatMedicationName(medications)}
      </AppText>
      <View style={styles.pills}>
        {deactivation && <Pill label={deactivation} tone="danger" />}
        {isDone && <RepeatStatusPill status={request.status} />}
        {patientNote && <Pill label={patientNote} />}
        {staffNote && <Pill label={staffNote} tone="warning" />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
