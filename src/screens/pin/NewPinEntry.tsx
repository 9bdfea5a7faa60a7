import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesProvider';
import {isValidPin} from '../../utils/pin';
import {PinEntry, type PinEntryFrame, type PinHandler} from './PinEntry';

interface NewPinEntryProps extends PinEntryFrame {
  title: string;
  onSaved?: () => void;
}

/** Asks for a new PIN twice and stores it. */
export function NewPinEntry({
  title,
  onSaved,
  ...frame
}: NewPinEntryProps): ReactElement {
  const {t} = useTranslation('pin');
  const {pinLock} = useServices();
  const [chosenPin, setChosenPin] = useState<string | null>(null);

  const choosePin: PinHandler = async pin => {
    if (!isValidPin(pin)) {
      return t('setup.sameDigits');
    }
    setChosenPin(pin);
    return null;
  };

  const confirmPin: PinHandler = async pin => {
    if (pin !== chosenPin) {
      setChosenPin(null);
      return t('setup.mismatch');
    }
    await pinLock.setPin(pin);
    onSaved?.();
    return null;
  };

  const step =
    chosenPin === null
      ? {title, hint: t('setup.chooseHint'), onComplete: choosePin}
      : {
          title: t('setup.repeatTitle'),
          hint: t('setup.repeatHint'),
          onComplete: confirmPin,
        };
  return <PinEntry {...step} {...frame} />;
}
