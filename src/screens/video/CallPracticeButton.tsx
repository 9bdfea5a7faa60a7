import type {ReactElement} from 'react';
import {useAccount} from '../../hooks/useAccount';
import {CallButton} from '../emergency/CallButton';

/** Renders nothing for staff. */
export function CallPracticeButton(): ReactElement | null {
  const {practice, isStaff} = useAccount();
  return isStaff ? null : (
    <CallButton variant="outline" phoneNumber={practice.phone} />
  );
}
