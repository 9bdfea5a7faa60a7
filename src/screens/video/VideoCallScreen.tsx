import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appointment} from '../../api/appointments';
import {hasDisplayableData, QueryView} from '../../components';
import {useAppointment} from '../../hooks/appointments';
import {useCallSession} from '../../hooks/calls';
import {useAccount} from '../../hooks/useAccount';
import {useNowWithDeadlines} from '../../hooks/useNowWithDeadlines';
import {DarkPaletteScope} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {CallEnded} from './CallEnded';
import {CallPage} from './CallPage';
import {CallStage} from './CallStage';
import {CallUnavailable} from './CallUnavailable';
import {Lobby} from './Lobby';
import {getRoomAvailability} from './roomAvailability';

function CallAttempt({
  appointment,
  onRejoin,
}: {
  appointment: Appointment;
  onRejoin: () => void;
}): ReactElement {
  const {session, state} = useCallSession(appointment.id);
  return state.status === 'ended' ? (
    <CallEnded appointment={appointment} state={state} onRejoin={onRejoin} />
  ) : (
    <CallStage appointment={appointment} session={session} state={state} />
  );
}

/** Joins at once when the room is already open, and otherwise when the user presses Join. */
function CallFlow({appointment}: {appointment: Appointment}): ReactElement {
  const {user} = useAccount();
  const now = useNowWithDeadlines([
    appointment.videoOpensAt,
    appointment.videoClosesAt,
  ]);
  const availability = getRoomAvailability(appointment, user, now);
  const [attemptCount, setAttemptCount] = useState(
    availability === 'open' ? 1 : 0,
  );
  const join = useCallback(() => setAttemptCount(count => count + 1), []);

  if (attemptCount > 0) {
    return (
      <CallAttempt
        key={attemptCount}
        appointment={appointment}
        onRejoin={join}
      />
    );
  }
  if (availability === 'open' || availability === 'early') {
    return (
      <Lobby
        appointment={appointment}
        isOpen={availability === 'open'}
        onJoin={join}
      />
    );
  }
  return <CallUnavailable reason={availability} />;
}

export function VideoCallScreen({
  route,
}: ScreenProps<'VideoCall'>): ReactElement {
  const {t} = useTranslation('appointments');
  const query = useAppointment(route.params.appointmentId);
  return (
    <DarkPaletteScope>
      {hasDisplayableData(query) ? (
        <CallFlow key={query.data.id} appointment={query.data} />
      ) : (
        <CallPage>
          <QueryView query={query} errorTitle={t('detail.loadFailed')}>
            {() => null}
          </QueryView>
        </CallPage>
      )}
    </DarkPaletteScope>
  );
}
