import type {ReactElement} from 'react';
import type {QueueStage} from '../../../api/repeats';
import {useRepeatQueue} from '../../../hooks/repeatQueue';
import {NextPatientBanner} from '../../queue/NextPatientBanner';

interface NextRequestBannerProps {
  stage: QueueStage;
  currentRequestId: string;
  onOpen: (requestId?: string) => void;
}

export function NextRequestBanner({
  stage,
  currentRequestId,
  onOpen,
}: NextRequestBannerProps): ReactElement {
  const nextRequest = useRepeatQueue(stage).items.find(
    ({id}) => id !== currentRequestId,
  );
  return (
    <NextPatientBanner
      patientName={nextRequest?.patientName}
      onPress={() => onOpen(nextRequest?.id)}
    />
  );
}
