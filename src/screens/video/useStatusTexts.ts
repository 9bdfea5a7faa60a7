import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../api/appointments';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import type {LiveCallState} from '../../services/call/callState';
import {formatDuration} from '../../utils/formatDuration';

interface StatusTexts {
  /** The person on the other side, or the one who is expected. */
  peerName: string;
  title: string;
  detail?: string;
}

export function useStatusTexts(
  {patientName, staffName, start}: Appointment,
  {status, room}: LiveCallState,
  now: number,
): StatusTexts {
  const {t} = useTranslation('video');
  const {isStaff} = useAccount();
  const {formatTime} = useDateFormatter();
  const peer = room?.peer;
  const peerName = peer?.name ?? (isStaff ? patientName : staffName);
  const name = peer?.isProxy
    ? t('onBehalfOf', {name: peerName, patientName})
    : peerName;
  const time = formatTime(start);

  function getWaitingTexts(): [string, string] {
    if (isStaff) {
      return peer?.isPresent
        ? [
            t('status.patientWaiting', {name}),
            t('status.waitingSince', {since: formatTime(peer.joinedAt), time}),
          ]
        : [
            t('status.patientAbsent', {name: patientName}),
            t('status.patientNotified'),
          ];
    }
    if (peer?.isPresent) {
      return [t('status.clinicianReady', {name}), t('status.startsSoon')];
    }
    const isLate = now > Date.parse(start);
    return [
      t('status.clinicianAbsent', {name}),
      t(isLate ? 'status.runningLate' : 'status.startsAt', {time}),
    ];
  }

  function getTexts(): [string, string?] {
    switch (status) {
      case 'waiting':
        return getWaitingTexts();
      case 'connected':
        return [name, formatDuration(now - Date.parse(room!.startedAt!))];
      case 'reconnecting':
        return [t('status.reconnecting'), t('status.reconnectingDetail')];
      default:
        return [t(`status.${status}`, {name: peerName})];
    }
  }

  const [title, detail] = getTexts();
  return {peerName, title, detail};
}
