import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Avatar} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useActivePatient} from '../../hooks/useActivePatient';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {usePracticeStatus} from '../../hooks/usePracticeStatus';
import {type Palette, spacing, useLayout, useThemedStyles} from '../../theme';
import {formatPatientName} from '../../utils/formatText';

/** How far the counter strip reaches into the panel. */
export const COUNTER_OVERLAP = spacing.xl;

/** Keeps the first tile in view on a small phone. */
const MAX_DETAIL_SCALE = 1.5;

function getPartOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function GreetingPanel(): ReactElement {
  const {t} = useTranslation('home');
  const styles = useThemedStyles(buildStyles);
  const {isLargeText, isNarrow} = useLayout();
  const {practice} = useAccount();
  const patient = useActivePatient();
  const {isSelf} = patient;
  const {label: openingLabel} = usePracticeStatus(practice);
  const hour = Number(useDateFormatter().formatPattern(useNow(), 'H'));
  const name = formatPatientName(patient);
  return (
    <View style={styles.panel}>
      {!isLargeText && <Avatar name={name} size={68} hasRing />}
      <View accessible style={styles.texts}>
        <AppText
          variant="small"
          color="secondaryText"
          maxScale={MAX_DETAIL_SCALE}>
          {t(`greetings.${isSelf ? getPartOfDay(hour) : 'proxy'}`)}
        </AppText>
        <AppText variant="title">{name}</AppText>
        <AppText variant="small" color="accentText" maxScale={MAX_DETAIL_SCALE}>
          {[practice.name, openingLabel]
            .filter(Boolean)
            .join(isLargeText || isNarrow ? '\n' : ' · ')}
        </AppText>
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.lg,
      paddingRight: spacing.xl * 2,
      paddingBottom: spacing.lg + COUNTER_OVERLAP,
      borderBottomRightRadius: 110,
      backgroundColor: palette.card,
    },
    texts: {flex: 1},
  });
