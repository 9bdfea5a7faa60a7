import type {ReactElement} from 'react';
import type {QueueStage} from '../../../api/repeats';
import {useRepeatQueue} from '../../../hooks/repeatQueue';
import {NextPatientButton} from '../../queue/NextPatientButton';

interface NextRequestButtonProps {
  stage: QueueStage;
  currentRequestId: string;
  onOpen: (requestId?: string) => void;
}

export function NextRequestButton({
  stage,
  currentRequestId,
  onOpen,
}: NextRequestButtonProps): ReactElement {
  const nextRequest = useRepeatQueue(stage).items.find(
    ({id}) => id !== currentRequestId,
  );
  return (
    <NextPatientButton
      patientName={nextRequest?.patientName}
      onPress={() => onOpen(nextRequest?.id)}
    />
  );
}
