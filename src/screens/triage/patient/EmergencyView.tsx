import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppText,
  FocusedHeading,
  Icon,
  IconTile,
  SectionCard,
} from '../../../components';
import type {TriageFlowState} from '../../../hooks/useTriageFlow';
import {EMERGENCY_PHONE_NUMBER} from '../../../hooks/useDial';
import {
  type Palette,
  readableColumn,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../../theme';
import {CallButton} from '../../emergency/CallButton';
import {BackToHomeButton} from './BackToHomeButton';
import {SafetyNotes} from './SafetyNotes';
import {SaveFailureNotice} from './SaveFailureNotice';

const INSTRUCTIONS = [
  {key: 'location', icon: 'map-marker-outline'},
  {key: 'door', icon: 'door-open'},
  {key: 'driving', icon: 'car-off'},
] as const;

export function EmergencyView({flow}: {flow: TriageFlowState}): ReactElement {
  const {t} = useTranslation('triage');
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const {isLargeText} = useLayout();
  return (
    <View style={styles.page}>
      <View style={[styles.statusBar, {height: insets.top}]} />
      <ScrollView
        contentContainerStyle={[styles.scroll, {paddingBottom: insets.bottom}]}>
        {/* With large text the hero shrinks, so that the call button needs no scrolling. */}
        <View style={[styles.hero, isLargeText && styles.compactHero]}>
          {!isLargeText && (
            <Icon name="phone-alert" size={72} color="onBrand" />
          )}
          <FocusedHeading
            title={t('emergency.title')}
            variant="hero"
            color="onBrand"
            align="center"
            maxScale={1.3}
          />
          <AppText color="onBrand" align="center" maxScale={1.5}>
            {t('emergency.message')}
          </AppText>
        </View>
        <View style={styles.content}>
          <CallButton phoneNumber={EMERGENCY_PHONE_NUMBER} variant="danger" />
          <SafetyNotes path={flow.path} />
          <SectionCard title={t('emergency.instructionsTitle')}>
            {INSTRUCTIONS.map(({key, icon}) => (
              <View key={key} style={styles.instruction}>
                {!isLargeText && <IconTile icon={icon} />}
                <AppText style={styles.instructionText}>
                  {t(`emergency.instructions.${key}`)}
                </AppText>
              </View>
            ))}
          </SectionCard>
          <SaveFailureNotice save={flow.save} />
          <BackToHomeButton variant="text" style={styles.homeButton} />
        </View>
      </ScrollView>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: palette.page},
    statusBar: {backgroundColor: palette.emergency},
    scroll: {flexGrow: 1},
    hero: {
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 40,
      paddingVertical: 44,
      borderBottomRightRadius: 96,
      backgroundColor: palette.emergency,
    },
    compactHero: {
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
      borderBottomRightRadius: 48,
    },
    content: {
      ...readableColumn,
      flexGrow: 1,
      gap: spacing.md,
      padding: spacing.lg,
    },
    instruction: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    instructionText: {flex: 1},
    homeButton: {marginTop: 'auto'},
  });
