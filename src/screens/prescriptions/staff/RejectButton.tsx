import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {MAX_REPEAT_NOTE_LENGTH, type RepeatItem} from '../../../api/repeats';
import {
  BottomSheet,
  Button,
  ChoiceChips,
  FormTextField,
  joinLabels,
  Notice,
} from '../../../components';
import {useRejectItem} from '../../../hooks/repeatQueue';
import {getFailureMessage} from '../../../i18n';

const COMMON_REASONS = ['checkUp', 'tooEarly', 'stopped'] as const;

interface RejectButtonProps {
  requestId: string;
  item: RepeatItem;
  style?: StyleProp<ViewStyle>;
}

/** The typed reason is kept when the sheet is closed. */
export function RejectButton({
  requestId,
  item,
  style,
}: RejectButtonProps): ReactElement {
  const {t} = useTranslation('prescriptions');
  const [isOpen, setIsOpen] = useState(false);
  const rejection = useRejectItem(requestId, item.id);
  const {control, handleSubmit, setValue, watch} = useForm({
    defaultValues: {reason: ''},
  });
  return (
    <>
      <Button
        label={t('review.reject')}
        accessibilityLabel={joinLabels(t('review.reject'), item.name)}
        variant="dangerOutline"
        isCompact
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('rejection.title', {name: item.name})}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('rejection.confirm')}
            variant="danger"
            isLoading={rejection.isPending}
            onPress={handleSubmit(({reason}) => rejection.mutate(reason))}
          />
        }>
        <ChoiceChips
          label={t('rejection.commonReasons')}
          options={COMMON_REASONS.map(key => ({
            value: t(`rejection.${key}.text`) as string,
            label: t(`rejection.${key}.label`),
          }))}
          value={watch('reason')}
          onChange={reason =>
            setValue('reason', reason, {shouldValidate: true})
          }
        />
        <FormTextField
          control={control}
          name="reason"
          rules={{
            validate: text => text.trim() !== '' || t('rejection.required'),
          }}
          label={t('rejection.reason')}
          hint={t('rejection.hint')}
          multiline
          maxLength={MAX_REPEAT_NOTE_LENGTH}
        />
        {rejection.error && (
          <Notice tone="danger" message={getFailureMessage(rejection.error)} />
        )}
      </BottomSheet>
    </>
  );
}
