import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {RepeatStatus} from '../../../api/repeats';
import {AppText} from '../../../components';
import {
  type Palette,
  radii,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../../theme';

const STEPS: RepeatStatus[] = ['submitted', 'approved', 'ready'];

/** Shows nothing for a rejected or withdrawn request. */
export function RequestProgress({
  status,
}: {
  status: RepeatStatus;
}): ReactElement | null {
  const {t} = useTranslation('prescriptions');
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const currentIndex = STEPS.indexOf(status);
  if (currentIndex < 0) {
    return null;
  }
  const summary = t('requests.progress', {
    step: currentIndex + 1,
    total: STEPS.length,
    status: t(`status.${status}`),
  });
  return (
    <View accessible role="img" aria-label={summary} style={styles.container}>
      <View style={styles.steps}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View
              style={[styles.bar, index <= currentIndex && styles.reached]}
            />
            {!isLargeText && (
              <AppText
                variant={index === currentIndex ? 'captionStrong' : 'caption'}
                color={index <= currentIndex ? 'accentText' : 'secondaryText'}>
                {t(`status.${step}`)}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {isLargeText && (
        <AppText variant="label" color="accentText">
          {summary}
        </AppText>
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {gap: spacing.xs},
    steps: {flexDirection: 'row', gap: spacing.xs},
    step: {flex: 1, gap: spacing.xs},
    bar: {
      height: 6,
      borderRadius: radii.pill,
      backgroundColor: palette.divider,
    },
    reached: {backgroundColor: palette.primary},
  });
