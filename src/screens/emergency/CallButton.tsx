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
      label={t('emergency.call', {phoneNumber})}
      accessibilityLabel={t('emergency.call', {
        phoneNumber: formatDigitsForSpeech(phoneNumber),
      })}
      onPress={() => dial(phoneNumber)}
      {...buttonProps}
    />
  );
}
