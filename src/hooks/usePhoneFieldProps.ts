import {useTranslation} from 'react-i18next';

/** 6 to 15 digits, with the separators that people write in phone numbers. */
const PHONE_PATTERN = /^\s*\+?[ ()-]*(\d[ ()-]*){6,15}$/;

interface PhoneFieldProps {
  inputMode: 'tel';
  autoComplete: 'off';
  maxLength: number;
  rules: {pattern: {value: RegExp; message: string}};
}

/** The keypad and validation of a `FormTextField` for someone else's phone number. */
export function usePhoneFieldProps(): PhoneFieldProps {
  const {t} = useTranslation('admin');
  return {
    inputMode: 'tel',
    autoComplete: 'off',
    maxLength: 20,
    rules: {
      pattern: {value: PHONE_PATTERN, message: t('practice.phoneInvalid')},
    },
  };
}
