import {Fragment, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TriageSession} from '../../../api/triage';
import {AppText, Divider, InlineAction, SectionCard} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import {spacing} from '../../../theme';
import {OutcomePill} from '../OutcomePill';

export function SessionAnswers({
  session,
}: {
  session: TriageSession;
}): ReactElement {
  const {t} = useTranslation('triage');
  const localize = useTriageText();
  const [showsOtherOptions, setShowsOtherOptions] = useState(false);
  return (
    <SectionCard
      title={t('session.answers')}
      action={
        <View style={styles.toggle}>
          <InlineAction
            label={t(
              showsOtherOptions ? 'session.hideOptions' : 'session.showOptions',
            )}
            onPress={() => setShowsOtherOptions(!showsOtherOptions)}
          />
        </View>
      }>
      {session.answers.map(answer => (
        <Fragment key={answer.questionId}>
          <View accessible style={styles.answer}>
            <AppText variant="small" color="secondaryText">
              {localize(answer.question)}
            </AppText>
            <AppText variant="bodyStrong">{localize(answer.answer)}</AppText>
            {answer.outcome && <OutcomePill outcome={answer.outcome} />}
            {showsOtherOptions &&
              answer.otherOptions.map(text => (
                <AppText key={text.en} variant="small" color="secondaryText">
                  {t('session.notChosen', {option: localize(text)})}
                </AppText>
              ))}
          </View>
          <Divider />
        </Fragment>
      ))}
      <AppText variant="caption" color="secondaryText">
        {t('questionSet.version', {id: session.questionSetId})}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  // Mirrors the bottom margin of InlineAction, which centres it on the title.
  toggle: {maxWidth: '100%', marginTop: -spacing.sm},
  answer: {gap: spacing.xs},
});
