import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {
  buildCardSurface,
  type Palette,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../theme';

const TILES = [
  {name: 'chat', icon: 'chat-outline', route: 'Chat'},
  {name: 'triage', icon: 'stethoscope', route: 'Triage'},
  {name: 'appointments', icon: 'calendar-month-outline', route: 'Appointments'},
  {name: 'prescriptions', icon: 'pill', route: 'Prescriptions'},
  {name: 'record', icon: 'folder-heart-outline', route: 'Record'},
  {name: 'practice', icon: 'hospital-building', route: 'PracticeInfo'},
] as const;

/** The width at which the longest label fits a third of the row, at standard text size. */
const THREE_COLUMN_MIN_WIDTH = 375;

export function FeatureTiles(): ReactElement {
  const {t} = useTranslation('home');
  const styles = useThemedStyles(buildStyles);
  const navigation = useNavigation();
  const {width, fontScale, isLargeText} = useLayout();
  const columnStyle =
    width / fontScale >= THREE_COLUMN_MIN_WIDTH ? styles.third : styles.half;
  return (
    <View style={styles.grid}>
      {TILES.map(({name, icon, route}) => (
        <Touchable
          key={name}
          label={t(`tiles.${name}`)}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, isLargeText ? styles.fullRow : columnStyle]}>
          <Icon name={icon} size={32} />
          <AppText variant="label">{t(`tiles.${name}`)}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
    tile: {
      ...buildCardSurface(palette),
      flexGrow: 1,
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.md,
    },
    third: {flexBasis: '30%'},
    half: {flexBasis: '45%'},
    fullRow: {
      flexBasis: '100%',
      flexDirection: 'row',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
    },
  });
