import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Summary} from '../../api/summary';
import {AppText, Icon, type IconName, Pill} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing} from '../../theme';

function Section({
  title,
  icon,
  children,
}: PropsWithChildren<{title: string; icon: IconName}>): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} />
        <AppText
          role="heading"
          variant="label"
          color="accentText"
          style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

function Lines({
  lines,
  emptyText,
}: {
  lines: string[];
  emptyText: string;
}): ReactElement {
  return (
    <AppText
      variant="small"
      color={lines.length > 0 ? 'text' : 'secondaryText'}>
      {lines.join('\n') || emptyText}
    </AppText>
  );
}

export function AllergySection({
  allergies,
}: Pick<Summary, 'allergies'>): ReactElement {
  const {t} = useTranslation('summary');
  return (
    <Section title={t('allergies')} icon="alert-circle-outline">
      {allergies.length > 0 ? (
        <View style={styles.pills}>
          {allergies.map(({id, title}) => (
            <Pill key={id} label={title} tone="danger" />
          ))}
        </View>
      ) : (
        <Lines lines={[]} emptyText={t('noneRecorded')} />
      )}
    </Section>
  );
}

/** What a colleague needs to know before answering: shown beside a thread and on the patient page. */
export function ClinicalSummary({summary}: {summary: Summary}): ReactElement {
  const {t} = useTranslation('summary');
  const {formatDateTime} = useDateFormatter();
  const {allergies, medications, episodes, nextAppointment} = summary;
  return (
    <View style={styles.sections}>
      <AllergySection allergies={allergies} />
      <Section title={t('medications')} icon="pill">
        <Lines
          lines={medications.map(({name}) => name)}
          emptyText={t('noneRecorded')}
        />
      </Section>
      <Section title={t('episodes')} icon="clipboard-pulse-outline">
        <Lines
          lines={episodes.map(({title}) => title)}
          emptyText={t('noneRecorded')}
        />
      </Section>
      <Section title={t('nextAppointment')} icon="calendar-month-outline">
        <Lines
          lines={
            nextAppointment
              ? [
                  formatDateTime(nextAppointment.start),
                  nextAppointment.staffName,
                ]
              : []
          }
          emptyText={t('nonePlanned')}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.lg},
  section: {gap: spacing.xs},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
