import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {QueuedRepeat} from '../../../api/repeats';
import {
  AppText,
  Card,
  IconTile,
  joinLabels,
  Pill,
  TitleRow,
} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../../theme';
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
  const {t} = useTranslation('prescriptions');
  const {isLargeText} = useLayout();
  const {formatListTimestamp, formatWaitingTime, getAge} = useDateFormatter();
  const name = `${request.patientName} (${getAge(request.patientBirthDate)})`;
  const time = isDone
    ? formatListTimestamp(request.updatedAt)
    : formatWaitingTime(request.createdAt);
  const medications = joinLabels(...request.items.map(item => item.name));
  const status = t(`status.${request.status}`);
  const patientNote = request.note !== '' && t('queue.hasPatientNote');
  const staffNote = request.staffNote !== '' && t('queue.hasStaffNote');
  return (
    <Card
      label={joinLabels(
        name,
        time,
        medications,
        status,
        patientNote,
        staffNote,
      )}
      onPress={onPress}
      isSelected={isSelected}
      style={styles.card}>
      {!isLargeText && <IconTile icon="pill" isRound />}
      <View style={styles.texts}>
        <TitleRow title={name}>
          <AppText variant="caption" color="secondaryText">
            {time}
          </AppText>
        </TitleRow>
        <AppText variant="small" color="secondaryText" numberOfLines={3}>
          {medications}
        </AppText>
        <View style={styles.pills}>
          <RepeatStatusPill status={request.status} />
          {patientNote && <Pill label={patientNote} />}
          {staffNote && <Pill label={staffNote} tone="info" />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
