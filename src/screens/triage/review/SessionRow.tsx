import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TriageSessionSummary} from '../../../api/triage';
import {AppText, Card, IconTile, joinLabels} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing, toneColors, useLayout, usePalette} from '../../../theme';
import {formatNameWithAge} from '../../queue/formatNameWithAge';
import {OutcomePill} from '../OutcomePill';
import {isUrgentOutcome, OUTCOME_STYLES} from '../outcomeStyles';
import {formatSummary} from './formatSummary';

interface SessionRowProps {
  session: TriageSessionSummary;
  isSelected: boolean;
  onPress: () => void;
}

export function SessionRow({
  session,
  isSelected,
  onPress,
}: SessionRowProps): ReactElement {
  const {t} = useTranslation('triage');
  const localize = useTriageText();
  const palette = usePalette();
  const {isLargeText} = useLayout();
  const {formatListTimestamp, getAge} = useDateFormatter();
  const {outcome} = session;
  const needsAttention = !session.reviewedAt && isUrgentOutcome(outcome);
  const edgeColor = palette[toneColors[OUTCOME_STYLES[outcome].tone].text];
  const name = formatNameWithAge(
    session.patientName,
    getAge(session.patientBirthDate),
  );
  const time = formatListTimestamp(session.createdAt);
  const summary = formatSummary(session, localize);
  return (
    <Card
      label={joinLabels(t(`levels.${outcome}`), name, summary, time)}
      onPress={onPress}
      isUnread={needsAttention}
      isSelected={isSelected}
      style={[styles.card, {borderLeftColor: edgeColor}]}>
      {!isLargeText && <IconTile {...OUTCOME_STYLES[outcome]} isRound />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {time}
          </AppText>
        </View>
        <AppText variant="small" color="secondaryText" numberOfLines={2}>
          {summary}
        </AppText>
        <OutcomePill outcome={outcome} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {flexShrink: 1},
});
