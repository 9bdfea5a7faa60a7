import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportRow} from '../../api/patientImport';
import {AppText, Card, Pill} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing, type Tone} from '../../theme';

const OUTCOME_TONES: Record<ImportRow['outcome'], Tone> = {
  problem: 'danger',
  changed: 'warning',
  added: 'success',
  unchanged: 'neutral',
};

export function ImportRowCard({row}: {row: ImportRow}): ReactElement {
  const {t} = useTranslation(['patientImport', 'patients']);
  const {formatLongDate} = useDateFormatter();
  const {line, outcome, name, birthDate, patientNumber} = row;
  const facts = [
    t('line', {line}),
    birthDate && formatLongDate(birthDate),
    patientNumber && t('patients:number', {patientNumber}),
  ];

  const problemTexts = row.problems.map(({kind, field, value}) =>
    kind === 'invalid' && (field === 'birthDate' || field === 'phone')
      ? t(`invalidValues.${field}`, {value})
      : t(`rowProblems.${kind}`, {
          value,
          column: field ? t(`columns.${field}`) : '',
        }),
  );
  const changeTexts = row.changes.map(({field, oldValue, newValue}) => {
    const formatValue = field === 'birthDate' ? formatLongDate : String;
    return t(oldValue ? 'change' : 'addition', {
      column: t(`columns.${field}`),
      oldValue: formatValue(oldValue),
      newValue: formatValue(newValue),
    });
  });

  return (
    <Card style={styles.card}>
      <View accessible style={styles.content}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name || t('noName')}
          </AppText>
          <Pill
            label={t(`outcomes.${outcome}`)}
            tone={OUTCOME_TONES[outcome]}
          />
        </View>
        <AppText variant="small" color="secondaryText">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
        {problemTexts.map(text => (
          <AppText key={text} variant="small" color="dangerText">
            {text}
          </AppText>
        ))}
        {changeTexts.map(text => (
          <AppText key={text} variant="small">
            {text}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.md},
  content: {gap: spacing.xs},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {flexShrink: 1},
});
