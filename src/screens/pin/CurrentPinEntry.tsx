import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesProvider';
import {PinEntry, type PinEntryFrame, type PinHandler} from './PinEntry';

interface CurrentPinEntryProps extends PinEntryFrame {
  title: string;
  onVerified?: () => void;
}

/** Verifies the stored PIN. A wrong one counts towards the sign-out. */
export function CurrentPinEntry({
  onVerified,
  ...entryProps
}: CurrentPinEntryProps): ReactElement {
  const {t} = useTranslation('pin');
  const {pinLock} = useServices();

  const verifyPin: PinHandler = async pin => {
    const result = await pinLock.verifyPin(pin);
    if (!result.isCorrect) {
      return t('lock.wrongPin', {count: result.remainingAttemptCount});
    }
    onVerified?.();
    return null;
  };

  return <PinEntry onComplete={verifyPin} {...entryProps} />;
}
