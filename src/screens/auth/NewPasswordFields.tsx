import type {ReactElement} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/ApiError';
import {FormTextField} from '../../components';
import {getErrorMessage} from '../../i18n';

const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;

export interface NewPasswordValues {
  newPassword: string;
  repeatedPassword: string;
}

/** Returns the message for the first password rule that the server reports for `fieldName`. */
export function getPasswordRuleMessage(
  error: Error | null,
  fieldName: string,
): string | undefined {
  const code =
    hasErrorCode(error, 'invalid_input') && error.fields[fieldName]?.[0];
  return code ? getErrorMessage(code) : undefined;
}

/** Needs a FormProvider whose values include NewPasswordValues. */
export function NewPasswordFields({
  onSubmit,
}: {
  onSubmit: () => void;
}): ReactElement {
  const {t} = useTranslation('auth');
  const {control, setFocus} = useFormContext<NewPasswordValues>();
  const inputProps = {
    control,
    icon: 'lock-outline',
    autoComplete: 'new-password',
    isPassword: true,
    maxLength: MAX_PASSWORD_LENGTH,
  } as const;
  return (
    <>
      <FormTextField
        {...inputProps}
        name="newPassword"
        rules={{
          required: true,
          minLength: {
            value: MIN_PASSWORD_LENGTH,
            message: t('errors.password_too_short'),
          },
        }}
        label={t('newPassword.label')}
        hint={t('newPassword.hint')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('repeatedPassword')}
      />
      <FormTextField
        {...inputProps}
        name="repeatedPassword"
        rules={{
          required: true,
          validate: (value, {newPassword}) =>
            value === newPassword || t('newPassword.mismatch'),
        }}
        label={t('newPassword.repeat')}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
