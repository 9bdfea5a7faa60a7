import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../../components';
import {useReturnHome} from './useReturnHome';

const DOUBLE_TAP_INTERVAL_MS = 700;

/** Appears where Next was, so the second half of a double tap must not dismiss the outcome. */
export function BackToHomeButton(
  props: Pick<ButtonProps, 'variant' | 'style'>,
): ReactElement {
  const {t} = useTranslation('triage');
  const returnHome = useReturnHome();
  const [mountTime] = useState(() => Date.now());

  function returnHomeUnlessDoubleTap(): void {
    if (Math.abs(Date.now() - mountTime) >= DOUBLE_TAP_INTERVAL_MS) {
      returnHome();
    }
  }

  return (
    <Button
      label={t('outcome.backToHome')}
      onPress={returnHomeUnlessDoubleTap}
      {...props}
    />
  );
}
