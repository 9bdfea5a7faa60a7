import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Home} from '../../api/home';
import {AppText, Touchable} from '../../components';
import {
  type Palette,
  sizes,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../theme';
import {COUNTER_OVERLAP} from './GreetingPanel';

interface CounterProps {
  /** Undefined until it has loaded. */
  count: number | undefined;
  caption: string;
  onPress: () => void;
}

function Counter({count, caption, onPress}: CounterProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const singleLineCaption = caption.replace('\n', ' ');
  return (
    <Touchable
      label={`${count ?? ''} ${singleLineCaption}`.trim()}
      onPress={onPress}
      style={styles.counter}>
      <AppText variant="display" color="counterText">
        {count ?? '–'}
      </AppText>
      <AppText variant="caption" color="counterText" style={styles.caption}>
        {isLargeText ? singleLineCaption : caption}
      </AppText>
    </Touchable>
  );
}

export function CounterStrip({home}: {home: Home | undefined}): ReactElement {
  const {t} = useTranslation('home');
  const styles = useThemedStyles(buildStyles);
  const navigation = useNavigation();
  const {isLargeText} = useLayout();
  return (
    <View style={[styles.strip, !isLargeText && styles.row]}>
      <Counter
        count={home?.unreadMessageCount}
        caption={t('unreadMessages', {count: home?.unreadMessageCount ?? 0})}
        onPress={() => navigation.navigate('Chat')}
      />
      {!!home?.readyMedicineCount && (
        <>
          {!isLargeText && <View style={styles.divider} />}
          <Counter
            count={home.readyMedicineCount}
            caption={t('readyMedicines', {count: home.readyMedicineCount})}
            onPress={() =>
              navigation.navigate('Prescriptions', {tab: 'requests'})
            }
          />
        </>
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    strip: {
      alignSelf: 'flex-start',
      maxWidth: '100%',
      marginTop: -COUNTER_OVERLAP,
      borderTopRightRadius: 40,
      borderBottomRightRadius: spacing.md,
      backgroundColor: palette.counterFill,
      boxShadow: `0 2px 6px ${palette.shadow}`,
    },
    caption: {flexShrink: 1},
    row: {flexDirection: 'row', paddingRight: spacing.lg},
    counter: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    divider: {
      width: 1,
      marginVertical: spacing.md,
      backgroundColor: palette.decoration,
    },
  });
