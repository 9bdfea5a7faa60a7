import type {ReactElement} from 'react';
import {type Control, Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components';
import {useAccount} from '../../../hooks/useAccount';
import {ConsultTypeChips} from '../ConsultTypeChips';
import {MAX_REASON_LENGTH, type ReasonValues} from './useReasonForm';

interface ReasonFieldsProps {
  control: Control<ReasonValues>;
  /** True when the slot, and so the type, is already chosen. */
  isTypeFixed?: boolean;
}

/** The type comes first, because the keyboard would hide it below the reason. */
export function ReasonFields({
  control,
  isTypeFixed,
}: ReasonFieldsProps): ReactElement {
  const {t} = useTranslation('appointments');
  const {isStaff} = useAccount();
  return (
    <>
      {!isTypeFixed && (
        <Controller
          control={control}
          name="type"
          render={({field}) => (
            <ConsultTypeChips value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="reason"
        rules={{
          validate: reason =>
            reason.trim() !== '' || t('booking.reasonRequired'),
        }}
        label={t(isStaff ? 'booking.staffReasonLabel' : 'booking.reasonLabel')}
        hint={t(isStaff ? 'booking.staffReasonHint' : 'booking.reasonHint')}
        maxLength={MAX_REASON_LENGTH}
        hasCounter
        multiline
      />
    </>
  );
}
