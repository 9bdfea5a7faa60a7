import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ActivationState} from '../../api/activation';
import {Pill} from '../../components';
import type {Tone} from '../../theme';

const STATE_TONES: Record<ActivationState, Tone> = {
  notInvited: 'neutral',
  pending: 'info',
  locked: 'danger',
  expired: 'warning',
  activated: 'success',
};

export function ActivationPill({
  state,
}: {
  state: ActivationState;
}): ReactElement {
  const {t} = useTranslation('auth');
  return (
    <Pill label={t(`activationStates.${state}`)} tone={STATE_TONES[state]} />
  );
}
