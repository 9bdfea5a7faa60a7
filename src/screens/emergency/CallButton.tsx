import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components';
import {useDial} from '../../hooks/useDial';
import {formatDigitsForSpeech} from '../../utils/formatText';

type CallButtonProps = Pick<ButtonProps, 'variant' | 'style'> & {
  phoneNumber: string;
};

export function CallButton({
  phoneNumber,
  ...buttonProps
}: CallButtonProps): ReactElement {
  const {t} = useTranslation('settings');
  const dial = useDial();
  return (
    <Button
      icon="phone"
      // No-break spaces keep the number on one line.
      label={t('emergency.call', {
        phoneNumber: phoneNumber.replaceAll(' ', '\u00A0'),
      })}
      accessibilityLabel={t('emergency.call', {
        phoneNumber: formatDigitsForSpeech(phoneNumber),
      })}
      onPress={() => dial(phoneNumber)}
      {...buttonProps}
    />
  );
}
