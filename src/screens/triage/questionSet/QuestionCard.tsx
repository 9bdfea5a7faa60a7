import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  TriageFlow,
  TriageOption,
  TriageQuestion,
} from '../../../api/triage';
import {AppText, Divider, Pill, SectionCard} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import {getById} from '../../../services/triagePath';
import {spacing} from '../../../theme';
import {OutcomePill} from '../OutcomePill';

function AgePill({
  item: {fromMonths, underMonths},
}: {
  item: TriageQuestion | TriageOption;
}): ReactElement | null {
  const {t} = useTranslation('triage');
  const formatAge = (monthCount: number): string =>
    monthCount % 12 === 0
      ? t('questionSet.years', {count: monthCount / 12})
      : t('questionSet.months', {count: monthCount});
  const label = [
    fromMonths && t('questionSet.fromAge', {age: formatAge(fromMonths)}),
    underMonths && t('questionSet.underAge', {age: formatAge(underMonths)}),
  ]
    .filter(Boolean)
    .join(' · ');
  return label ? <Pill label={label} icon="account-clock-outline" /> : null;
}

function OptionRule({
  option,
  flows,
}: {
  option: TriageOption;
  flows: TriageFlow[];
}): ReactElement {
  const {t} = useTranslation('triage');
  const localize = useTriageText();
  return (
    <View accessible style={styles.option}>
      <AppText>{localize(option.text)}</AppText>
      <View style={styles.pills}>
        {option.outcome && <OutcomePill outcome={option.outcome} />}
        {option.goTo ? (
          <Pill
            icon="arrow-right"
            label={localize(getById(flows, option.goTo).title)}
          />
        ) : null}
        {option.showsCrisisLine && <Pill label={t('questionSet.crisisLine')} />}
        <AgePill item={option} />
      </View>
      {option.note && (
        <AppText variant="small" color="secondaryText">
          {t('questionSet.note', {note: localize(option.note)})}
        </AppText>
      )}
    </View>
  );
}

export function QuestionCard({
  question,
  flows,
}: {
  question: TriageQuestion;
  flows: TriageFlow[];
}): ReactElement {
  const localize = useTriageText();
  return (
    <SectionCard
      title={localize(question.text)}
      action={<AgePill item={question} />}>
      {question.help && (
        <AppText variant="small" color="secondaryText">
          {localize(question.help)}
        </AppText>
      )}
      {question.options.map(option => (
        <Fragment key={option.id}>
          <Divider />
          <OptionRule option={option} flows={flows} />
        </Fragment>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  option: {gap: spacing.xs},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
