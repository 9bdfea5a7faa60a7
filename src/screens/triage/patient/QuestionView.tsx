import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {TriageQuestion} from '../../../api/triage';
import {
  AppText,
  Button,
  FocusedHeading,
  Notice,
  ProgressBar,
  ScrollScreen,
} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import type {TriageFlowState} from '../../../hooks/useTriageFlow';
import {findComplaintFlow} from '../../../services/triagePath';
import {spacing, useLayout} from '../../../theme';
import {GroupedOptions} from './GroupedOptions';
import {OptionList} from './OptionList';
import {StopButton} from './StopButton';

/** The back button, hardware back and a swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface QuestionViewProps {
  flow: TriageFlowState;
  question: TriageQuestion;
}

export function QuestionView({
  flow,
  question,
}: QuestionViewProps): ReactElement {
  const {t} = useTranslation(['triage', 'common']);
  const localize = useTriageText();
  const navigation = useNavigation();
  const {isLargeText} = useLayout();
  const [optionId, setOptionId] = useState(flow.earlierOptionId);
  const [isAnswerMissing, setIsAnswerMissing] = useState(false);
  const answerCount = flow.path.steps.length;
  const complaint = findComplaintFlow(flow.path);
  const isGrouped = question.options.every(option => option.groupId);
  const noneOption = question.options.find(option => option.id === 'none');
  const hints = [
    question.help ? localize(question.help) : t('question.chooseFirst'),
    // On a small screen this option is out of view, and a patient may think that they must pick a sign.
    noneOption && t('question.noneHint', {label: localize(noneOption.text)}),
  ];
  const optionProps = {
    label: localize(question.text),
    options: question.options,
    selectedId: optionId,
    onSelect: setOptionId,
  };

  usePreventRemove(answerCount > 0, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      flow.undoAnswer();
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ScrollScreen
      title={t('title')}
      subtitle={complaint && localize(complaint.title)}
      onBack={navigation.goBack}
      actions={answerCount > 0 && <StopButton />}
      banner={
        <ProgressBar label={t('question.progress')} progress={flow.progress} />
      }
      footer={
        <>
          {isAnswerMissing && !optionId && (
            <Notice tone="danger" message={t('question.answerMissing')} />
          )}
          <Button
            label={t('common:actions.next')}
            onPress={() =>
              optionId
                ? flow.answerQuestion(optionId)
                : setIsAnswerMissing(true)
            }
          />
        </>
      }>
      <View style={styles.heading}>
        <AppText variant="label" color="secondaryText" maxScale={1.5}>
          {t('question.number', {number: answerCount + 1})}
        </AppText>
        <FocusedHeading
          title={localize(question.text)}
          variant={isLargeText ? 'heading' : 'display'}
        />
        <AppText variant="small" color="secondaryText" maxScale={1.5}>
          {hints.filter(Boolean).join(' ')}
        </AppText>
      </View>
      {isGrouped ? (
        <GroupedOptions
          groups={flow.path.questionSet.groups}
          {...optionProps}
        />
      ) : (
        <OptionList {...optionProps} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.sm, paddingTop: spacing.xs},
});
