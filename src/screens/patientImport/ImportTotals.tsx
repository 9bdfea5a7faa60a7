import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportCounts} from '../../api/patientImport';
import {AppText, Card} from '../../components';
import {useLanguage} from '../../i18n';
import {spacing, useLayout} from '../../theme';

const OUTCOMES = ['added', 'changed', 'unchanged'] as const;

export function ImportTotals({counts}: {counts: ImportCounts}): ReactElement {
  const {t} = useTranslation('patientImport');
  const language = useLanguage();
  const {isLargeText} = useLayout();
  return (
    <Card style={!isLargeText && styles.row}>
      {OUTCOMES.map(outcome => (
        <View
          key={outcome}
          accessible
          style={isLargeText ? styles.line : styles.column}>
          <AppText variant="title" color="accentText">
            {counts[outcome].toLocaleString(language)}
          </AppText>
          <AppText variant="small" color="secondaryText">
            {t(`outcomes.${outcome}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 0, paddingHorizontal: spacing.xs},
  column: {flex: 1, alignItems: 'center'},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
