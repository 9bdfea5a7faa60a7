import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import type {BookingDraft} from '../../../types/booking';

export const MAX_REASON_LENGTH = 300;

export type ReasonValues = Pick<BookingDraft, 'reason' | 'type'>;

export function useReasonForm({
  reason = '',
  type = 'inPerson',
}: Partial<ReasonValues>): {
  form: UseFormReturn<ReasonValues>;
  discardDialog: ReactElement;
} {
  const form = useForm<ReasonValues>({
    defaultValues: {reason: reason.slice(0, MAX_REASON_LENGTH), type},
  });
  const hasTypedReason = Boolean(form.formState.dirtyFields.reason);
  // A completed booking removes this screen while a later step has the focus.
  const {discardDialog} = useUnsavedChangesGuard(
    useIsFocused() && hasTypedReason,
  );
  return {form, discardDialog};
}
