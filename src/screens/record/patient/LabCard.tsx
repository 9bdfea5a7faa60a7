import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RecordEntry} from '../../../api/record';
import {
  Button,
  Card,
  CommentBox,
  Icon,
  joinLabels,
  TitleRow,
  Touchable,
} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import type {LabSeries} from '../../../services/labResults';
import {spacing} from '../../../theme';
import {IconRow} from '../IconRow';
import {LabValue, RangePill} from '../LabValue';
import {useLabFormatter} from '../useLabFormatter';
import {EntryFlags} from './EntryFlags';
import {TrendChart} from './TrendChart';

interface LabCardProps {
  series: LabSeries<RecordEntry>;
  isNew: boolean;
  isExpanded: boolean;
  onToggle: () => void;
  onShowEarlier: () => void;
}

export function LabCard({
  series: {latest, earlier},
  isNew,
  isExpanded,
  onToggle,
  onShowEarlier,
}: LabCardProps): ReactElement {
  const {t} = useTranslation('record');
  const navigation = useNavigation();
  const {formatLongDate, formatPattern} = useDateFormatter();
  const {formatResult, formatStatus} = useLabFormatter();
  const subtitle = isExpanded
    ? formatLongDate(latest.date)
    : [formatResult(latest), formatPattern(latest.date, 'd MMM yyyy')]
        .filter(Boolean)
        .join('\n');
  const rowProps = {
    title: latest.title,
    subtitle,
    children: <RangePill entry={latest} />,
  };
  return (
    <Card isUnread={isNew} style={styles.card}>
      <Touchable
        label={joinLabels(latest.title, subtitle, formatStatus(latest))}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}>
        <View style={styles.title}>
          {isExpanded ? (
            <TitleRow {...rowProps} isHeading />
          ) : (
            <IconRow {...rowProps} section="lab" />
          )}
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={20}
          color="secondaryText"
        />
      </Touchable>
      {isExpanded && (
        <>
          <LabValue entry={latest} />
          <TrendChart latest={latest} earlier={earlier} />
          {latest.body !== '' && (
            <CommentBox author={latest.publishedByName} text={latest.body} />
          )}
          <EntryFlags entry={latest} isNew={isNew} />
          <View style={styles.actions}>
            {earlier.length > 0 && (
              <Button
                label={t('lab.earlier', {count: earlier.length})}
                variant="text"
                isCompact
                icon="history"
                onPress={onShowEarlier}
              />
            )}
            <Button
              label={t('lab.ask')}
              variant="text"
              icon="chat-outline"
              isCompact
              onPress={() =>
                navigation.navigate('NewThread', {subject: t('lab.askSubject')})
              }
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  // Extends over the card's padding, so that a collapsed card is pressable as a whole.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    margin: -spacing.lg,
    padding: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: {flex: 1},
  actions: {marginBottom: -spacing.sm},
});
